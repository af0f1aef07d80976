import { screenSamples } from '@/lib/glucose/readings/samples';
import { failureOf, type HealthFailure } from '@/lib/health/types';
import { piecesOf, syncStart } from './reach';
import type { ImportProgress, SyncParts } from './types';

export const READ_TIMEOUT_MS = 30_000;

export interface ImportOptions {
  deep: boolean;
  /** Android refuses reads here without a further permission, which is no sign of revocation. */
  inBackground: boolean;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

type Answer<T> = { value: T; failure?: never } | { failure: HealthFailure };

/** Waits for the health store, but neither for ever nor past an abort. */
function ask<T>(call: () => Promise<T>, signal: AbortSignal): Promise<Answer<T>> {
  return new Promise((resolve) => {
    const finish = (answer: Answer<T>): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
      resolve(answer);
    };
    const giveUp = (): void => finish({ failure: 'timedOut' });
    const timer = setTimeout(giveUp, READ_TIMEOUT_MS);
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    call().then(
      (value) => finish({ value }),
      (error: unknown) => finish({ failure: failureOf(error) }),
    );
  });
}

/** Copies new samples from the health store, piece by piece. Returns what went wrong with the store. */
export async function importReadings(
  parts: SyncParts,
  options: ImportOptions,
): Promise<HealthFailure | null> {
  const { health, storage, clock } = parts;
  const { deep, inBackground, signal, onProgress } = options;
  const now = clock.now();
  const settings = await storage.settings();

  async function noteAccess(accessLost: boolean): Promise<void> {
    if (accessLost !== settings.accessLost) await storage.changeSettings({ accessLost });
  }

  const permission = await ask(() => health.hasPermission(), signal);
  if (permission.failure) return permission.failure;
  if (permission.value === 'denied') return noteAccess(true).then(() => 'denied');

  const lastSyncAt = settings.lastSyncAt === null ? null : Date.parse(settings.lastSyncAt);
  const newest = await storage.read((records) => records.readings.newestUpTo(now));
  const start = syncStart({ now, lastSyncAt, newestAt: newest?.epochMs ?? null, deep });
  const pieces = piecesOf(start, now);
  const isFirstImport = lastSyncAt === null || newest === null;
  let samples = 0;
  let refusal: HealthFailure | null = null;

  for (const [index, { fromMs, toMs }] of pieces.entries()) {
    const read = await ask(() => health.readGlucose(new Date(fromMs), new Date(toMs)), signal);
    if (read.failure === 'tooLarge') refusal = read.failure;
    else if (read.failure === 'denied')
      return inBackground ? 'locked' : noteAccess(true).then(() => 'denied');
    else if (read.failure) return read.failure;
    else if (read.value.length > 0) {
      const { readings, skipped } = screenSamples(read.value);
      await storage.write(async (records) => {
        await records.readings.add(readings, skipped);
        if (isFirstImport) await records.progress.change({ insightsAt: null });
      });
      samples += read.value.length;
      // A long catch-up that is cut short goes on from here.
      if (lastSyncAt !== null && toMs > lastSyncAt && toMs < now) {
        await storage.changeSettings({ lastSyncAt: new Date(toMs).toISOString() });
      }
    }
    onProgress({ share: (index + 1) / pieces.length, samples });
  }

  // iOS hides a refusal. The only sign is an empty answer where readings should be.
  const unanswered = permission.value === 'unknown' && samples === 0 && !refusal;
  if (unanswered && (settings.accessLost || newest === null || newest.epochMs >= start)) {
    return noteAccess(true).then(() => 'denied');
  }
  await storage.changeSettings({ lastSyncAt: new Date(now).toISOString(), accessLost: false });
  return refusal;
}
