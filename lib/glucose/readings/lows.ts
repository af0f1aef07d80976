import type { WallTime } from '@/lib/glucose/calendar';
import { SLOT_MINUTES, type Slot } from './slots';

/** The consensus limit for a clinically significant low. */
export const SERIOUS_LOW_MGDL = 54;

/** A low starts, and ends, with 15 minutes on that side of the limit. */
export const SLOTS_IN_A_LOW = 3;
export const LOW_MINUTES = SLOTS_IN_A_LOW * SLOT_MINUTES;

/** A slot can turn those this long before it into a low. */
export const LOW_REACH_MINUTES = LOW_MINUTES - SLOT_MINUTES;

export interface Low {
  start: WallTime;
  minutes: number;
  lowest: number;
  serious: boolean;
  /** Its slots below the limit. Every window and hour that holds one had a low. */
  slots: Slot[];
}

/** Where three slots in a row first start, or −1. */
function firstRunIn(slots: readonly Slot[]): number {
  const reach = SLOTS_IN_A_LOW - 1;
  return slots.findIndex(({ index }, i) => slots[i + reach]?.index === index + reach);
}

function lowAmong(below: readonly Slot[]): Low[] {
  const from = firstRunIn(below);
  if (from < 0) return [];
  const slots = below.slice(from);
  return [
    {
      start: slots[0].time,
      minutes: (slots[slots.length - 1].index - slots[0].index + 1) * SLOT_MINUTES,
      lowest: slots.reduce((lowest, { value }) => Math.min(lowest, value), Infinity),
      serious: firstRunIn(slots.filter(({ value }) => value < SERIOUS_LOW_MGDL)) >= 0,
      slots,
    },
  ];
}

/** The slots outside the limits, in groups that a gap or 15 minutes within the limits keeps apart. */
export function excursions(timeline: readonly Slot[], lowest: number, highest: number): Slot[][] {
  const groups: Slot[][] = [];
  let last = -Infinity;
  for (let i = 0, count = timeline.length; i < count; i++) {
    const slot = timeline[i];
    if (slot.value >= lowest && slot.value <= highest) continue;
    const goesOn = i - last <= SLOTS_IN_A_LOW && slot.index - timeline[last].index === i - last;
    if (goesOn) groups[groups.length - 1].push(slot);
    else groups.push([slot]);
    last = i;
  }
  return groups;
}

/** `timeline` must be in the order lived. */
export function findLows(timeline: readonly Slot[], lowMgdl: number): Low[] {
  return excursions(timeline, lowMgdl, Infinity).flatMap(lowAmong);
}
