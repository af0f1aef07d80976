import { roundHalfUp } from '@/lib/format/numbers';
import { HOUR_MS, MINUTE_MS, phoneOffsetAt, wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import { levelOf, type Level, type TargetRange } from './tally';

/** A value as the health store hands it over. Any field may be malformed. */
export interface GlucoseSample {
  id: string;
  timestamp: string;
  valueMgdl: number;
  source: string;
  /** Minutes east of UTC, when the writing app recorded it. */
  offsetMinutes?: number;
}

export interface Reading {
  id: string;
  epochMs: number;
  valueMgdl: number;
  source: string;
  offsetMinutes: number;
}

/** Error codes, and mmol/L stored as mg/dL, fall outside these. 39 and 401 (LOW and HIGH) fall inside. */
export const PLAUSIBLE_MGDL = { min: 15, max: 1000 };

const MAX_OFFSET_MINUTES = 18 * 60;

function toReading(sample: GlucoseSample): Reading | null {
  const { id, valueMgdl, offsetMinutes = NaN } = sample;
  const epochMs = Date.parse(sample.timestamp);
  const plausible =
    typeof valueMgdl === 'number' && valueMgdl >= PLAUSIBLE_MGDL.min && valueMgdl <= PLAUSIBLE_MGDL.max;
  if (!id || !(epochMs > 0) || !plausible) return null;
  const hasOffset = Number.isInteger(offsetMinutes) && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES;
  return {
    id,
    epochMs,
    valueMgdl,
    source: sample.source ?? '',
    offsetMinutes: hasOffset ? offsetMinutes : phoneOffsetAt(epochMs),
  };
}

/** Skipped samples come back as keys, so that one seen by many syncs is counted once. */
export function screenSamples(samples: readonly GlucoseSample[]): { readings: Reading[]; skipped: string[] } {
  const readings: Reading[] = [];
  const skipped: string[] = [];
  for (const sample of samples) {
    const reading = toReading(sample);
    if (reading) readings.push(reading);
    else skipped.push(sample.id || `${sample.timestamp} ${sample.source}`);
  }
  return { readings, skipped };
}

/** `delayed` is a Dexcom feed doing what it always does; `stopped` raises "No recent data". */
export type Freshness = 'live' | 'old' | 'delayed' | 'stopped';

export function freshnessOf(newest: Reading | null, now: number): Freshness {
  if (!newest) return 'stopped';
  const age = now - newest.epochMs;
  if (age <= 15 * MINUTE_MS) return 'live';
  // Dexcom's apps write to the health store three hours late.
  if (/dexcom/i.test(newest.source)) return age > 6 * HOUR_MS ? 'stopped' : 'delayed';
  return age > 3 * HOUR_MS ? 'stopped' : 'old';
}

export interface LatestReading {
  valueMgdl: number;
  level: Level;
  time: WallTime;
  ageMs: number;
  live: boolean;
}

export function latestOf(newest: Reading | null, range: TargetRange, now: number): LatestReading | null {
  if (!newest) return null;
  return {
    valueMgdl: newest.valueMgdl,
    level: levelOf(roundHalfUp(newest.valueMgdl), range),
    time: wallTimeAt(newest.epochMs, newest.offsetMinutes),
    ageMs: now - newest.epochMs,
    live: freshnessOf(newest, now) === 'live',
  };
}
