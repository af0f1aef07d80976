import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Message } from '@/components/common/Message';
import { Heading } from '@/components/common/Txt';
import { NOT_ENOUGH_DATA } from '@/components/common/wording';
import { formatDate, formatDateSpan } from '@/lib/format/dates';
import type { Periods } from '@/lib/glucose/review/periods';
import { coverageText } from './wording';

/** A period's dates, and whatever its readings lack. */
export function PeriodHead({ days, dates, shown }: Periods): ReactElement {
  return (
    <>
      <Heading>{`${formatDateSpan(dates.shown)} ${formatDate(dates.shown.last, 'year')} · ${days}\u00a0days`}</Heading>
      {!shown && (
        <Message
          icon="hourglass-outline"
          title={NOT_ENOUGH_DATA}
          text="These days hold under an hour of readings. This page fills in as more arrive."
        />
      )}
      {shown && !shown.wellWorn && (
        <Banner
          tint="warn"
          icon="alert-circle-outline"
          title={`Readings cover only ${coverageText(shown.wear)} of these days`}
          text="This page describes that time alone. There may have been lows in the gaps."
        />
      )}
    </>
  );
}
