import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Heading, Note, Txt } from '@/components/common/Txt';
import { formatDates, type DayNumber } from '@/lib/format/dates';
import { plural } from '@/lib/format/numbers';
import type { WindowForecast } from '@/lib/glucose/forecast/forecast';
import { MATCH_NOUNS, type MatchKind } from '@/lib/glucose/forecast/matching';

const DAY_TYPES: Record<MatchKind, string> = {
  weekday: 'Day type: weekday.',
  weekend: 'Day type: weekend.',
  similarDay: 'Day type: similar-day. It adds days of the week that run much like this one.',
  all: 'No earlier day was of this type, so all your usable days stand in.',
};

export function BasisCard({
  forecast,
  dates,
}: {
  forecast: WindowForecast;
  dates: DayNumber[];
}): ReactElement {
  return (
    <Card>
      <Heading>Based on {plural(forecast.basisDays, MATCH_NOUNS[forecast.dayType])}</Heading>
      <Txt>{DAY_TYPES[forecast.dayType]} Days in the week before count double.</Txt>
      <Note>{formatDates(dates)}</Note>
      {forecast.afterwards && <Note>This forecast was worked out afterwards, from earlier days only.</Note>}
    </Card>
  );
}
