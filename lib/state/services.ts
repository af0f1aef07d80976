import { randomUUID } from 'expo-crypto';
import { phoneClock } from '@/lib/device/clock';
import { scheduler } from '@/lib/device/notifications';
import { healthStore } from '@/lib/health/store';
import { appStorage } from '@/lib/storage/appStorage';
import type { Records } from '@/lib/storage/records';
import { loadSnapshot } from '@/lib/storage/snapshot';
import { createSync, type Sync } from '@/lib/sync/createSync';
import { noteNotificationFailure } from './faults';
import { getState, setState } from './store';
import { currentSettings } from './useSettings';
import { withChanges } from './withChanges';

/** Puts what is stored on the screens, together with the time that it is for. */
export async function showStored(records: Records, now: number): Promise<void> {
  const fresh = await loadSnapshot(records, currentSettings(), now);
  setState({ loaded: true, snapshot: withChanges(getState().snapshot ?? fresh, fresh), now });
}

export const sync: Sync = createSync(
  { health: healthStore.source, storage: appStorage, scheduler, clock: phoneClock, newId: randomUUID },
  {
    onProgress: (progress) => setState({ progress }),
    onNotificationFailed: noteNotificationFailure,
    onFigures: (now) => appStorage.read((records) => showStored(records, now)),
  },
);
