import { afterEach, expect, it, vi } from 'vitest';
import { fromDateKey } from '@/lib/format/dates';
import * as choose from '@/lib/glucose/readings/choose';
import { freshnessOf } from '@/lib/glucose/readings/latest';
import { at, DAY, feed, HOUR, MINUTE, sampleAt, TODAY } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';

const NOW = at(TODAY, 8);
const [TWO_DAYS_AGO, YESTERDAY, MIDNIGHT] = [2, 1, 0].map((ago) => at(TODAY - ago, 0));

const usableDays = async (app) => (await app.snapshot()).history.usableBefore(TODAY).length;

async function syncedEvery(minutes, samples, from, to = NOW) {
  const app = await inspectableApp(samples);
  for (let time = from; time <= to; time += minutes * MINUTE) await app.syncAt(time);
  return app;
}

afterEach(() => vi.restoreAllMocks());

it('imports a feed that arrives 3 hours late, and mends the final score', async () => {
  const samples = feed(TWO_DAYS_AGO, NOW, {
    value: (time) => (time >= MIDNIGHT - 3 * HOUR ? 200 : 120),
    more: (time) => ({ source: 'com.dexcom.g7', arrivesAt: time + 3 * HOUR + MINUTE }),
  });
  const app = await syncedEvery(30, samples, YESTERDAY, MIDNIGHT);
  expect(await app.scoreOn(TODAY - 1)).toMatchObject({ final: true, tir: 1 });
  await app.syncAt(NOW);
  expect(await app.scoreOn(TODAY - 1)).toMatchObject({ coverage: 1, tir: 21 / 24 });
  expect(freshnessOf((await app.snapshot()).lately.newest, NOW)).toBe('delayed');
});

it('counts a reading once when two apps write it, or one writes it under many ids', async () => {
  const once = feed(YESTERDAY, MIDNIGHT, { value: (time) => (time === YESTERDAY ? 300 : 120) });
  const copies = once.map((sample) => ({ ...sample, id: `copy-${sample.id}`, source: 'other' }));
  const repeats = Array.from({ length: 50 }, (_, i) => ({ ...once[0], id: `repeat-${i}` }));
  const app = await importedAt([...once, ...copies, ...repeats], NOW);
  expect(await app.scoreOn(TODAY - 1)).toEqual(await (await importedAt(once, NOW)).scoreOn(TODAY - 1));
  expect([...(await app.snapshot()).sourceNames.keys()]).toEqual(['cgm', 'other']);
});

it('makes usable days from a 15-minute sensor, and none from four hours of a 1-minute sensor', async () => {
  expect(await usableDays(await importedAt(feed(at(TODAY - 8, 0), NOW, { every: 15 }), NOW))).toBe(8);
  const brief = await importedAt(feed(YESTERDAY, YESTERDAY + 4 * HOUR, { every: 1 }), NOW);
  expect(await brief.scoreOn(TODAY - 1)).toMatchObject({ score: null, coverage: 4 / 24 });
});

it.each([
  ['back', '2026-11-01', 25],
  ['forward', '2026-03-08', 23],
])('keeps every slot of the day the clocks go %s', async (_, key, hours) => {
  process.env.TZ = 'America/New_York';
  const date = fromDateKey(key);
  const app = await importedAt(feed(at(date - 1, 0), at(date + 1, 8)), at(date + 1, 8));
  expect((await app.snapshot()).history.slotsOn(date)).toHaveLength(hours * 12);
  expect((await app.scoreOn(date)).coverage).toBe(Math.min(1, hours / 24));
});

it('does not rewrite history after a flight', async () => {
  const takeOff = YESTERDAY + 12 * HOUR;
  const app = await importedAt(
    feed(TWO_DAYS_AGO, NOW + DAY, { value: (time) => 100 + ((time / HOUR) % 24) }),
    takeOff,
  );
  const before = await app.scoreOn(TODAY - 2);
  process.env.TZ = 'America/New_York';
  await app.syncAt(NOW + 5 * HOUR);
  expect(await app.scoreOn(TODAY - 2)).toEqual(before);
  expect((await app.snapshot()).history.slotsOn(TODAY - 1)).toHaveLength(29 * 12);
});

