import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { Later } from '@/components/common/Later';
import { ProblemBanner } from '@/components/health/problems';
import { FiguresMethod, FiguresTable } from '@/components/periods/FiguresTable';
import { PeriodHead } from '@/components/periods/PeriodHead';
import { SubPage } from '@/components/shell/SubPage';
import { usePeriodPlot, usePeriods, type PeriodsView } from '@/lib/state/usePeriods';
import { useSyncProblem } from '@/lib/state/useProblems';

function DailyPattern({ days, range }: PeriodsView): ReactElement {
  return <ChartCard title="Over 24 hours" plot={usePeriodPlot(days)} range={range} />;
}

export default function AllFigures(): ReactElement {
  const periods = usePeriods();
  return (
    <SubPage>
      <ProblemBanner {...useSyncProblem()} />
      <PeriodHead {...periods} />
      <FiguresTable {...periods} />
      {periods.shown && (
        <Later>
          <DailyPattern {...periods} />
          <FiguresMethod />
        </Later>
      )}
    </SubPage>
  );
}
