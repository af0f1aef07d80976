import * as v from 'valibot';
import { toHhmm, toMinutes } from '@/lib/format/times';
import { RANGE_BOUNDS } from '@/lib/glucose/preferences';
import { HEATMAP_SPANS } from '@/lib/glucose/review/heatmap';
import { NIGHT_STARTS } from '@/lib/glucose/windows';

const limit = v.pipe(v.number(), v.integer(), v.minValue(RANGE_BOUNDS.min), v.maxValue(RANGE_BOUNDS.max));
const time = v.pipe(v.string(), v.isoTime());
const wakeTime = v.pipe(
  time,
  v.check((hhmm) => toMinutes(hhmm) < NIGHT_STARTS),
);

/** Each setting with its default, which also stands in for a damaged value. */
const schema = v.object({
  unit: v.fallback(v.picklist(['mgdl', 'mmol']), 'mgdl'),
  lowMgdl: v.fallback(limit, 70),
  highMgdl: v.fallback(limit, 180),
  wakeWeekday: v.fallback(wakeTime, '07:00'),
  wakeWeekend: v.fallback(wakeTime, '08:30'),
  preferredSource: v.fallback(v.nullable(v.string()), null),
  reportTime: v.fallback(time, '07:15'),
  /** Until the user sets the report time, it follows the weekday wake time. */
  reportTimeChosen: v.fallback(v.boolean(), false),
  notifyReport: v.fallback(v.boolean(), true),
  notifyInsights: v.fallback(v.boolean(), false),
  disclaimerAcceptedAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
  setupStage: v.fallback(v.picklist(['welcome', 'preferences', 'import', 'access', 'done']), 'welcome'),
  /** Setup is shown again because what it asks for was damaged. */
  askingAgain: v.fallback(v.boolean(), false),
  largerText: v.fallback(v.boolean(), false),
  heatmapDays: v.fallback(v.picklist(HEATMAP_SPANS), 14),
  /** The date (YYYY-MM-DD) on which the daily questions last opened. */
  questionsShownOn: v.fallback(v.nullable(v.string()), null),
});

export type Settings = v.InferOutput<typeof schema>;

export const DEFAULT_SETTINGS: Settings = v.parse(schema, {});

/** A guess at one of these would give wrong figures, or skip the notice. */
const NEVER_GUESSED = [
  'unit',
  'lowMgdl',
  'highMgdl',
  'wakeWeekday',
  'wakeWeekend',
  'disclaimerAcceptedAt',
  'setupStage',
] as const;

const storedFields = v.fallback(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())), {});

const REPORT_DELAY_MINUTES = 15;

export function parseSettings(text: string | null): Settings {
  if (text === null) return DEFAULT_SETTINGS;
  const stored = v.parse(storedFields, text);
  const read = v.parse(schema, stored);
  const { lowMgdl, highMgdl } = read.lowMgdl < read.highMgdl ? read : DEFAULT_SETTINGS;
  const settings = { ...read, lowMgdl, highMgdl };
  if (NEVER_GUESSED.every((field) => settings[field] === stored[field])) return settings;
  return {
    ...settings,
    askingAgain: true,
    setupStage: settings.disclaimerAcceptedAt ? 'preferences' : 'welcome',
  };
}

export function applySettings(current: Settings, change: Partial<Settings>): Settings {
  const next = { ...current, ...change };
  if (change.reportTime !== undefined) return { ...next, reportTimeChosen: true };
  if (next.reportTimeChosen || change.wakeWeekday === undefined) return next;
  return { ...next, reportTime: toHhmm(toMinutes(next.wakeWeekday) + REPORT_DELAY_MINUTES) };
}
