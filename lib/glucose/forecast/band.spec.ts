import { expect, it } from 'vitest';
import { historyOf, isWeekend, TODAY, wall } from '@/tests/support/fixtures';
import { plotOver } from './band';

const DINNER = { start: wall(TODAY, 17), end: wall(TODAY, 21) };

it('spans the window with the matching days’ percentiles', () => {
  const [run, ...others] = plotOver(
    historyOf(7, ({ ago }) => 100 + ago),
    DINNER,
  ).band;
  expect(others).toEqual([]);
  expect([run[0].time, run.at(-1).time]).toEqual([DINNER.start, DINNER.end]);
  for (const point of run) expect(point).toMatchObject({ p10: 101, p25: 102, p50: 104, p75: 106, p90: 107 });
});

it('leaves gaps in the band and in the readings', () => {
  const { band, actual } = plotOver(
    historyOf(7, ({ hour }) => (hour >= 18 && hour < 19 ? null : 120), { untilHour: 21 }),
    DINNER,
  );
  expect(band.map((run) => [run[0].time, run.at(-1).time])).toEqual([
    [wall(TODAY, 17), wall(TODAY, 18)],
    [wall(TODAY, 19), wall(TODAY, 21)],
  ]);
  expect(actual.map(({ length }) => length)).toEqual([12, 24]);
});

it('has no band before there is a forecast', () => {
  expect(
    plotOver(
      historyOf(6, () => 120),
      DINNER,
    ).band,
  ).toEqual([]);
});

it('reads one time: the usual range, the days with a low in that hour, and the actual value', () => {
  const valueAt = ({ ago, minute }) =>
    ago > 0 && ago <= 3 && minute >= 1065 && minute < 1080 ? 60 : 100 + ago;
  const { readAt } = plotOver(historyOf(7, valueAt, { untilHour: 18 }), DINNER);
  expect(readAt(wall(TODAY, 17, 15))).toMatchObject({
    usual: { p25: 102, p75: 106 },
    lowDays: 3,
    days: 7,
    actual: 100,
  });
  expect(readAt(wall(TODAY, 17, 55)).lowDays).toBe(3);
  expect(readAt(wall(TODAY, 18))).toMatchObject({ lowDays: 0, days: 7, actual: null });
});

it('counts no low from a later hour', () => {
  const { readAt } = plotOver(
    historyOf(7, ({ hour }) => (hour >= 18 && hour < 19 ? 60 : 120)),
    DINNER,
  );
  expect([17, 18].map((hour) => readAt(wall(TODAY, hour)).lowDays)).toEqual([0, 7]);
});

it('ends each night at this date’s wake time, though a matching day’s ran longer', () => {
  const lieIns = historyOf(8, ({ date, hour }) => (isWeekend(date) && hour >= 7 && hour < 8.5 ? 300 : 120));
  const [run] = plotOver(lieIns, { start: wall(TODAY, 5), end: wall(TODAY, 9) }).band;
  expect(new Set(run.map(({ p90 }) => p90))).toEqual(new Set([120]));
});

it('pools the slots on both sides of each point', () => {
  const [run] = plotOver(
    historyOf(7, ({ hour }) => (hour < 19 ? 100 : 200)),
    DINNER,
  ).band;
  expect(run.find(({ time }) => time === wall(TODAY, 19))).toMatchObject({ p50: 100, p75: 200 });
});
