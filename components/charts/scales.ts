import { clampForDisplay, toWholeMgdl, type Unit } from '@/lib/format/glucose';
import type { Span } from '@/lib/glucose/calendar';
import type { GlucosePlot } from '@/lib/glucose/plot';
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
function extentOf(plot: GlucosePlot, range: TargetRange): Extent {
  const values = [...valuesIn(plot), range.lowMgdl, range.highMgdl, SPIKE_MGDL].map(clampForDisplay);
  return { min: Math.min(...values) - MARGIN_MGDL, max: Math.max(...values) + MARGIN_MGDL };
}

const ROUND_LEVELS: Record<Unit, number[]> = { mgdl: [250, 400, 300, 350], mmol: [14, 18, 22] };

/** Levels above the target range that are round in the user's unit, most wanted first. */
export function roundLevels(
  unit: Unit,
  range: TargetRange,
  extent: Extent,
): { mgdl: number; label: string }[] {
  return ROUND_LEVELS[unit]
    .map((level) => ({ mgdl: toWholeMgdl(level, unit), label: String(level) }))
    .filter(({ mgdl }) => mgdl > range.highMgdl && mgdl < extent.max);
}

/** A plot's size, and where times and values fall in it. */
export interface Frame {
  width: number;
  height: number;
  extent: Extent;
  x(time: number): number;
  y(mgdl: number): number;
}

export function frameOf(plot: GlucosePlot, range: TargetRange, width: number, height: number): Frame {
  const { start, end } = plot.span;
  const extent = extentOf(plot, range);
  return {
    width,
    height,
    extent,
    x: (time) => ((time - start) / (end - start)) * width,
    y: (mgdl) => ((extent.max - clampForDisplay(mgdl)) / (extent.max - extent.min)) * height,
  };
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
