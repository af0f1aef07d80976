import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HealthError } from '@/lib/health/types';
import { at, DAY, feed, HOUR, MINUTE, sampleAt, TODAY } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';

const NOW = at(TODAY, 8);
const LATER = NOW + MINUTE;
const YESTERDAY = at(TODAY - 1, 0);
const isAtNoon = (time) => time >= YESTERDAY + 12 * HOUR && time < YESTERDAY + 15 * HOUR;

async function afterChange(samples) {
  const app = await importedAt(samples, NOW);
  return { app, result: await app.syncAt(LATER) };
}

describe('a sample that the store', () => {
  const leaving = (value) =>
    feed(YESTERDAY, NOW, {
      value: (time) => (isAtNoon(time) ? value : 100),
      more: (time) => isAtNoon(time) && { leavesAt: LATER },
    });
  const rewrites = (change) =>
    leaving(100)
      .filter(({ leavesAt }) => leavesAt)
      .map((old) => ({ ...old, leavesAt: undefined, arrivesAt: LATER, ...change(old) }));

  it('deletes is removed, and its false low with it', async () => {
    const { app, result } = await afterChange(leaving(45));
    expect(result).toEqual({ failure: null, added: 0, corrected: 36 });
    expect(await app.scoreOn(TODAY - 1)).toMatchObject({ tbr: 0, coverage: 21 / 24 });
  });

  it.each([
    ['its id', ({ id }) => id],
    ['a new id', ({ id }) => `new-${id}`],
  ])('rewrites under %s takes the new value', async (_, idOf) => {
    const { app, result } = await afterChange([
      ...leaving(100),
      ...rewrites((old) => ({ id: idOf(old), valueMgdl: 69 })),
    ]);
    expect(result.corrected).toBe(36);
    expect([(await app.scoreOn(TODAY - 1)).tbr, await app.countReadings()]).toEqual([3 / 24, 32 * 12]);
  });

  it('now returns malformed is removed and counted, until it is sound again', async () => {
    const broken = rewrites(() => ({ valueMgdl: NaN, leavesAt: LATER + MINUTE }));
    const { app } = await afterChange([
      ...leaving(100),
      ...broken,
      ...rewrites(() => ({ arrivesAt: LATER + MINUTE })),
    ]);
    const counts = async () => [
      await app.countReadings(),
      await app.storage.read(({ readings }) => readings.countSkipped()),
    ];
    expect(await counts()).toEqual([29 * 12, 36]);
    await app.syncAt(LATER + MINUTE);
    expect(await counts()).toEqual([32 * 12, 0]);
  });

  it('moves from beyond the sync’s reach leaves its old day', async () => {
    const old = sampleAt(NOW - 20 * DAY, 100, { id: 'moved', leavesAt: LATER });
    const { app } = await afterChange([
      old,
      sampleAt(NOW - HOUR),
      sampleAt(NOW, 100, { id: 'moved', arrivesAt: LATER }),
    ]);
    expect([await app.scoreOn(TODAY - 20), await app.countReadings()]).toEqual([undefined, 2]);
  });

  it('rewrites after a flight keeps its offset while its time stays', async () => {
    const app = await importedAt([...leaving(100), ...rewrites(() => ({ valueMgdl: 69 }))], NOW);
    process.env.TZ = 'America/New_York';
    await app.syncAt(LATER);
    expect(await app.query('SELECT DISTINCT offsetMinutes FROM readings')).toEqual([{ offsetMinutes: 60 }]);
  });
});

it('keeps a removed app’s readings, but not a deleted typed value', async () => {
  const old = feed(YESTERDAY, YESTERDAY + 12 * HOUR, { more: () => ({ source: 'old', leavesAt: LATER }) });
  const typed = sampleAt(YESTERDAY - HOUR, 500, { source: 'diary', manual: true, leavesAt: LATER });
  const { app, result } = await afterChange([typed, ...old, ...feed(YESTERDAY + 12 * HOUR, NOW)]);
  expect([result.corrected, (await app.scoreOn(TODAY - 1)).coverage]).toEqual([1, 1]);
});

it('removes nothing for a piece that comes back empty', async () => {
  const samples = feed(NOW - 5 * DAY, NOW, { more: (time) => time >= NOW - 2 * DAY && { leavesAt: LATER } });
  const app = await importedAt(samples, NOW);
  // Only the first to leave lies in the piece before.
  expect(await app.resyncAt(LATER)).toMatchObject({ corrected: 1 });
});

