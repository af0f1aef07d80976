import { DAY_MS } from '@/lib/format/dates';
import { HOUR_MS, phoneDateAt } from '@/lib/glucose/calendar';
import type { TimeSpan } from '@/lib/storage/readings';

const MONTH_MS = 30 * DAY_MS;
const PIECE_MS = 7 * DAY_MS;

/** Dexcom writes three hours late, and other apps fill gaps afterwards. */
const OVERLAP_MS = 48 * HOUR_MS;

export interface Reach {
  now: number;
  lastSyncAt: number | null;
  newestAt: number | null;
  /** Re-sync in Settings. */
  deep: boolean;
}

export function syncStart({ now, lastSyncAt, newestAt, deep }: Reach): number {
  const monthAgo = now - MONTH_MS;
  if (lastSyncAt === null) return monthAgo;
  const sinceLastSync = lastSyncAt - OVERLAP_MS;
  if (deep || newestAt === null || phoneDateAt(lastSyncAt) !== phoneDateAt(now)) {
    return Math.min(sinceLastSync, monthAgo);
  }
  return Math.min(sinceLastSync, Math.max(newestAt - OVERLAP_MS, monthAgo));
}

/** Oldest first, without overlap. */
export function piecesOf(fromMs: number, toMs: number): TimeSpan[] {
  const count = Math.ceil((toMs - fromMs) / PIECE_MS);
  return Array.from({ length: count }, (_, piece) => ({
    fromMs: fromMs + piece * PIECE_MS,
    toMs: piece === count - 1 ? toMs : fromMs + (piece + 1) * PIECE_MS - 1,
  }));
}
