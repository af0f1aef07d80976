import { roundHalfUp } from '@/lib/format/numbers';
import { HOUR_MS, MINUTE_MS } from '@/lib/glucose/calendar';
import type { Feed, Reading } from './samples';
import { MAX_CARRIED_SLOTS, SLOT_MS, SLOTS_PER_DAY, type SlotReading } from './slots';

/** `used`, or why not. */
export type Verdict = 'used' | 'wrongUnit' | 'errorCode' | 'stuck' | 'occasional' | 'outranked';

export interface JudgedReading extends Reading, SlotReading {
  utcDay: number;
  verdict: Verdict;
}

/** Up to here, a value is mmol/L or an error code, unless the sensor was falling towards it. */
const MAX_DOUBTFUL_MGDL = 35;
const REAL_FALL = { fromUnderMgdl: 100, withinMs: 6 * HOUR_MS };
export const MIN_REAL_MGDL = 15;

/** A sensor at the end of its scale repeats itself for good reason, so those values are never stuck. */
const STUCK_MGDL = { min: 56, max: 349 };
const STUCK_STEP_MS = 20 * MINUTE_MS;
export const STUCK_HOURS = 4;

/** A sensor's feed has this many slots that closely follow another, over two UTC days. */
const MIN_CLOSE_SLOTS = 12;

/**
 * How far from a reading its unit check and its run can reach, with an hour for the steps between readings.
 * Beyond that, it bears only on whether its feed counts on the UTC days before and after.
 */
export const REACH_MS = {
  back: (STUCK_HOURS + 1) * HOUR_MS,
  ahead: (STUCK_HOURS + 1) * HOUR_MS + REAL_FALL.withinMs,
};

/** Each feed's readings, in the order given. */
export function byFeed<T extends Feed>(readings: readonly T[]): T[][] {
  const sources = new Map<string, [sensor: T[], manual: T[]]>();
  let source: string | undefined;
  let feeds: [T[], T[]] = [[], []];
  for (let i = 0; i < readings.length; i++) {
    const reading = readings[i];
    if (reading.source !== source) {
      source = reading.source;
      sources.set(source, (feeds = sources.get(source) ?? [[], []]));
    }
    feeds[reading.manual ? 1 : 0].push(reading);
  }
  return [...sources.values()].flat().filter(({ length }) => length > 0);
}

/** Each step gives its verdict to the readings that it leaves out, and returns the rest. */
function withoutWrongUnits(feed: readonly JudgedReading[]): JudgedReading[] {
  let believedUntil = -Infinity;
  const kept: JudgedReading[] = [];
  for (let i = 0, count = feed.length; i < count; i++) {
    const reading = feed[i];
    if (reading.value >= REAL_FALL.fromUnderMgdl) believedUntil = -Infinity;
    else if (reading.value > MAX_DOUBTFUL_MGDL) believedUntil = reading.epochMs + REAL_FALL.withinMs;
    else if (reading.epochMs > believedUntil) reading.verdict = 'wrongUnit';
    else if (reading.valueMgdl < MIN_REAL_MGDL) reading.verdict = 'errorCode';
    if (reading.verdict === 'used') kept.push(reading);
  }
  return kept;
}

function withoutStuckRuns(feed: readonly JudgedReading[]): JudgedReading[] {
  const kept: JudgedReading[] = [];
  for (let from = 0, to = 1, count = feed.length; from < count; from = to++) {
    const { value, epochMs } = feed[from];
    while (to < count && feed[to].value === value && feed[to].epochMs - feed[to - 1].epochMs <= STUCK_STEP_MS)
      to++;
    const isStuck =
      feed[to - 1].epochMs - epochMs >= STUCK_HOURS * HOUR_MS &&
      value >= STUCK_MGDL.min &&
      value <= STUCK_MGDL.max;
    for (let i = from; i < to; i++) {
      if (isStuck) feed[i].verdict = 'stuck';
      else kept.push(feed[i]);
    }
  }
  return kept;
}

