import { getCalendars } from 'expo-localization';
import type { Clock } from './types';

export const phoneClock: Clock = { now: () => Date.now() };

export function uses24HourClock(): boolean {
  // Phones report the user's own switch. Browsers report nothing, which leaves the language's habit.
  return (
    getCalendars()[0].uses24hourClock ??
    !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}
