import type { ReactElement } from 'react';
import { useFormats } from '@/components/common/formats';
import { Divider } from '@/components/common/layout';
import { Table } from '@/components/common/Table';
import { Note } from '@/components/common/Txt';
import { formatPercent } from '@/lib/format/numbers';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';

/** The forecast against what happened, once the window has passed. */
export function OutcomeTable({
  status: { phase, forecast, outcome },
}: {
  status: WindowStatus;
}): ReactElement | null {
  const formats = useFormats();
  if (phase !== 'passed') return null;
  if (!outcome)
    return <Note>Readings cover less than 70% of these hours, so there are no actual figures.</Note>;
  const none = 'None';
  const days = (count = 0): string => (forecast ? `${count} of ${forecast.basisDays}` : none);
  return (
    <>
      <Divider />
      <Table
        columns={['Forecast', 'Actual']}
        rows={[
          [
            'Middle half',
            forecast ? formats.range(forecast.p25, forecast.p75) : none,
            formats.range(outcome.p25, outcome.p75),
          ],
          ['In range', forecast ? formatPercent(forecast.tirEstimate) : none, formatPercent(outcome.tir)],
          [`Over ${formats.glucose(SPIKE_MGDL)}`, days(forecast?.spikeDays), outcome.spiked ? 'Yes' : 'No'],
          ['A low', days(forecast?.lowDays), outcome.hadLow ? 'Yes' : 'No'],
        ]}
      />
    </>
  );
}
