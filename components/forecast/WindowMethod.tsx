import type { ReactElement } from 'react';
import { HowThisWorks } from '@/components/common/Disclosure';
import { useFormats } from '@/components/common/formats';
import { formatDates } from '@/lib/format/dates';
import type { ShownForecast } from '@/lib/glucose/forecast/windowStatus';
import { forecastMethod } from './method';

export function WindowMethod({
  forecast: { dayType, basisDates, afterwards },
}: {
  forecast: ShownForecast;
}): ReactElement {
  return (
    <HowThisWorks
      paragraphs={[
        ...forecastMethod(useFormats()),
        dayType === 'similarDay' &&
          'Similar days are those of this type, and those on days of the week that run much like this one.',
        `Days used: ${formatDates(basisDates)}.`,
        afterwards && 'This forecast was worked out after its window began, from earlier days only.',
      ]}
    />
  );
}
