import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { Card } from '@/components/common/Card';
import { Later } from '@/components/common/Later';
import { ToggleRow } from '@/components/common/rows';
import { Titled } from '@/components/common/Titled';
import { MORNING_REPORT } from '@/components/common/wording';
import { DayEvents } from '@/components/day/DayEvents';
import { DayStepper } from '@/components/day/DayStepper';
import { DayWindows } from '@/components/day/DayWindows';
import { BandBar } from '@/components/periods/BandBar';
import { ScoreCard } from '@/components/score/ScoreCard';
import { MissingPage, Pending, SubPage } from '@/components/shell/SubPage';
import { NoReport, ReportCard } from '@/components/today/ReportCard';
import type { DayNumber } from '@/lib/format/dates';
import { setDayLeftOut } from '@/lib/state/recordActions';
import { useDay, useRouteDate } from '@/lib/state/useDate';
import { useMoment, useNewestTime, useSnapshot } from '@/lib/state/useSnapshot';
import { useReportDueAt } from '@/lib/state/useToday';

function DayStory({ date }: { date: DayNumber }): ReactElement {
  const { value: day, failed } = useDay(date);
  const until = useNewestTime();
  const { time, awaitedAfter } = useMoment();
  const reportDueAt = useReportDueAt();
  if (!day) return <Pending failed={failed} />;
  const { context, range, report } = day;
  return (
    <>
      <ScoreCard context={context} until={until} awaitedAfter={awaitedAfter} />
      {context.bands && (
        <Card>
          <BandBar withLegend bands={context.bands} range={range} />
        </Card>
      )}
      <Later>
        <ChartCard plot={day.plot} range={range} now={time} />
        <DayEvents context={context} answers={day.answers} />
        <Titled title={MORNING_REPORT}>
          {report ? <ReportCard report={report} /> : <NoReport dueAt={context.final ? null : reportDueAt} />}
        </Titled>
        <DayWindows windows={day.windows} />
        <Card>
          <ToggleRow
            label="Leave this day out of my patterns"
            detail="Its night goes with it, and its hours before wake time go with the day before. It keeps its score and its lows."
            value={day.leftOut}
            onChange={(leftOut) => setDayLeftOut(date, leftOut)}
          />
        </Card>
      </Later>
    </>
  );
}

function Day({ date }: { date: DayNumber }): ReactElement {
  const { firstDate, today } = useSnapshot();
  const title = useCallback(
    () => <DayStepper date={date} firstDate={firstDate} today={today} />,
    [date, firstDate, today],
  );
  return (
    <SubPage title={title}>
      <DayStory key={date} date={date} />
    </SubPage>
  );
}

export default function DayRoute(): ReactElement {
  const date = useRouteDate(useLocalSearchParams<{ date: string }>().date);
  return date === null ? <MissingPage /> : <Day date={date} />;
}
