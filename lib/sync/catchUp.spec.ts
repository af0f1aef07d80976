import { afterEach, expect, it, vi } from 'vitest';
import { visibleInsights } from '@/lib/glucose/insights/lifecycle';
import { HealthError } from '@/lib/health/types';
import { at, DAY, feed, HOUR, MINUTE, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';
import { READ_TIMEOUT_MS } from './ask';

const NOW = at(TODAY, 12);

afterEach(() => vi.useRealTimers());

it.each([
  ['in 2000', Date.UTC(2000, 0)],
  ['a year ahead', NOW + 365 * DAY],
])('after a sync with the clock %s, reads a month and has lost nothing', async (_, wrongTime) => {
  const app = await importedAt(weekendLunches(21), at(TODAY, 6));
  await app.syncAt(NOW);
  const ids = (await app.snapshot()).insights.map(({ id }) => id);
  await app.sync.save({ of: 'insights', ids, action: 'dismiss' });
  await app.sync.recompute();
  const before = await app.snapshot();
  await app.syncAt(wrongTime);
  let reads = 0;
  app.interceptReads((read) => (reads++, read()));
  await app.syncAt(NOW);
  const { forecasts, scores, reports, insights } = before;
  expect(await app.snapshot()).toMatchObject({ forecasts, scores, reports, insights });
  expect([reads, ids.length > 0, visibleInsights(insights, TODAY)]).toEqual([5, true, []]);
});

it('ends a dismissal made with the clock a year ahead 14 days after the clock is put right', async () => {
  const app = await importedAt(weekendLunches(21), NOW);
  await app.syncAt(NOW + 365 * DAY);
  const [{ id }] = (await app.snapshot()).insights;
  await app.sync.save({ of: 'insights', ids: [id], action: 'dismiss' });
  const stateAfter = async (days) => (
    await app.syncAt(NOW + days * DAY),
    (await app.snapshot()).insights[0].state
  );
  expect([await stateAfter(0), await stateAfter(14)]).toEqual(['dismissed', 'active']);
});

it.each([
  ['failed', () => Promise.reject(new HealthError('failed'))],
  ['timedOut', () => new Promise(() => {})],
])(
  'reads on past an old week that has %s, and reads that week again next time',
  async (failure, misbehave) => {
    vi.useFakeTimers();
    const samples = feed(NOW - 70 * DAY, NOW, { every: 15 });
    const app = await importedAt(samples, NOW - 65 * DAY);
    let bad = NOW - 50 * DAY;
    app.interceptReads((read, from, to) => (from <= bad && bad <= to ? misbehave() : read()));
    const syncing = app.failureAt(NOW);
    await vi.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    expect([await syncing, await app.countReadings()]).toEqual([failure, samples.length - 7 * 96]);
    bad = 0;
    expect([await app.failureAt(NOW + MINUTE), await app.countReadings()]).toEqual([null, samples.length]);
  },
);

it('tries the newest week after one that hangs, and gives up when that hangs too', async () => {
  vi.useFakeTimers();
  const app = await inspectableApp([]);
  const daysBack = [];
  app.interceptReads((_, from) => (daysBack.push((NOW - from) / DAY), new Promise(() => {})));
  const syncing = app.failureAt(NOW);
  await vi.advanceTimersByTimeAsync(5 * READ_TIMEOUT_MS);
  expect([await syncing, daysBack]).toEqual(['timedOut', [30, 2]]);
});

it('keeps its progress through empty weeks, and stops at a rate limit', async () => {
  const app = await importedAt(
    [...feed(NOW - 366 * DAY, NOW - 365 * DAY), ...feed(NOW - DAY, NOW)],
    NOW - 365 * DAY,
  );
  let quota;
  app.interceptReads((read) => (quota-- > 0 ? read() : Promise.reject(new HealthError('rateLimited'))));
  const tryAt = (time) => ((quota = 30), app.failureAt(time));
  expect([await tryAt(NOW), quota, await tryAt(NOW + HOUR), await app.countReadings()]).toEqual([
    'rateLimited',
    -1,
    null,
    576,
  ]);
});

it('takes a refused read for revocation only if the permission is gone too', async () => {
  const app = await importedAt(feed(NOW - DAY, NOW), NOW);
  const outcome = async () => [await app.failureAt(NOW), (await app.snapshot()).progress.accessLost];
  let midSync = 'behind';
  app.interceptReads((read) => ((app.health.mode = midSync), read()));
  expect(await outcome()).toEqual(['interrupted', false]);
  midSync = 'revoked';
  expect(await outcome()).toEqual(['denied', true]);
  app.health.mode = midSync = 'failing';
  expect(await outcome()).toEqual(['failed', false]);
});
