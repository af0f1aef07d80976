import type { Span, WallTime } from '@/lib/glucose/calendar';
import type { Slot } from './slots';

/** Joins the slots of successive dates. Two dates interleave after a flight west over midnight. */
export function inLivedOrder(parts: readonly Slot[][]): Slot[] {
  let interleaved = false;
  let reached = 0;
  for (let i = 0; i < parts.length; i++) {
    if (parts[i].length === 0) continue;
    if (parts[i][0].index < reached) interleaved = true;
    reached = parts[i][parts[i].length - 1].index;
  }
  const slots = ([] as Slot[]).concat(...parts);
  return interleaved ? slots.sort((a, b) => a.index - b.index) : slots;
}

function countBefore(slots: readonly Slot[], time: WallTime): number {
  let low = 0;
  let high = slots.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slots[middle].time < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The way to cut a span out of one date's slots: by bisection, unless the clock went back that day. */
export function cutterFor(slots: readonly Slot[]): (span: Span) => Slot[] {
  for (let i = 1, count = slots.length; i < count; i++) {
    if (slots[i].time < slots[i - 1].time) {
      return ({ start, end }) => slots.filter(({ time }) => time >= start && time < end);
    }
  }
  return ({ start, end }) => slots.slice(countBefore(slots, start), countBefore(slots, end));
}
