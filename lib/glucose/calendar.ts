import { DAY_MS, type DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';

/** A time on the wall clock, as minutes since 1970-01-01 00:00 local time. */
export type WallTime = number;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: WallTime;
  end: WallTime;
}

export type DayType = 'weekday' | 'weekend';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

export function phoneOffsetAt(epochMs: number): number {
  return 0 - new Date(epochMs).getTimezoneOffset();
}

export function wallTimeAt(epochMs: number, offsetMinutes: number = phoneOffsetAt(epochMs)): WallTime {
  return Math.floor(epochMs / MINUTE_MS) + offsetMinutes;
}

/** The instant at which the phone's clock shows this time. */
export function instantOf(time: WallTime): number {
  return new Date(1970, 0, 1 + dateOf(time), 0, time % DAY_MINUTES).getTime();
}

export function dateOf(time: WallTime): DayNumber {
  return Math.floor(time / DAY_MINUTES);
}

export function phoneDateAt(epochMs: number): DayNumber {
  return dateOf(wallTimeAt(epochMs));
}

export function utcDayAt(epochMs: number): DayNumber {
  return Math.floor(epochMs / DAY_MS);
}

export function midnightOf(date: DayNumber): WallTime {
  return date * DAY_MINUTES;
}

export function calendarSpan(date: DayNumber): Span {
  return { start: midnightOf(date), end: midnightOf(date + 1) };
}

/** 0 is Sunday. */
export function weekdayOf(date: DayNumber): number {
  return (date + 4) % 7;
}

export function dayTypeOf(date: DayNumber): DayType {
  return weekdayOf(date) % 6 === 0 ? 'weekend' : 'weekday';
}

/** Both ends included. */
export function datesFrom(first: DayNumber, last: DayNumber): DayNumber[] {
  const dates: DayNumber[] = [];
  for (let date = first; date <= last; date++) dates.push(date);
  return dates;
}
