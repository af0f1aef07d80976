import { memo, type ReactElement } from 'react';
import { TappableCard } from '@/components/common/Card';
import { Column, FILL, Row } from '@/components/common/layout';
import { Chevron } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { openDay } from '@/components/shell/links';
import { formatPastDate, type DayNumber } from '@/lib/format/dates';
import { formatPercent } from '@/lib/format/numbers';
import type { DayScore } from '@/lib/glucose/review/score';
import { GAP } from '@/lib/ui/tokens';
import { coverageText } from './wording';

export const PastDayRow = memo(function PastDayRow({
  day,
  today,
}: {
  day: DayScore;
  today: DayNumber;
}): ReactElement {
  const { date, score, tir, tbr, coverage } = day;
  const title = formatPastDate(date, today);
  const detail =
    score === null
      ? `Not enough data · ${coverageText(coverage)} covered`
      : `${formatPercent(tir)} in range · ${formatPercent(tbr)} low`;
  return (
    <TappableCard
      label={`${title}. ${score === null ? '' : `Score ${score}. `}${detail}`}
      style={{ paddingVertical: GAP.medium }}
      onPress={() => openDay(date)}
    >
      <Row>
        <Column gap="none" style={FILL}>
          <Txt bold>{title}</Txt>
          <Note>{detail}</Note>
        </Column>
        {score !== null && (
          <Txt size="lead" bold>
            {score}
          </Txt>
        )}
        <Chevron />
      </Row>
    </TappableCard>
  );
});
