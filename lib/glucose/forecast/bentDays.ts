import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import type { Span, WallTime } from '@/lib/glucose/calendar';
import { Pool } from '@/lib/glucose/pool';
import { MIN_USABLE_DAYS, type History } from '@/lib/glucose/readings/history';
import { PLAUSIBLE_MGDL } from '@/lib/glucose/readings/samples';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';

export interface Projection {
  p25: number;
  p75: number;
  tirEstimate: number;
  spikeChance: number;
  basisDays: number;
}

/** The latest slot's start and value, and the value 15 minutes earlier. */
export interface Trend {
  time: WallTime;
  value: number;
  earlier: number;
}

export const TREND_SLOTS = 3;

/** The fitted numbers. docs/accuracy.md says how they were chosen and checked. */
const LEVEL_FADE_MINUTES = 100;
const SLOPE_CARRY = 0.9;
const SLOPE_BUILD_MINUTES = 20;
const CLOSENESS_POWER = 3;
const SPIKE_SHARPNESS = 30;

const MIN_BASIS_DAYS = 4;

/** A past day's trend at a time. Just after a gap, it runs from the first slot since. */
function pastTrendAt(history: History, time: WallTime): Trend | null {
  const leadUp = history.slotsIn({ start: time - TREND_SLOTS * SLOT_MINUTES, end: time + SLOT_MINUTES });
  const slot = leadUp[leadUp.length - 1];
  if (slot?.time !== time) return null;
  return {
    time,
    value: slot.value,
    earlier: leadUp.find(({ index }) => index >= slot.index - TREND_SLOTS)!.value,
  };
}

/**
 * Takes the span's clock times on each of the last 30 usable days, and bends that day to start at the
 * trend's value and slope; the bend fades as time goes on. Days that started closest weigh most.
 * Null when there are too few days.
 */
export function projectFrom(history: History, trend: Trend, date: DayNumber, span: Span): Projection | null {
  const usable = history.usableBefore(date);
  if (usable.length < MIN_USABLE_DAYS) return null;

  const steps = Array.from({ length: Math.ceil((span.end - trend.time) / SLOT_MINUTES) }, (_, step) => step);
  const levelPull = steps.map((step) => Math.exp((-step * SLOT_MINUTES) / LEVEL_FADE_MINUTES));
  const slopePull = steps.map(
    (step) => SLOPE_CARRY * levelPull[step] * (1 - Math.exp((-step * SLOT_MINUTES) / SLOPE_BUILD_MINUTES)),
  );

  const pool = new Pool();
  let spikeWeight = 0;
  let dayWeight = 0;
  let basisDays = 0;
  for (const day of usable) {
    const shift = (date - day) * DAY_MINUTES;
    const start = pastTrendAt(history, trend.time - shift);
    const slots = history.slotsIn({ start: span.start - shift, end: span.end - shift });
    if (!start || slots.length === 0) continue;
    const levelGap = Math.log(trend.value / start.value);
    const slopeGap = Math.log(trend.value / trend.earlier) - Math.log(start.value / start.earlier);
    const weight = Math.exp(-CLOSENESS_POWER * Math.abs(levelGap));
    let peak = 0;
    for (const { time, value } of slots) {
      const step = ((time - start.time) / SLOT_MINUTES) | 0;
      const bent = value * Math.exp(levelPull[step] * levelGap + slopePull[step] * slopeGap);
      pool.add(Math.min(PLAUSIBLE_MGDL.max, roundHalfUp(bent)), weight);
      if (bent > peak) peak = bent;
    }
    // A day that peaks near the threshold counts as part of a spike, since it could have gone either way.
    spikeWeight += weight / (1 + (SPIKE_MGDL / peak) ** SPIKE_SHARPNESS);
    dayWeight += weight;
    basisDays++;
  }
  if (basisDays < MIN_BASIS_DAYS) return null;
  const [p25, p75] = pool.percentiles(0.25, 0.75);
  const tirEstimate = pool.shareBetween(history.rules.lowMgdl, history.rules.highMgdl);
  return { p25, p75, tirEstimate, spikeChance: spikeWeight / dayWeight, basisDays };
}
