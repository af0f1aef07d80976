import { MINUTE_MS } from '@/lib/glucose/calendar';
import { DamageError } from '@/lib/storage/errors';
import type { Records } from '@/lib/storage/records';
import { takingTurns } from '@/lib/storage/turns';
import { analyse, type AnalysisOptions } from './analyse';
import { applyEdit, type Edit } from './edits';
import { importReadings, type ImportOptions } from './importReadings';
import { planNotifications } from './notifications';
import type { ImportResult, SyncParts } from './types';

export interface RefreshOptions {
  /** Go back at least 30 days. */
  deep?: boolean;
}

export type SyncListener = Partial<
  Pick<ImportOptions, 'onProgress'> & Pick<AnalysisOptions, 'onFigures' | 'onNotificationFailed'>
>;

/** Every change to the records goes through here. A health store's failure is a result; any other rejects. */
export interface Sync {
  /** Imports, then analyses. Null when nothing may run: before Setup, after deleting, or in an old zone. */
  refresh(options?: RefreshOptions): Promise<ImportResult | null>;
  /** Analyses what is stored, without waiting for the health store. */
  recompute(): Promise<void>;
  /** Stores the edit and marks what it makes stale. False when nothing may run. */
  save(edit: Edit): Promise<boolean>;
  /** Reads records, after deriving again any that are damaged. */
  read<T>(load: (records: Records) => Promise<T>): Promise<T>;
  planNotifications(): Promise<void>;
  /** Stops all work under way, then deletes every record, setting and notification. */
  eraseAll(): Promise<void>;
}

export function createSync(parts: SyncParts, listener: SyncListener = {}): Sync {
  const { storage, scheduler, clock } = parts;
  const { onProgress = () => {}, onFigures = async () => {}, onNotificationFailed = () => {} } = listener;
  const importInTurn = takingTurns();
  const analyseInTurn = takingTurns();
  let controller = new AbortController();
  let latest: { deep: boolean; askedAt: number; done: Promise<ImportResult | null> } | null = null;

  /** Nothing runs until the user has given a range, which erasing takes away, nor while offsets would be wrong. */
  async function mayRun(signal: AbortSignal): Promise<boolean> {
    const { setupStage } = await storage.settings.load();
    return (
      setupStage !== 'welcome' && setupStage !== 'preferences' && !signal.aborted && !clock.isInOldZone()
    );
  }

  function analyseNext(signal: AbortSignal, synced: boolean): Promise<void> {
    return analyseInTurn(async () => {
      if (await mayRun(signal))
        await mending(() => analyse(parts, { synced, signal, onFigures, onNotificationFailed }));
    });
  }

  /** If the work meets a damaged value, clears the damage and gives it a second try. */
  async function mending<T>(work: () => Promise<T>, beforeRetry?: () => Promise<void>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof DamageError)) throw error;
      await storage.write((records) => records.mend());
      await beforeRetry?.();
      return work();
    }
  }

  async function run(deep: boolean, signal: AbortSignal): Promise<ImportResult | null> {
    if (!(await mayRun(signal))) return null;
    const result = await mending(() => importReadings(parts, { deep, signal, onProgress }));
    // Even without new readings, windows pass and days end.
    await analyseNext(signal, true);
    return signal.aborted ? null : result;
  }

  const recompute = (): Promise<void> => analyseNext(controller.signal, false);

  return {
    recompute,

    refresh({ deep = false } = {}) {
      // A request joins the run under way, unless that run does less than is asked for or began a while ago.
      const askedAt = clock.now();
      if (latest && (latest.deep || !deep) && askedAt - latest.askedAt < MINUTE_MS) return latest.done;
      const { signal } = controller;
      const done = importInTurn(() => run(deep, signal)).finally(() => {
        if (latest?.done === done) latest = null;
      });
      latest = { deep, askedAt, done };
      return done;
    },

    async save(edit) {
      if (!(await mayRun(controller.signal))) return false;
      await mending(() => storage.write((records) => applyEdit(records, edit, clock.now())));
      return true;
    },

    read: (load) => mending(() => storage.read(load), recompute),

    planNotifications: () =>
      analyseInTurn(async () => planNotifications(scheduler, await storage.settings.load())),

    eraseAll() {
      controller.abort();
      const erase = async (): Promise<void> => {
        // This must not keep the data from going. Planning notifications afterwards tries again, and reports.
        await scheduler.cancelAll().catch(() => {});
        await storage.erase();
      };
      return importInTurn(() => analyseInTurn(erase)).finally(() => {
        controller = new AbortController();
      });
    },
  };
}
