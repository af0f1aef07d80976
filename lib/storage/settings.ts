import * as v from 'valibot';
import { HEATMAP_SPANS } from '@/lib/glucose/review/heatmap';
import { DEFAULT_SETTINGS, RANGE_BOUNDS, SETUP_STAGES, type Settings } from '@/lib/glucose/settings';

export const SETTINGS_KEY = 'settings';

const limit = v.pipe(v.number(), v.integer(), v.minValue(RANGE_BOUNDS.min), v.maxValue(RANGE_BOUNDS.max));
const time = v.pipe(v.string(), v.isoTime());
const instant = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

const schema: v.GenericSchema<Settings> = v.object({
  unit: v.picklist(['mgdl', 'mmol']),
  lowMgdl: limit,
  highMgdl: limit,
  wakeWeekday: time,
  wakeWeekend: time,
  reportTime: time,
  reportTimeChosen: v.boolean(),
  notifyReport: v.boolean(),
  notifyInsights: v.boolean(),
  disclaimerAcceptedAt: instant,
  lastSyncAt: instant,
  setupStage: v.picklist(SETUP_STAGES),
  accessLost: v.boolean(),
  largerText: v.boolean(),
  heatmapDays: v.picklist(HEATMAP_SPANS),
  questionsShownOn: v.nullable(v.string()),
});

/** A missing field takes its default. A damaged one throws, since a guessed range would give wrong figures. */
export function parseSettings(json: string | null): Settings {
  return v.parse(schema, { ...DEFAULT_SETTINGS, ...JSON.parse(json ?? '{}') });
}

export function serialiseSettings(settings: Settings): string {
  return JSON.stringify(v.parse(schema, settings));
}
