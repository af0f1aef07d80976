import { describe, expect, it } from 'vitest';
import { at, HOUR, MINUTE, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { importedAt } from '@/tests/support/stored';

const reportOf = async (app) => (await app.snapshot()).reports[0];
const weekpartsIn = async (app) => (await app.snapshot()).insights.filter(({ type }) => type === 'weekpart');

describe('the morning report', () => {
  it('is made at the first sync from the report time, and then stays', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY, 7, 14));
    expect(await reportOf(app)).toBeUndefined();
    await app.syncAt(at(TODAY, 7, 15));
    const report = await reportOf(app);
    expect(report).toMatchObject({
      dayType: 'weekday',
      body: expect.stringContaining('Yesterday scored 100'),
    });
    await app.syncAt(at(TODAY, 15));
    expect(await reportOf(app)).toEqual(report);
  });

  it('needs no health store, and is mended when late readings come', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY - 1, 12));
    app.setTime(at(TODAY, 8));
    await app.sync.recompute();
    expect((await reportOf(app)).body).not.toContain('Yesterday scored');

    await app.sync.refresh();
    expect((await reportOf(app)).body).toContain('Yesterday scored 100');
  });

  it('follows a new range today, while past reports keep their wording', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY - 1, 8));
    await app.syncAt(at(TODAY, 8));
    await app.storage.settings.change({ highMgdl: 110 });
    await app.sync.recompute();
    const bodies = await app.query('SELECT body FROM reports ORDER BY date');
    expect(bodies.map(({ body }) => /scored (\d+)/.exec(body)[1])).toEqual(['100', '40']);
  });
});

describe('insights', () => {
  /** An app whose next look at the store, from 10:00 plus a minute, brings the day that makes an insight. */
  async function aboutToFind(firstSync = at(TODAY, 10)) {
    const late = weekendLunches(11).map((sample, i) => ({
      ...sample,
      arrivesAt: i < 288 ? firstSync + MINUTE : undefined,
    }));
    const app = await importedAt(late, firstSync);
    const resyncAt = (time) => (app.setTime(time), app.sync.refresh({ deep: true }));
    return { app, resyncAt };
  }

  it('are recomputed by a sync at most every 2 hours, but at once for a settings change', async () => {
    const { app, resyncAt } = await aboutToFind();
    await resyncAt(at(TODAY, 11, 59));
    expect(await weekpartsIn(app)).toEqual([]);
    await resyncAt(at(TODAY, 12));
    expect(await weekpartsIn(app)).toMatchObject([{ state: 'active' }]);
    await app.storage.settings.change({ highMgdl: 230 });
    await app.sync.recompute();
    expect(await weekpartsIn(app)).toMatchObject([{ state: 'expired' }]);
  });

  it.each([
    [10, true, true, [at(TODAY, 12)]],
    [1, true, true, [at(TODAY, 7)]],
    [10, false, true, []],
    [10, true, false, []],
  ])(
    'found after %d:00, with the toggle %s and permission %s, notify at %o',
    async (hour, notifyInsights, allowed, times) => {
      const { app, resyncAt } = await aboutToFind(at(TODAY, hour));
      await app.storage.settings.change({ notifyInsights });
      app.scheduler.allowed = allowed;
      await resyncAt(at(TODAY, hour + 2));
      expect(app.scheduler.scheduled.map(({ time }) => time.onceAt)).toEqual(times);
      await app.scheduler.cancelAll();
      await resyncAt(at(TODAY, hour + 2) + 2 * HOUR);
      expect(app.scheduler.scheduled).toEqual([]);
    },
  );
});

it('schedules the report daily, without figures, only when it is wanted and allowed', async () => {
  const app = await importedAt([], at(TODAY, 8));
  const planned = async (change, allowed) => {
    await app.storage.settings.change(change);
    app.scheduler.allowed = allowed;
    await app.sync.planNotifications();
    return app.scheduler.scheduled;
  };
  const [{ time, text }] = await planned({ reportTime: '06:45' }, true);
  expect(time).toEqual({ dailyAt: 405 });
  expect(text.title + text.body).not.toMatch(/\d/);
  expect(await planned({}, false)).toEqual([]);
  expect(await planned({ notifyReport: false }, true)).toEqual([]);
});
