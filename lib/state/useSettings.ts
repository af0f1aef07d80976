import { useSyncExternalStore } from 'react';
import { appStorage } from '@/lib/storage/appStorage';
import type { Settings } from '@/lib/storage/settings';

export const currentSettings: () => Settings = appStorage.settings.current;

/** `select` must return the settings as they are, or a primitive. */
export function useSettings<T>(select: (settings: Settings) => T): T {
  return useSyncExternalStore(appStorage.settings.subscribe, () => select(currentSettings()));
}
