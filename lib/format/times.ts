import { plural } from './numbers';

export const DAY_MINUTES = 1440;

export function toMinutes(hhmm: string): number {
  return Number(hhmm.slice(0, 2)) * 60 + Number(hhmm.slice(3));
}

/** Time pickers work in this zone, the only one on whose past offsets Hermes and the system always agree. */
export const PICKER_ZONE = 'UTC';

export function toPickerDate(hhmm: string): Date {
  return new Date(`2020-01-01T${hhmm}:00Z`);
}

export function hhmmOf(pickerDate: Date): string {
  return pickerDate.toISOString().slice(11, 16);
}

export function toHhmm(minutes: number): string {
  return hhmmOf(new Date(minutes * 60_000));
}

/** `minutes` may run past midnight. On a 12-hour clock, whole hours read "7 am". */
export function formatClock(minutes: number, hour24: boolean): string {
  const hhmm = toHhmm(minutes);
  if (hour24) return hhmm;
  const hour = Number(hhmm.slice(0, 2));
  return `${hour % 12 || 12}${hhmm.slice(2).replace(':00', '')}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

export function formatClockSpan(from: number, to: number, hour24: boolean): string {
  return `${formatClock(from, hour24)}–${formatClock(to, hour24)}`;
}

/** Whole hours, briefly: "02–04", or "2–4 am". */
export function formatHours(from: number, to: number, hour24: boolean): string {
  return formatClockSpan(from, to, hour24)
    .replace(/:00/g, '')
    .replace(/\s([ap]m)(?=–.*\1)/, '');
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