/** The UTC days on which the feed reads as often as a sensor does. */
function sensorDaysOf(feed: readonly JudgedReading[]): Set<number> {
  const closeSlots = new Map<number, number>();
  const maxStep = MAX_CARRIED_SLOTS + 1;
  for (let i = 1, close = 0, count = feed.length; i < count; i++) {
    const { slot, utcDay } = feed[i];
    const step = slot - feed[i - 1].slot;
    if (step > 0 && step <= maxStep) close++;
    if (i + 1 < count && feed[i + 1].utcDay === utcDay) continue;
    closeSlots.set(utcDay, close);
    close = 0;
  }
  const on = (day: number): number => closeSlots.get(day) ?? 0;
  const candidates = [...closeSlots.keys()].flatMap((day) => [day - 1, day, day + 1]);
  return new Set(candidates.filter((day) => on(day) + Math.max(on(day - 1), on(day + 1)) >= MIN_CLOSE_SLOTS));
}

/** The manual flag alone drops nothing, since a sensor's app may set it wrongly. */
function withoutMeters(feeds: readonly JudgedReading[][]): JudgedReading[][] {
  const sensorDays = feeds.map(sensorDaysOf);
  const anySensor = new Set(sensorDays.flatMap((days) => [...days]));
  return feeds.map((feed, rank) => {
    const kept: JudgedReading[] = [];
    for (let i = 0, day = NaN, counts = false; i < feed.length; i++) {
      const reading = feed[i];
      if (reading.utcDay !== day) {
        day = reading.utcDay;
        counts = sensorDays[rank].has(day) || !(reading.manual || anySensor.has(day));
      }
      if (counts) kept.push(reading);
      else reading.verdict = 'occasional';
    }
    return kept;
  });
}

/** Two sensors' mean can hide a low, so a lower feed only fills the gaps of those above it. */
function markOutranked(ranked: readonly JudgedReading[][]): void {
  const taken = new Set<number>();
  for (let rank = 1; rank < ranked.length; rank++) {
    let takenTo = -Infinity;
    for (const { slot } of ranked[rank - 1]) {
      for (let next = Math.max(slot, takenTo + 1); next <= slot + MAX_CARRIED_SLOTS; next++) taken.add(next);
      takenTo = slot + MAX_CARRIED_SLOTS;
    }
    for (const reading of ranked[rank]) if (taken.has(reading.slot)) reading.verdict = 'outranked';
  }
}

/**
 * Which readings make slots, and why the others do not. docs/figures.md gives the rules.
 * `readings` must be in order of time, then value. Those dated after `now` are not returned.
 */
export function chooseReadings(
  readings: readonly Reading[],
  { now, preferredSource }: { now: number; preferredSource: string | null },
): JudgedReading[] {
  const judged: JudgedReading[] = [];
  for (let i = 0; i < readings.length && readings[i].epochMs <= now; i++) {
    const { epochMs, offsetMinutes, valueMgdl, source, manual } = readings[i];
    const slot = (epochMs / SLOT_MS) | 0;
    const value = roundHalfUp(valueMgdl);
    judged.push({
      epochMs,
      offsetMinutes,
      valueMgdl,
      source,
      manual,
      slot,
      utcDay: (slot / SLOTS_PER_DAY) | 0,
      value,
      verdict: 'used',
    });
  }
  const ranked = byFeed(judged).sort(
    ([a], [b]) =>
      Number(a.manual) - Number(b.manual) ||
      Number(b.source === preferredSource) - Number(a.source === preferredSource) ||
      (a.source < b.source ? -1 : 1),
  );
  markOutranked(withoutMeters(ranked.map(withoutWrongUnits).map(withoutStuckRuns)));
  return judged;
}

export function usedOf(judged: readonly JudgedReading[]): JudgedReading[] {
  return judged.filter((reading) => reading.verdict === 'used');
}
