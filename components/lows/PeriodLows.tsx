import type { ReactElement } from 'react';
import { Bars } from '@/components/charts/Bars';
import { Card, TappableCard } from '@/components/common/Card';
import { HowThisWorks } from '@/components/common/Disclosure';
import { Figure } from '@/components/common/Figure';
import { useFormats } from '@/components/common/formats';
import { Later } from '@/components/common/Later';
import { Column, Row } from '@/components/common/layout';
import { Message } from '@/components/common/Message';
import { Chevron } from '@/components/common/rows';
import { TitleLine } from '@/components/common/Titled';
import { lowsMethod } from '@/components/forecast/method';
import { openDay } from '@/components/shell/links';
import { formatDate } from '@/lib/format/dates';
import { plural } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import type { Low } from '@/lib/glucose/readings/lows';
import { LOWS_BLOCK_HOURS, type PeriodFigures } from '@/lib/glucose/review/periods';
import { CORNER, GAP } from '@/lib/ui/tokens';
import { LowRow, lowWords } from './EventRow';

const BLOCK_MINUTES = LOWS_BLOCK_HOURS * 60;
const FIRST_SCREENFUL = 7;

function LowLink({ low }: { low: Low }): ReactElement {
  const date = Math.floor(low.start / DAY_MINUTES);
  const day = formatDate(date, 'medium');
  const { title, detail } = lowWords(low, useFormats(), day);
  return (
    <TappableCard
      label={`${title}${low.serious ? ', serious' : ''}. ${detail}`}
      style={{ paddingVertical: GAP.small, borderRadius: CORNER.tile }}
      onPress={() => openDay(date)}
    >
      <Row>
        <LowRow low={low} day={day} />
        <Chevron />
      </Row>
    </TappableCard>
  );
}

export function PeriodLows({
  figures: { lows, seriousLows },
  byBlock,
}: {
  figures: PeriodFigures;
  byBlock: number[];
}): ReactElement {
  const formats = useFormats();
  if (lows.length === 0)
    return <Message icon="pulse" title="No lows in these readings" text={lowsMethod(formats)} />;
  const links = [...lows].reverse().map((low) => <LowLink key={low.slots[0].index} low={low} />);
  const spoken = byBlock.flatMap((count, block) =>
    count > 0
      ? `${formats.span({ start: block * BLOCK_MINUTES, end: (block + 1) * BLOCK_MINUTES })}: ${count}`
      : [],
  );
  return (
    <>
      <Card>
        <Figure value={plural(lows.length, 'low')} suffix={`${seriousLows} serious`} />
        <TitleLine title="When they start" />
        <Bars
          top={2 * Math.ceil(Math.max(...byBlock) / 2)}
          bars={byBlock.map((count) => ({ value: count || null, colour: 'lowLine' }))}
          labels={[0, 12, 24].map((hour) => formats.time(hour * 60))}
          summary={`Lows by the time that they start. ${spoken.join(', ')}.`}
        />
      </Card>
      <Column gap="snug">
        {links.slice(0, FIRST_SCREENFUL)}
        <Later>{links.slice(FIRST_SCREENFUL)}</Later>
      </Column>
      <HowThisWorks paragraphs={[lowsMethod(formats)]} />
    </>
  );
}
