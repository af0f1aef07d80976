import { healthStore } from '@/lib/health/store';
import type { HealthFailure } from '@/lib/health/types';
import { appStorage } from '@/lib/storage/appStorage';
import type { RefreshOptions } from '@/lib/sync/createSync';
import { attempt, sync } from './services';
import { getState, setState, showToast } from './store';

let running = 0;

/** Resolves to what went wrong, if anything. `erased` means that all data was deleted meanwhile. */
export async function refresh(
  options?: RefreshOptions,
): Promise<HealthFailure | 'storage' | 'erased' | null> {
  running++;
  setState({ syncing: true });
  try {
    const stored = await attempt(async () => {
      setState({ healthFailure: await sync.refresh(options), storageFailure: null });
    });
    if (!stored) return 'storage';
    return (await appStorage.settings()).setupStage === 'welcome' ? 'erased' : getState().healthFailure;
  } finally {
    if (--running === 0) setState({ syncing: false, progress: null });
  }
}

export async function resync(): Promise<void> {
  if (!(await refresh({ deep: true }))) showToast({ text: 'The last 30 days are up to date.' });
}

/** Asks for access again, where the system still puts the question, and syncs. */
export async function reconnect(): Promise<void> {
  // Whatever stops the request stops the sync too, which reports it.
  await healthStore.source.requestPermission().catch(() => {});
  await refresh({ deep: true });
}

export function openHealthSettings(): void {
  healthStore.openSettings().catch(() => showToast({ text: 'Settings could not be opened from here.' }));
}
