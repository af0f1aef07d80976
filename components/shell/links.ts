import { router } from 'expo-router';
import { toDateKey, type DayNumber } from '@/lib/format/dates';
import type { DatedWindow } from '@/lib/glucose/windows';

export function openWindow({ date, window }: DatedWindow): void {
  router.push(`/window/${toDateKey(date)}/${window}`);
}

export function openDay(date: DayNumber): void {
  router.push(`/day/${toDateKey(date)}`);
}

export function openInsight({ id }: { id: string }): void {
  router.push(`/insight/${id}`);
}

export function openHelp(): void {
  router.push('/help');
}

export function openSources(): void {
  router.push('/sources');
}

export function openPrivacy(): void {
  router.push('/privacy');
}
