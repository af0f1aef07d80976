import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Note } from '@/components/common/Txt';
import { TITLES } from '@/components/shell/titles';
import { formatPercent, plural } from '@/lib/format/numbers';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import type { Periods } from '@/lib/glucose/review/periods';
import { useLook } from '@/lib/ui/look';
import { GAP, MIN_TARGET, type Colour } from '@/lib/ui/tokens';
import { BandBar } from './BandBar';
import { coverageText } from './wording';

function SmallLink({ text, colour, to }: { text: string; colour: Colour; to: string }): ReactElement {
  return (
    <Tappable
      label={text}
      style={{ minHeight: MIN_TARGET, justifyContent: 'center', flexShrink: 1 }}
      onPress={() => router.push(to)}
    >
      <Note bold colour={colour}>{`${text}\u00a0›`}</Note>
    </Tappable>
  );
}

export function PeriodSummary({
  days,
  shown,
  before,
  range,
}: Periods & { range: TargetRange }): ReactElement | null {
  const { cramped } = useLook();
  if (!shown) return null;
  const { bands, lows, wear, wellWorn } = shown;
  const below = bands.veryLow + bands.low;
  return (
    <Card style={{ gap: 0, paddingTop: GAP.small, paddingBottom: 0 }}>
      <Row wrap spread style={{ marginBottom: GAP.small }}>
        <Figure value={formatPercent(bands.inRange)} suffix="in range" />
        <Note style={{ flexShrink: 1, textAlign: cramped ? 'left' : 'right' }}>
          {before && `${formatPercent(before.bands.inRange)} in the\n${days} days before`}
          {!wellWorn && `Readings cover\nonly ${coverageText(wear)}`}
        </Note>
      </Row>
      <BandBar bands={bands} range={range} />
      <Row wrap spread>
        <SmallLink
          to="/lows"
          colour={below > 0 ? 'alertInk' : 'inkMuted'}
          text={`${formatPercent(below)} low · ${plural(lows.length, 'low')}`}
        />
        <Note>{formatPercent(bands.high + bands.veryHigh)} high</Note>
        <SmallLink to="/figures" colour="accentInk" text={TITLES.figures} />
      </Row>
    </Card>
  );
}
