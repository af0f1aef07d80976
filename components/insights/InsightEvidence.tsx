import type { ReactElement } from 'react';
import { Bars } from '@/components/charts/Bars';
import { Card } from '@/components/common/Card';
import { ColourKey } from '@/components/common/ColourKey';
import { Figure } from '@/components/common/Figure';
import { Column } from '@/components/common/layout';
import { Heading, Note, Txt } from '@/components/common/Txt';
import { formatDate, formatDates } from '@/lib/format/dates';
import { formatPercent, percentOf, plural } from '@/lib/format/numbers';
import type { Insight } from '@/lib/glucose/insights/types';
import { WINDOW_WORDS } from '@/lib/glucose/windows';
import { InsightTags } from './InsightCard';

const COLOURS = ['accent', 'weekendBar'] as const;

export function InsightEvidence({ insight }: { insight: Insight }): ReactElement {
  const { title, detail, evidence, window, couldBeChance, firstSeen } = insight;
  // From the rounded figures, so that it agrees with them.
  const difference = Math.abs(percentOf(evidence[0].tir) - percentOf(evidence[1].tir));
  return (
    <>
      <Card>
        <InsightTags insight={insight} />
        <Heading size="lead">{title}</Heading>
        <Txt>{detail}</Txt>
        <Note>
          {couldBeChance ? 'Your days vary enough that a gap this size could be chance. ' : ''}
          This shows what went together, not what caused what. First seen {formatDate(firstSeen, 'medium')}.
        </Note>
      </Card>
      <Card>
        <Column accessible gap="none">
          <Note>Difference in time in range {WINDOW_WORDS[window].during}</Note>
          <Figure value={String(difference)} suffix="points" />
        </Column>
        <Bars
          suffix="%"
          bars={evidence.map(({ tir }, i) => ({
            value: tir * 100,
            colour: COLOURS[i],
          }))}
          labels={evidence.map(({ tir }) => formatPercent(tir))}
          summary={`Time in range. ${evidence.map(({ label, tir }) => `${label}: ${formatPercent(tir)}.`).join(' ')}`}
        />
        <ColourKey items={evidence.map(({ label }, i) => ({ label, colour: COLOURS[i] }))} />
      </Card>
      <Card>
        <Heading>Days compared</Heading>
        {evidence.map(({ label, days }) => (
          <Column key={label} accessible gap="none">
            <Txt>
              {label}: {plural(days.length, 'day')}
            </Txt>
            <Note>{formatDates(days)}</Note>
          </Column>
        ))}
      </Card>
    </>
  );
}
