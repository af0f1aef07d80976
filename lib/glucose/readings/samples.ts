import { phoneOffsetAt } from '@/lib/glucose/calendar';

/** A value as the health store hands it over. Any field may be malformed. */
export interface GlucoseSample {
  id: string;
  timestamp: string;
  valueMgdl: number;
  /** The writing app's bundle or package id. */
  source: string;
  /** That app's own name, where the store gives it. */
  sourceName?: string;
  /** Minutes east of UTC, when the writing app recorded it. */
  offsetMinutes?: number;
  /** Marked as typed in, or as from a meter. */
  manual?: boolean;
}

/** One source's samples. Those that it marks as manual are a second feed. */
export interface Feed {
  source: string;
  manual: boolean;
}

export interface Reading extends Feed {
  epochMs: number;
  offsetMinutes: number;
  valueMgdl: number;
}

export interface StoredReading extends Reading {
  id: string;
}

/** What one read of the health store brought. */
export interface Screened {
  readings: StoredReading[];
  /** Keys, so that a sample seen by many syncs is counted once. */
  skipped: string[];
  /** Each source that had a sample with a valid time. */
  sources: Map<string, { earliestMs: number; name: string | null }>;
}

export const PLAUSIBLE_MGDL = { min: 2, max: 1000 };

const MAX_OFFSET_MINUTES = 18 * 60;

/** An offset of 0 is not believed: one Libre bridge stamps it on every record. */
function offsetOf({ offsetMinutes = 0 }: GlucoseSample, epochMs: number): number {
  const isOwn =
    offsetMinutes !== 0 && Number.isInteger(offsetMinutes) && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES;
  return isOwn ? offsetMinutes : phoneOffsetAt(epochMs);
}

export function screenSamples(samples: readonly GlucoseSample[]): Screened {
  const readings = new Map<string, StoredReading>();
  const skipped: string[] = [];
  const sources: Screened['sources'] = new Map();
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    const { id, valueMgdl } = sample;
    const source = sample.source ?? '';
    const epochMs = Date.parse(sample.timestamp);
    const isTimed = epochMs > 0;
    if (isTimed && epochMs < (sources.get(source)?.earliestMs ?? Infinity)) {
      sources.set(source, { earliestMs: epochMs, name: sample.sourceName || null });
    }
    const isPlausible =
      typeof valueMgdl === 'number' && valueMgdl >= PLAUSIBLE_MGDL.min && valueMgdl <= PLAUSIBLE_MGDL.max;
    if (id && isTimed && isPlausible) {
      const offsetMinutes = offsetOf(sample, epochMs);
      readings.set(id, { id, epochMs, offsetMinutes, valueMgdl, source, manual: Boolean(sample.manual) });
    } else skipped.push(id || `${sample.timestamp} ${source}`);
  }
  return { readings: [...readings.values()], skipped, sources };
}
