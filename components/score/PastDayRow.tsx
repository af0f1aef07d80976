import { memo, type ReactElement } from 'react';
import { TappableCard } from '@/components/common/Card';
import { Column, FILL, Row } from '@/components/common/layout';
import { Chevron } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { LEFT_OUT, NOT_ENOUGH_DATA } from '@/components/common/wording';
import { coverageText } from '@/components/periods/wording';
import { openDay } from '@/components/shell/links';
import { formatPastDate, type DayNumber } from '@/lib/format/dates';
import { formatPercent } from '@/lib/format/numbers';
import type { PastDay } from '@/lib/glucose/review/score';
import { GAP } from '@/lib/ui/tokens';

export const PastDayRow = memo(function PastDayRow({
  day,
  today,
}: {
  day: PastDay;
  today: DayNumber;
}): ReactElement {
  const { date, figures, leftOut } = day;
  const score = figures?.score ?? null;
  const title = formatPastDate(date, today);
  const summary =
    figures && score !== null
      ? `${formatPercent(figures.tir)} in range · ${formatPercent(figures.tbr)} low`
      : `${NOT_ENOUGH_DATA} · ${coverageText(figures?.coverage ?? 0)} covered`;
  const detail = leftOut ? `${summary}\n${LEFT_OUT}` : summary;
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
