import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { dateOf, MINUTE_MS, type Span, type WallTime } from '@/lib/glucose/calendar';
import { atLeast } from '@/lib/glucose/statistics';

/** Five minutes with a value. Every figure counts these, so that all sensors weigh alike. */
export interface Slot {
  /** Five-minute steps since the epoch. */
  index: number;
  time: WallTime;
  /** Whole mg/dL. */
  value: number;
  /** False when the value is carried over a short gap. */
  measured: boolean;
}

export type ReadingPoint = [epochMs: number, offsetMinutes: number, valueMgdl: number];

/** Each date's slots, in the order they were lived. */
export type SlotsByDate = Map<DayNumber, Slot[]>;

export const SLOT_MINUTES = 5;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
export const SLOTS_PER_DAY = 288;
export const MAX_CARRIED_SLOTS = 3;
const MIN_COVERAGE = 0.7;

export function slotIndexAt(epochMs: number): number {
  return Math.floor(epochMs / SLOT_MS);
}

/** `points` must be in time order. */
export function buildSlots(points: readonly ReadingPoint[]): Slot[] {
  const slots: Slot[] = [];
  let open: Slot | undefined;
  let total = 0;
  let count = 0;
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    const index = slotIndexAt(point[0]);
    const value = roundHalfUp(point[2]);
    if (open && open.index === index) {
      total += value;
      open.value = roundHalfUp(total / ++count);
      continue;
    }
    if (open && index - open.index - 1 <= MAX_CARRIED_SLOTS) {
      for (let step = 1; open.index + step < index; step++) {
        const time = open.time + step * SLOT_MINUTES;
        slots.push({ index: open.index + step, time, value: open.value, measured: false });
      }
    }
    open = { index, time: index * SLOT_MINUTES + point[1], value, measured: true };
    slots.push(open);
    total = value;
    count = 1;
  }
  return slots;
}

export function groupByDate(slots: readonly Slot[]): SlotsByDate {
  const days: SlotsByDate = new Map();
  for (let from = 0, to = 0; from < slots.length; from = to) {
    const date = dateOf(slots[from].time);
    while (to < slots.length && dateOf(slots[to].time) === date) to++;
    // A flight west over midnight returns to a date already begun.
    days.set(date, (days.get(date) ?? []).concat(slots.slice(from, to)));
  }
  return days;
}

/** The dates that change, with their new slots, when `fresh` takes over the indices `first` to `last`. */
export function spliceSlots(
  stored: SlotsByDate,
  fresh: readonly Slot[],
  first: number,
  last: number,
): SlotsByDate {
  const replaced = (slot: Slot): boolean => slot.index >= first && slot.index <= last;
  const changed = groupByDate(fresh.filter(replaced));
  for (const [date, slots] of stored) {
    if (!changed.has(date) && !slots.some(replaced)) continue;
    const before = slots.filter((slot) => slot.index < first);
    const after = slots.filter((slot) => slot.index > last);
    changed.set(date, before.concat(changed.get(date) ?? [], after));
  }
  return changed;
}

export function isWellCovered(covered: number, expected: number): boolean {
  return expected > 0 && atLeast(covered / expected, MIN_COVERAGE);
}

export function isUsableDay(covered: number): boolean {
  return isWellCovered(covered, SLOTS_PER_DAY);
}

export function coversSpan(covered: number, span: Span): boolean {
  return isWellCovered(covered, (span.end - span.start) / SLOT_MINUTES);
}
