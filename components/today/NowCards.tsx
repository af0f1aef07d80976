import type { ReactElement } from 'react';
import { Badge, type Tone } from '@/components/common/Badge';
import { Card, TappableCard } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { useFormats } from '@/components/common/formats';
import { Pair, Row } from '@/components/common/layout';
import { Note, Txt } from '@/components/common/Txt';
import { isOffScale } from '@/lib/format/glucose';
import { formatAge } from '@/lib/format/times';
import type { WallTime } from '@/lib/glucose/calendar';
import type { LatestReading } from '@/lib/glucose/readings/latest';
import type { Level } from '@/lib/glucose/readings/tally';
import { GAP } from '@/lib/ui/tokens';

interface NowCardsProps {
  latest: LatestReading | null;
  score: { value: number; until: WallTime } | null;
  onOpenScore(): void;
}

const HALF = { flexGrow: 1, gap: GAP.hair };

const LEVELS: Record<Level, { tone: Tone; text: string }> = {
  low: { tone: 'alert', text: 'Low' },
  inRange: { tone: 'good', text: 'In range' },
  high: { tone: 'warn', text: 'High' },
  veryHigh: { tone: 'warn', text: 'High' },
};

function Latest({ latest }: Pick<NowCardsProps, 'latest'>): ReactElement {
  const formats = useFormats();
  if (!latest) return <Txt bold>None yet</Txt>;
  const { valueMgdl, level, ageMs, live } = latest;
  return (
    <>
      <Figure
        value={formats.glucose(valueMgdl)}
        suffix={formats.unitLabel}
        colour={live ? 'ink' : 'inkMuted'}
      />
      <Note>{formatAge(ageMs)}</Note>
      <Row wrap gap="tight">
        {live ? <Badge {...LEVELS[level]} /> : <Badge tone="plain" text="Not current" />}
        {isOffScale(valueMgdl) && <Badge tone="plain" text="Off the scale" />}
      </Row>
    </>
  );
}

export function NowCards({ latest, score, onOpenScore }: NowCardsProps): ReactElement {
  const formats = useFormats();
  const until = score && `to ${formats.time(score.until)}`;
  return (
    <Pair>
      <Card accessible style={HALF}>
        <Note>Latest reading</Note>
        <Latest latest={latest} />
      </Card>
      <TappableCard
        label={`Score so far: ${score ? `${score.value}, ${until}` : 'not enough data'}`}
        style={HALF}
        onPress={onOpenScore}
      >
        <Note>Score so far</Note>
        {score ? <Figure value={String(score.value)} suffix="of 100" /> : <Txt bold>Not enough data</Txt>}
        {until && <Note>{until}</Note>}
      </TappableCard>
    </Pair>
  );
}
