import { useState, type ReactElement } from 'react';
import { Card, TappableCard } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Icon } from '@/components/common/Icon';
import { FILL, Row } from '@/components/common/layout';
import { Note, Txt } from '@/components/common/Txt';
import { MORNING_REPORT } from '@/components/common/wording';
import { fillGlucosePlaceholders } from '@/lib/format/glucose';
import type { DayReport } from '@/lib/glucose/forecast/report';
import { CORNER, GAP, MIN_TARGET } from '@/lib/ui/tokens';

const CARD = {
  minHeight: MIN_TARGET,
  justifyContent: 'center',
  gap: 0,
  paddingVertical: GAP.small,
  borderRadius: CORNER.tile,
} as const;

/** `folded` shows the headline alone, until it is tapped. */
export function ReportCard({ report, folded }: { report: DayReport; folded?: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const body = fillGlucosePlaceholders(report.body, useFormats().unit);
  const isWhole = open || !folded;
  const label = `${MORNING_REPORT}: ${report.headline}. ${isWhole ? body : ''}`;
  const content = (
    <>
      <Row>
        <Txt bold style={FILL}>
          {report.headline}
        </Txt>
        {folded && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />}
      </Row>
      {isWhole && <Txt size="small">{body}</Txt>}
    </>
  );
  return folded ? (
    <TappableCard label={label} aria-expanded={open} style={CARD} onPress={() => setOpen(!open)}>
      {content}
    </TappableCard>
  ) : (
    <Card accessible role="group" aria-label={label} style={CARD}>
      {content}
    </Card>
  );
}

/** `dueAt` is the minute of the day, while the report is still to come. */
export function NoReport({ dueAt }: { dueAt: number | null }): ReactElement {
  const formats = useFormats();
  return (
    <Card style={CARD}>
      <Note>
        {dueAt === null
          ? 'No morning report: one is written only on a day when the app runs after report time, with readings stored.'
          : `Today’s morning report comes at ${formats.time(dueAt)}.`}
      </Note>
    </Card>
  );
}
