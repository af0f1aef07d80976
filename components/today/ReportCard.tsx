import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Note, Overline, Txt } from '@/components/common/Txt';
import { fillGlucosePlaceholders } from '@/lib/format/glucose';
import type { DayReport } from '@/lib/glucose/forecast/report';
import { GAP } from '@/lib/ui/tokens';

interface ReportCardProps {
  report: DayReport | null;
  /** The minute of the day, while the report is still to come. */
  dueAt?: number | null;
}

export function ReportCard({ report, dueAt = null }: ReportCardProps): ReactElement | null {
  const formats = useFormats();
  if (!report && dueAt === null) return null;
  return (
    <Card style={{ gap: GAP.tight }}>
      <Overline>Morning report</Overline>
      {report ? (
        <>
          <Txt size="lead" bold>
            {report.headline}
          </Txt>
          <Txt>{fillGlucosePlaceholders(report.body, formats.unit)}</Txt>
        </>
      ) : (
        <Note>Today’s report comes at {formats.time(dueAt!)}.</Note>
      )}
    </Card>
  );
}
