import type { DayNumber } from '@/lib/format/dates';
import { dateOf } from '@/lib/glucose/calendar';
import { PLAUSIBLE_MGDL } from '@/lib/glucose/readings/samples';
import { SLOT_MINUTES, type Slot } from '@/lib/glucose/readings/slots';

/** Consecutive slots: the first one's index and wall time, then each value, negated when carried. */
type Run = [index: number, time: number, values: number[]];

/** JSON text rather than a blob: in a browser, expo-sqlite returns blobs that the next row overwrites. */
export function encodeSlots(slots: readonly Slot[]): string {
  const runs: Run[] = [];
  let values: number[] = [];
  let previous: Slot | undefined;
  for (let i = 0, count = slots.length; i < count; i++) {
    const slot = slots[i];
    if (!previous || slot.index !== previous.index + 1 || slot.time !== previous.time + SLOT_MINUTES) {
      runs.push([slot.index, slot.time, (values = [])]);
    }
    values.push(slot.measured ? slot.value : -slot.value);
    previous = slot;
  }
  return JSON.stringify(runs);
}

/** Throws unless the text holds that date's slots. */
export function decodeSlots(json: string, date: DayNumber): Slot[] {
  const slots: Slot[] = [];
  for (const [index, time, values] of JSON.parse(json) as Run[]) {
    const isOnDate = dateOf(time) === date && dateOf(time + (values.length - 1) * SLOT_MINUTES) === date;
    if (!Number.isInteger(index) || !isOnDate) throw new RangeError('Slots of another date');
    for (let i = 0, count = values.length; i < count; i++) {
      const measured = values[i] > 0;
      const value = measured ? values[i] : -values[i];
      if ((value | 0) !== value || value === 0 || value > PLAUSIBLE_MGDL.max)
        throw new RangeError('Not a glucose value');
      slots.push({ index: index + i, time: time + i * SLOT_MINUTES, value, measured });
    }
  }
  if (slots.length === 0) throw new RangeError('No slots');
  return slots;
}
