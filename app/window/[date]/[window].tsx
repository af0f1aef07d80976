import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { TitleLine } from '@/components/common/Titled';
import { Note } from '@/components/common/Txt';
import { ForecastSummary } from '@/components/forecast/ForecastSummary';
import { NoForecast } from '@/components/forecast/NoForecast';
import { OutcomeTable } from '@/components/forecast/OutcomeTable';
import { WindowLows } from '@/components/forecast/WindowLows';
import { WindowMethod } from '@/components/forecast/WindowMethod';
import { windowName } from '@/components/forecast/wording';
import { LowRow } from '@/components/lows/EventRow';
import { MissingPage, Pending, SubPage } from '@/components/shell/SubPage';
import { formatPastDate, type DayNumber } from '@/lib/format/dates';
import { parseWindow, useRouteDate, useWindow, type WindowName } from '@/lib/state/useDate';
import { useSnapshot, useWallTime } from '@/lib/state/useSnapshot';

function WindowDetail({ date, window }: { date: DayNumber; window: WindowName }): ReactElement {
  const { value: view, failed } = useWindow(date, window);
  const { today } = useSnapshot();
  const now = useWallTime();
  const formats = useFormats();
  if (!view) return <Pending failed={failed} />;
  const { status, plot, range, latestLow } = view;
  const { forecast, span, lows } = status;
  const isOver = status.phase === 'passed' || status.phase === 'awaited';
  return (
    <>
      <Note>{`${formatPastDate(date, today)}${status.phase === 'asleep' ? '' : `, ${formats.span(span)}`}`}</Note>
      {(isOver || lows.length > 0) && (
        <Card>
          <TitleLine title={status.phase === 'passed' ? 'How it went' : 'So far'} />
          {lows.map((low) => (
            <LowRow key={low.slots[0].index} low={low} />
          ))}
          <OutcomeTable status={status} />
        </Card>
      )}
      {isOver && <ChartCard plot={plot} range={range} />}
      {forecast ? <ForecastSummary status={status} forecast={forecast} /> : <NoForecast {...view} />}
      {!isOver && <ChartCard plot={plot} range={range} now={now} />}
      {forecast && <WindowLows forecast={forecast} latest={latestLow} />}
      {forecast && <WindowMethod forecast={forecast} />}
    </>
  );
}

export default function WindowRoute(): ReactElement {
  const params = useLocalSearchParams<{ date: string; window: string }>();
  const date = useRouteDate(params.date);
  const window = parseWindow(params.window);
  if (date === null || !window) return <MissingPage />;
  return (
    <SubPage title={windowName(window)}>
      <WindowDetail key={date} date={date} window={window} />
    </SubPage>
  );
}