it('skips malformed samples, counts each once, and keeps the rest as given', async () => {
  const good = [39, 401, 70.2, 180.4].map((value, i) => sampleAt(YESTERDAY + i * 5 * MINUTE, value));
  const bad = [
    sampleAt(NOW - 1, 0),
    sampleAt(NOW - 2, 1.9),
    sampleAt(NOW - 3, 9999),
    sampleAt(NOW, 120, { id: '' }),
    sampleAt(NOW, 120, { timestamp: '?' }),
  ];
  const app = await syncedEvery(5, [...bad, ...good], NOW, NOW + 10 * MINUTE);
  expect(await app.storage.read(({ readings }) => readings.countSkipped())).toBe(5);
  expect(await app.countReadings()).toBe(4);
  expect(await app.scoreOn(TODAY - 1)).toMatchObject({ tir: 0.5, tbr: 0.25 });
});

it('invents nothing after a feed stops', async () => {
  const { history, lately } = await (await importedAt(feed(TWO_DAYS_AGO, YESTERDAY), NOW)).snapshot();
  expect([history.slotsOn(TODAY - 1), freshnessOf(lately.newest, NOW)]).toEqual([[], 'stopped']);
});

it.each([1, 2, 3, 20])(
  'still knows the newest reading %d days on, and a low typed in since',
  async (days) => {
    const sensor = feed(NOW - (days + 1) * DAY, NOW - days * DAY);
    const typed = sampleAt(NOW - MINUTE, 55, { source: 'diary', manual: true });
    const app = await inspectableApp([...sensor, typed]);
    for (const time of [NOW, NOW + MINUTE]) {
      await app.syncAt(time);
      expect((await app.snapshot()).lately).toMatchObject({
        newest: { epochMs: Date.parse(sensor.at(-1).timestamp) },
        low: { valueMgdl: 55 },
      });
    }
  },
);

it('judges no more readings in a routine sync after a month than after ten days', async () => {
  const judgedAfter = async (days) => {
    const app = await importedAt(feed(NOW - days * DAY, NOW + HOUR), NOW);
    const judging = vi.spyOn(choose, 'chooseReadings').mockClear();
    await app.syncAt(NOW + HOUR);
    return judging.mock.calls.map(([readings]) => readings.length);
  };
  const few = await judgedAfter(10);
  expect(few).toHaveLength(1);
  expect(await judgedAfter(30)).toEqual(few);
});

it('fills a gap that the writer fills days later, even behind newer finger sticks', async () => {
  const outage = (time) => time >= at(TODAY - 7, 0) && time < at(TODAY - 3, 0);
  const cgm = feed(at(TODAY - 9, 0), NOW, {
    more: (time) => (outage(time) ? { arrivesAt: YESTERDAY + 10 * HOUR } : {}),
  });
  const sticks = feed(at(TODAY - 9, 0) + MINUTE, NOW, { every: 480, more: () => ({ source: 'meter' }) });
  expect(await usableDays(await syncedEvery(360, [...cgm, ...sticks], NOW - 8 * DAY))).toBe(9);
});

it('leaves out a reading from the future until its time comes, also when the clock is set back', async () => {
  const samples = [...feed(at(TODAY - 9, 0), MIDNIGHT), sampleAt(NOW + 2 * DAY, 300, { arrivesAt: 0 })];
  const app = await importedAt(samples, NOW);
  const figuresOf = async (one) => (({ readings, ...derived }) => derived)(JSON.parse(await one.figures()));
  const before = await figuresOf(app);
  await app.syncAt(NOW + 2 * DAY);
  expect((await app.snapshot()).lately.newest.valueMgdl).toBe(300);
  await app.syncAt(NOW);
  expect((await app.snapshot()).lately.newest.valueMgdl).toBe(120);
  expect(await figuresOf(app)).toEqual(before);
});

it('imports 30 days at Setup, keeps them as more come, and forecasts from the last 30', async () => {
  const app = await syncedEvery(1440, feed(NOW - 60 * DAY, NOW, { every: 15 }), NOW - 10 * DAY);
  expect(await app.query('SELECT min(epochMs) AS first FROM readings')).toEqual([{ first: NOW - 40 * DAY }]);
  expect((await app.snapshot()).forecasts.at(-1).basisDays).toBe(30);
});
