import { memo, type ReactElement } from 'react';
import { Bars } from '@/components/charts/Bars';
import { Card } from '@/components/common/Card';
import { ColourKey } from '@/components/common/ColourKey';
import { Row } from '@/components/common/layout';
import { Heading, Note } from '@/components/common/Txt';
import { formatDate } from '@/lib/format/dates';
import { plural } from '@/lib/format/numbers';
import type { ScoreTrend } from '@/lib/glucose/review/score';

const COLOURS = { weekday: 'accent', weekend: 'weekendBar' } as const;

export const TrendCard = memo(function TrendCard({
  trend: { days, average },
}: {
  trend: ScoreTrend;
}): ReactElement {
  const scores = days.flatMap(({ score }) => score ?? []);
  return (
    <Card>
      <Row wrap spread>
        <Heading>Last {days.length} days</Heading>
        {average !== null && <Note>Average {average}</Note>}
      </Row>
      {average === null ? (
        <Note>None of these days has enough readings for a score.</Note>
      ) : (
        <>
          <Bars
            bars={days.map(({ score, dayType }) => ({ value: score, colour: COLOURS[dayType] }))}
            labels={[days[0], days[days.length - 1]].map(({ date }) => formatDate(date, 'short'))}
            summary={`Daily scores: ${plural(scores.length, 'day')} scored, from ${Math.min(...scores)} to ${Math.max(...scores)}, average ${average}.`}
          />
          <ColourKey
            items={[
              { label: 'Weekday', colour: COLOURS.weekday },
              { label: 'Weekend', colour: COLOURS.weekend },
            ]}
          />
        </>
      )}
    </Card>
  );
});
