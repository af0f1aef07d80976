import { expect, it } from 'vitest';
import { historyOf, TODAY, wall } from '@/tests/support/fixtures';
import { projectFrom } from './bentDays';

const NOON = wall(TODAY, 12);

/** The slot at 12:30, from a trend at noon and ten past days. */
const projected = (valueAt, value, earlier = value) =>
  projectFrom(historyOf(10, valueAt), { time: NOON, value, earlier }, TODAY, {
    start: NOON + 30,
    end: NOON + 35,
  });

it('carries on a slope, less the one that the past day had', () => {
  const pull = 0.9 * Math.exp(-30 / 100) * (1 - Math.exp(-30 / 20));
  expect(projected(() => 150, 150, 100).p25).toBe(Math.round(150 * 1.5 ** pull));
  expect(projected(({ minute }) => (minute === 705 ? 100 : 150), 150, 100).p25).toBe(150);
});

it('weighs most the days that started closest', () => {
  // A day that started twice as high weighs an eighth.
  expect(projected(({ ago }) => (ago % 2 ? 180 : 360), 180).tirEstimate).toBeCloseTo(8 / 9, 9);
});

it('counts a day that peaks at 250 as half a spike', () => {
  expect([200, 250, 320].map((value) => projected(() => value, value).spikeChance)).toEqual(
    [0, 0.5, 1].map((chance) => expect.closeTo(chance, 2)),
  );
});

it.each([[[720]], [[705, 710, 715, 720]], [[750]]])('needs 4 days that have the minutes %j', (missing) => {
  const withDays = (days) =>
    projected(
      ({ ago, minute }) => (ago > days && minute >= missing[0] && minute < missing.at(-1) + 25 ? null : 120),
      120,
    );
  expect([withDays(3), withDays(4).basisDays]).toEqual([null, 4]);
});
