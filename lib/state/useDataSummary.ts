import type { SourceSummary } from '@/lib/glucose/readings/verdicts';
import { sum } from '@/lib/glucose/statistics';
import type { Records } from '@/lib/storage/records';
import type { Snapshot } from '@/lib/storage/snapshot';
import { useAppState } from './store';
import { useSnapshot } from './useSnapshot';
import { useStored, type Stored } from './useStored';

interface Totals {
  sources: SourceSummary[];
  readings: number;
  skipped: number;
  usableDays: number;
}

async function loadTotals(records: Records, { today, takenAt }: Snapshot): Promise<Totals> {
  const sources = await records.sources.summaries(takenAt);
  return {
    sources,
    readings: sum(sources.map(({ stored }) => stored)),
    skipped: await records.readings.countSkipped(),
    usableDays: await records.days.countUsableBefore(today),
  };
}

export function useDataSummary(): Stored<Totals> & { lastSyncAgeMs: number | null } {
  const { lastSyncAt } = useSnapshot().progress;
  const now = useAppState((state) => state.now);
  return { ...useStored(loadTotals), lastSyncAgeMs: lastSyncAt === null ? null : now - lastSyncAt };
}
