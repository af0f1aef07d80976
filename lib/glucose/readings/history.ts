import type { DayNumber } from '@/lib/format/dates';
import { dateOf, midnightOf, type Span } from '@/lib/glucose/calendar';
import { isUsableDay, type Slot, type SlotsByDate } from './slots';
import { tallyOf, type Tally, type TargetRange } from './tally';
import { WINDOWS, windowSpan, type WakeTimes, type WindowName } from '@/lib/glucose/windows';

/** The settings that figures depend on. */
export type Rules = TargetRange & WakeTimes;

export const HISTORY_DAYS = 30;
export const MIN_USABLE_DAYS = 7;
export const MIN_SLOTS_IN_AN_HOUR = 6;

export interface LivedWindow {
  date: DayNumber;
  span: Span;
  slots: Slot[];
  tally: Tally;
}

function remembered<T>(work: (date: DayNumber) => T): (date: DayNumber) => T {
  const known = new Map<DayNumber, T>();
  return (date) => {
    let result = known.get(date);
    if (result === undefined) known.set(date, (result = work(date)));
    return result;
  };
}

/** Days of slots under one set of rules. Each day is cut into windows and hours once, on demand. */
export class History {
  private readonly usableDates: DayNumber[];

  constructor(
    private readonly days: SlotsByDate,
    readonly rules: Rules,
  ) {
    this.usableDates = [...days.keys()]
      .filter((date) => isUsableDay(this.slotsOn(date).length))
      .sort((a, b) => a - b);
  }

  slotsOn(date: DayNumber): Slot[] {
    return this.days.get(date) ?? [];
  }

  slotsIn({ start, end }: Span): Slot[] {
    const found: Slot[] = [];
    let inOrder = true;
    let previous = -Infinity;
    for (let date = dateOf(start); midnightOf(date) < end; date++) {
      const slots = this.slotsOn(date);
      for (let i = 0, count = slots.length; i < count; i++) {
        const slot = slots[i];
        if (slot.time < start || slot.time >= end) continue;
        if (slot.index < previous) inOrder = false;
        previous = slot.index;
        found.push(slot);
      }
    }
    // Two dates interleave after a flight west over midnight.
    return inOrder ? found : found.sort((a, b) => a.index - b.index);
  }

  /** The days that a date's figures rest on, oldest first. */
  usableBefore(date: DayNumber): DayNumber[] {
    return this.usableDates.filter((usable) => usable < date).slice(-HISTORY_DAYS);
  }

  readonly windowsOn = remembered((date): Record<WindowName, LivedWindow> => {
    const entries = WINDOWS.map((window) => {
      const span = windowSpan(date, window, this.rules);
      const slots = this.slotsIn(span);
      return [window, { date, span, slots, tally: tallyOf(slots, this.rules) }];
    });
    return Object.fromEntries(entries);
  });

  readonly hoursOn = remembered((date): Tally[] => {
    const hours = Array.from({ length: 24 }, (): Slot[] => []);
    const slots = this.slotsOn(date);
    const midnight = midnightOf(date);
    for (let i = 0; i < slots.length; i++) hours[((slots[i].time - midnight) / 60) | 0].push(slots[i]);
    return hours.map((hour) => tallyOf(hour, this.rules));
  });
}
