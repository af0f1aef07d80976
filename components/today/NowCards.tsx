import type { ReactElement } from 'react';
import { Card, TappableCard } from '@/components/common/Card';
import { Flag } from '@/components/common/Flag';
import { useFormats, type Formats } from '@/components/common/formats';
import { Row } from '@/components/common/layout';
import { Note, Txt } from '@/components/common/Txt';
import { lengthOf } from '@/components/forecast/wording';
import { openWindow } from '@/components/shell/links';
import { formatPercent, plural } from '@/lib/format/numbers';
import { formatAge } from '@/lib/format/times';
import type { WallTime } from '@/lib/glucose/calendar';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { LatestReading } from '@/lib/glucose/readings/latest';
import { CORNER, GAP } from '@/lib/ui/tokens';

interface NowCardsProps {
  latest: LatestReading | null;
  lastNight: WindowStatus;
  score: { value: number; until: WallTime } | null;
  onOpenScore(): void;
}

interface Fact {
  name: string;
  value?: string;
  unit?: string;
  detail: string;
  flag?: 'low' | 'high';
  faded?: boolean;
}

const CARD = {
  flexGrow: 1,
  flexShrink: 1,
  gap: 0,
  borderRadius: CORNER.tile,
  paddingVertical: GAP.tight,
  paddingHorizontal: 10,
};

const LITTLE_DATA = 'Little data';

const FLAGS = { low: 'low', inRange: undefined, high: 'high', veryHigh: 'high' } as const;

function FactCard({
  name,
  value,
  unit,
  detail,
  flag,
  faded,
  onPress,
}: Fact & { onPress?(): void }): ReactElement {
  const label = [name, value, unit, unit && flag, detail].filter(Boolean).join(', ');
  const content = (
    <>
      <Note>{name}</Note>
      {flag ? (
        <Flag kind={flag} size="lead">
          {value}
        </Flag>
      ) : (
        <Txt size="lead" bold colour={faded || !value ? 'inkMuted' : 'ink'}>
          {value ?? '–'}
        </Txt>
      )}
      <Note>{onPress ? `${detail}\u00a0›` : detail}</Note>
    </>
  );
  return onPress ? (
    <TappableCard label={label} style={CARD} onPress={onPress}>
      {content}
    </TappableCard>
  ) : (
    <Card accessible role="group" aria-label={label} style={CARD}>
      {content}
    </Card>
  );
}

function latestFact(latest: LatestReading | null, formats: Formats): Fact {
  if (!latest) return { name: 'Latest', detail: 'None yet' };
  const { valueMgdl, level, ageMs, live } = latest;
  const reading = { value: formats.glucose(valueMgdl), unit: formats.unitLabel, detail: formatAge(ageMs) };
  return live
    ? { name: 'Latest', flag: FLAGS[level], ...reading }
    : { name: 'Not current', faded: true, ...reading };
}

function nightFact({ phase, lows, outcome }: WindowStatus): Fact {
  const name = phase === 'now' ? 'Tonight' : 'Last night';
  const isWhole = phase === 'passed';
  if (lows.length > 0)
    return {
      name,
      flag: 'low',
      value: plural(lows.length, 'low'),
      detail: isWhole ? lengthOf(lows) : 'so far',
    };
  if (outcome) return { name, value: formatPercent(outcome.tir), detail: 'in range' };
  return { name, detail: isWhole ? LITTLE_DATA : phase === 'now' ? 'Under way' : 'On its way' };
}

export function NowCards({ latest, lastNight, score, onOpenScore }: NowCardsProps): ReactElement {
  const formats = useFormats();
  return (
    <Row wrap="spaced" gap="snug" style={{ alignItems: 'stretch' }}>
      <FactCard {...latestFact(latest, formats)} />
      <FactCard {...nightFact(lastNight)} onPress={() => openWindow(lastNight)} />
      <FactCard
        name="Score so far"
        value={score?.value.toString()}
        detail={score ? `to ${formats.time(score.until)}` : LITTLE_DATA}
        onPress={onOpenScore}
      />
    </Row>
  );
}
