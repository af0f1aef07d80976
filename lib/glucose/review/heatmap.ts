import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import {
  dateOf,
  datesFrom,
  dayTypeOf,
  midnightOf,
  type DayType,
  type WallTime,
} from '@/lib/glucose/calendar';
import { MIN_SLOTS_IN_AN_HOUR, type History } from '@/lib/glucose/readings/history';
import { levelOf, type Level, type Tally, type TargetRange } from '@/lib/glucose/readings/tally';
import { greatest } from '@/lib/glucose/statistics';

export const HEATMAP_SPANS = [7, 14, 30] as const;
export type HeatmapSpan = (typeof HEATMAP_SPANS)[number];

export interface HeatCell {
  /** Both null for a grey cell. */
  mean: number | null;
  level: Level | null;
  /** Slots with a reading of their own. */
  readings: number;
  lowest: number;
  highest: number;
  hasLow: boolean;
  /** An hour still to come. */
  blank: boolean;
}

export interface HeatRow {
  date: DayNumber;
  dayType: DayType;
  leftOut: boolean;
  cells: HeatCell[];
}

/** Two hours, starting at `hour`, over all the days shown. */
export interface HeatBlock {
  hour: number;
  slots: number;
  tir: number;
  /** What the time out of range mostly was; null when there was none. */
  cause: 'highs' | 'lows' | 'both' | null;
}

export interface HeatBlocks {
  /** The same block when all are equal. */
  hardest: HeatBlock | null;
  best: HeatBlock | null;
}

const MIN_SLOTS_IN_A_BLOCK = 24;

function cellOf(hour: Tally, hasLow: boolean, isAhead: boolean, range: TargetRange): HeatCell {
  const mean = hour.count >= MIN_SLOTS_IN_AN_HOUR ? roundHalfUp(hour.sum / hour.count) : null;
  return {
    mean,
    level: mean === null ? null : levelOf(mean, range),
    readings: hour.measured,
    lowest: hour.min,
    highest: hour.max,
    hasLow,
    blank: isAhead && hour.count === 0,
  };
}

function blockAt(hour: number, hoursByDay: readonly Tally[][]): HeatBlock {
  let slots = 0;
  let below = 0;
  let above = 0;
  for (const hours of hoursByDay) {
    const first = hours[hour];
    const second = hours[(hour + 1) % 24];
    slots += first.count + second.count;
    below += first.below + second.below;
    above += first.above + second.above;
  }
  const tie = above === 0 ? null : 'both';
  const cause = above === below ? tie : above > below ? 'highs' : 'lows';
  return { hour, slots, tir: (slots - below - above) / slots, cause };
}

/** Oldest first, ending with today. */
export function heatRowsOf(history: History, now: WallTime, days: HeatmapSpan): HeatRow[] {
  const lowHours = new Set(history.lows.flatMap(({ slots }) => slots.map(({ time }) => time - (time % 60))));
  return datesFrom(dateOf(now) - days + 1, dateOf(now)).map((date) => ({
    date,
    dayType: dayTypeOf(date),
    leftOut: history.leftOut.includes(date),
    cells: history.hoursOn(date).map((tally, hour) => {
      const start = midnightOf(date) + hour * 60;
      return cellOf(tally, lowHours.has(start), start > now, history.rules);
    }),
  }));
}

export function heatBlocksOf(history: History, today: DayNumber, days: HeatmapSpan): HeatBlocks {
  const hoursByDay = datesFrom(today - days + 1, today)
    .filter((date) => !history.leftOut.includes(date))
    .map(history.hoursOn);
  const blocks = Array.from({ length: 24 }, (_, hour) => blockAt(hour, hoursByDay));
  const fullest = Math.max(...blocks.map(({ slots }) => slots));
  const competing = blocks.filter(({ slots }) => slots >= MIN_SLOTS_IN_A_BLOCK && slots * 2 >= fullest);
  return {
    hardest: greatest(competing, ({ tir }) => -tir) ?? null,
    best: greatest(competing, ({ tir }) => tir) ?? null,
  };
}
