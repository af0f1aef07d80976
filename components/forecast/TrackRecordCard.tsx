import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Divider } from '@/components/common/layout';
import { FactRow } from '@/components/common/rows';
import { Segments } from '@/components/common/Segments';
import { Heading, Note, Txt } from '@/components/common/Txt';
import { formatCount, formatPercent, plural } from '@/lib/format/numbers';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { MIN_TRACKED_WINDOWS, type TrackRecord } from '@/lib/glucose/forecast/trackRecord';
import { WINDOW_WORDS, type WindowName } from '@/lib/glucose/windows';

interface TrackRecordCardProps {
  window: WindowName;
  records: { window: TrackRecord; all: TrackRecord };
}

function afterwardsText({ windows, afterwards }: TrackRecord): string {
  if (afterwards === 0) return `All ${windows} forecasts were made in advance.`;
  const which =
    afterwards === windows ? `All ${windows} forecasts` : `${afterwards} of these ${windows} forecasts`;
  return `${which} ${afterwards === 1 ? 'was' : 'were'} worked out afterwards, from earlier days only.`;
}

function Results({ record }: { record: TrackRecord }): ReactElement {
  const formats = useFormats();
  if (!record.results) {
    return (
      <Txt>
        Too few to say yet: {plural(record.windows, 'forecast')} to check in the last 30 days, and it takes{' '}
        {MIN_TRACKED_WINDOWS}.
      </Txt>
    );
  }
  const { slots, slotsInBand, byRisk } = record.results;
  return (
    <>
      <Txt>
        In the last 30 days, {formatCount(slotsInBand)} of {formatCount(slots)} five-minute readings (
        {formatPercent(slotsInBand / slots)}) fell in the expected range. About half should.
      </Txt>
      <Divider />
      <Note>How often it went over {formats.glucose(SPIKE_MGDL)}</Note>
      {byRisk.map(({ risk, windows, spiked }) => (
        <FactRow
          key={risk}
          name={`Spike risk ${risk}`}
          value={
            spiked !== null
              ? `${spiked} of ${windows}`
              : windows === 0
                ? 'Not forecast'
                : `Too few (${windows})`
          }
        />
      ))}
      <Note>{afterwardsText(record)}</Note>
    </>
  );
}

export function TrackRecordCard({ window, records }: TrackRecordCardProps): ReactElement {
  const [scope, setScope] = useState<keyof typeof records>('window');
  const scopes = [
    { value: 'window', label: WINDOW_WORDS[window].name },
    { value: 'all', label: 'All day' },
  ] as const;
  return (
    <Card>
      <Heading>Track record</Heading>
      <Segments label="Track record of" options={scopes} value={scope} onChange={setScope} />
      <Results record={records[scope]} />
    </Card>
  );
}
