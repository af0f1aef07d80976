import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { HowThisWorks } from '@/components/common/Disclosure';
import { useFormats } from '@/components/common/formats';
import { Table, type TableRow } from '@/components/common/Table';
import { Note } from '@/components/common/Txt';
import { lowsMethod } from '@/components/forecast/method';
import { formatDateSpan } from '@/lib/format/dates';
import { formatPercent, roundHalfUp } from '@/lib/format/numbers';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { MIN_GMI_DAYS, type PeriodFigures, type Periods } from '@/lib/glucose/review/periods';
import { BandBar } from './BandBar';
import { bandLabels, coverageText, ENOUGH_COVERAGE } from './wording';

const NOT_COMPARED = {
  read: `Not compared with the days before: that needs ${ENOUGH_COVERAGE} sensor wear in both periods.`,
  pending: 'Reading the days before…',
  failed: 'The days before could not be read. Go back and open this again.',
};

interface FiguresTableProps extends Periods {
  range: TargetRange;
  earlier: keyof typeof NOT_COMPARED;
}

export function FiguresTable({
  dates,
  shown,
  before,
  range,
  earlier,
}: FiguresTableProps): ReactElement | null {
  const formats = useFormats();
  if (!shown) return null;
  const periods = before ? [shown, before] : [shown];
  const row = (name: string, text: (period: PeriodFigures) => string): TableRow => ({
    name,
    values: periods.map(text),
  });
  return (
    <Card>
      <BandBar bands={shown.bands} range={range} />
      <Table
        columns={[dates.shown, dates.before].slice(0, periods.length).map(formatDateSpan)}
        main={0}
        rows={[
          ...bandLabels(range, formats)
            .reverse()
            .map(({ band, label }) => ({
              colour: band,
              ...row(label, ({ bands }) => formatPercent(bands[band])),
            })),
          row(`Mean, ${formats.unitLabel}`, ({ mean }) => formats.glucose(mean)),
          row('GMI', ({ gmi }) => (gmi === null ? '–' : `${(roundHalfUp(gmi * 10) / 10).toFixed(1)}%`)),
          row('Variability (CV)', ({ cv }) => formatPercent(cv)),
          row('Lows', ({ lows }) => String(lows.length)),
          row('Serious lows', ({ seriousLows }) => String(seriousLows)),
          row('Sensor wear', ({ wear }) => coverageText(wear)),
        ]}
      />
      {!before && <Note>{NOT_COMPARED[earlier]}</Note>}
      <Note>
        {shown.gmi === null
          ? `GMI needs ${MIN_GMI_DAYS} days with ${ENOUGH_COVERAGE} sensor wear.`
          : 'GMI is not a lab HbA1c.'}
      </Note>
    </Card>
  );
}

export function FiguresMethod(): ReactElement {
  return (
    <HowThisWorks
      paragraphs={[
        'Each band is a share of the time that has readings. Sensor wear is that time, as a share of the period so far. Days left out of your patterns still count here.',
        'GMI, the glucose management indicator, is worked out from the mean. Variability is the standard deviation divided by the mean.',
        lowsMethod(useFormats()),
        'In the chart, the line is the median, the darker band the 25th to 75th percentile and the lighter one the 10th to 90th.',
      ]}
    />
  );
}
