import { without, type Interval } from '@/lib/glucose/intervals';
import { correctionsFor, type Corrections } from '@/lib/glucose/readings/corrections';
import { screenSamples, type GlucoseSample } from '@/lib/glucose/readings/samples';
import type { HealthFailure, HealthSource } from '@/lib/health/types';
import type { Progress } from '@/lib/storage/progress';
import type { Records } from '@/lib/storage/records';
import { ask, type Answer } from './ask';
import { piecesOf, spansToRead } from './reach';
import type { ImportProgress, ImportResult, SyncParts } from './types';

export interface ImportOptions {
  deep: boolean;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

/** These may concern one piece alone. After any other failure, no further read would work. */
const FAILURES_OF_A_PIECE: readonly HealthFailure[] = ['failed', 'timedOut', 'tooLarge'];

async function readPiece(
  health: HealthSource,
  piece: Interval,
  signal: AbortSignal,
): Promise<Answer<GlucoseSample[]>> {
  const read = await ask(() => health.readGlucose(new Date(piece.first), new Date(piece.last)), signal);
  if (read.failure !== 'denied') return read;
  // Android also refuses a read when the app is not in front, which is no sign of revocation.
  const { value, failure } = await ask(() => health.hasPermission(), signal);
  return { failure: failure ?? (value === 'denied' ? 'denied' : 'interrupted') };
}

/** `earliestRead` gathers the time of each source's first sample, over the pieces of one sync. */
async function storePiece(
  records: Records,
  piece: Interval,
  samples: readonly GlucoseSample[],
  earliestRead: Map<string, number>,
): Promise<Corrections> {
  const { readings, skipped, sources } = screenSamples(samples);
  for (const [source, { earliestMs }] of sources) {
    earliestRead.set(source, Math.min(earliestMs, earliestRead.get(source) ?? Infinity));
  }
  // An empty answer may be iOS's hidden denial, so it removes nothing.
  const stored = sources.size > 0 ? await records.readings.withIdsBetween(piece) : [];
  const corrections = correctionsFor(stored, readings, earliestRead);
  await records.readings.correct(corrections, skipped);
  await records.sources.note(sources);
  return corrections;
}

/** Makes the stored readings follow the health store's, piece by piece. */
export async function importReadings(
  { health, storage, clock }: SyncParts,
  { deep, signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const now = clock.now();
  const totals = { added: 0, corrected: 0 };
  const before = await storage.read(async ({ progress, readings }) => ({
    ...(await progress.get()),
    newestAt: await readings.newestAt(now),
  }));

  async function finish(failure: HealthFailure | null, change?: Partial<Progress>): Promise<ImportResult> {
    if (change) await storage.write(({ progress }) => progress.change(change));
    return { failure, ...totals };
  }

  const permission = await ask(() => health.hasPermission(), signal);
  if (permission.failure) return finish(permission.failure);
  if (permission.value === 'denied') return finish('denied', { accessLost: true });

  onProgress({ share: 0, samples: 0 });
  let unread = spansToRead({ ...before, now, deep });
  const start = unread[0].first;
  const queue = unread.flatMap(piecesOf);
  const pieces = queue.length;
  const earliestRead = new Map<string, number>();
  const failures: HealthFailure[] = [];
  let samples = 0;

  for (let piece = queue.shift(); piece; piece = queue.shift()) {
    const { value = [], failure } = await readPiece(health, piece, signal);
    if (failure) {
      const hangsAgain = failure === 'timedOut' && failures.includes(failure);
      failures.unshift(failure);
      if (hangsAgain || !FAILURES_OF_A_PIECE.includes(failure)) break;
      // The newest piece next: it matters most, and shows whether the whole store hangs.
      if (failure === 'timedOut') queue.reverse();
      // Reading a flood at every sync would use up Android's quota, so it waits for the next 30-day sync.
      if (failure !== 'tooLarge') continue;
    }
    unread = without(unread, piece);
    const { added, rewritten, removed } = await storage.write(async (records) => {
      await records.progress.change({ readTo: now, unread });
      if (before.lastSyncAt === null || before.newestAt === null)
        await records.stale.mark({ of: 'firstImport' });
      return storePiece(records, piece, value, earliestRead);
    });
    totals.added += added.length;
    totals.corrected += rewritten.length + removed.length;
    samples += value.length;
    onProgress({ share: 1 - queue.length / pieces, samples });
  }

  // iOS hides a refusal. The only sign is an empty answer where readings should be.
  const isSilent = permission.value === 'unknown' && samples === 0;
  const shouldHaveAnswered = before.accessLost || before.newestAt === null || before.newestAt >= start;
  const [failure = isSilent && shouldHaveAnswered ? 'denied' : null] = failures;
  const accessLost = failure === 'denied' || (before.accessLost && isSilent);
  return finish(failure, { accessLost, ...(unread.length === 0 && !accessLost && { lastSyncAt: now }) });
}
