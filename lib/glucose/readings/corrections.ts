import { TOLERANCE } from '@/lib/format/numbers';
import type { StoredReading } from './samples';

export interface Corrections {
  added: StoredReading[];
  rewritten: StoredReading[];
  removed: StoredReading[];
}

function isSame(a: StoredReading, b: StoredReading): boolean {
  return Math.abs(a.valueMgdl - b.valueMgdl) < TOLERANCE && a.source === b.source && a.manual === b.manual;
}

/**
 * What makes a span's stored readings follow a whole, non-empty read of that span.
 *
 * `earliestRead` gives the time of each source's first sample in this sync. A sensor reading from before
 * then stays though the store no longer has it, since removing an old CGM app must not erase the history.
 */
export function correctionsFor(
  stored: readonly StoredReading[],
  read: readonly StoredReading[],
  earliestRead: ReadonlyMap<string, number>,
): Corrections {
  const unseen = new Map<string, StoredReading>();
  for (const reading of stored) unseen.set(reading.id, reading);
  const added: StoredReading[] = [];
  const rewritten: StoredReading[] = [];
  for (const reading of read) {
    const old = unseen.get(reading.id);
    unseen.delete(reading.id);
    if (!old) added.push(reading);
    else if (old.epochMs !== reading.epochMs) rewritten.push(reading);
    // The offset stays while the time does, so that a flight rewrites no history.
    else if (!isSame(old, reading)) rewritten.push({ ...reading, offsetMinutes: old.offsetMinutes });
  }
  const removed = [...unseen.values()].filter(
    ({ manual, epochMs, source }) => manual || epochMs > (earliestRead.get(source) ?? Infinity),
  );
  return { added, rewritten, removed };
}
