import type { ReactElement } from 'react';
import { useFormats } from '@/components/common/formats';
import { Message } from '@/components/common/Message';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import { noForecastText } from './wording';

export function NoForecast({
  status,
  usableDays,
}: {
  status: WindowStatus;
  usableDays: number;
}): ReactElement {
  const hours = useFormats().span(status.span);
  const title = noForecastText(status);
  if (status.phase === 'asleep') {
    return (
      <Message
        icon="bed-outline"
        title={title}
        text="These hours come before your wake time, so they count as part of the night."
      />
    );
  }
  const text =
    usableDays < MIN_USABLE_DAYS
      ? `A forecast for ${hours} needs ${MIN_USABLE_DAYS} usable days before it, and this date has ${usableDays}.`
      : `None of the matching days has readings for ${hours}, so there is no forecast.`;
  return <Message icon="hourglass-outline" title={title} text={text} />;
}
