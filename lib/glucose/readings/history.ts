import type { DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';
import { dateOf, datesFrom, midnightOf, type Span } from '@/lib/glucose/calendar';
import { WINDOWS, windowSpan, type WakeTimes, type WindowName } from '@/lib/glucose/windows';
import { findLows, type Low } from './lows';
import { isUsableDay, type Slot, type SlotsByDate } from './slots';
import { tallyOf, type Tally, type TargetRange } from './tally';
import { cutterFor, inLivedOrder } from './timeline';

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
  lows: Low[];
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
  /** Oldest first. They are found on the whole timeline, so that no boundary cuts one in two. */
  readonly lows: Low[];

  constructor(
    private readonly days: SlotsByDate,
    readonly rules: Rules,
    /** Dates that the user has left out of their patterns. */
    readonly leftOut: readonly DayNumber[] = [],
  ) {
    const dates = [...days.keys()].sort((a, b) => a - b);
    this.usableDates = dates.filter(
      (date) => isUsableDay(this.slotsOn(date).length) && !leftOut.includes(date),
    );
    this.lows = findLows(inLivedOrder(dates.map((date) => this.slotsOn(date))), rules.lowMgdl);
  }

  slotsOn(date: DayNumber): Slot[] {
    return this.days.get(date) ?? [];
  }

  private readonly cutterOn = remembered((date) => cutterFor(this.slotsOn(date)));

  slotsIn(span: Span): Slot[] {
    const [first, last] = [dateOf(span.start), dateOf(span.end - 1)];
    if (first === last) return this.cutterOn(first)(span);
    return inLivedOrder(datesFrom(first, last).map((date) => this.cutterOn(date)(span)));
  }

  /** The lows that were below the limit at some time in the span. */
  lowsIn({ start, end }: Span): Low[] {
    // A change of zone moves a low's slots by under a day.
    const [from, to] = [start - DAY_MINUTES, end + DAY_MINUTES];
    return this.lows.filter(
      (low) =>
        low.start < to &&
        low.start + low.minutes > from &&
        low.slots.some(({ time }) => time >= start && time < end),
    );
  }

  /** The days that a date's figures rest on, oldest first. */
  usableBefore(date: DayNumber): DayNumber[] {
    return this.usableDates.filter((usable) => usable < date).slice(-HISTORY_DAYS);
  }

  readonly windowsOn = remembered((date): Record<WindowName, LivedWindow> => {
    const entries = WINDOWS.map((window) => {
      const span = windowSpan(date, window, this.rules);
      const slots = this.slotsIn(span);
      return [window, { date, span, slots, tally: tallyOf(slots, this.rules), lows: this.lowsIn(span) }];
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
