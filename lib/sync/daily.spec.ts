import { describe, expect, it } from 'vitest';
import { weekdayOf } from '@/lib/glucose/calendar';
import { reportOn } from '@/lib/storage/snapshot';
import {
  at,
  HOUR,
  isWeekend,
  samplesOf,
  scatteredLunches,
  MINUTE,
  TODAY,
  weekendLunches,
} from '@/tests/support/fixtures';
import { importedAt } from '@/tests/support/stored';

const reportOf = async (app) => reportOn(await app.snapshot(), TODAY);
const weekpartsIn = async (app) => (await app.snapshot()).insights.filter(({ type }) => type === 'weekpart');

describe('the morning report', () => {
  it('is made at the first sync from the report time, and then stays', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY, 7, 14));
    expect(await reportOf(app)).toBeNull();
    await app.syncAt(at(TODAY, 7, 15));
    const report = await reportOf(app);
    expect(report).toMatchObject({
      dayType: 'weekday',
      body: expect.stringContaining('Yesterday scored 100'),
    });
    await app.syncAt(at(TODAY, 15));
    expect(await reportOf(app)).toEqual(report);
  });

  it('is not made before there is a reading', async () => {
    expect(await reportOf(await importedAt([], at(TODAY, 8)))).toBeNull();
  });

  it.each([
    [1, 0],
    [14, 14],
  ])('made from %d days of readings names the %d that the forecast rests on', async (days, named) => {
    const { similarDays } = await reportOf(await importedAt(weekendLunches(days), at(TODAY, 8)));
    expect(similarDays).toHaveLength(named);
  });

  it('needs no health store, and is mended when late readings come', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY - 1, 12));
    app.setTime(at(TODAY, 8));
    await app.sync.recompute();
    expect((await reportOf(app)).body).not.toContain('Yesterday scored');

    await app.sync.refresh();
    expect((await reportOf(app)).body).toContain('Yesterday scored 100');
  });

  it('does not give today’s score as yesterday’s after a day without readings', async () => {
    const samples = samplesOf(14, ({ ago }) => (ago === 1 ? null : 120), 8);
    const app = await importedAt(samples, at(TODAY, 8));
    expect(await app.scoreOn(TODAY)).toMatchObject({ score: 100 });
    expect((await reportOf(app)).body).not.toContain('scored');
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

it('keeps a forecast as made in advance through a recomputation, unless that changes it', async () => {
  const app = await importedAt(weekendLunches(14), at(TODAY, 6));
  await app.syncAt(at(TODAY, 12));
  const madeAfterwards = async (change) => {
    await app.storage.settings.change(change);
    await app.sync.recompute();
    return (await app.snapshot()).forecasts.flatMap(({ date, window, afterwards }) =>
      date === TODAY && afterwards ? window : [],
    );
  };
  expect(await madeAfterwards({ preferredSource: 'cgm' })).toEqual([]);
  expect(await madeAfterwards({ highMgdl: 110 })).toEqual(['lunch', 'morning']);
});

describe('insights', () => {
  /** An app whose next look at the store, from 10:00 plus a minute, brings the day that makes an insight. */
  function aboutToFind(firstSync = at(TODAY, 10), samples = weekendLunches(11)) {
    const late = samples.map((sample, i) => ({
      ...sample,
      arrivesAt: i < 288 ? firstSync + MINUTE : undefined,
    }));
    return importedAt(late, firstSync);
  }

  it('are recomputed by a sync at most every 2 hours, but at once for a settings change', async () => {
    const app = await aboutToFind();
    await app.resyncAt(at(TODAY, 11, 59));
    expect(await weekpartsIn(app)).toEqual([]);
    await app.resyncAt(at(TODAY, 12));
    expect(await weekpartsIn(app)).toMatchObject([{ state: 'active' }]);
    await app.storage.settings.change({ highMgdl: 230 });
    await app.sync.recompute();
    expect(await weekpartsIn(app)).toMatchObject([{ state: 'expired' }]);
  });

  it('wait for the health store, so that opening the app does not use up their turn', async () => {
    const app = await aboutToFind();
    app.setTime(at(TODAY, 12));
    await app.sync.recompute();
    await app.resyncAt(at(TODAY, 12));
    expect(await weekpartsIn(app)).toMatchObject([{ state: 'active' }]);
  });

  it('that could be chance bring no notification', async () => {
    const app = await aboutToFind(at(TODAY, 10), scatteredLunches());
    await app.storage.settings.change({ notifyInsights: true });
    await app.resyncAt(at(TODAY, 12));
    expect([await weekpartsIn(app), app.scheduler.scheduled]).toMatchObject([[{ couldBeChance: true }], []]);
  });

  it('notify beside one that is already known, and only once', async () => {
    const isDinner = (hour) => hour >= 17 && hour < 21;
    const samples = samplesOf(14, ({ date, hour }) =>
      isWeekend(date) && (isDinner(hour) || (hour >= 11 && hour < 14)) ? 220 : 120,
    ).map((sample) =>
      isDinner(new Date(sample.timestamp).getHours()) ? { ...sample, arrivesAt: at(TODAY, 11) } : sample,
    );
    const app = await importedAt(samples, at(TODAY, 8));
    await app.storage.settings.change({ notifyInsights: true });
    const after = async (hour) => {
      await app.scheduler.cancelAll();
      await app.resyncAt(at(TODAY, hour));
      return [(await weekpartsIn(app)).length, app.scheduler.scheduled.length];
    };
    expect([await after(10), await after(12), await after(14)]).toEqual([
      [1, 0],
      [2, 1],
      [2, 0],
    ]);
  });

  it('of day similarity keep a pin on the next day, without a near twin', async () => {
    // Wednesdays are like Tuesdays and Thursdays, which are not like each other.
    const bases = { 2: 100, 3: 112, 4: 124 };
    const samples = samplesOf(
      28,
      ({ date, hour }) => {
        const base = bases[weekdayOf(date)];
        return base && hour >= 11 && hour < 14 ? 220 : (base ?? 170);
      },
      48,
    );
    const app = await importedAt(samples, at(TODAY, 8));
    const shown = async () =>
      (await app.snapshot()).insights.filter(
        ({ type, state }) => type === 'similarDay' && state !== 'expired',
      );
    const [{ id }] = await shown();
    await app.sync.save({ of: 'insights', ids: [id], action: 'pin' });
    await app.syncAt(at(TODAY + 1, 8));
    expect(await shown()).toMatchObject([{ id, subject: '234', state: 'pinned' }]);
    await app.sync.save({ of: 'insights', ids: [id], action: 'unpin' });
    await app.syncAt(at(TODAY + 1, 10));
    expect(await shown()).toMatchObject([{ subject: '34', state: 'active' }]);
  });

  it('follow an answer and a left-out day at once', async () => {
    const app = await importedAt(weekendLunches(14), at(TODAY, 8));
    const after = async (...edits) => {
      for (const edit of edits) expect(await app.sync.save(edit)).toBe(true);
      await app.sync.recompute();
      const { insights, forecasts } = await app.snapshot();
      return [
        insights.flatMap(({ type, state }) => (state === 'active' ? type : [])),
        forecasts.at(-1).basisDays,
      ];
    };
    const answers = [1, 2, 3, 4, 5, 10].flatMap((ago) => [
      { of: 'answer', date: TODAY - ago, question: 'alcohol', answer: isWeekend(TODAY - ago) },
      { of: 'answer', date: TODAY - ago, question: 'illness', answer: false },
    ]);
    expect(await after(...answers)).toEqual([['weekpart', 'event'], 14]);
    expect(await after({ of: 'day', date: TODAY - 3, leftOut: true })).toEqual([['newShift'], 13]);
  });

  it.each([
    [10, true, true, [at(TODAY, 12)]],
    [1, true, true, [at(TODAY, 7)]],
    [10, false, true, []],
    [10, true, false, []],
  ])(
    'found after %d:00, with the toggle %s and permission %s, notify at %o',
    async (hour, notifyInsights, allowed, times) => {
      const app = await aboutToFind(at(TODAY, hour));
      await app.storage.settings.change({ notifyInsights });
      app.scheduler.allowed = allowed;
      await app.resyncAt(at(TODAY, hour + 1));
      expect(app.scheduler.scheduled).toEqual([]);
      await app.resyncAt(at(TODAY, hour + 2));
      expect(app.scheduler.scheduled.map(({ time }) => time.onceAt)).toEqual(times);
      await app.scheduler.cancelAll();
      await app.resyncAt(at(TODAY, hour + 2) + 2 * HOUR);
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
