import type { ReactElement } from 'react';
import { FactRow } from '@/components/common/rows';
import { Note } from '@/components/common/Txt';
import { formatCount } from '@/lib/format/numbers';
import { formatAge } from '@/lib/format/times';

interface DataFactsProps {
  totals: { sources: string[]; readings: number; usableDays: number; skipped: number } | null;
  lastSyncAgeMs: number | null;
}

export function DataFacts({ totals, lastSyncAgeMs }: DataFactsProps): ReactElement {
  const count = (figure: number | undefined): string => (figure === undefined ? '…' : formatCount(figure));
  return (
    <>
      <FactRow name="Source apps" value={totals ? totals.sources.join(', ') || 'None yet' : '…'} />
      <FactRow name="Last sync" value={lastSyncAgeMs === null ? 'Not yet' : formatAge(lastSyncAgeMs)} />
      <FactRow name="Readings stored" value={count(totals?.readings)} />
      <FactRow name="Usable days" value={count(totals?.usableDays)} />
      <FactRow name="Samples skipped" value={count(totals?.skipped)} />
      <Note>
        A day is usable when readings cover 70% of it. A sample is skipped when its value or time is
        impossible.
      </Note>
    </>
  );
}
