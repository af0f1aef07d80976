import type { DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';
import { calendarSpan, dateOf, datesFrom, midnightOf, type WallTime } from '@/lib/glucose/calendar';
import type { Interval } from '@/lib/glucose/intervals';
import { plotOf, type GlucosePlot } from '@/lib/glucose/plot';
import type { History } from '@/lib/glucose/readings/history';
import { SERIOUS_LOW_MGDL, type Low } from '@/lib/glucose/readings/lows';
import { isWellCovered, SLOT_MINUTES, type Slot } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL, tallyOf, type TargetRange } from '@/lib/glucose/readings/tally';
import { measuresOf } from './score';

export const BANDS = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type Band = (typeof BANDS)[number];

/** Shares of the covered slots. */
export type Bands = Record<Band, number>;

export interface PeriodFigures {
  bands: Bands;
  mean: number;
  cv: number;
  wear: number;
  /** Enough wear to speak for the whole period, and to be compared. */
  wellWorn: boolean;
  /** A percentage. */
  gmi: number | null;
  /** Those that start on its dates, oldest first. */
  lows: Low[];
  seriousLows: number;
}

/** The heatmap's dates, and as many before them. */
export interface Periods {
  days: number;
  dates: { shown: Interval; before: Interval };
  shown: PeriodFigures | null;
  /** Null unless the two may be compared. */
  before: PeriodFigures | null;
}

export const MIN_GMI_DAYS = 14;
const MIN_PERIOD_SLOTS = 12;

export function bandsOf(slots: readonly Slot[], range: TargetRange): Bands {
  const { below, inRange, above, count } = tallyOf(slots, range);
  const far = tallyOf(slots, { lowMgdl: SERIOUS_LOW_MGDL, highMgdl: Math.max(range.highMgdl, SPIKE_MGDL) });
  return {
    veryLow: far.below / count,
    low: (below - far.below) / count,
    inRange: inRange / count,
    high: (above - far.above) / count,
    veryHigh: far.above / count,
  };
}

export function periodDates(today: DayNumber, days: number): Periods['dates'] {
  return {
    shown: { first: today - days + 1, last: today },
    before: { first: today - 2 * days + 1, last: today - days },
  };
}

export function periodFiguresOf(
  history: History,
  { first, last }: Interval,
  now: WallTime,
): PeriodFigures | null {
  const span = { start: midnightOf(first), end: midnightOf(last + 1) };
  const slots = history.slotsIn(span);
  if (slots.length < MIN_PERIOD_SLOTS) return null;
  const elapsed = Math.ceil((Math.min(span.end, now + 1) - span.start) / SLOT_MINUTES);
  const tally = tallyOf(slots, history.rules);
  const mean = tally.sum / tally.count;
  const wellWorn = isWellCovered(slots.length, elapsed);
  const lows = history.lows.filter(({ start }) => dateOf(start) >= first && dateOf(start) <= last);
  return {
    bands: bandsOf(slots, history.rules),
    mean,
    cv: measuresOf(tally).cv,
    wear: Math.min(1, slots.length / elapsed),
    wellWorn,
    // The glucose management indicator (Bergenstal et al., 2018).
    gmi: wellWorn && last - first + 1 >= MIN_GMI_DAYS ? 3.31 + 0.02392 * mean : null,
    lows,
    seriousLows: lows.filter(({ serious }) => serious).length,
  };
}

/** `earlier` holds the period before, once that has been read. */
export function periodsOf(history: History, earlier: History | null, days: number, now: WallTime): Periods {
  const dates = periodDates(dateOf(now), days);
  const shown = periodFiguresOf(history, dates.shown, now);
  const before = earlier && periodFiguresOf(earlier, dates.before, now);
  return { days, dates, shown, before: shown?.wellWorn && before?.wellWorn ? before : null };
}

/** All the dates laid over one 24 hours, each weighing the same. */
export function periodPlot(history: History, { first, last }: Interval): GlucosePlot {
  const layers = datesFrom(first, last).map((date) => ({
    ...calendarSpan(date),
    shift: (last - date) * DAY_MINUTES,
    weight: 1,
  }));
  return plotOf(history, calendarSpan(last), layers, []);
}

export const LOWS_BLOCK_HOURS = 2;

/** How many lows start in each block of the day, from midnight. */
export function lowsByTimeOfDay(lows: readonly Low[]): number[] {
  const counts = Array<number>(24 / LOWS_BLOCK_HOURS).fill(0);
  for (const { start } of lows) counts[Math.floor((start % DAY_MINUTES) / (60 * LOWS_BLOCK_HOURS))]++;
  return counts;
}
