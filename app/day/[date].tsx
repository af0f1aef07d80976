import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormats } from '@/components/common/formats';
import { Section } from '@/components/common/Section';
import { Note } from '@/components/common/Txt';
import { WindowRow } from '@/components/forecast/WindowRow';
import { ScoreCard } from '@/components/score/ScoreCard';
import { MissingPage, Pending, SubPage } from '@/components/shell/SubPage';
import { ReportCard } from '@/components/today/ReportCard';
import { formatPastDate, type DayNumber } from '@/lib/format/dates';
import { useDay, useRouteDate } from '@/lib/state/useDate';
import { useNewestTime, useSnapshot } from '@/lib/state/useSnapshot';

function Day({ date }: { date: DayNumber }): ReactElement {
  const { value: day, failed } = useDay(date);
  const until = useNewestTime();
  const { unitLabel } = useFormats();
  const forecasts = day?.windows.flatMap(({ forecast }) => forecast ?? []) ?? [];
  return (
    <SubPage title={formatPastDate(date, useSnapshot().today)}>
      {day ? (
        <>
          <ScoreCard context={day.context} until={until} />
          <ChartCard plot={day.plot} range={day.range} />
          <Section title="Parts of the day">
            <Note>
              The middle half of readings, in {unitLabel}.
              {forecasts.length === 0 && ' This day came before there were enough days for a forecast.'}
              {forecasts.some(({ afterwards }) => afterwards) &&
                ` ${forecasts.every(({ afterwards }) => afterwards) ? 'These' : 'Some of these'} forecasts were worked out afterwards, from earlier days only.`}
            </Note>
            {day.windows.map((status) => (
              <WindowRow key={status.window} status={status}>
                {null}
              </WindowRow>
            ))}
          </Section>
          {day.report && <ReportCard report={day.report} />}
        </>
      ) : (
        <Pending failed={failed} />
      )}
    </SubPage>
  );
}

export default function DayRoute(): ReactElement {
  const date = useRouteDate(useLocalSearchParams<{ date: string }>().date);
  return date === null ? <MissingPage /> : <Day key={date} date={date} />;
}
