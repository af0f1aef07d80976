import { getCalendars } from 'expo-localization';
import type { Clock } from './types';

export const phoneClock: Clock = { now: () => Date.now() };

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
