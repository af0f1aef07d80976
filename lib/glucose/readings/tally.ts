import type { Slot } from './slots';

export interface TargetRange {
  lowMgdl: number;
  highMgdl: number;
}

/** A spike is any slot above this, whatever the target range. */
export const SPIKE_MGDL = 250;

export type Level = 'low' | 'inRange' | 'high' | 'veryHigh';

export function levelOf(wholeMgdl: number, range: TargetRange): Level {
  if (wholeMgdl < range.lowMgdl) return 'low';
  if (wholeMgdl <= range.highMgdl) return 'inRange';
  return wholeMgdl > SPIKE_MGDL ? 'veryHigh' : 'high';
}

/** What a stretch of slots adds up to. */
export interface Tally {
  count: number;
  measured: number;
  below: number;
  inRange: number;
  above: number;
  spiked: boolean;
  /** Of the measured slots alone, since a carried value may come from before the stretch. */
  min: number;
  max: number;
  sum: number;
  sumOfSquares: number;
}

export function tallyOf(slots: readonly Slot[], { lowMgdl, highMgdl }: TargetRange): Tally {
  const count = slots.length;
  let measured = 0;
  let below = 0;
  let above = 0;
  let peak = 0;
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let sumOfSquares = 0;
  for (let i = 0; i < count; i++) {
    const slot = slots[i];
    const value = slot.value;
    if (value < lowMgdl) below++;
    else if (value > highMgdl) above++;
    if (value > peak) peak = value;
    if (slot.measured) {
      measured++;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    sum += value;
    sumOfSquares += value * value;
  }
  const inRange = count - below - above;
  return { count, measured, below, inRange, above, spiked: peak > SPIKE_MGDL, min, max, sum, sumOfSquares };
}
