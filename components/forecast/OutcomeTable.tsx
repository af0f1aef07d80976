import type { ReactElement } from 'react';
import { useFormats } from '@/components/common/formats';
import { Table } from '@/components/common/Table';
import { Txt } from '@/components/common/Txt';
import { formatPercent } from '@/lib/format/numbers';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { noOutcomeText, spikeText } from './wording';

/** The forecast against what happened, once the window has passed. */
export function OutcomeTable({ status }: { status: WindowStatus }): ReactElement | null {
  const formats = useFormats();
  const { forecast, outcome, spiked, lows } = status;
  const noOutcome = noOutcomeText(status);
  if (!outcome) return noOutcome === null ? null : <Txt>{noOutcome}.</Txt>;
  const none = 'None';
  const days = (count = 0): string => (forecast ? `${count} of ${forecast.basisDays}` : none);
  return (
    <Table
      columns={['Forecast', 'Actual']}
      main={1}
      rows={[
        {
          name: 'Middle half',
          values: [forecast, outcome].map((figures) =>
            figures ? formats.range(figures.p25, figures.p75) : none,
          ),
        },
        {
          name: 'In range',
          values: [forecast ? formatPercent(forecast.tirEstimate) : none, formatPercent(outcome.tir)],
        },
        { name: spikeText(formats), values: [days(forecast?.spikeDays), spiked ? 'Yes' : 'No'] },
        { name: 'A low', values: [days(forecast?.lowDays), lows.length > 0 ? 'Yes' : 'No'] },
      ]}
    />
  );
}
