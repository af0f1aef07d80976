import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { seededSamples } from '@/lib/health/seededSamples';
import { HealthError } from '@/lib/health/types';
import { at, DAY, feed, HOUR, MINUTE, TODAY } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';
import { READ_TIMEOUT_MS } from './ask';

const NOW = at(TODAY, 12);
const SAMPLES = seededSamples({ from: NOW - 12 * DAY, to: NOW, everyMinutes: 15 });

const cleanImport = async (samples = SAMPLES) => (await importedAt(samples, NOW)).figures();

afterEach(() => vi.useRealTimers());

describe('equal to one clean import', () => {
  it('however the samples are split, ordered, repeated or delayed', async () => {
    const some = (item) => fc.array(item, { minLength: 1, maxLength: 9 });
    const offsets = some(fc.constantFrom(60, 60, -420, 345, 780));
    await fc.assert(
      fc.asyncProperty(
        some(fc.nat(12 * 288)),
        some(fc.nat(40 * 60)),
        offsets,
        fc.boolean(),
        async (syncs, delays, zones, reversed) => {
          const samples = SAMPLES.map((sample, i) => ({
            ...sample,
            offsetMinutes: zones[Math.floor(i / 70) % zones.length],
          }));
          const app = await inspectableApp(
            samples.map((sample, i) => ({
              ...sample,
              arrivesAt: Math.min(NOW, Date.parse(sample.timestamp) + delays[i % delays.length] * MINUTE),
            })),
          );
          app.interceptReads(async (read) => {
            const found = await read();
            return [...(reversed ? found.reverse() : found), ...found.slice(0, 20)];
          });
          for (const slotsAgo of [...syncs.sort((a, b) => b - a), 0])
            await app.syncAt(NOW - slotsAgo * 5 * MINUTE);
          expect(await app.figures()).toBe(await cleanImport(samples));
        },
      ),
      { numRuns: 30 },
    );
  });

  it.each([
    ['a first import', []],
    ['a later sync', [NOW - 3 * DAY]],
  ])('after a failure at each storage step of %s, and one more sync', async (_, earlier) => {
    const clean = await importedAt(SAMPLES, NOW);
    const shown = async (app) => [
      await app.figures(),
      await app.query("SELECT title FROM insights WHERE state = 'active'"),
      (await app.snapshot()).reports[0].body,
    ];
    const expected = await shown(clean);
    let step = 0;
    for (let failed = true; failed; step++) {
      let left = Infinity;
      const onStep = () => {
        if (left-- === 0) throw new Error('disk I/O error');
      };
      const app = await inspectableApp(SAMPLES, { onStep });
      for (const time of earlier) await app.syncAt(time);
      left = step;
      failed = await app.syncAt(NOW).then(
        () => false,
        (error) => expect(error.failure).toBe('unreadable') && true,
      );
      left = Infinity;
      await app.syncAt(NOW);
      expect(await shown(app)).toEqual(expected);
    }
    expect(step).toBeGreaterThan(30);
  });

  it('after a change of range and wake time, over more dates than one batch', async () => {
    const samples = seededSamples({ from: NOW - 100 * DAY, to: NOW, everyMinutes: 15 });
    const rules = { lowMgdl: 80, highMgdl: 150, wakeWeekend: '11:30' };
    const [changed, fresh] = [await inspectableApp(samples), await inspectableApp(samples)];
    await fresh.storage.settings.change(rules);
    for (const app of [changed, fresh]) for (const time of [NOW - 70 * DAY, NOW]) await app.syncAt(time);
    expect(await changed.figures()).not.toBe(await fresh.figures());
    await changed.storage.settings.change(rules);
    await changed.sync.recompute();
    expect(await changed.figures()).toBe(await fresh.figures());
  });
});

