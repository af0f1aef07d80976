import type { ReactElement } from 'react';
import { ProblemMessage } from '@/components/health/problems';
import { accessWording } from '@/components/setup/accessWording';
import { CentredPage } from '@/components/shell/CentredPage';
import { connectHealthStore } from '@/lib/state/setupActions';
import { useSyncProblem } from '@/lib/state/useProblems';

export default function Access(): ReactElement {
  const { problem, ...props } = useSyncProblem();
  return (
    <CentredPage>
      <ProblemMessage {...props} wording={accessWording(problem, props.kind)} onRetry={connectHealthStore} />
    </CentredPage>
  );
}
