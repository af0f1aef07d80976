import { DAY_MS } from '@/lib/format/dates';
import { HOUR_MS, phoneDateAt } from '@/lib/glucose/calendar';
import { merged, within, type Interval } from '@/lib/glucose/intervals';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import type { Progress } from '@/lib/storage/progress';

const MONTH_MS = HISTORY_DAYS * DAY_MS;
const PIECE_MS = 7 * DAY_MS;

/** Dexcom writes three hours late, and other apps fill gaps afterwards. */
const OVERLAP_MS = 48 * HOUR_MS;

export interface Reach extends Pick<Progress, 'lastSyncAt' | 'readTo' | 'unread' | 'accessLost'> {
  now: number;
  newestAt: number | null;
  /** Re-sync in Settings. */
  deep: boolean;
}

export function syncStart({ now, lastSyncAt, readTo, accessLost, newestAt, deep }: Reach): number {
  const monthAgo = now - MONTH_MS;
  if (newestAt === null) return monthAgo;
  const furthest = Math.min(monthAgo, newestAt - OVERLAP_MS);
  // Reads made without access, or by a clock that was ahead, vouch for nothing.
  if (readTo === null || readTo > now || accessLost) return furthest;
  const isRoutine = !deep && lastSyncAt !== null && phoneDateAt(lastSyncAt) === phoneDateAt(now);
  const wanted = isRoutine ? Math.max(newestAt - OVERLAP_MS, monthAgo) : monthAgo;
  return Math.max(furthest, Math.min(readTo - OVERLAP_MS, wanted));
}

/** Oldest first, without overlap. */
export function piecesOf({ first, last }: Interval): Interval[] {
  const count = Math.max(1, Math.ceil((last - first) / PIECE_MS));
  return Array.from({ length: count }, (_, piece) => ({
    first: first + piece * PIECE_MS,
    last: piece === count - 1 ? last : first + (piece + 1) * PIECE_MS - 1,
  }));
}

/** All that a sync sets out to read: its own span, and what earlier syncs left unread. */
export function spansToRead(reach: Reach): Interval[] {
  const { now, unread } = reach;
  return merged([...within(unread, { first: 0, last: now }), { first: syncStart(reach), last: now }]);
}
