import { roundHalfUp } from '@/lib/format/numbers';
import { HOUR_MS, MINUTE_MS, wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import { greatest } from '@/lib/glucose/statistics';
import { MIN_REAL_MGDL, usedOf, type JudgedReading } from './choose';
import type { Reading } from './samples';
import { levelOf, type Level, type TargetRange } from './tally';

/** What the readings themselves say of the present. "Lately" is from 30 minutes before the newest. */
export interface Lately {
  /** The newest reading used; the lowest, on a tie. */
  newest: Reading | null;
  /** The newest believable reading below the low limit lately, from any feed. */
  low: Reading | null;
  /** The first slot that lately had a used reading. */
  fromSlot: number;
}

const LATELY_MS = 30 * MINUTE_MS;
const LIVE_MS = 15 * MINUTE_MS;
const STOPPED_AFTER_HOURS = 3;

/** Dexcom's apps write to the health store this late. */
export const DEXCOM_DELAY_HOURS = 3;

function isBelievable({ verdict, manual, valueMgdl }: JudgedReading): boolean {
  return (verdict !== 'wrongUnit' && verdict !== 'errorCode') || (manual && valueMgdl >= MIN_REAL_MGDL);
}

/** `judged` must be in order of time, then value. */
export function latelyIn(judged: readonly JudgedReading[], lowMgdl: number): Lately {
  const newestOf = (readings: JudgedReading[]): Reading | null =>
    greatest(readings, ({ epochMs }) => epochMs) ?? null;
  const newest = newestOf(usedOf(judged));
  const lately = judged.filter(({ epochMs }) => epochMs >= (newest?.epochMs ?? 0) - LATELY_MS);
  return {
    newest,
    low: newestOf(lately.filter((reading) => reading.value < lowMgdl && isBelievable(reading))),
    fromSlot: usedOf(lately)[0]?.slot ?? 0,
  };
}

/** `delayed` is a Dexcom feed doing what it always does; `stopped` raises "No recent data". */
export type Freshness = 'live' | 'old' | 'delayed' | 'stopped';

export function freshnessOf(newest: Reading | null, now: number): Freshness {
  if (!newest) return 'stopped';
  const age = now - newest.epochMs;
  if (age <= LIVE_MS) return 'live';
  const delay = /dexcom/i.test(newest.source) ? DEXCOM_DELAY_HOURS : 0;
  if (age > (STOPPED_AFTER_HOURS + delay) * HOUR_MS) return 'stopped';
  return delay > 0 ? 'delayed' : 'old';
}

export interface Moment {
  time: WallTime;
  /** Readings later than this are still on their way. Once the feed has stopped, none are. */
  awaitedAfter: WallTime;
}

export function momentAt(now: number, newest: Reading | null): Moment {
  const isFlowing = newest && freshnessOf(newest, now) !== 'stopped';
  return {
    time: wallTimeAt(now),
    awaitedAfter: isFlowing ? wallTimeAt(newest.epochMs, newest.offsetMinutes) : Infinity,
  };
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
