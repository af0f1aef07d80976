import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { Flag } from '@/components/common/Flag';
import { useFormats, type Formats } from '@/components/common/formats';
import { Column, Row } from '@/components/common/layout';
import { Note } from '@/components/common/Txt';
import { formatDuration } from '@/lib/format/times';
import type { Low } from '@/lib/glucose/readings/lows';

interface EventRowProps {
  kind: 'low' | 'high';
  title: string;
  detail: string;
  serious?: boolean;
}

/** A low or a spike, with its time. */
export function EventRow({ kind, title, detail, serious }: EventRowProps): ReactElement {
  return (
    <Column accessible gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
      <Row wrap spread>
        <Flag kind={kind} size="body">
          {title}
        </Flag>
        {serious && <Badge tint="alert" text="Serious" />}
      </Row>
      <Note>{detail}</Note>
    </Column>
  );
}

/** `day` names the date, where the screen does not make it plain. */
export function lowWords(
  { start, minutes, lowest }: Low,
  formats: Formats,
  day?: string,
): { title: string; detail: string } {
  return {
    title: `Low for ${formatDuration(minutes)}`,
    detail: `${day ? `${day}, from` : 'From'} ${formats.time(start)} · down\u00a0to\u00a0${formats.glucose(lowest)}`,
  };
}

export function LowRow({ low, day }: { low: Low; day?: string }): ReactElement {
  return <EventRow kind="low" serious={low.serious} {...lowWords(low, useFormats(), day)} />;
}
