import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { at, DAY, feed, HOUR, MINUTE, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';
import { createSync } from './createSync';

const NOW = at(TODAY, 12);

/** A sync with a listener, on the app's own store and storage. */
function syncOn(app, listener, { now = NOW, isInOldZone = false } = {}) {
  app.setTime(now);
  const clock = { now: () => now, isInOldZone: () => isInOldZone };
  return createSync({ ...app, clock, newId: randomUUID }, listener);
}

/** More dates than two batches hold. */
async function hundredDays(now = NOW) {
  const app = await importedAt(feed(now - 100 * DAY, now, { every: 15 }), now - 70 * DAY);
  await app.syncAt(now);
  return app;
}

const daysScoring40 = async (app) =>
  (await app.query('SELECT 1 FROM scores WHERE score = 40 AND final')).length;

it.each([
  ['on Welcome', { setupStage: 'welcome' }, {}],
  ['before a range is given', { setupStage: 'preferences' }, {}],
  ['while the clock is in an old zone', {}, { isInOldZone: true }],
])('reads and stores nothing %s', async (_, change, clock) => {
  const app = await inspectableApp(feed(NOW - DAY, NOW));
  await app.storage.settings.change(change);
  const onFigures = vi.fn();
  const sync = syncOn(app, { onFigures }, clock);
  await sync.recompute();
  expect([
    await sync.refresh(),
    await sync.save({ of: 'answer', date: TODAY, question: 'illness', answer: true }),
    await app.countReadings(),
  ]).toEqual([null, false, 0]);
  expect(onFigures).not.toHaveBeenCalled();
});

describe('the listener', () => {
  it('hears how far an import has come after each week', async () => {
    const heard = [];
    const onProgress = ({ share, samples }) => heard.push([Math.round(100 * share), samples / 288]);
    await syncOn(await inspectableApp(feed(NOW - 10 * DAY, NOW)), { onProgress }).refresh();
    expect(Object.fromEntries(heard)).toEqual({ 0: 0, 20: 0, 40: 0, 60: 1, 80: 8, 100: 10 });
  });

  it('hears of a long recomputation when the newest dates are done, and at its end', async () => {
    const app = await hundredDays();
    await app.storage.settings.change({ highMgdl: 110 });
    const done = [];
    await syncOn(app, { onFigures: async () => done.push(await daysScoring40(app)) }).recompute();
    expect(done).toEqual([34, 99]);
  });

  it('hears that a notification failed, and the insight is kept', async () => {
    const samples = weekendLunches(11).map((one, i) => (i < 288 ? { ...one, arrivesAt: NOW } : one));
    const app = await importedAt(samples, NOW - 2 * HOUR);
    await app.storage.settings.change({ notifyInsights: true });
    app.scheduler.schedule = () => Promise.reject(new Error('No alarms left'));
    const onNotificationFailed = vi.fn();
    await syncOn(app, { onNotificationFailed }).refresh({ deep: true });
    expect(onNotificationFailed).toHaveBeenCalledOnce();
    expect((await app.snapshot()).insights[0]).toMatchObject({ type: 'weekpart', state: 'active' });
  });
});

it.each([
  [MINUTE - 1, 1],
  [MINUTE, 2],
])('a request made %d ms into a run brings %d reads in all', async (later, expected) => {
  const app = await importedAt(feed(NOW - DAY, NOW), NOW);
  let reads = 0;
  app.interceptReads((read) => (reads++, read()));
  await Promise.all([app.syncAt(NOW), app.syncAt(NOW + later)]);
  expect(reads).toBe(expected);
});

it('joins a request to the deeper run that followed one which has ended', async () => {
  const app = await importedAt(feed(NOW - DAY, NOW), NOW);
  const [first, deeper] = [app.sync.refresh(), app.sync.refresh({ deep: true })];
  await first;
  expect(app.sync.refresh()).toBe(deeper);
  await deeper;
});

it('writes no report from slots that are only partly worked out again', async () => {
  const app = await hundredDays(at(TODAY, 6));
  await app.storage.settings.change({ preferredSource: 'cgm' });
  const reports = [];
  const onFigures = async () => reports.push((await app.query('SELECT date FROM reports')).length);
  await syncOn(app, { onFigures }).recompute();
  expect(reports).toEqual([0, 1]);
});

it('keeps a day’s other answers when one is given or taken back', async () => {
  const app = await importedAt([], NOW);
  const answer = (question, answer) => app.sync.save({ of: 'answer', date: TODAY, question, answer });
  await answer('illness', true);
  await answer('alcohol', false);
  await answer('illness', null);
  expect(await app.sync.read(({ answers }) => answers.between(TODAY, TODAY))).toMatchObject([
    { illness: null, alcohol: false, answeredAt: new Date(NOW).toISOString() },
  ]);
});

describe('deleting all data', () => {
  it('stops a long recomputation after the batch under way', async () => {
    const app = await hundredDays();
    await app.storage.settings.change({ highMgdl: 110 });
    let erasing, doneByThen;
    const { erase } = app.storage;
    app.storage.erase = async () => ((doneByThen = await daysScoring40(app)), erase());
    const sync = syncOn(app, { onFigures: async () => void (erasing = sync.eraseAll()) });
    await sync.recompute();
    await erasing;
    expect([doneByThen, await app.countReadings()]).toEqual([34, 0]);
  });

  it('shows no figures from the batch under way', async () => {
    const app = await importedAt(feed(NOW - DAY, NOW), NOW);
    const onFigures = vi.fn();
    const sync = syncOn(app, { onFigures });
    let erasing;
    const { write } = app.storage;
    app.storage.write = (work) => ((erasing ??= sync.eraseAll()), write(work));
    await sync.recompute();
    await erasing;
    expect([onFigures.mock.calls, await app.countReadings()]).toEqual([[], 0]);
  });

  it('works though notifications cannot be cancelled, and a new Setup imports again', async () => {
    const app = await importedAt(feed(NOW - DAY, NOW), NOW);
    const settings = app.storage.settings.current();
    app.scheduler.cancelAll = () => Promise.reject(new Error('No notification service'));
    await app.sync.eraseAll();
    expect(await app.countReadings()).toBe(0);
    await app.storage.settings.change(settings);
    expect(await app.syncAt(NOW)).toEqual({ failure: null, added: 288, corrected: 0 });
  });
});
