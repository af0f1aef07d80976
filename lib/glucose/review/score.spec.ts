import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { historyOf, isWeekend, TODAY, wall } from '@/tests/support/fixtures';
import {
  dayScoreOf,
  exactPoints,
  pastDaysOf,
  SCORE_PARTS,
  scoreOf,
  scoreTrendOf,
  shownPoints,
} from './score';
import { scoreContextOf } from './scoreContext';

const yesterday = (valueAt) => dayScoreOf(historyOf(1, valueAt), TODAY - 1, TODAY);
const soFar = (untilHour, valueAt) => dayScoreOf(historyOf(0, valueAt, { untilHour }), TODAY, TODAY);

describe('score', () => {
  it.each([
    [{ tir: 0.8, tbr: 0.02, cv: 0.3 }, 86],
    [{ tir: 1, tbr: 0, cv: 0.36 }, 100],
    [{ tir: 0.875, tbr: 0, cv: 0.1 }, 93],
    [{ tir: 0.5, tbr: 0.25, cv: 0.54 }, 38],
    [{ tir: 0, tbr: 0.5, cv: 0.9 }, 0],
  ])('of %o is %d', (measures, score) => expect(scoreOf(measures)).toBe(score));

  it('shows points that add up to it, each within one of its exact value', () => {
    const share = fc.nat(1000).map((n) => n / 1000);
    fc.assert(
      fc.property(share, share, share, (tir, low, cv) => {
        const measures = { tir, tbr: low * (1 - tir), cv };
        const shown = shownPoints(measures);
        expect(shown.tir + shown.tbr + shown.cv).toBe(scoreOf(measures));
        for (const part of SCORE_PARTS)
          expect(Math.abs(shown[part] - exactPoints(measures)[part])).toBeLessThan(1);
      }),
      { numRuns: 500 },
    );
  });

  it('uses the sample standard deviation', () => {
    expect(yesterday(({ hour }) => (hour < 12 ? 100 : 200)).cv).toBeCloseTo(
      (50 * Math.sqrt(288 / 287)) / 150,
      12,
    );
  });

  it('is withheld from a finished day under 70% covered', () => {
    const withSlots = (slots) => yesterday(({ minute }) => (minute < slots * 5 ? 120 : null)).score;
    expect([201, 202].map(withSlots)).toEqual([null, 100]);
  });

  it('so far needs 12 slots, and 70% of the time up to the newest reading', () => {
    expect([soFar(11 / 12, () => 120).score, soFar(1, () => 120).score]).toEqual([null, 100]);
    const startingAt = (minute) => soFar(10, (slot) => (slot.minute < minute ? null : 120));
    expect([startingAt(180).score, startingAt(185).score]).toEqual([100, null]);
    expect(startingAt(0).final).toBe(false);
  });

  it('lists every past day, newest first, also one without readings', () => {
    const day = yesterday(({ hour }) => (hour < 18 ? 120 : null));
    expect(pastDaysOf([day], { first: TODAY - 2, last: TODAY - 1 }, [TODAY - 1])).toMatchObject([
      { date: TODAY - 1, figures: { coverage: 0.75 }, leftOut: true },
      { date: TODAY - 2, figures: null, leftOut: false },
    ]);
  });

  it('leaves missing days as gaps in the trend', () => {
    const { days, average } = scoreTrendOf(
      [
        { date: TODAY - 30, score: 70 },
        { date: TODAY - 1, score: 81 },
        { date: TODAY, score: 5 },
      ],
      TODAY,
    );
    expect(days.map(({ score }) => score)).toEqual([70, ...Array(28).fill(null), 81]);
    expect([average, scoreTrendOf([], TODAY).average]).toEqual([76, null]);
  });
});

