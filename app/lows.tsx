import type { ReactElement } from 'react';
import { ProblemBanner } from '@/components/health/problems';
import { PeriodLows } from '@/components/lows/PeriodLows';
import { PeriodHead } from '@/components/periods/PeriodHead';
import { SubPage } from '@/components/shell/SubPage';
import { usePeriods } from '@/lib/state/usePeriods';
import { remedies, useFeedProblem, useSyncProblem } from '@/lib/state/useProblems';

export default function Lows(): ReactElement {
  const periods = usePeriods();
  return (
    <SubPage>
      <ProblemBanner {...useSyncProblem()} />
      <ProblemBanner {...remedies} problem={useFeedProblem()} />
      <PeriodHead {...periods} />
      {periods.shown && <PeriodLows figures={periods.shown} byBlock={periods.lowsByBlock} />}
    </SubPage>
  );
}
