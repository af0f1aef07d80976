import {
  formatGlucose,
  formatGlucoseWithUnit,
  toWholeMgdl,
  UNIT_LABELS,
  type Unit,
} from '@/lib/format/glucose';
import { parseDecimal } from '@/lib/format/numbers';
import { formatClock, toMinutes } from '@/lib/format/times';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { NIGHT_STARTS, type WakeTimes } from './windows';

export const RANGE_BOUNDS = { min: 54, max: 300 };

/** The unit, target range and wake times while they are being edited. */
export interface PreferencesForm {
  unit: Unit;
  rangeText: RangeText;
  rangeErrors: Partial<RangeText>;
  rangeUnsaved: boolean;
  wake: WakeTimes;
  wakeErrors: Record<keyof WakeTimes, string | null>;
  /** Whether any field shows an error. */
  hasErrors: boolean;
  setUnit(unit: Unit): void;
  typeLimit(field: keyof RangeText, text: string): void;
  /** Shows the errors instead, if there are any. */
  saveRange(): Promise<boolean>;
  setWake(field: keyof WakeTimes, hhmm: string): void;
}

export function wakeTimeError(hhmm: string, hour24: boolean): string | null {
  if (toMinutes(hhmm) < NIGHT_STARTS) return null;
  return `Choose a time before ${formatClock(NIGHT_STARTS, hour24)}, when the overnight window starts.`;
}

export interface RangeText {
  low: string;
  high: string;
}

export type RangeResult =
  { range: TargetRange; errors?: never } | { range?: never; errors: Partial<RangeText> };

export function rangeAsText({ lowMgdl, highMgdl }: TargetRange, unit: Unit): RangeText {
  return { low: formatGlucose(lowMgdl, unit), high: formatGlucose(highMgdl, unit) };
}

function isAllowed(mgdl: number): boolean {
  return mgdl >= RANGE_BOUNDS.min && mgdl <= RANGE_BOUNDS.max;
}

/** The limit in whole mg/dL, or what is wrong with it. */
function parseLimit(text: string, unit: Unit, currentMgdl: number): number | string {
  const typed = parseDecimal(text);
  if (typed === null) return `Enter a number, such as ${formatGlucose(currentMgdl, unit)}.`;
  // mmol/L is coarser than mg/dL: a figure left as shown keeps its stored value, and 16.7 means 300.
  const shown = [currentMgdl, RANGE_BOUNDS.max].find((mgdl) => Number(formatGlucose(mgdl, unit)) === typed);
  const mgdl = shown ?? toWholeMgdl(typed, unit);
  if (isAllowed(mgdl)) return mgdl;
  const bounds = `Enter ${formatGlucose(RANGE_BOUNDS.min, unit)} to ${formatGlucoseWithUnit(RANGE_BOUNDS.max, unit)}.`;
  const other = unit === 'mgdl' ? 'mmol' : 'mgdl';
  return isAllowed(toWholeMgdl(typed, other)) ? `That looks like ${UNIT_LABELS[other]}. ${bounds}` : bounds;
}

export function parseRange(text: RangeText, unit: Unit, current: TargetRange): RangeResult {
  const low = parseLimit(text.low, unit, current.lowMgdl);
  const high = parseLimit(text.high, unit, current.highMgdl);
  if (typeof low === 'string' || typeof high === 'string') {
    return { errors: { ...(typeof low === 'string' && { low }), ...(typeof high === 'string' && { high }) } };
  }
  if (low >= high) return { errors: { high: 'The high limit must be above the low limit.' } };
  return { range: { lowMgdl: low, highMgdl: high } };
}
