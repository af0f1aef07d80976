import { randomUUID } from 'expo-crypto';
import { phoneClock } from '@/lib/device/clock';
import { scheduler } from '@/lib/device/notifications';
import { healthStore } from '@/lib/health/store';
import { appStorage } from '@/lib/storage/appStorage';
import { loadSnapshot } from '@/lib/storage/snapshot';
import { StorageError } from '@/lib/storage/types';
import { createSync, type Sync } from '@/lib/sync/createSync';
import { setState, showToast } from './store';

/** Puts what is stored on the screens. */
export async function showStored(): Promise<void> {
  const rules = await appStorage.settings();
  const now = phoneClock.now();
  const inUse = rules.setupStage !== 'welcome';
  const snapshot = inUse ? await appStorage.read((records) => loadSnapshot(records, rules, now)) : null;
  // Read again, so that a change made meanwhile is not undone on screen.
  setState({ loaded: true, settings: await appStorage.settings(), snapshot, now });
}

export const sync: Sync = createSync(
  { health: healthStore.source, storage: appStorage, scheduler, clock: phoneClock, newId: randomUUID },
  { onProgress: (progress) => setState({ progress }), onFigures: showStored },
);

/** Runs work that touches storage. A failure is put on screen, and the result says whether it worked. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
    setState({ storageFailure: error.failure });
    return false;
  }
}

/** As `attempt`, for something the user has just done. */
export async function attemptSave(work: () => Promise<unknown>): Promise<boolean> {
  const saved = await attempt(work);
  if (!saved) showToast({ text: 'That could not be saved. Check the phone’s free space, then try again.' });
  return saved;
}
