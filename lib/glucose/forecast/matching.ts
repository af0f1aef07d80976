import type { DayNumber } from '@/lib/format/dates';
import { dayTypeOf, weekdayOf } from '@/lib/glucose/calendar';
import { MIN_SLOTS_IN_AN_HOUR, MIN_USABLE_DAYS, type History } from '@/lib/glucose/readings/history';
import { atLeast } from '@/lib/glucose/statistics';

const SIMILAR_WITHIN_MGDL = 15;
const MIN_SHARED_HOURS = 12;

/** `all` means that no day matched, so every usable day stands in. */
export const MATCH_KINDS = ['weekday', 'weekend', 'similarDay', 'all'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

export interface Match {
  kind: MatchKind;
  days: DayNumber[];
}

/** For each hour, the mean of these days' hourly means; NaN where none has enough slots. */
function profileOf(history: History, days: readonly DayNumber[]): number[] {
  const hoursByDay = days.map(history.hoursOn);
  const profile: number[] = [];
  for (let hour = 0; hour < 24; hour++) {
    let total = 0;
    let counted = 0;
    for (let day = 0; day < hoursByDay.length; day++) {
      const { count, sum } = hoursByDay[day][hour];
      if (count < MIN_SLOTS_IN_AN_HOUR) continue;
      total += sum / count;
      counted++;
    }
    profile.push(total / counted);
  }
  return profile;
}

function areSimilar(a: readonly number[], b: readonly number[]): boolean {
  let total = 0;
  let shared = 0;
  for (let hour = 0; hour < 24; hour++) {
    const difference = Math.abs(a[hour] - b[hour]);
    if (!(difference >= 0)) continue;
    total += difference;
    shared++;
  }
  return shared >= MIN_SHARED_HOURS && atLeast(SIMILAR_WITHIN_MGDL, total / shared);
}

/** The date's own day of the week and those similar to it, from Sunday (0) on. */
export function similarWeekdays(history: History, date: DayNumber): number[] {
  const byWeekday = Array.from({ length: 7 }, (): DayNumber[] => []);
  for (const day of history.usableBefore(date)) byWeekday[weekdayOf(day)].push(day);
  const profiles = byWeekday.map((days) => profileOf(history, days));
  const own = weekdayOf(date);
  return [...profiles.keys()].filter((other) => other === own || areSimilar(profiles[own], profiles[other]));
}

/** Null while there are too few usable days before the date. */
export function matchFor(history: History, date: DayNumber): Match | null {
  const usable = history.usableBefore(date);
  if (usable.length < MIN_USABLE_DAYS) return null;
  const type = dayTypeOf(date);
  const similar = similarWeekdays(history, date);
  const days = usable.filter((day) => dayTypeOf(day) === type || similar.includes(weekdayOf(day)));
  if (days.length === 0) return { kind: 'all', days: usable };
  return { kind: days.some((day) => dayTypeOf(day) !== type) ? 'similarDay' : type, days };
}

export const DOUBLE_WEIGHT_DAYS = 7;

/** The calendar days just before a date count double. */
export function weightOf(day: DayNumber, forDate: DayNumber): number {
  return forDate - day <= DOUBLE_WEIGHT_DAYS ? 2 : 1;
}

/** What to call matching days in a sentence, in the singular. */
export const MATCH_NOUNS: Record<MatchKind, string> = {
  weekday: 'weekday',
  weekend: 'weekend day',
  similarDay: 'similar day',
  all: 'recent day',
};
