import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import {
  calendarSpan,
  dayTypeOf,
  midnightOf,
  type DayType,
  type Span,
  type WallTime,
} from '@/lib/glucose/calendar';
import type { History } from '@/lib/glucose/readings/history';
import { excursions, type Low } from '@/lib/glucose/readings/lows';
import { coversSpan, SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL, tallyOf, type Tally } from '@/lib/glucose/readings/tally';
import { greatest, median } from '@/lib/glucose/statistics';
import { wakeTimeOn, WINDOWS, windowSpan, type WindowName } from '@/lib/glucose/windows';
import { bandsOf, type Bands } from './periods';
import { dayScoreOf, exactPoints, FULL_POINTS, measuresOf, scoreOf, shownPoints } from './score';
import type { DayScore, Measures } from './score';

export type Cause = 'highs' | 'lows' | 'swings';

/** A score covers midnight to midnight, so it takes in the ends of two nights. */
export type DayPart = 'beforeWaking' | Exclude<WindowName, 'overnight'> | 'lateEvening';

export interface ScoreExplanation {
  score: number;
  measures: Measures;
  points: Measures;
  /** Null when no whole point was lost. */
  biggestCost: { cause: Cause; part: DayPart } | null;
  /** The median score of earlier days of the same type; over the same hours, for today. */
  usual: { score: number; days: number; dayType: DayType } | null;
}

/** A stretch above the spike line. `minutes` leaves out its brief dips. */
export interface Spike {
  start: WallTime;
  minutes: number;
  highest: number;
}

export interface ScoreContext {
  date: DayNumber;
  final: boolean;
  coverage: number;
  /** These count even on a day with too little data for a score. A low may have begun the day before. */
  lows: Low[];
  spikes: Spike[];
  minutesBelow: number;
  bands: Bands | null;
  explanation: ScoreExplanation | null;
}

const MIN_USUAL_DAYS = 3;

function partsOf(history: History, date: DayNumber): { part: DayPart; tally: Tally }[] {
  const day = calendarSpan(date);
  const spans: [DayPart, Span][] = [
    ['beforeWaking', { start: day.start, end: wakeTimeOn(date, history.rules) }],
    ...WINDOWS.map((window): [DayPart, Span] => {
      const span = windowSpan(date, window, history.rules);
      return window === 'overnight' ? ['lateEvening', { start: span.start, end: day.end }] : [window, span];
    }),
  ];
  return spans.map(([part, span]) => ({ part, tally: tallyOf(history.slotsIn(span), history.rules) }));
}

function biggestCostOf(history: History, day: DayScore, whole: Tally): ScoreExplanation['biggestCost'] {
  if (day.score === 100) return null;
  const points = exactPoints(day);
  const centre = whole.sum / whole.count;
  const causes: { cause: Cause; cost: number; shareIn: (tally: Tally) => number }[] = [
    { cause: 'highs', cost: (FULL_POINTS.tir * whole.above) / whole.count, shareIn: ({ above }) => above },
    {
      cause: 'lows',
      cost: FULL_POINTS.tir * day.tbr + FULL_POINTS.tbr - points.tbr,
      shareIn: ({ below }) => below,
    },
    {
      cause: 'swings',
      cost: FULL_POINTS.cv - points.cv,
      shareIn: ({ count, sum, sumOfSquares }) => sumOfSquares - 2 * centre * sum + count * centre ** 2,
    },
  ];
  const { cause, shareIn } = greatest(causes, ({ cost }) => cost)!;
  return { cause, part: greatest(partsOf(history, day.date), ({ tally }) => shareIn(tally))!.part };
}

function usualFor(history: History, date: DayNumber, until: WallTime): ScoreExplanation['usual'] {
  const dayType = dayTypeOf(date);
  const scores = history
    .usableBefore(date)
    .filter((day) => dayTypeOf(day) === dayType)
    .flatMap((day) => {
      const span = { start: midnightOf(day), end: until - (date - day) * DAY_MINUTES };
      const slots = history.slotsIn(span);
      return coversSpan(slots.length, span) ? [scoreOf(measuresOf(tallyOf(slots, history.rules)))] : [];
    });
  if (scores.length < MIN_USUAL_DAYS) return null;
  return { score: roundHalfUp(median(scores)), days: scores.length, dayType };
}

export function scoreContextOf(history: History, date: DayNumber, today: DayNumber): ScoreContext {
  const day = dayScoreOf(history, date, today);
  const slots = history.slotsOn(date);
  const whole = tallyOf(slots, history.rules);
  const context = {
    date,
    final: date < today,
    coverage: day?.coverage ?? 0,
    lows: history.lowsIn(calendarSpan(date)),
    spikes: excursions(slots, 0, SPIKE_MGDL).map((above) => ({
      start: above[0].time,
      minutes: above.length * SLOT_MINUTES,
      highest: Math.max(...above.map(({ value }) => value)),
    })),
    bands: day && bandsOf(slots, history.rules),
    minutesBelow: whole.below * SLOT_MINUTES,
  };
  if (!day || day.score === null) return { ...context, explanation: null };
  const until = day.final ? calendarSpan(date).end : slots[slots.length - 1].time + SLOT_MINUTES;
  const explanation = {
    score: day.score,
    measures: day,
    points: shownPoints(day),
    biggestCost: biggestCostOf(history, day, whole),
    usual: usualFor(history, date, until),
  };
  return { ...context, explanation };
}
