import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/buttons';
import { Card } from '@/components/common/Card';
import { Column, FILL, Row } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Note, Txt } from '@/components/common/Txt';
import { openInsight } from '@/components/shell/links';
import type { Insight, InsightType } from '@/lib/glucose/insights/types';
import { useLook } from '@/lib/ui/look';
import { GAP, MIN_TARGET } from '@/lib/ui/tokens';

const TYPE_TAGS: Record<InsightType, string> = {
  weekpart: 'Weekday/weekend',
  similarDay: 'Day similarity',
  newShift: 'New',
  longTrend: 'Long-standing',
  event: 'Event',
};

export function InsightTags({ insight }: { insight: Insight }): ReactElement {
  return (
    <Row wrap="spaced" gap="tight">
      <Badge tint="accent" text={TYPE_TAGS[insight.type]} />
      {insight.couldBeChance && <Badge tint="plain" text="Could be chance" />}
    </Row>
  );
}

interface InsightCardProps {
  insight: Insight;
  onTogglePin(insight: Insight): void;
  onDismiss(insight: Insight): void;
}

export function InsightCard({ insight, onTogglePin, onDismiss }: InsightCardProps): ReactElement {
  const { title, detail, pinned } = insight;
  const { cramped } = useLook();
  const controls = (
    <Row gap="none" style={{ margin: -GAP.small, alignSelf: cramped ? 'flex-end' : 'flex-start' }}>
      <IconButton
        tick
        icon={pinned ? 'bookmark' : 'bookmark-outline'}
        label={`${pinned ? 'Unpin' : 'Pin'}: ${title}`}
        onPress={() => onTogglePin(insight)}
      />
      <IconButton
        tick
        icon="close"
        colour="inkMuted"
        label={`Dismiss: ${title}`}
        onPress={() => onDismiss(insight)}
      />
    </Row>
  );
  return (
    <Card>
      <Row>
        <Column style={FILL}>
          <InsightTags insight={insight} />
        </Column>
        {!cramped && controls}
      </Row>
      <Tappable
        label={`${title}. ${detail}`}
        style={{ gap: GAP.hair, minHeight: MIN_TARGET }}
        onPress={() => openInsight(insight)}
      >
        <Txt bold>{title}</Txt>
        <Note>{detail}</Note>
      </Tappable>
      {cramped && controls}
    </Card>
  );
}
