import type { ReadingTotals } from '@/lib/storage/readings';
import type { Records } from '@/lib/storage/records';
import type { Snapshot } from '@/lib/storage/snapshot';
import { useAppState } from './store';
import { useStored } from './useStored';

interface Totals extends ReadingTotals {
  usableDays: number;
}

async function loadTotals(records: Records, { today }: Snapshot): Promise<Totals> {
  return { ...(await records.readings.totals()), usableDays: await records.days.countUsableBefore(today) };
}

export function useDataSummary(): { totals: Totals | null; lastSyncAgeMs: number | null } {
  const lastSyncAgeMs = useAppState(({ now, settings: { lastSyncAt } }) =>
    lastSyncAt === null ? null : now - Date.parse(lastSyncAt),
  );
  return { totals: useStored(loadTotals).value, lastSyncAgeMs };
}
