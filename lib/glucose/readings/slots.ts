import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { dateOf, MINUTE_MS, type Span, type WallTime } from '@/lib/glucose/calendar';
import type { Interval } from '@/lib/glucose/intervals';
import { atLeast, mean } from '@/lib/glucose/statistics';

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

/** What a slot needs of a reading: the slot's index, the UTC offset and whole mg/dL. */
export interface SlotReading {
  slot: number;
  offsetMinutes: number;
  value: number;
}

/** Each date's slots, in the order they were lived. */
export type SlotsByDate = Map<DayNumber, Slot[]>;

export const SLOT_MINUTES = 5;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
export const SLOTS_PER_DAY = 288;
export const MAX_CARRIED_SLOTS = 3;
export const MIN_COVERAGE = 0.7;

/** Values further apart than this are not one measurement. */
export const MAX_AGREEING_MGDL = 30;

export function slotIndexAt(epochMs: number): number {
  return Math.floor(epochMs / SLOT_MS);
}

/** `readings` must be in time order. */
export function buildSlots(readings: readonly SlotReading[]): Slot[] {
  const slots: Slot[] = [];
  let previous: Slot | undefined;
  for (let from = 0, to = 1, count = readings.length; from < count; from = to++) {
    const { slot: index, offsetMinutes } = readings[from];
    while (to < count && readings[to].slot === index) to++;
    if (previous && index - previous.index - 1 <= MAX_CARRIED_SLOTS) {
      for (let step = 1; previous.index + step < index; step++) {
        const time = previous.time + step * SLOT_MINUTES;
        slots.push({ index: previous.index + step, time, value: previous.value, measured: false });
      }
    }
    const value = to - from === 1 ? readings[from].value : jointValue(readings.slice(from, to));
    slots.push((previous = { index, time: index * SLOT_MINUTES + offsetMinutes, value, measured: true }));
  }
  return slots;
}

/** The mean or, of readings that disagree, the lowest: a hidden low is the worse mistake. */
function jointValue(readings: readonly SlotReading[]): number {
  const values = readings.map(({ value }) => value).sort((a, b) => a - b);
  return values[values.length - 1] - values[0] > MAX_AGREEING_MGDL ? values[0] : roundHalfUp(mean(values));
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

/** A date's new slots, and the earliest time at which they differ from the old. */
export interface ChangedDay {
  date: DayNumber;
  slots: Slot[];
  from: WallTime;
}

function firstDifference(a: readonly Slot[], b: readonly Slot[]): WallTime {
  const isSame = (x: Slot, y?: Slot): boolean =>
    x.index === y?.index && x.time === y.time && x.value === y.value && x.measured === y.measured;
  let same = 0;
  while (same < a.length && isSame(a[same], b[same])) same++;
  return a
    .slice(same)
    .concat(b.slice(same))
    .reduce((earliest, { time }) => Math.min(earliest, time), Infinity);
}

/** The dates that change when `fresh` takes over these slot indices. */
export function spliceSlots(
  stored: SlotsByDate,
  fresh: readonly Slot[],
  { first, last }: Interval,
): ChangedDay[] {
  const incoming = groupByDate(fresh.filter(({ index }) => index >= first && index <= last));
  return [...new Set([...stored.keys(), ...incoming.keys()])].flatMap((date) => {
    const old = stored.get(date) ?? [];
    const before = old.filter(({ index }) => index < first);
    const slots = before.concat(
      incoming.get(date) ?? [],
      old.filter(({ index }) => index > last),
    );
    const from = firstDifference(old, slots);
    return from < Infinity ? [{ date, slots, from }] : [];
  });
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
