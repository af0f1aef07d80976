import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import { datesFrom, dayTypeOf, type DayType } from '@/lib/glucose/calendar';
import type { Interval } from '@/lib/glucose/intervals';
import { HISTORY_DAYS, type History } from '@/lib/glucose/readings/history';
import {
  isUsableDay,
  isWellCovered,
  SLOT_MINUTES,
  SLOTS_PER_DAY,
  type Slot,
} from '@/lib/glucose/readings/slots';
import { tallyOf, type Tally } from '@/lib/glucose/readings/tally';
import { mean, sum } from '@/lib/glucose/statistics';

export interface Measures {
  tir: number;
  tbr: number;
  cv: number;
}

export interface DayScore extends Measures {
  date: DayNumber;
  /** Null shows as "Not enough data". */
  score: number | null;
  coverage: number;
  final: boolean;
}

export const SCORE_PARTS = ['tir', 'tbr', 'cv'] as const;
export const FULL_POINTS: Measures = { tir: 60, tbr: 25, cv: 15 };

/** The consensus limit for stable glucose; variability up to it costs nothing. */
export const STEADY_CV = 0.36;

const MIN_SLOTS_SO_FAR = 12;

export function measuresOf({ count, inRange, below, sum: total, sumOfSquares }: Tally): Measures {
  const variance = count > 1 ? (sumOfSquares * count - total * total) / (count * (count - 1)) : 0;
  return { tir: inRange / count, tbr: below / count, cv: Math.sqrt(variance) / (total / count) };
}

export function exactPoints({ tir, tbr, cv }: Measures): Measures {
  return {
    tir: FULL_POINTS.tir * tir,
    tbr: FULL_POINTS.tbr * Math.max(0, 1 - 4 * tbr),
    cv: FULL_POINTS.cv * Math.max(0, 1 - Math.max(0, cv - STEADY_CV) / STEADY_CV),
  };
}

export function scoreOf(measures: Measures): number {
  const { tir, tbr, cv } = exactPoints(measures);
  return roundHalfUp(tir + tbr + cv);
}

/** Whole points that add up to the score: the parts with the largest remainders round up. */
export function shownPoints(measures: Measures): Measures {
  const exact = exactPoints(measures);
  const shown = { tir: Math.floor(exact.tir), tbr: Math.floor(exact.tbr), cv: Math.floor(exact.cv) };
  const missing = scoreOf(measures) - sum(Object.values(shown));
  const byRemainder = [...SCORE_PARTS].sort((a, b) => (exact[b] % 1) - (exact[a] % 1));
  for (const part of byRemainder.slice(0, missing)) shown[part]++;
  return shown;
}

/** Counts elapsed slots rather than clock time, which a clock change would distort. */
function isEnoughSoFar(slots: readonly Slot[]): boolean {
  const first = slots[0];
  const elapsed = (first.time % DAY_MINUTES) / SLOT_MINUTES + slots[slots.length - 1].index - first.index + 1;
  return slots.length >= MIN_SLOTS_SO_FAR && isWellCovered(slots.length, elapsed);
}

/** Null for a date without any slot. */
export function dayScoreOf(history: History, date: DayNumber, today: DayNumber): DayScore | null {
  const slots = history.slotsOn(date);
  if (slots.length === 0) return null;
  const final = date < today;
  const measures = measuresOf(tallyOf(slots, history.rules));
  const enough = final ? isUsableDay(slots.length) : isEnoughSoFar(slots);
  return {
    date,
    score: enough ? scoreOf(measures) : null,
    ...measures,
    coverage: Math.min(1, slots.length / SLOTS_PER_DAY),
    final,
  };
}

export interface PastDay {
  date: DayNumber;
  /** Null for a date without readings. */
  figures: DayScore | null;
  leftOut: boolean;
}

/** Every date of the interval, newest first. */
export function pastDaysOf(
  scores: readonly DayScore[],
  { first, last }: Interval,
  leftOut: readonly DayNumber[],
): PastDay[] {
  const byDate = new Map(scores.map((day) => [day.date, day]));
  return datesFrom(first, last)
    .reverse()
    .map((date) => ({ date, figures: byDate.get(date) ?? null, leftOut: leftOut.includes(date) }));
}

export interface ScoreTrend {
  /** The 30 dates before today, oldest first. */
  days: { date: DayNumber; dayType: DayType; score: number | null }[];
  average: number | null;
}

export function scoreTrendOf(scores: readonly DayScore[], today: DayNumber): ScoreTrend {
  const days = datesFrom(today - HISTORY_DAYS, today - 1).map((date) => ({
    date,
    dayType: dayTypeOf(date),
    score: scores.find((day) => day.date === date)?.score ?? null,
  }));
  const scored = days.flatMap(({ score }) => score ?? []);
  return { days, average: scored.length > 0 ? roundHalfUp(mean(scored)) : null };
}
