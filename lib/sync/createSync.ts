import type { HealthFailure } from '@/lib/health/types';
import { takingTurns } from '@/lib/storage/turns';
import { importReadings } from './importReadings';
import { announceInsight, planNotifications } from './notifications';
import { rebuildDays } from './rebuildDays';
import type { ImportProgress, SyncParts } from './types';
import { updateFigures } from './updateFigures';
import { updateInsights } from './updateInsights';
import { updateReport } from './updateReport';

export interface RefreshOptions {
  /** Go back at least 30 days. */
  deep?: boolean;
  inBackground?: boolean;
}

export interface SyncListener {
  onProgress?(progress: ImportProgress): void;
  /** The figures that the tabs show are stored. Older dates may still be under way. */
  onFigures?(): Promise<void>;
}

/** Calls reject only with a StorageError. */
export interface Sync {
  /** Imports, then analyses. Resolves to what went wrong with the health store, if anything. */
  refresh(options?: RefreshOptions): Promise<HealthFailure | null>;
  /** Analyses what is stored, without waiting for the health store. */
  recompute(): Promise<void>;
  planNotifications(): Promise<void>;
  /** Stops all work under way, then deletes every record, setting and notification. */
  eraseAll(): Promise<void>;
}

export function createSync(parts: SyncParts, listener: SyncListener = {}): Sync {
  const { storage, scheduler, clock, newId } = parts;
  const importInTurn = takingTurns();
  const analyseInTurn = takingTurns();
  let controller = new AbortController();
  let latest: (Required<RefreshOptions> & { done: Promise<HealthFailure | null> }) | null = null;

  /** Nothing runs before the notice is accepted, which is also the state that erasing leaves. */
  async function mayRun(signal: AbortSignal): Promise<boolean> {
    return (await storage.settings()).disclaimerAcceptedAt !== null && !signal.aborted;
  }

  /** Without `synced`, fresher readings may be had soon, so the report and routine insights wait for them. */
  async function analyse(signal: AbortSignal, synced: boolean): Promise<void> {
    if (!(await mayRun(signal))) return;
    const settings = await storage.settings();
    const now = clock.now();
    const newest = await storage.write(async (records) => {
      await rebuildDays(records, settings, now);
      const { history, more } = await updateFigures(records, settings, now);
      const hasNews = await updateInsights(records, history, { now, synced, newId });
      await updateReport(records, history, { ...settings, now, synced });
      return { more, hasNews };
    });
    // A notification that cannot be scheduled blocks nothing.
    if (newest.hasNews) await announceInsight(scheduler, settings, now).catch(() => {});
    if (!signal.aborted) await listener.onFigures?.();
    for (let { more } = newest; more && !signal.aborted;) {
      ({ more } = await storage.write((records) => updateFigures(records, settings, now)));
    }
  }

  async function run(options: Required<RefreshOptions>, signal: AbortSignal): Promise<HealthFailure | null> {
    if (!(await mayRun(signal))) return null;
    const onProgress = (progress: ImportProgress): void => listener.onProgress?.(progress);
    const failure = await importReadings(parts, { ...options, signal, onProgress });
    // Even without new readings, windows pass and days end.
    await analyseInTurn(() => analyse(signal, !(failure && options.inBackground)));
    return signal.aborted ? null : failure;
  }

  return {
    refresh({ deep = false, inBackground = false } = {}) {
      // A request joins the run under way, unless that run does less than is asked for.
      if (latest && (latest.deep || !deep) && (inBackground || !latest.inBackground)) return latest.done;
      const { signal } = controller;
      const done = importInTurn(() => run({ deep, inBackground }, signal)).finally(() => {
        if (latest?.done === done) latest = null;
      });
      latest = { deep, inBackground, done };
      return done;
    },

    recompute() {
      const { signal } = controller;
      return analyseInTurn(() => analyse(signal, false));
    },

    planNotifications: () =>
      analyseInTurn(async () => planNotifications(scheduler, await storage.settings()).catch(() => {})),

    eraseAll() {
      controller.abort();
      const erase = async (): Promise<void> => {
        await scheduler.cancelAll().catch(() => {});
        await storage.erase();
      };
      return importInTurn(() => analyseInTurn(erase)).finally(() => {
        controller = new AbortController();
      });
    },
  };
}
