import type { ReactElement } from 'react';
import { FactRow } from '@/components/common/rows';
import { Note } from '@/components/common/Txt';
import { ENOUGH_COVERAGE } from '@/components/periods/wording';
import { formatCount } from '@/lib/format/numbers';
import { formatAge } from '@/lib/format/times';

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
        A day is usable when readings cover {ENOUGH_COVERAGE} of it, unless you leave it out. A sample is
        skipped when its value or time is impossible.
      </Note>
    </>
  );
}
