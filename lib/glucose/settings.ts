import type { Unit } from '@/lib/format/glucose';
import { toHhmm, toMinutes } from '@/lib/format/times';
import type { HeatmapSpan } from '@/lib/glucose/review/heatmap';
import type { Rules } from '@/lib/glucose/readings/history';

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
