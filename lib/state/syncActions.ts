import { phoneClock } from '@/lib/device/clock';
import { phoneDateAt } from '@/lib/glucose/calendar';
import { healthStore } from '@/lib/health/store';
import { ask } from '@/lib/sync/ask';
import type { RefreshOptions } from '@/lib/sync/createSync';
import type { ImportResult } from '@/lib/sync/types';
import { attempt, explainFailure } from './faults';
import { showStored, sync } from './services';
import { getState, setState, showFlash } from './store';
import { syncOutcome } from './syncOutcome';

/** Runs work that ends in an analysis. Should it fail, what is stored still shows, beside the fault. */
async function analysing(work: () => Promise<unknown>): Promise<boolean> {
  const worked = await attempt(work);
  if (worked) setState({ fault: null });
  else {
    await attempt(() => sync.read((records) => showStored(records, phoneClock.now())));
    // Another day's screens must not pass for today's.
    if (getState().snapshot && getState().snapshot?.today !== phoneDateAt(phoneClock.now()))
      setState({ loaded: false });
  }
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

export function tellOutcome(result: ImportResult | null): void {
  const { snapshot, fault, now } = getState();
  if (result) showFlash(syncOutcome(result, snapshot?.lately.newest ?? null, now));
  else if (fault) explainFailure('The sync did not finish');
}

export async function resync(): Promise<void> {
  tellOutcome(await refresh({ deep: true }));
}

/** Asks for access, where the system still puts the question, and then syncs: also if no answer comes. */
export async function withAccessRequest(syncNow: () => Promise<void>): Promise<void> {
  // Whatever stops the request stops the sync too, which reports it.
  const answered = healthStore.source.requestPermission().catch(() => {});
  const { failure: isLate } = await ask(() => answered, new AbortController().signal);
  if (isLate) void answered.then(syncNow);
  await syncNow();
}

export function reconnect(): Promise<void> {
  return withAccessRequest(resync);
}

export function openHealthSettings(): void {
  healthStore.openSettings().catch(() => showFlash({ text: 'Settings could not be opened from here.' }));
}
