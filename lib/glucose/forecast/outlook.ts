import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import { MINUTE_MS, wallTimeAt, type Span, type WallTime } from '@/lib/glucose/calendar';
import { MIN_USABLE_DAYS, type History } from '@/lib/glucose/readings/history';
import { Pool } from './pool';
import { PLAUSIBLE_MGDL, type Reading } from '@/lib/glucose/readings/samples';
import { SLOT_MINUTES, slotIndexAt, type Slot } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { windowAt, windowSpan, type DatedWindow } from '@/lib/glucose/windows';

export interface Outlook {
  p25: number;
  p75: number;
  tirEstimate: number;
  spikeChance: number;
  basisDays: number;
}

/** The outlook for the rest of the window under way, with the reading that it starts from. */
export interface CurrentOutlook extends Outlook, DatedWindow {
  readingTime: WallTime;
  readingMgdl: number;
  until: WallTime;
}

/** The fitted numbers. docs/accuracy.md says how they were chosen and checked. */
const LEVEL_FADE_MINUTES = 100;
const SLOPE_CARRY = 0.9;
const SLOPE_BUILD_MINUTES = 20;
const CLOSENESS_POWER = 3;
const SPIKE_SHARPNESS = 30;

const SLOPE_SLOTS = 3;
const MAX_READING_AGE_MS = 30 * MINUTE_MS;
const MIN_BASIS_DAYS = 4;

/** The slots of the 15 minutes up to and including the one at `time`. */
function leadUpTo(history: History, time: WallTime): Slot[] {
  return history.slotsIn({ start: time - SLOPE_SLOTS * SLOT_MINUTES, end: time + SLOT_MINUTES });
}

/** The value 15 minutes before this slot or, just after a gap, the first one since. */
function valueBefore(slot: Slot, leadUp: readonly Slot[]): number {
  return (leadUp.find(({ index }) => index >= slot.index - SLOPE_SLOTS) ?? slot).value;
}

/**
 * Takes the same clock times on each of the last 30 usable days, and bends that day to start at the
 * latest value and slope; the bend fades as time goes on. Days that started closest weigh most.
 *
 * Null for someone who is low or heading there, whom past days would wrongly reassure.
 * `latestTime` is when `latest` began on the clock that `span` uses, which a flight may have changed.
 */
export function outlookFrom(
  history: History,
  latest: Slot,
  { date, span, latestTime = latest.time }: { date: DayNumber; span: Span; latestTime?: WallTime },
): Outlook | null {
  const { lowMgdl, highMgdl } = history.rules;
  const earlier = valueBefore(latest, leadUpTo(history, latest.time));
  if (Math.min(latest.value, latest.value + 2 * (latest.value - earlier)) < lowMgdl) return null;
  const usable = history.usableBefore(date);
  if (usable.length < MIN_USABLE_DAYS) return null;

  const steps = Array.from({ length: Math.ceil((span.end - latestTime) / SLOT_MINUTES) }, (_, step) => step);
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
    const leadUp = leadUpTo(history, latestTime - shift);
    const start = leadUp[leadUp.length - 1];
    const slots = history.slotsIn({ start: span.start - shift, end: span.end - shift });
    if (start?.time !== latestTime - shift || slots.length === 0) continue;
    const levelGap = Math.log(latest.value / start.value);
    const slopeGap = Math.log(latest.value / earlier) - Math.log(start.value / valueBefore(start, leadUp));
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
  const tirEstimate = pool.shareBetween(lowMgdl, highMgdl);
  return { p25, p75, tirEstimate, spikeChance: spikeWeight / dayWeight, basisDays };
}

/** Null without a reading from the last 30 minutes. */
export function currentOutlook(history: History, newest: Reading | null, now: number): CurrentOutlook | null {
  if (!newest || newest.epochMs > now || now - newest.epochMs > MAX_READING_AGE_MS) return null;
  // A 1-minute sensor can be low before its slot's mean is.
  if (roundHalfUp(newest.valueMgdl) < history.rules.lowMgdl) return null;
  const index = slotIndexAt(newest.epochMs);
  const latest = leadUpTo(history, wallTimeAt(newest.epochMs, newest.offsetMinutes)).find(
    (slot) => slot.index === index,
  );
  if (!latest) return null;
  const time = wallTimeAt(now);
  const offset = time - Math.floor(now / MINUTE_MS);
  const latestTime = index * SLOT_MINUTES + offset;
  const { date, window } = windowAt(time, history.rules);
  const whole = windowSpan(date, window, history.rules);
  const start = Math.max(whole.start, latestTime + SLOT_MINUTES, time - (time % SLOT_MINUTES));
  const outlook = outlookFrom(history, latest, { date, span: { start, end: whole.end }, latestTime });
  if (!outlook) return null;
  const readingTime = wallTimeAt(newest.epochMs, offset);
  return { ...outlook, date, window, readingTime, readingMgdl: newest.valueMgdl, until: whole.end };
}
