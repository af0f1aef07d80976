import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { historyOf, TODAY, wall } from '@/tests/support/fixtures';
import { bandsOf, lowsByTimeOfDay, periodDates, periodPlot, periodsOf } from './periods';

const END = wall(TODAY, 23, 59);
const periodsFor = (days, valueAt, { now = END, untilHour = 24 } = {}) => {
  const history = historyOf(2 * days, valueAt, { untilHour });
  return periodsOf(history, history, days, now);
};
const bandsFor = (values, lowMgdl, highMgdl) =>
  bandsOf(
    values.map((value) => ({ value })),
    { lowMgdl, highMgdl },
  );

it('puts each value at a limit in its band', () => {
  expect(Object.values(bandsFor([53, 54, 69, 70, 180, 181, 250, 251], 70, 180))).toEqual(
    [1, 2, 2, 2, 1].map((n) => n / 8),
  );
  expect(bandsFor([280, 281], 70, 280)).toMatchObject({ inRange: 0.5, high: 0, veryHigh: 0.5 });
});

it('has bands that add up to the whole, whatever the range', () => {
  const values = fc.array(fc.integer({ min: 15, max: 500 }), { minLength: 1 });
  fc.assert(
    fc.property(values, fc.integer({ min: 54, max: 150 }), fc.integer({ min: 151, max: 300 }), (...call) => {
      const shares = Object.values(bandsFor(...call));
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
      expect(shares.reduce((a, b) => a + b)).toBeCloseTo(1, 9);
    }),
  );
});

it('gives a fortnight’s figures beside those of the one before', () => {
  const { shown, before } = periodsFor(14, ({ ago }) => (ago < 14 ? 150 : ago < 28 ? 200 : 300));
  expect(shown).toMatchObject({
    mean: 150,
    cv: 0,
    wear: 1,
    gmi: expect.closeTo(6.898, 9),
    bands: { inRange: 1 },
  });
  expect(before).toMatchObject({ mean: 200, gmi: expect.closeTo(8.094, 9), bands: { high: 1 } });
  expect(periodsFor(7, () => 150).shown.gmi).toBeNull();
});

it('measures wear against the slots begun so far', () => {
  const wearAt = (minute) =>
    periodsFor(7, () => 120, { now: wall(TODAY, 0, minute), untilHour: 0 }).shown.wear;
  expect([4, 5].map(wearAt)).toEqual([1728 / 1729, 1728 / 1730]);
});

it('compares periods, and gives a GMI, only from 70% wear', () => {
  const without = (first, count) =>
    periodsFor(30, ({ ago }) => (ago >= first && ago < first + count ? null : 120));
  expect(without(1, 9)).toMatchObject({ shown: { gmi: expect.any(Number) }, before: { wear: 1 } });
  expect(without(1, 10)).toMatchObject({ shown: { gmi: null }, before: null });
  expect(without(31, 10).before).toBeNull();
});

it('has no figures from under 12 slots', () => {
  const shownWith = (slots) =>
    periodsFor(7, ({ ago, minute }) => (ago === 1 && minute < slots * 5 ? 120 : null)).shown;
  expect([shownWith(11), shownWith(12).mean]).toEqual([null, 120]);
});

it('lists a low under the date and time at which it starts', () => {
  const { shown, before } = periodsFor(7, ({ ago, hour }) =>
    (ago === 7 && hour >= 23.5) || (ago === 6 && hour < 1)
      ? 60
      : [0, 6].includes(ago) && hour >= 3 && hour < 4
        ? 50 + ago
        : 120,
  );
  expect([before.lows.length, before.seriousLows, shown.lows.length, shown.seriousLows]).toEqual([
    1, 0, 2, 1,
  ]);
  expect(lowsByTimeOfDay([...before.lows, ...shown.lows])).toEqual([0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('lays a period’s days over 24 hours, unweighted', () => {
  const plot = periodPlot(
    historyOf(20, ({ ago }) => 100 + ago, { untilHour: 24 }),
    periodDates(TODAY, 14).shown,
  );
  expect(plot.readAt(wall(TODAY, 12))).toMatchObject({
    usual: { p25: 103, p50: 106, p75: 110 },
    days: 14,
    actual: null,
  });
});
