import { clampForDisplay } from '@/lib/format/glucose';
import type { GlucosePlot } from '@/lib/glucose/forecast/band';
import type { Span } from '@/lib/glucose/calendar';
import { SPIKE_MGDL, type TargetRange } from '@/lib/glucose/readings/tally';

/** Charts are laid out in mg/dL whatever the unit; only their labels change. */
export interface Extent {
  min: number;
  max: number;
}

const MARGIN_MGDL = 14;

export function valuesIn({ band, actual }: GlucosePlot): number[] {
  return [...band.flat().flatMap(({ p10, p90 }) => [p10, p90]), ...actual.flat().map(({ value }) => value)];
}

/** Holds all the data, the target range and the spike line. */
export function extentOf(plot: GlucosePlot, range: TargetRange): Extent {
  const values = [...valuesIn(plot), range.lowMgdl, range.highMgdl, SPIKE_MGDL].map(clampForDisplay);
  return { min: Math.min(...values) - MARGIN_MGDL, max: Math.max(...values) + MARGIN_MGDL };
}

/** Keeps each candidate, in order of importance, that stands clear of those already kept. */
export function spacedOut<T>(
  candidates: readonly T[],
  positionOf: (item: T) => number,
  clearance: number,
): T[] {
  return candidates.reduce<T[]>(
    (kept, item) =>
      kept.every((other) => Math.abs(positionOf(other) - positionOf(item)) >= clearance)
        ? [...kept, item]
        : kept,
    [],
  );
}

/** Round hours within the span, as many as there is room for. */
export function hourTicks({ start, end }: Span, most: number): number[] {
  const step = 60 * ([1, 2, 3, 4, 6, 8].find((hours) => (end - start) / (60 * hours) < most) ?? 12);
  const first = Math.ceil(start / step) * step;
  return Array.from({ length: Math.floor((end - first) / step) + 1 }, (_, i) => first + i * step);
}
