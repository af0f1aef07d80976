import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { BasisCard } from '@/components/forecast/BasisCard';
import { ForecastSummary } from '@/components/forecast/ForecastSummary';
import { NoForecast } from '@/components/forecast/NoForecast';
import { OutcomeTable } from '@/components/forecast/OutcomeTable';
import { OutlookCard } from '@/components/forecast/OutlookCard';
import { TrackRecordCard } from '@/components/forecast/TrackRecordCard';
import { chartTitle, windowName } from '@/components/forecast/wording';
import { MissingPage, Pending, SubPage } from '@/components/shell/SubPage';
import { formatPastDate, type DayNumber } from '@/lib/format/dates';
import { parseWindow, useRouteDate, useWindow, type WindowName } from '@/lib/state/useDate';
import { useSnapshot } from '@/lib/state/useSnapshot';
import { useOutlook } from '@/lib/state/useToday';

function WindowDetail({ date, window }: { date: DayNumber; window: WindowName }): ReactElement {
  const { value: view, failed } = useWindow(date, window);
  const outlook = useOutlook();
  const forecast = view?.status.forecast;
  return (
    <SubPage title={`${windowName(window)}, ${formatPastDate(date, useSnapshot().today)}`}>
      {view ? (
        <>
          {forecast ? (
            <ForecastSummary forecast={forecast} span={view.status.span} />
          ) : (
            <NoForecast {...view} />
          )}
          {outlook?.date === date && outlook.window === window && <OutlookCard detailed outlook={outlook} />}
          <ChartCard title={chartTitle(view.plot)} plot={view.plot} range={view.range}>
            <OutcomeTable status={view.status} />
          </ChartCard>
          {forecast && <BasisCard forecast={forecast} dates={view.basisDates} />}
          {forecast && <TrackRecordCard window={window} records={view.trackRecords} />}
        </>
      ) : (
        <Pending failed={failed} />
      )}
    </SubPage>
  );
}

export default function WindowRoute(): ReactElement {
  const params = useLocalSearchParams<{ date: string; window: string }>();
  const date = useRouteDate(params.date);
  const window = parseWindow(params.window);
  return date === null || !window ? <MissingPage /> : <WindowDetail key={date} date={date} window={window} />;
}
