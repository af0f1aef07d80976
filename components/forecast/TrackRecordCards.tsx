import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { HowThisWorks } from '@/components/common/Disclosure';
import { useFormats } from '@/components/common/formats';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, FILL, Row } from '@/components/common/layout';
import { Message } from '@/components/common/Message';
import { Meter } from '@/components/common/Meter';
import { TitleLine } from '@/components/common/Titled';
import { Note, Txt } from '@/components/common/Txt';
import { formatPercent, outOf, plural } from '@/lib/format/numbers';
import { MIN_TRACKED_WINDOWS, type Hits, type TrackRecord } from '@/lib/glucose/forecast/trackRecord';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import { GAP, type Colour } from '@/lib/ui/tokens';
import { forecastMethod } from './method';
import { WEATHER } from './weather';
import { spikeText } from './wording';

const SKIES = [
  ['high', 'Stormy'],
  ['medium', 'Cloudy'],
  ['low', 'Sunny'],
] as const;

interface HitRowProps extends Hits {
  text: string;
  icon: IconName;
  colour: Colour;
  bar: Colour;
}

function HitRow({ text, icon, colour, bar, hits, of }: HitRowProps): ReactElement | null {
  if (of === 0) return null;
  return (
    <Row accessible gap="medium">
      <Icon name={icon} colour={colour} size={28} />
      <Column gap="tight" style={FILL}>
        <Txt>
          {text} <Txt bold>{outOf(hits, of, 'time').replaceAll(' ', '\u00a0')}</Txt>
        </Txt>
        <Meter share={hits / of} colour={bar} />
      </Column>
    </Row>
  );
}

export function TrackRecordCards({
  record: { windows, inAdvance, results },
}: {
  record: TrackRecord;
}): ReactElement {
  const formats = useFormats();
  if (!results) {
    const text = `The last ${HISTORY_DAYS} days have ${plural(windows, 'forecast')} to check, and it takes ${MIN_TRACKED_WINDOWS}.`;
    return <Message icon="hourglass-outline" title="Too few to say yet" text={text} />;
  }
  const { spikes, lows, range } = results;
  return (
    <>
      <Note>{`How ${windows} forecasts from the last ${HISTORY_DAYS} days turned out.`}</Note>
      <Card style={{ gap: GAP.medium }}>
        <TitleLine title="Spikes" note={`${spikeText(formats)} ${formats.unitLabel}`} />
        {SKIES.map(([risk, sky]) => (
          <HitRow
            key={risk}
            text={`${sky} windows spiked`}
            bar="veryHigh"
            {...WEATHER[risk]}
            {...spikes[risk]}
          />
        ))}
      </Card>
      <Card style={{ gap: GAP.medium }}>
        <TitleLine title="Lows" />
        <HitRow
          text="Windows marked for lows had one"
          icon="caret-down"
          colour="lowLine"
          bar="low"
          {...lows.marked}
        />
        <HitRow
          text="Windows not marked had a low"
          icon="remove"
          colour="inkMuted"
          bar="low"
          {...lows.unmarked}
        />
      </Card>
      <Card>
        <TitleLine title="Expected range" />
        <Txt>
          It held <Txt bold>{formatPercent(range.within)} of the time</Txt>, and is drawn to hold half.
        </Txt>
        <Meter share={range.within} />
        <Note>{`You ran below it ${formatPercent(range.below)} of the time, and above it ${formatPercent(range.above)}.`}</Note>
      </Card>
      <HowThisWorks
        paragraphs={[
          `Made in advance: ${outOf(inAdvance, windows, 'forecast')}.${inAdvance < windows ? ' The others were worked out after their window began, from earlier days only.' : ''}`,
          ...SKIES.map(([risk, sky]) => spikes[risk].of === 0 && `${sky} was never forecast.`),
          lows.marked.of === 0 && 'No window was marked for lows.',
          'The outlook plays no part in this record.',
          ...forecastMethod(formats),
        ]}
      />
    </>
  );
}
