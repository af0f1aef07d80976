import type { ReactElement } from 'react';
import { ProblemMessage } from '@/components/health/problems';
import { accessWording } from '@/components/setup/accessWording';
import { CentredPage } from '@/components/shell/CentredPage';
import { connectHealthStore } from '@/lib/state/setupActions';
import { useAppState } from '@/lib/state/store';
import { remedies, storeKind } from '@/lib/state/useProblems';

export default function Access(): ReactElement {
  const problem = useAppState((state) => state.storageFailure ?? state.healthFailure);
  const syncing = useAppState((state) => state.syncing);
  return (
    <CentredPage>
      <ProblemMessage
        {...remedies}
        wording={accessWording(problem, storeKind)}
        busy={syncing}
        onRetry={connectHealthStore}
      />
    </CentredPage>
  );
}
