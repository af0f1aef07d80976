import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Flag } from '@/components/common/Flag';
import { useFormats } from '@/components/common/formats';
import { Column, Divider, FILL, Row, SHRINK } from '@/components/common/layout';
import { Meter } from '@/components/common/Meter';
import { Note, Txt } from '@/components/common/Txt';
import { NOT_ENOUGH_DATA } from '@/components/common/wording';
import { ON_THEIR_WAY } from '@/components/forecast/wording';
import { formatPercent } from '@/lib/format/numbers';
import { DAY_MINUTES } from '@/lib/format/times';
import type { WallTime } from '@/lib/glucose/calendar';
import { FULL_POINTS, SCORE_PARTS, STEADY_CV } from '@/lib/glucose/review/score';
import type { ScoreContext, ScoreExplanation } from '@/lib/glucose/review/scoreContext';
import { useLook } from '@/lib/ui/look';
import { costText, dayLowsText, noScoreText, spikesText, usualText } from './wording';

const PARTS = {
  tir: { name: 'Time in range', colour: 'barInRange' },
  tbr: { name: 'Time below range', colour: 'lowLine' },
  cv: { name: 'Variability', colour: 'outline' },
} as const;

/** Each bar is the percentage beside it. What that cost, out of 100, stands at the right. */
function Breakdown({ measures, points }: ScoreExplanation): ReactElement {
  return (
    <Column>
      <Divider />
      {SCORE_PARTS.map((part) => {
        const lost = FULL_POINTS[part] - points[part];
        return (
          <Column key={part} accessible gap="hair">
            <Row wrap spread>
              <Txt style={SHRINK}>
                {PARTS[part].name} <Txt bold>{formatPercent(measures[part])}</Txt>
              </Txt>
              <Note>{lost === 0 ? 'No points lost' : `Lost ${lost} of ${FULL_POINTS[part]}`}</Note>
            </Row>
            <Meter share={measures[part]} colour={PARTS[part].colour} />
          </Column>
        );
      })}
      <Note>The variability penalty starts above {formatPercent(STEADY_CV)}.</Note>
    </Column>
  );
}

interface ScoreCardProps {
  context: ScoreContext;
  /** The time of the newest reading, which a provisional score runs to. */
  until: WallTime | null;
  awaitedAfter?: WallTime;
}

export function ScoreCard({ context, until, awaitedAfter = Infinity }: ScoreCardProps): ReactElement {
  const formats = useFormats();
  const { cramped } = useLook();
  const { date, final, explanation } = context;
  const [lows, spikes] = [dayLowsText(context), spikesText(context, formats)];
  return (
    <Card>
      {!final && (
        <Note>
          {explanation && until !== null
            ? `Today so far, to ${formats.time(until)} · provisional`
            : 'Today so far'}
        </Note>
      )}
      {final && awaitedAfter < (date + 1) * DAY_MINUTES && <Note>{ON_THEIR_WAY}, so this may change.</Note>}
      {explanation ? (
        <Row wrap={cramped} gap="large">
          <Txt bold size="giant" role="img" aria-label={`Score ${explanation.score} of 100`}>
            {explanation.score}
          </Txt>
          <Column gap="none" style={cramped ? { width: '100%' } : FILL}>
            <Txt>{costText(explanation, formats)}</Txt>
            {explanation.usual && <Note>{usualText(explanation, final)}</Note>}
          </Column>
        </Row>
      ) : (
        <>
          <Txt bold size="title">
            {NOT_ENOUGH_DATA}
          </Txt>
          <Txt>{noScoreText(context)}</Txt>
        </>
      )}
      {lows && <Flag kind="low">{lows}</Flag>}
      {spikes && <Flag kind="high">{spikes}</Flag>}
      {explanation && <Breakdown {...explanation} />}
    </Card>
  );
}
