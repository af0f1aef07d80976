import type { ReactElement } from 'react';
import { FactRow } from '@/components/common/rows';
import { Note } from '@/components/common/Txt';
import { formatCount, formatPercent } from '@/lib/format/numbers';
import { formatAge } from '@/lib/format/times';
import { MIN_COVERAGE } from '@/lib/glucose/readings/slots';

interface DataFactsProps {
  totals: { readings: number; usableDays: number; skipped: number } | null;
  failed: boolean;
  lastSyncAgeMs: number | null;
}

export function DataFacts({ totals, failed, lastSyncAgeMs }: DataFactsProps): ReactElement {
  const count = (figure?: number): string =>
    failed ? 'Could not be read' : figure === undefined ? '…' : formatCount(figure);
  return (
    <>
      <FactRow
        name="Last full sync"
        value={lastSyncAgeMs === null ? 'None on record' : formatAge(lastSyncAgeMs)}
      />
      <FactRow name="Readings stored" value={count(totals?.readings)} />
      <FactRow name="Usable days" value={count(totals?.usableDays)} />
      <FactRow name="Samples skipped" value={count(totals?.skipped)} />
      <Note>
        A day is usable when readings cover {formatPercent(MIN_COVERAGE)} of it. A sample is skipped when its
        value or time is impossible.
      </Note>
    </>
  );
}
