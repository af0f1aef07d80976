import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { useFormats } from '@/components/common/formats';
import { Icon } from '@/components/common/Icon';
import { Column, Divider, FILL, Row } from '@/components/common/layout';
import { Meter } from '@/components/common/Meter';
import { Note, Txt } from '@/components/common/Txt';
import { formatPercent } from '@/lib/format/numbers';
import type { WallTime } from '@/lib/glucose/calendar';
import { FULL_POINTS, SCORE_PARTS, STEADY_CV } from '@/lib/glucose/review/score';
import type { ScoreContext, ScoreExplanation } from '@/lib/glucose/review/scoreContext';
import { costText, lowsText, noScoreText, usualText } from './wording';

const PART_NAMES = { tir: 'Time in range', tbr: 'Time below range', cv: 'Variability' };

function Breakdown({ measures, points }: ScoreExplanation): ReactElement {
  const penalty = FULL_POINTS.cv - points.cv;
  return (
    <Column gap="medium">
      <Divider />
      {SCORE_PARTS.map((part) => (
        <Column key={part} accessible gap="tight">
          <Row wrap spread style={{ rowGap: 0 }}>
            <Txt style={{ flexShrink: 1 }}>
              {PART_NAMES[part]} <Note>{formatPercent(measures[part])}</Note>
            </Txt>
            <Txt bold>
              {points[part]} <Note>of {FULL_POINTS[part]}</Note>
            </Txt>
          </Row>
          <Meter share={points[part] / FULL_POINTS[part]} />
        </Column>
      ))}
      <Note>
        Variability penalty: {penalty === 0 ? 'none' : penalty}. It starts when readings vary by more than{' '}
        {formatPercent(STEADY_CV)} of their mean.
      </Note>
    </Column>
  );
}

/** `until` is the time of the newest reading, which a provisional score runs to. */
export function ScoreCard({
  context,
  until,
}: {
  context: ScoreContext;
  until: WallTime | null;
}): ReactElement {
  const formats = useFormats();
  const { final, explanation } = context;
  const lows = lowsText(context);
  const usual = explanation && usualText(explanation, final);
  const soFar =
    explanation && until !== null ? `Today so far, to ${formats.time(until)} · provisional` : 'Today so far';
  return (
    <Card>
      <Column accessible gap="none">
        <Note>{final ? 'Daily score' : soFar}</Note>
        {explanation ? (
          <Figure size="giant" value={String(explanation.score)} suffix="of 100" />
        ) : (
          <Figure size="title" value="Not enough data" />
        )}
      </Column>
      <Txt>{explanation ? costText(explanation, formats) : noScoreText(context)}</Txt>
      {usual && <Txt>{usual}</Txt>}
      {lows && (
        <Row>
          <Icon name="caret-down" colour="alertInk" size={18} />
          <Txt bold colour="alertInk" style={FILL}>
            {lows}
          </Txt>
        </Row>
      )}
      {explanation && <Breakdown {...explanation} />}
    </Card>
  );
}
