import type { Slot } from '@/lib/glucose/slots';

/** A slot is three little-endian 32-bit integers: index, wall time, and value (negated when carried). */
const WIDTH = 3;

export function encodeSlots(slots: readonly Slot[]): Uint8Array {
  const numbers = new Int32Array(slots.length * WIDTH);
  for (let i = 0, at = 0; i < slots.length; i++, at += WIDTH) {
    const slot = slots[i];
    numbers[at] = slot.index;
    numbers[at + 1] = slot.time;
    numbers[at + 2] = slot.measured ? slot.value : -slot.value;
  }
  return new Uint8Array(numbers.buffer);
}

export function decodeSlots(blob: Uint8Array): Slot[] {
  // The copy aligns the bytes, which a driver's buffer need not be.
  const numbers = new Int32Array(new Uint8Array(blob).buffer);
  const slots: Slot[] = [];
  for (let at = 0, end = numbers.length; at < end; at += WIDTH) {
    const value = numbers[at + 2];
    slots.push({ index: numbers[at], time: numbers[at + 1], value: value > 0 ? value : -value, measured: value > 0 });
  }
  return slots;
}
