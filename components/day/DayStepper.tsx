import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/common/buttons';
import { Row } from '@/components/common/layout';
import { Heading } from '@/components/common/Txt';
import { useHeaderFontSize } from '@/components/shell/SubPage';
import { formatPastDate, toDateKey, type DayNumber } from '@/lib/format/dates';

interface DayStepperProps {
  date: DayNumber;
  firstDate: DayNumber | null;
  today: DayNumber;
}

/** The day screen's title, between the ways to the days either side. */
export function DayStepper({ date, firstDate, today }: DayStepperProps): ReactElement {
  const show = (other: DayNumber): void => router.setParams({ date: toDateKey(other) });
  return (
    <Row gap="none">
      <IconButton
        repeatable
        icon="chevron-back"
        label="Previous day"
        disabled={date <= (firstDate ?? today)}
        onPress={() => show(date - 1)}
      />
      <Heading style={{ fontSize: useHeaderFontSize() }}>{formatPastDate(date, today)}</Heading>
      <IconButton
        repeatable
        icon="chevron-forward"
        label="Next day"
        disabled={date >= today}
        onPress={() => show(date + 1)}
      />
    </Row>
  );
}
