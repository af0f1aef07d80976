import { healthStore } from '@/lib/health/store';
import type { RefreshOptions } from '@/lib/sync/createSync';
import type { ImportResult } from '@/lib/sync/types';
import { phoneClock } from '@/lib/device/clock';
import { attempt } from './faults';
import { showStored, sync } from './services';
import { setState, showToast } from './store';

/** Runs work that ends in an analysis. Should it fail, what is stored still shows, beside the fault. */
async function analysing(work: () => Promise<unknown>): Promise<boolean> {
  const worked = await attempt(work);
  if (worked) setState({ fault: null });
  else await attempt(() => sync.read((records) => showStored(records, phoneClock.now())));
  return worked;
}

export function recompute(): Promise<boolean> {
  return analysing(sync.recompute);
}

let running = 0;

/** Null after a fault, or when all data was deleted meanwhile. */
export async function refresh(options?: RefreshOptions): Promise<ImportResult | null> {
  let result: ImportResult | null = null;
  running++;
  setState({ syncing: true });
  await analysing(async () => {
    result = await sync.refresh(options);
    setState({ healthFailure: result?.failure ?? null });
  });
  if (--running === 0) setState({ syncing: false, progress: null });
  return result;
}

export async function resync(): Promise<void> {
  if ((await refresh({ deep: true }))?.failure === null)
    showToast({ text: 'The last 30 days are up to date.' });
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