describe('a store that misbehaves', () => {
  it.each([
    ['failing', 'failed'],
    ['locked', 'locked'],
    ['revoked', 'denied'],
    ['silent', 'denied'],
    ['missing', 'missing'],
    ['empty', null],
  ])('removes nothing when it is %s', async (mode, failure) => {
    const app = await importedAt(SAMPLES, NOW);
    const before = await app.figures();
    app.health.mode = mode;
    expect(await app.failureAt(NOW + MINUTE)).toBe(failure);
    expect(await app.figures()).toBe(before);
    expect((await app.snapshot()).progress).toMatchObject({
      accessLost: failure === 'denied',
      lastSyncAt: failure ? NOW : NOW + MINUTE,
    });
  });

  it('on iOS stays revoked through a locked phone and a month of silence, until readings come again', async () => {
    const app = await importedAt(feed(NOW - DAY, NOW + 41 * DAY, { every: 60 }), NOW);
    const lostAfter = async (mode, days) => {
      app.health.mode = mode;
      await app.syncAt(NOW + days * DAY);
      return (await app.snapshot()).progress.accessLost;
    };
    expect([
      await lostAfter('silent', 1),
      await lostAfter('locked', 2),
      await lostAfter('silent', 40),
      await lostAfter('granted', 40),
    ]).toEqual([true, true, true, false]);
  });

  it('times out when it never answers, and the next sync retries', async () => {
    vi.useFakeTimers();
    const app = await inspectableApp(SAMPLES);
    app.health.mode = 'hanging';
    const hung = app.failureAt(NOW);
    await vi.advanceTimersByTimeAsync(2 * READ_TIMEOUT_MS);
    expect(await hung).toBe('timedOut');
    app.health.mode = 'granted';
    expect([await app.failureAt(NOW), await app.countReadings()]).toEqual([null, SAMPLES.length]);
  });

  it('loses only the piece that is too large, and later syncs go on', async () => {
    const app = await inspectableApp(SAMPLES);
    const flood = NOW - 10 * DAY;
    app.interceptReads((read, from, to) =>
      from <= flood && flood <= to ? Promise.reject(new HealthError('tooLarge')) : read(),
    );
    expect(await app.failureAt(NOW)).toBe('tooLarge');
    expect(await app.countReadings()).toBe(
      SAMPLES.filter(({ timestamp }) => Date.parse(timestamp) >= NOW - 9 * DAY).length,
    );
    expect(await app.failureAt(NOW + MINUTE)).toBeNull();
  });
});

it('catches up on a year in pieces, holding weeks at a time, even under a rate limit', async () => {
  const samples = feed(NOW - 370 * DAY, NOW, { every: 15 });
  const app = await importedAt(samples, NOW - 365 * DAY);
  let quota = 0;
  let longestRead = 0;
  app.interceptReads((read, from, to) => {
    longestRead = Math.max(longestRead, to - from);
    return quota-- > 0 ? read() : Promise.reject(new HealthError('rateLimited'));
  });
  const outcomes = [];
  for (let tries = 0; tries < 3; tries++) {
    quota = 20;
    outcomes.push(await app.failureAt(NOW + tries * HOUR));
  }
  expect(outcomes).toEqual(['rateLimited', 'rateLimited', null]);
  expect(longestRead).toBeLessThanOrEqual(7 * DAY);
  expect(await app.countReadings()).toBe(samples.length);
  expect(await app.query('SELECT count(*) AS days FROM scores WHERE score = 100 AND final')).toEqual([
    { days: 369 },
  ]);
});

it('shares one run among overlapping requests, but follows it with a deeper one', async () => {
  const app = await importedAt(SAMPLES, NOW);
  const daysBack = [];
  app.interceptReads((read, from) => (daysBack.push((NOW - from) / DAY), read()));
  await Promise.all([
    app.sync.refresh(),
    app.sync.refresh(),
    app.sync.refresh({ deep: true }),
    app.sync.refresh(),
  ]);
  expect(daysBack).toEqual([2, 30, 23, 16, 9, 2]);
});

describe('deleting all data', () => {
  it('wins against a sync at any step', async () => {
    let step = 0;
    for (let erased = true; erased; step += 3) {
      let left = Infinity;
      let erasing = null;
      const onStep = () => void (left-- === 0 && (erasing = app.sync.eraseAll()));
      const app = await inspectableApp(SAMPLES, { onStep });
      await app.sync.planNotifications();
      left = step;
      await app.syncAt(NOW);
      erased = erasing !== null;
      if (!erased) break;
      await erasing;
      await app.sync.refresh();
      expect([app.items.size, app.scheduler.scheduled, await app.countReadings()]).toEqual([0, [], 0]);
    }
    expect(step).toBeGreaterThan(30);
  });

  it('does not wait for a read that never answers', async () => {
    const app = await importedAt(SAMPLES, NOW);
    const reading = new Promise((started) => app.interceptReads(() => new Promise(started)));
    const hung = app.sync.refresh();
    await reading;
    await app.sync.eraseAll();
    expect([await hung, app.items.size, await app.countReadings()]).toEqual([null, 0, 0]);
  });
});
