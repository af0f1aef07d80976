import { formatGlucose, formatGlucoseWithUnit, toWholeMgdl, UNIT_LABELS, type Unit } from '@/lib/format/glucose';
import { parseDecimal } from '@/lib/format/numbers';
import { formatTime, toHhmm, toMinutes } from '@/lib/format/times';
import type { HeatmapSpan } from './heatmap';
import type { Rules } from './history';
import type { TargetRange } from './tally';
import { NIGHT_STARTS } from './windows';

export const SETUP_STAGES = ['welcome', 'preferences', 'import', 'access', 'done'] as const;
export type SetupStage = (typeof SETUP_STAGES)[number];

export interface Settings extends Rules {
  unit: Unit;
  reportTime: string;
  /** Until the user sets the report time, it follows the weekday wake time. */
  reportTimeChosen: boolean;
  notifyReport: boolean;
  notifyInsights: boolean;
  disclaimerAcceptedAt: string | null;
  lastSyncAt: string | null;
  setupStage: SetupStage;
  /** Raises the revoked banner until a sync reads again. */
  accessLost: boolean;
  largerText: boolean;
  heatmapDays: HeatmapSpan;
  /** The date (YYYY-MM-DD) on which the daily questions last opened. */
  questionsShownOn: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  unit: 'mgdl',
  lowMgdl: 70,
  highMgdl: 180,
  wakeWeekday: '07:00',
  wakeWeekend: '08:30',
  reportTime: '07:15',
  reportTimeChosen: false,
  notifyReport: true,
  notifyInsights: false,
  disclaimerAcceptedAt: null,
  lastSyncAt: null,
  setupStage: 'welcome',
  accessLost: false,
  largerText: false,
  heatmapDays: 14,
  questionsShownOn: null,
};

export const RANGE_BOUNDS = { min: 54, max: 300 };
const REPORT_DELAY_MINUTES = 15;

export function applySettings(current: Settings, change: Partial<Settings>): Settings {
  const next = { ...current, ...change };
  if (change.reportTime !== undefined) return { ...next, reportTimeChosen: true };
  if (next.reportTimeChosen || change.wakeWeekday === undefined) return next;
  return { ...next, reportTime: toHhmm(toMinutes(next.wakeWeekday) + REPORT_DELAY_MINUTES) };
}

/** Differs exactly when stored figures must be worked out again. */
export function rulesKey({ lowMgdl, highMgdl, wakeWeekday, wakeWeekend }: Rules): string {
  return `${lowMgdl} ${highMgdl} ${wakeWeekday} ${wakeWeekend}`;
}

export function wakeTimeError(hhmm: string, hour24: boolean): string | null {
  if (toMinutes(hhmm) < NIGHT_STARTS) return null;
  return `Choose a time before ${formatTime(NIGHT_STARTS, hour24)}, when the overnight window starts.`;
}

export interface RangeText {
  low: string;
  high: string;
}

export type RangeResult = { range: TargetRange; errors?: never } | { range?: never; errors: Partial<RangeText> };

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