it('follows the preferred source through all history, and accounts for each source’s readings', async () => {
  const sensor = (source, value) =>
    feed(NOW - 80 * DAY, NOW, {
      every: 15,
      value: () => value,
      more: (time) => ({ source, id: source + time }),
    });
  const app = await importedAt([...sensor('a', 104), ...sensor('com.dexcom.g7', 58)], NOW - 50 * DAY);
  await app.syncAt(NOW);
  const shown = async () => [
    await app.query('SELECT DISTINCT tbr FROM scores'),
    (await app.snapshot()).notices.length,
  ];
  expect(await shown()).toEqual([[{ tbr: 0 }], 1]);
  await app.storage.settings.change({ preferredSource: 'com.dexcom.g7' });
  await app.sync.recompute();
  expect(await shown()).toEqual([[{ tbr: 1 }], 0]);
  expect(await app.storage.read(({ sources }) => sources.summaries(NOW))).toMatchObject([
    { name: 'A', stored: 80 * 96, counts: { outranked: 80 * 96 } },
    { name: 'Dexcom G7', counts: { used: 80 * 96 } },
  ]);
});

it('ends as one clean import would, whatever the feeds do and however syncs are split or interrupted', async () => {
  const DAYS = 11;
  const START = NOW - DAYS * DAY;
  const moment = fc.nat(DAYS * 288).map((slot) => START + slot * 5 * MINUTE);
  const VALUES = {
    sound: (i) => 50 + ((i * 7) % 230),
    stuck: () => 110,
    mmol: (i) => 5 + (i % 20),
    fall: (i) => (i ? 30 : 60),
  };
  const stretch = fc.record({
    from: moment,
    count: fc.constantFrom(1, 6, 7, 13, 30, 60, 150),
    every: fc.constantFrom(1, 5, 5, 15, 20, 200),
    values: fc.constantFrom(...Object.keys(VALUES)),
    source: fc.constantFrom('a', 'b'),
    manual: fc.constantFrom(false, false, true),
    offsetMinutes: fc.constantFrom(60, 60, -420, 780),
    fate: fc.constantFrom('stays', 'late', 'deleted', 'rewritten', 'moved'),
    when: moment,
  });

  function samplesFor({ from, count, every, values, fate, when, ...more }, n) {
    return Array.from({ length: count }, (_, i) => {
      const time = from + i * every * MINUTE;
      const sample = sampleAt(time, VALUES[values](i), { ...more, id: `${n}-${i}` });
      const [gone, late] = [
        { ...sample, leavesAt: when },
        { ...sample, arrivesAt: when },
      ];
      return {
        stays: [sample],
        late: [late],
        deleted: [gone],
        rewritten: [gone, { ...late, valueMgdl: 58 }],
        moved: [gone, { ...late, timestamp: new Date(time - 7 * HOUR).toISOString() }],
      }[fate];
    }).flat();
  }

  // With these, every source has an early sample and no piece is empty, so the rules keep just what the store has.
  const lasting = [
    ...['a', 'b'].map((source) => sampleAt(START - DAY, 120, { source, id: source })),
    ...feed(START - DAY, NOW - 3 * DAY, { every: 20, value: (time) => 100 + ((time / MINUTE) % 77) }),
    sampleAt(NOW - DAY),
  ];
  const syncs = fc.array(fc.record({ time: moment, failingStep: fc.nat(300), failingRead: fc.nat(12) }), {
    maxLength: 14,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stretch, { maxLength: 30, size: 'max' }), syncs, async (stretches, planned) => {
      const samples = [...lasting, ...stretches.flatMap(samplesFor)];
      let [steps, reads] = [Infinity, Infinity];
      const onStep = () => {
        if (steps-- === 0) throw new Error('disk I/O error');
      };
      const app = await inspectableApp(samples, { onStep });
      app.interceptReads((read) => (reads-- === 0 ? Promise.reject(new HealthError('failed')) : read()));
      for (const { time, failingStep, failingRead } of planned.sort((a, b) => a.time - b.time)) {
        [steps, reads] = [failingStep, failingRead];
        await app.syncAt(time).catch((error) => expect(error.failure).toBe('unreadable'));
      }
      [steps, reads] = [Infinity, Infinity];
      await app.resyncAt(NOW);
      expect(JSON.parse(await app.figures())).toEqual(
        JSON.parse(await (await importedAt(samples, NOW)).figures()),
      );
    }),
    { numRuns: 30 },
  );
});
