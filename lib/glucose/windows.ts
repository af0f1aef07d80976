import type { DayNumber } from '@/lib/format/dates';
import { toMinutes } from '@/lib/format/times';
import { dateOf, dayTypeOf, midnightOf, type Span, type WallTime } from './calendar';

export const WINDOWS = ['morning', 'lunch', 'afternoon', 'dinner', 'overnight'] as const;
export type WindowName = (typeof WINDOWS)[number];

export const WINDOW_WORDS: Record<WindowName, Record<'name' | 'plural' | 'during' | 'counted', string>> = {
  morning: { name: 'Morning', plural: 'mornings', during: 'in the morning', counted: 'day' },
  lunch: { name: 'Lunch', plural: 'lunchtimes', during: 'at lunch', counted: 'day' },
  afternoon: { name: 'Afternoon', plural: 'afternoons', during: 'in the afternoon', counted: 'day' },
  dinner: { name: 'Dinner', plural: 'dinnertimes', during: 'at dinner', counted: 'day' },
  overnight: { name: 'Overnight', plural: 'nights', during: 'overnight', counted: 'night' },
};

export interface WakeTimes {
  wakeWeekday: string;
  wakeWeekend: string;
}

export const NIGHT_STARTS = 21 * 60;

const DAYTIME_BOUNDS = {
  morning: [0, 11 * 60],
  lunch: [11 * 60, 14 * 60],
  afternoon: [14 * 60, 17 * 60],
  dinner: [17 * 60, NIGHT_STARTS],
};

export function wakeTimeOn(date: DayNumber, wake: WakeTimes): WallTime {
  return midnightOf(date) + toMinutes(dayTypeOf(date) === 'weekend' ? wake.wakeWeekend : wake.wakeWeekday);
}

/** All five windows of a date: from waking to waking again. */
export function livedSpan(date: DayNumber, wake: WakeTimes): Span {
  return { start: wakeTimeOn(date, wake), end: wakeTimeOn(date + 1, wake) };
}

/** Empty for a window that is slept through. */
export function windowSpan(date: DayNumber, window: WindowName, wake: WakeTimes): Span {
  const midnight = midnightOf(date);
  if (window === 'overnight') return { start: midnight + NIGHT_STARTS, end: wakeTimeOn(date + 1, wake) };
  const [from, to] = DAYTIME_BOUNDS[window];
  const end = midnight + to;
  return { start: Math.min(end, Math.max(midnight + from, wakeTimeOn(date, wake))), end };
}

export function isAsleep(span: Span): boolean {
  return span.start === span.end;
}

export interface DatedWindow {
  date: DayNumber;
  window: WindowName;
}

/** Before wake time, that is the previous date's night. */
export function windowAt(time: WallTime, wake: WakeTimes): DatedWindow {
  const date = dateOf(time) - (time < wakeTimeOn(dateOf(time), wake) ? 1 : 0);
  return { date, window: WINDOWS.find((window) => time < windowSpan(date, window, wake).end) ?? 'overnight' };
}