describe('context', () => {
  const contextOf = (valueAt, rules) => scoreContextOf(historyOf(1, valueAt, rules), TODAY - 1, TODAY);
  const costOf = (valueAt, rules) => contextOf(valueAt, rules).explanation.biggestCost;

  it('names what cost the most, and when', () => {
    expect(costOf(({ hour }) => (hour >= 17 && hour < 20 ? 200 : 120))).toEqual({
      cause: 'highs',
      part: 'dinner',
    });
    // An hour low costs more than two hours high.
    expect(costOf(({ hour }) => (hour < 1 ? 60 : hour >= 22 ? 190 : 120))).toEqual({
      cause: 'lows',
      part: 'beforeWaking',
    });
    expect(costOf(({ hour }) => (hour >= 21 ? 180 : 70))).toEqual({ cause: 'swings', part: 'lateEvening' });
    expect(costOf(({ hour }) => (hour >= 15 && hour < 16 ? 60 : 120)).part).toBe('afternoon');
    expect(costOf(({ hour }) => (hour >= 11 && hour < 14 ? 180 : hour < 7 ? 80 : 70))).toEqual({
      cause: 'swings',
      part: 'lunch',
    });
    expect(costOf(() => 120)).toBeNull();
  });

  it('puts swings where glucose lay furthest from the day’s mean, above it or below', () => {
    const costWith = (usual, atDinner) =>
      costOf(({ hour }) => (hour >= 17 && hour < 21 ? atDinner : usual), { lowMgdl: 50, highMgdl: 400 });
    expect([costWith(100, 400), costWith(400, 50)]).toEqual(
      Array(2).fill({ cause: 'swings', part: 'dinner' }),
    );
  });

  it('weighs a long swing above a short one that went a little further', () => {
    const valueAt = ({ hour }) => (hour < 7 ? 250 : hour >= 11 && hour < 14 ? 280 : 80);
    expect(costOf(valueAt, { highMgdl: 300 })).toEqual({ cause: 'swings', part: 'beforeWaking' });
  });

  it('tells of a low on a day that scores well, and on one with no score', () => {
    expect(contextOf(({ minute }) => (minute < 15 ? 60 : 120))).toMatchObject({
      lows: [{ minutes: 15 }],
      minutesBelow: 15,
      explanation: { score: 98 },
    });
    expect(contextOf(({ minute }) => (minute < 15 ? 60 : null))).toMatchObject({
      lows: [{ minutes: 15 }],
      explanation: null,
    });
  });

  it('times each stretch far above range, without its brief dips', () => {
    const values = [250, 260, 240, 240, 401, 240, 240, 240, 251];
    expect(contextOf(({ minute }) => values[minute / 5] ?? 120).spikes).toEqual([
      { start: wall(TODAY - 1, 0, 5), minutes: 10, highest: 401 },
      { start: wall(TODAY - 1, 0, 40), minutes: 5, highest: 251 },
    ]);
  });

  it('has nothing to say of a day without readings', () => {
    expect(contextOf(() => null)).toMatchObject({ final: true, coverage: 0, bands: null, explanation: null });
  });

  it('has a usual score from 3 earlier days of its type', () => {
    const [two, three] = [4, 5].map((days) =>
      scoreContextOf(
        historyOf(days, () => 120, { untilHour: 12 }),
        TODAY,
        TODAY,
      ),
    );
    expect([two.final, two.explanation.usual, three.explanation.usual.days]).toEqual([false, null, 3]);
  });

  it('compares today so far with the other days up to the very same slot', () => {
    const history = historyOf(5, ({ minute }) => (minute === 55 || minute === 60 ? 190 : 170), {
      untilHour: 1,
    });
    const { score, usual } = scoreContextOf(history, TODAY, TODAY).explanation;
    expect([score, usual.score]).toEqual([95, 95]);
  });

  it('compares today so far with the same hours of days of its type', () => {
    const history = historyOf(14, ({ date, hour }) => (isWeekend(date) || hour >= 12 ? 200 : 120), {
      untilHour: 12,
    });
    expect(scoreContextOf(history, TODAY, TODAY).explanation.usual).toEqual({
      score: 100,
      days: 10,
      dayType: 'weekday',
    });
    expect(scoreContextOf(history, TODAY - 1, TODAY).explanation.usual).toEqual({
      score: 70,
      days: 9,
      dayType: 'weekday',
    });
  });
});
