import { describe, expect, it } from 'vitest';
import { weekdayOf } from '@/lib/glucose/calendar';
import { historyOf, isWeekend, TODAY, wall } from '@/tests/support/fixtures';
import { forecastFor, hasLowsMarker, keepProvenance, olderBasisOf, spikeRiskOf } from './forecast';
import { matchFor } from './matching';
import { trackRecordOf } from './trackRecord';
import { windowStatusesOn } from './windowStatus';

const forecastOf = (history, window, now = wall(TODAY, 0)) =>
  forecastFor(history, TODAY, now).find((forecast) => forecast.window === window);

describe('matching days', () => {
  it('needs 7 usable days', () => {
    expect(
      [6, 7].map(
        (days) =>
          forecastFor(
            historyOf(days, () => 120),
            TODAY,
            0,
          ).length,
      ),
    ).toEqual([0, 5]);
  });

  it('pools a day of the week within 15 mg/dL, and no further', () => {
    const withWeekendsAt = (value) =>
      matchFor(
        historyOf(14, ({ date }) => (isWeekend(date) ? value : 120)),
        TODAY,
      );
    expect(withWeekendsAt(135)).toMatchObject({ kind: 'similarDay', days: { length: 14 } });
    expect(withWeekendsAt(136)).toMatchObject({ kind: 'weekday', days: { length: 10 } });
  });

  it('needs 12 shared hours of at least 6 slots to call two days of the week similar', () => {
    // Five slots an hour keep a day usable, but give that hour no mean.
    const kindWith = (thinHours, slots = 5) =>
      matchFor(
        historyOf(7, ({ date, hour, minute }) => {
          const isThin = isWeekend(date) ? hour < thinHours : hour >= 18;
          return isThin && minute % 60 >= slots * 5 ? null : 120;
        }),
        TODAY,
      ).kind;
    expect([kindWith(6), kindWith(7), kindWith(7, 6)]).toEqual(['similarDay', 'weekday', 'similarDay']);
  });

  it('rests on older days while half or more are over 37 days old', () => {
    const withNewDays = (count) =>
      olderBasisOf(
        historyOf(41, ({ ago }) => (ago <= count || ago >= 37 ? 120 : null)),
        TODAY,
      );
    expect([3, 4].map(withNewDays)).toEqual([{ days: 4, of: 8, upTo: TODAY - 38 }, null]);
    expect([1, 2].map(withNewDays)).toMatchObject([null, { of: 7 }]);
  });

  it('reaches past gaps for the last 30 usable days', () => {
    const history = historyOf(60, ({ ago }) => (ago <= 20 ? null : 120));
    expect(history.usableBefore(TODAY)).toEqual(Array.from({ length: 30 }, (_, i) => TODAY - 50 + i));
  });

  it('keeps days of the same type, however unlike', () => {
    const history = historyOf(14, ({ date }) => 80 + 30 * weekdayOf(date));
    expect(matchFor(history, TODAY)).toMatchObject({ kind: 'weekday', days: { length: 10 } });
  });

  it('uses all days when none matches', () => {
    const history = historyOf(28, ({ date }) => (isWeekend(date) ? 120 : null));
    expect(matchFor(history, TODAY)).toMatchObject({ kind: 'all', days: { length: 8 } });
  });
});

