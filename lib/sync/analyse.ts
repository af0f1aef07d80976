import { phoneDateAt } from '@/lib/glucose/calendar';
import type { Records } from '@/lib/storage/records';
import { announceInsight } from './notifications';
import type { SyncParts } from './types';
import { updateForecasts, updateOutcomes } from './updateFigures';
import { updateInsights } from './updateInsights';
import { updateReport } from './updateReport';
import { updateSlots } from './updateSlots';

export interface AnalysisOptions {
  /** Whether the health store has just been tried. Routine insights wait for that. */
  synced: boolean;
  signal: AbortSignal;
  /** The figures that the tabs show are stored for this instant. Older dates may still be under way. */
  onFigures(now: number): Promise<void>;
  onNotificationFailed(): void;
}

async function markClock({ progress, stale }: Records, now: number): Promise<void> {
  const today = phoneDateAt(now);
  const { analysedAt, analysedOn } = await progress.get();
  const then = analysedAt ?? now;
  await stale.mark({ of: 'clock', times: { first: Math.min(then, now), last: Math.max(then, now) } });
  if (analysedOn !== today) await stale.mark({ of: 'date', date: Math.min(analysedOn ?? today, today) });
  await progress.change({ analysedAt: now, analysedOn: today });
}

/** Works out whatever is stale, newest dates first. */
export async function analyse(
  parts: SyncParts,
  { synced, signal, onFigures, onNotificationFailed }: AnalysisOptions,
): Promise<void> {
  const { storage, scheduler, clock, newId } = parts;
  const settings = storage.settings.current;
  const now = clock.now();
  const errors: unknown[] = [];

  /** Each has its own transaction, so that a failure in one costs neither the figures nor the other. */
  async function updateWords(): Promise<void> {
    await storage
      .write((records) => updateInsights(records, settings(), { now, synced, newId }))
      .then((hasNews) =>
        hasNews ? announceInsight(scheduler, settings(), now).catch(onNotificationFailed) : undefined,
      )
      .catch((error) => errors.push(error));
    await storage
      .write((records) => updateReport(records, settings(), now))
      .catch((error) => errors.push(error));
  }

  for (let isFirst = true, more = true; more && !signal.aborted; isFirst = false) {
    const left = await storage.write(async (records) => {
      if (isFirst) await markClock(records, now);
      await updateSlots(records, settings(), now);
      await updateForecasts(records, settings(), now);
      await updateOutcomes(records, settings(), now);
      return records.stale.kinds();
    });
    more = left.some((kind) => kind !== 'insights');
    if (!isFirst && more) continue;
    if (!left.includes('slots')) await updateWords();
    if (!signal.aborted) await onFigures(now);
  }
  if (errors.length > 0) throw errors[0];
}
