import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Heading, Note } from '@/components/common/Txt';
import { ENOUGH_COVERAGE } from '@/components/periods/wording';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';

export function LearningCard({ days }: { days: number }): ReactElement {
  return (
    <Card>
      <Heading>{`Learning your patterns: ${days} of ${MIN_USABLE_DAYS} days`}</Heading>
      <Meter share={days / MIN_USABLE_DAYS} />
      <Note>
        A day counts once it is over, if readings cover {ENOUGH_COVERAGE} of it. The heatmap and your scores
        fill in meanwhile.
      </Note>
    </Card>
  );
}