describe('figures', () => {
  it('counts the last 7 days double', () => {
    // Seven days at 200 weigh 14, and seven at 100 weigh 7.
    const lunch = forecastOf(
      historyOf(14, ({ ago }) => (ago <= 7 ? 200 : 100)),
      'lunch',
    );
    expect(lunch).toMatchObject({ p25: 100, p75: 200, basisDays: 14 });
    expect(lunch.tirEstimate).toBeCloseTo(1 / 3, 9);
  });

  it('takes the smallest value whose weight reaches the share', () => {
    const history = historyOf(7, ({ minute }) => 100 + 10 * ((minute / 5) % 4));
    expect(forecastOf(history, 'lunch')).toMatchObject({ p25: 100, p75: 120 });
  });

  it('rates exactly 20% and exactly 50% as medium', () => {
    expect([0, 3, 4, 10, 11].map((days) => spikeRiskOf(days / 20))).toEqual([
      'low',
      'low',
      'medium',
      'medium',
      'high',
    ]);
  });

  it('marks lows from 20% of days', () => {
    expect([3, 4].map((lowDays) => hasLowsMarker({ lowDays, basisDays: 20 }))).toEqual([false, true]);
  });

  it('counts the days with a spike, and those with a low', () => {
    const history = historyOf(10, ({ ago, minute }) =>
      minute < 720 || minute >= 735 ? 120 : ago <= 3 ? 60 : ago <= 5 ? 251 : 250,
    );
    expect(forecastOf(history, 'lunch')).toMatchObject({
      lowDays: 3,
      spikeDays: 2,
      basisDays: 10,
      spikeRisk: 'medium',
    });
  });

  it('gives a night the early hours of the next date, usable or not', () => {
    const history = historyOf(7, ({ ago }) => (ago === 0 ? 300 : 120), { untilHour: 3 });
    expect(forecastOf(history, 'overnight')).toMatchObject({ spikeDays: 1, basisDays: 7 });
  });

  it('leaves out a window that no day has readings for, and one that is slept through', () => {
    const history = historyOf(7, ({ hour }) => (hour >= 14 && hour < 17 ? null : 120), {
      wakeWeekday: '11:30',
    });
    const statuses = windowStatusesOn({ history, forecasts: forecastFor(history, TODAY, 0) }, TODAY, {
      time: wall(TODAY, 12),
    });
    expect(statuses.map(({ phase, forecast }) => [phase, forecast !== null])).toEqual([
      ['asleep', false],
      ['now', true],
      ['ahead', false],
      ['ahead', true],
      ['ahead', true],
    ]);
  });

  it('shows actual values once a window has passed and is 70% covered', () => {
    const withLunchUntil = (minute) =>
      historyOf(7, (slot) => (slot.ago === 0 && slot.minute >= minute ? null : 120), { untilHour: 14 });
    const actual = (slots, hour) =>
      forecastOf(withLunchUntil(660 + slots * 5), 'lunch', wall(TODAY, hour)).actualTir;
    expect([actual(26, 13.9), actual(26, 14), actual(25, 14)]).toEqual([null, 1, null]);
  });

  it('calls a forecast worked out afterwards only if it was new or changed once its window had begun', () => {
    const history = historyOf(7, () => 120);
    const inTime = forecastOf(history, 'lunch');
    const late = forecastOf(history, 'lunch', wall(TODAY, 11));
    const stored = [[inTime], [{ ...inTime, p75: 121 }], []];
    expect(stored.map((old) => keepProvenance(late, old).afterwards)).toEqual([false, true, true]);
  });
});

describe('track record', () => {
  const recordOver = (days, awaitedAfter = Infinity) => {
    const valueAt = ({ date, minute }) =>
      weekdayOf(date) === 2 && minute === 720
        ? 260
        : weekdayOf(date) < 2 && minute >= 750 && minute < 765
          ? 60
          : 120;
    const history = historyOf(days, valueAt);
    const lunches = Array.from({ length: days }, (_, i) =>
      forecastFor(history, TODAY - 1 - i, wall(TODAY - 2, 10)),
    )
      .flat()
      .filter(({ window }) => window === 'lunch');
    return trackRecordOf(history, lunches, { time: wall(TODAY, 0), awaitedAfter });
  };

  it('claims nothing from six windows, and judges none whose readings are on their way', () => {
    expect(recordOver(13)).toEqual({ windows: 6, inAdvance: 2, results: null });
    expect(recordOver(14, wall(TODAY - 1, 13, 55)).windows).toBe(6);
  });

  it('counts spikes by risk, lows by marker, and time against the expected range', () => {
    const none = { hits: 0, of: 0 };
    expect(recordOver(14).results).toEqual({
      spikes: { low: { hits: 1, of: 7 }, medium: none, high: none },
      // By Sunday the two earlier lows are under a fifth of the days.
      lows: { marked: { hits: 1, of: 6 }, unmarked: { hits: 1, of: 1 } },
      range: { below: 6 / 252, within: 245 / 252, above: 1 / 252 },
    });
  });
});
