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

export function decodeSlots(json: string): Slot[] {
  const slots: Slot[] = [];
  for (const [index, time, values] of JSON.parse(json) as Run[]) {
    for (let i = 0, count = values.length; i < count; i++) {
      const value = values[i];
      const measured = value > 0;
      slots.push({
        index: index + i,
        time: time + i * SLOT_MINUTES,
        value: measured ? value : -value,
        measured,
      });
    }
  }
  return slots;
}
