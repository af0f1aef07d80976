import { MINUTE_MS } from '@/lib/glucose/calendar';
import { freshnessOf } from '@/lib/glucose/readings/samples';
import { healthStore } from '@/lib/health/store';
import type { HealthFailure, HealthStoreKind } from '@/lib/health/types';
import type { StorageFailure } from '@/lib/storage/types';
import { openHealthSettings, reconnect } from './syncActions';
import { useAppState, type AppState } from './store';

export type SyncProblem = HealthFailure | StorageFailure;
export type FeedProblem = 'empty' | 'stopped' | 'delayed';

export const storeKind: HealthStoreKind = healthStore.kind;

/** What a problem's banner can offer. */
export const remedies = { kind: storeKind, onOpenSettings: openHealthSettings, onRetry: reconnect };

export function useSyncProblem(): SyncProblem | null {
  return useAppState(
    ({ storageFailure, healthFailure, settings }) =>
      storageFailure ?? (settings.accessLost ? 'denied' : healthFailure),
  );
}

function feedProblem({ snapshot, settings, syncing, now }: AppState): FeedProblem | null {
  // After a while away, the cached newest reading is old only until the sync lands.
  const catchingUp = syncing && now - Date.parse(settings.lastSyncAt ?? '') > 15 * MINUTE_MS;
  if (!snapshot || catchingUp) return null;
  if (!snapshot.newest) return 'empty';
  const freshness = freshnessOf(snapshot.newest, now);
  return freshness === 'stopped' || freshness === 'delayed' ? freshness : null;
}

export function useFeedProblem(): FeedProblem | null {
  return useAppState(feedProblem);
}
