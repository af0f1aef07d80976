import type { Span, WallTime } from './calendar';
import { Pool } from './pool';
import type { History } from './readings/history';
import { SLOT_MINUTES, type Slot } from './readings/slots';

export interface BandPoint {
  time: WallTime;
  p10: number;
  p25: number;
  p50: number;
  p75: number;
  p90: number;
}

/** What a chart says of one time. */
export interface PlotReading {
  time: WallTime;
  usual: BandPoint | null;
  /** Of the band's days with readings in this hour, how many had a low in it. */
  lowDays: number;
  days: number;
  actual: number | null;
}

/** A chart's content. Each series comes as unbroken runs, so that a gap is never drawn over. */
export interface GlucosePlot {
  span: Span;
  band: BandPoint[][];
  actual: Slot[][];
  /** `time` is a slot's start. */
  readAt(time: WallTime): PlotReading;
}

/** A stretch of a past day, which lies on the plot once moved by `shift` minutes. */
export interface Layer extends Span {
  shift: number;
  weight: number;
}

/** A window gets a band point every 15 minutes, and a day about one every 30. */
const MIN_STEP_MINUTES = 15;
const MAX_STEPS = 48;

function runsOf<T>(items: readonly T[], continues: (previous: T, item: T) => boolean): T[][] {
  const runs: T[][] = [];
  items.forEach((item, i) => {
    if (i > 0 && continues(items[i - 1], item)) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Evenly spaced points, each pooling the slots nearest to it. Null where there are none. */
function bandOf(history: History, span: Span, layers: readonly Layer[], steps: number): (BandPoint | null)[] {
  const pools = Array.from({ length: steps + 1 }, () => new Pool());
  for (const layer of layers) {
    for (const { time, value } of history.slotsIn(layer))
      pools[nearestStep(time + layer.shift, span, steps)].add(value, layer.weight);
  }
  return pools.map((pool, i) => {
    if (pool.total === 0) return null;
    const [p10, p25, p50, p75, p90] = pool.percentiles(0.1, 0.25, 0.5, 0.75, 0.9);
    return { time: span.start + (i * (span.end - span.start)) / steps, p10, p25, p50, p75, p90 };
  });
}

function nearestStep(slotTime: WallTime, { start, end }: Span, steps: number): number {
  return Math.min(steps, Math.round(((slotTime + SLOT_MINUTES / 2 - start) / (end - start)) * steps));
}

/** The layers, which must lie within the span once moved, make the band. */
export function plotOf(history: History, span: Span, layers: readonly Layer[], actual: Slot[]): GlucosePlot {
  const steps = Math.min(MAX_STEPS, Math.ceil((span.end - span.start) / MIN_STEP_MINUTES));
  const points = bandOf(history, span, layers, steps);
  return {
    span,
    band: runsOf(points, (a, b) => a !== null && b !== null).filter(
      (run): run is BandPoint[] => run[0] !== null,
    ),
    actual: runsOf(actual, (previous, slot) => slot.time - previous.time === SLOT_MINUTES),
    readAt(time) {
      const hour = time - (time % 60);
      const daysWith = (find: (part: Span) => unknown[]): number => {
        const having = layers.filter(
          ({ start, end, shift }) =>
            find({ start: Math.max(start, hour - shift), end: Math.min(end, hour + 60 - shift) }).length > 0,
        );
        return new Set(having.map(({ shift }) => shift)).size;
      };
      return {
        time,
        usual: points[nearestStep(time, span, steps)] ?? null,
        lowDays: daysWith((part) => history.lowsIn(part)),
        days: daysWith((part) => history.slotsIn(part)),
        actual: actual.find((slot) => slot.time === time)?.value ?? null,
      };
    },
  };
}
