import { expect, it } from 'vitest';
import { momentAt } from '@/lib/glucose/readings/latest';
import { at, historyOf, TODAY, wall } from '@/tests/support/fixtures';
import { forecastFor, forecastsOn } from './forecast';
import { latestLowDate } from './lowPattern';
import { windowStatusesOn } from './windowStatus';

const NOON = { time: wall(TODAY, 12), awaitedAfter: wall(TODAY, 12) };
const statusesOf = (history, moment = NOON, outlook = null) =>
  windowStatusesOn({ history, forecasts: forecastFor(history, TODAY, 0) }, TODAY, moment, outlook);

it('claims no result while a passed window’s readings are on their way, but tells of a low already known', () => {
  const history = historyOf(7, ({ ago, hour }) => (ago === 0 && hour >= 8 && hour < 8.5 ? 60 : 120), {
    untilHour: 10.3,
  });
  const newest = { source: 'com.dexcom.g7', epochMs: at(TODAY, 10, 15), offsetMinutes: 60 };
  const morningAt = (hour) => statusesOf(history, momentAt(at(TODAY, hour), newest))[0];
  expect(morningAt(11)).toMatchObject({ phase: 'awaited', outcome: null, lows: [{ minutes: 30 }] });
  expect(morningAt(17)).toMatchObject({
    phase: 'passed',
    outcome: { tir: 34 / 40, p25: 120 },
    lows: [{ minutes: 30 }],
    spiked: false,
  });
  expect(
    statusesOf(history, { time: wall(TODAY, 11), awaitedAfter: wall(TODAY, 11) }).map(({ phase }) => phase),
  ).toEqual(['passed', 'now', 'ahead', 'ahead', 'ahead']);
});

it.each([
  [120, 0.19, ['low', 'low']],
  [120, 0.2, ['medium', 'low']],
  [120, 0.51, ['high', 'low']],
  [300, 0, ['high', 'high']],
])(
  'after days at %d, an outlook’s chance of %d gives this window and the next %j',
  (value, spikeChance, risks) => {
    const statuses = statusesOf(
      historyOf(7, () => value),
      NOON,
      { figures: { spikeChance } },
    );
    expect(statuses.slice(1, 3).map(({ risk }) => risk)).toEqual(risks);
  },
);

it('knows which reasons for withholding the outlook concern a low', () => {
  const isNearLow = (withheld) =>
    statusesOf(
      historyOf(7, () => 120),
      NOON,
      { withheld },
    )[1].nearLow;
  expect(['low', 'nearLow', 'falling', 'jumpy'].map(isNearLow)).toEqual([true, true, true, false]);
});

it('calls a forecast from under 4 days early', () => {
  const lunchFrom = (days) =>
    statusesOf(historyOf(7, ({ ago, hour }) => (ago > days && hour >= 11 && hour < 14 ? null : 120)))[1];
  expect([3, 4].map((days) => lunchFrom(days).forecast.early)).toEqual([true, false]);
});

it.each([
  [[2, 2.5, 3.5, 5, 6], { start: 26 * 60, end: 28 * 60 }],
  [[2, 2.5, 4, 6, 0.5], null],
  [[2, 2.5, 3.5, 5, 6, 0], null],
  [[2, 2.5], null],
])('finds whether night lows at %j cluster', (hours, cluster) => {
  const valueAt = ({ ago, hour }) =>
    hour >= hours[ago] && hour < hours[ago] + 0.5 ? (ago === 1 ? 50 : 60) : 120;
  const history = historyOf(10, valueAt, { untilHour: 12 });
  const spread = { start: (24 + Math.min(...hours)) * 60, end: (24 + Math.max(...hours)) * 60 };
  expect(statusesOf(history)[4].forecast.lowPattern).toEqual({
    count: hours.length,
    serious: 1,
    usualMinutes: 30,
    spread,
    cluster,
  });
  expect(['overnight', 'lunch'].map((window) => latestLowDate(history, { date: TODAY, window }))).toEqual([
    TODAY - 1,
    null,
  ]);
});

it('gives a daytime cluster one whole hour, and a window without lows no pattern', () => {
  const [morning, lunch] = statusesOf(historyOf(7, ({ hour }) => (hour >= 12.5 && hour < 13 ? 60 : 120)));
  expect([morning.forecast.lowPattern, lunch.forecast.lowPattern.cluster]).toEqual([
    null,
    { start: 720, end: 780 },
  ]);
});

it('dates the latest low from days that the forecast does not use, too', () => {
  const lowOn = (day, rules) =>
    latestLowDate(
      historyOf(10, ({ ago, hour }) => ([day, 9].includes(ago) && hour >= 12 && hour < 13 ? 60 : 120), rules),
      { date: TODAY, window: 'lunch' },
    );
  expect([lowOn(0, { untilHour: 14 }), lowOn(2, { leftOut: [TODAY - 2] })]).toEqual([TODAY, TODAY - 2]);
});

it('takes each window’s forecast from its own date, and names the days behind it', () => {
  const history = historyOf(8, ({ ago, hour }) => (ago === 2 && hour >= 11 && hour < 14 ? null : 120));
  const forecasts = [TODAY - 1, TODAY].flatMap((date) => forecastFor(history, date, 0));
  const lunchOn = (date) => windowStatusesOn({ history, forecasts }, date, NOON)[1].forecast;
  expect(lunchOn(TODAY)).toMatchObject({
    date: TODAY,
    basisDates: [8, 7, 6, 5, 4, 3, 1].map((ago) => TODAY - ago),
  });
  expect(lunchOn(TODAY - 2)).toBeNull();
  expect(forecastsOn(forecasts.toReversed(), TODAY)).toEqual(forecasts.slice(5));
});
