import { MINUTE_MS } from '@/lib/glucose/calendar';
import { freshnessOf } from '@/lib/glucose/readings/latest';
import { healthStore } from '@/lib/health/store';
import type { HealthFailure, HealthStoreKind } from '@/lib/health/types';
import { useAppState, type AppState, type Fault } from './store';
import { openHealthSettings, reconnect } from './syncActions';

export type FeedProblem = 'empty' | 'noneCount' | 'stopped' | 'delayed';

export interface SyncProblem {
  problem: HealthFailure | Fault['kind'] | null;
  cause?: string;
}

export const storeKind: HealthStoreKind = healthStore.kind;

/** What a problem's banner can offer. */
export const remedies = { kind: storeKind, onOpenSettings: openHealthSettings, onRetry: reconnect };

/** The newest news wins: what the last sync ran into comes before what an earlier one concluded. */
export function useSyncProblem(): SyncProblem & typeof remedies {
  const fault = useAppState((state) => state.fault);
  const failure = useAppState(
    ({ healthFailure, snapshot }) => healthFailure ?? (snapshot?.progress.accessLost ? 'denied' : null),
  );
  return { ...remedies, problem: fault?.kind ?? failure, cause: fault?.cause };
}

function feedProblem({ snapshot, syncing, now, healthFailure, fault }: AppState): FeedProblem | null {
  // With access off, that is why there is no recent data.
  if (!snapshot || snapshot.progress.accessLost) return null;
  // After a while away, the cached newest reading is old only until the sync lands.
  if (syncing && now - (snapshot.progress.lastSyncAt ?? 0) > 15 * MINUTE_MS) return null;
  const { newest } = snapshot.lately;
  const freshness = freshnessOf(newest, now);
  if (newest && freshness === 'stopped') return 'stopped';
  // The rest speak of what the health store holds, which a failed sync does not know.
  if (healthFailure || fault) return null;
  if (!newest) return snapshot.sourceNames.size > 0 ? 'noneCount' : 'empty';
  return freshness === 'delayed' ? 'delayed' : null;
}

export function useFeedProblem(): FeedProblem | null {
  return useAppState(feedProblem);
}
