import { roundHalfUp } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import { MINUTE_MS, phoneOffsetAt, wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import type { History } from '@/lib/glucose/readings/history';
import { freshnessOf, type Lately } from '@/lib/glucose/readings/latest';
import type { Reading } from '@/lib/glucose/readings/samples';
import { SLOT_MINUTES, slotIndexAt, type Slot } from '@/lib/glucose/readings/slots';
import { windowAt, windowSpan, type DatedWindow } from '@/lib/glucose/windows';
import { projectFrom, TREND_SLOTS, type Projection } from './bentDays';

/** Past days would wrongly reassure someone in one of these states. */
export const LOW_REASONS = ['low', 'nearLow', 'falling'] as const;

export type WithheldReason =
  (typeof LOW_REASONS)[number] | 'oldReading' | 'tooFewDays' | 'afterGap' | 'jumpy';

/** The rest of the window under way: its figures, or the reason that there are none. */
export type Outlook = DatedWindow & {
  /** The reading that it starts from or, when withheld for a low, the one that was low. */
  reading: { time: WallTime; mgdl: number } | null;
} & ({ figures: Projection; withheld?: never } | { figures?: never; withheld: WithheldReason });

export const MAX_READING_AGE_MINUTES = 30;

/** On real traces, a low followed within the hour after a fifth of the outlooks from this close to the limit. */
const NEAR_LOW_MGDL = 10;

/** Faster than glucose can change: the sensor is warming up or failing. */
const MAX_MGDL_PER_MINUTE = 10;

function hasJump(slots: readonly Slot[], fromSlot: number): boolean {
  const measured = slots.filter((slot) => slot.measured);
  return measured.slice(1).some(({ index, value }, i) => {
    const minutes = (index - measured[i].index) * SLOT_MINUTES;
    return index >= fromSlot && Math.abs(value - measured[i].value) > MAX_MGDL_PER_MINUTE * minutes;
  });
}

/** A day either side on the clock, which a flight may have changed in mid-trend. */
function slotsUpTo(history: History, { epochMs, offsetMinutes }: Reading): Slot[] {
  const time = wallTimeAt(epochMs, offsetMinutes);
  const last = slotIndexAt(epochMs);
  return history
    .slotsIn({ start: time - DAY_MINUTES, end: time + DAY_MINUTES })
    .filter(({ index }) => index <= last);
}

/** `offset` is that of the phone's clock. */
export function currentOutlook(
  history: History,
  { newest, low, fromSlot }: Lately,
  now: number,
  offset: number = phoneOffsetAt(now),
): Outlook {
  const { lowMgdl } = history.rules;
  const time = wallTimeAt(now, offset);
  const { date, window } = windowAt(time, history.rules);
  const cited = (reading: Reading | null): Outlook['reading'] =>
    reading && { time: wallTimeAt(reading.epochMs, offset), mgdl: reading.valueMgdl };
  const refuse = (withheld: WithheldReason, reading = newest): Outlook => ({
    date,
    window,
    reading: cited(reading),
    withheld,
  });

  if (freshnessOf(low, now) !== 'stopped') return refuse('low', low);
  if (!newest || freshnessOf(newest, now) === 'stopped') return refuse('oldReading');

  const slots = slotsUpTo(history, newest);
  const index = slotIndexAt(newest.epochMs);
  const [value, earlier] = [index, index - TREND_SLOTS].map(
    (at) => slots.find((slot) => slot.index === at)?.value,
  );
  if (Math.min(roundHalfUp(newest.valueMgdl), value ?? Infinity) < lowMgdl + NEAR_LOW_MGDL)
    return refuse('nearLow');
  if (value && earlier && value + 2 * (value - earlier) < lowMgdl) return refuse('falling');
  if (now - newest.epochMs > MAX_READING_AGE_MINUTES * MINUTE_MS) return refuse('oldReading');
  if (!value || !earlier) return refuse('afterGap');
  if (hasJump(slots, fromSlot)) return refuse('jumpy');

  const trend = { time: index * SLOT_MINUTES + offset, value, earlier };
  const { start: opens, end } = windowSpan(date, window, history.rules);
  const thisSlot = time - (time % SLOT_MINUTES);
  // The slot that has its reading is behind us, unless it is all that is left of the window.
  const start = thisSlot === trend.time && thisSlot + SLOT_MINUTES < end ? thisSlot + SLOT_MINUTES : thisSlot;
  const figures = projectFrom(history, trend, date, { start: Math.max(opens, start), end });
  return figures ? { date, window, reading: cited(newest), figures } : refuse('tooFewDays');
}
