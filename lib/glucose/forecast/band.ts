import type { DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';
import { datesFrom, type Span, type WallTime } from '@/lib/glucose/calendar';
import type { History } from '@/lib/glucose/readings/history';
import { matchFor } from './matching';
import { Pool, weightOf } from './pool';
import { SLOT_MINUTES, type Slot } from '@/lib/glucose/readings/slots';
import { livedSpan, windowAt } from '@/lib/glucose/windows';

export interface BandPoint {
  time: WallTime;
  p10: number;
  p25: number;
  p50: number;
  p75: number;
  p90: number;
}

/** A chart's content. Each series comes as unbroken runs, so that a gap is never drawn over. */
export interface GlucosePlot {
  span: Span;
  band: BandPoint[][];
  actual: Slot[][];
}

/** A window gets a point every 15 minutes, a whole day one every 30. */
const MIN_STEP_MINUTES = 15;
const MAX_STEPS = 48;

function runsOf<T>(items: readonly T[], continues: (previous: T, item: T) => boolean): T[][] {
  const runs: T[][] = [];
  items.forEach((item, i) => {
    if (i > 0 && continues(items[i - 1], item)) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Hands over the slots that a date's forecast rests on, moved onto that date and cut to the span. */
function visitMatchingSlots(
  history: History,
  date: DayNumber,
  span: Span,
  visit: (time: WallTime, value: number, weight: number) => void,
): void {
  const lived = livedSpan(date, history.rules);
  for (const day of matchFor(history, date)?.days ?? []) {
    const shift = (date - day) * DAY_MINUTES;
    const weight = weightOf(day, date);
    const own = livedSpan(day, history.rules);
    const slots = history.slotsIn({
      start: Math.max(own.start, span.start - shift, lived.start - shift),
      end: Math.min(own.end, span.end - shift, lived.end - shift),
    });
    for (let i = 0; i < slots.length; i++) visit(slots[i].time + shift, slots[i].value, weight);
  }
}

/** Evenly spaced points, each pooling the slots nearest to it. */
function bandOver(history: History, span: Span): BandPoint[][] {
  const steps = Math.min(MAX_STEPS, Math.ceil((span.end - span.start) / MIN_STEP_MINUTES));
  const step = (span.end - span.start) / steps;
  const pools = Array.from({ length: steps + 1 }, () => new Pool());
  const dates = datesFrom(
    windowAt(span.start, history.rules).date,
    windowAt(span.end - 1, history.rules).date,
  );
  for (const date of dates) {
    visitMatchingSlots(history, date, span, (time, value, weight) =>
      pools[Math.round((time + SLOT_MINUTES / 2 - span.start) / step)]?.add(value, weight),
    );
  }
  const points = pools.flatMap((pool, i) => {
    if (pool.total === 0) return [];
    const [p10, p25, p50, p75, p90] = pool.percentiles(0.1, 0.25, 0.5, 0.75, 0.9);
    return [{ time: span.start + i * step, p10, p25, p50, p75, p90 }];
  });
  return runsOf(points, (previous, point) => point.time - previous.time < step * 1.5);
}

export function plotOver(history: History, span: Span): GlucosePlot {
  return {
    span,
    band: span.end > span.start ? bandOver(history, span) : [],
    actual: runsOf(history.slotsIn(span), (previous, slot) => slot.time - previous.time === SLOT_MINUTES),
  };
}
