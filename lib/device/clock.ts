import { getCalendars } from 'expo-localization';
import type { Clock } from './types';

/** Hermes keeps the zone that it started in for days. Only a fresh runtime takes up the phone's new one. */
const RUNTIME_ZONE = getCalendars()[0].timeZone;

export { reloadAppAsync as restartRuntime } from 'expo';

export const phoneClock: Clock = {
  now: () => Date.now(),
  isInOldZone: () => getCalendars()[0].timeZone !== RUNTIME_ZONE,
};

export function uses24HourClock(): boolean {
  // Phones report the user's own switch. Browsers report nothing, which leaves the language's habit.
  return (
    getCalendars()[0].uses24hourClock ??
    !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}
