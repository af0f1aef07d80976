import { useState } from 'react';
import type { WallTime } from '@/lib/glucose/calendar';
import type { GlucosePlot } from '@/lib/glucose/plot';
import { LOW_MINUTES } from '@/lib/glucose/readings/lows';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';

/** No low is shorter, so stepping cannot pass over one. */
export const STEP_MINUTES = LOW_MINUTES;

export interface Cursor {
  time: WallTime;
  /** Moves to the slot that holds this time, within the plot, and returns that slot's time. */
  moveTo(time: WallTime): WallTime;
}

/** The slot being read. It starts at the newest reading while the plot is under way, and otherwise halfway. */
export function useCursor({ span, actual }: GlucosePlot, now: WallTime | null): Cursor {
  const [chosen, setChosen] = useState<WallTime | null>(null);
  const slotAt = (time: WallTime): WallTime =>
    SLOT_MINUTES *
    Math.max(Math.ceil(span.start / SLOT_MINUTES), Math.floor(Math.min(time, span.end - 1) / SLOT_MINUTES));
  const resting = now === null ? (span.start + span.end) / 2 : (actual.at(-1)?.at(-1)?.time ?? now);
  return {
    time: slotAt(chosen ?? resting),
    moveTo(time) {
      setChosen(slotAt(time));
      return slotAt(time);
    },
  };
}
