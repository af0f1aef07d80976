import { format } from 'date-fns/format';
import { plural } from './numbers';

export const DAY_MINUTES = 1440;

export function toMinutes(hhmm: string): number {
  return Number(hhmm.slice(0, 2)) * 60 + Number(hhmm.slice(3));
}

/** A time of day as a Date, for date-fns and the time picker. No zone changed its clock on this day. */
export function timeAsDate(minutes: number): Date {
  return new Date(2001, 0, 15, 0, minutes % DAY_MINUTES);
}

export function hhmmOf(time: Date): string {
  return format(time, 'HH:mm');
}

export function toHhmm(minutes: number): string {
  return hhmmOf(timeAsDate(minutes));
}

/** `minutes` may run past midnight. On a 12-hour clock, whole hours read "7 am". */
export function formatTime(minutes: number, hour24: boolean): string {
  if (hour24) return toHhmm(minutes);
  return format(timeAsDate(minutes), minutes % 60 === 0 ? 'h\u00a0aaa' : 'h:mm\u00a0aaa');
}

export function formatTimeSpan(from: number, to: number, hour24: boolean): string {
  return `${formatTime(from, hour24)}–${formatTime(to, hour24)}`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  return [hours > 0 && `${hours}\u00a0h`, (rest > 0 || hours === 0) && `${rest}\u00a0min`]
    .filter(Boolean)
    .join(' ');
}

export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 2 * DAY_MINUTES) return `${formatDuration(minutes)} ago`;
  return `${plural(Math.floor(minutes / DAY_MINUTES), 'day')} ago`;
}
