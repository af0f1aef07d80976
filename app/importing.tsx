import type { ReactElement } from 'react';
import { ProblemMessage } from '@/components/health/problems';
import { STORE_NAMES } from '@/components/health/wording';
import { accessWording } from '@/components/setup/accessWording';
import { ImportProgress } from '@/components/setup/ImportProgress';
import { CentredPage } from '@/components/shell/CentredPage';
import { connectHealthStore } from '@/lib/state/setupActions';
import { useAppState } from '@/lib/state/store';
import { storeKind, useSyncProblem } from '@/lib/state/useProblems';

/** The first import while it reads, and otherwise whatever stopped it. */
export default function Importing(): ReactElement {
  const progress = useAppState((state) => state.progress);
  const { problem, ...props } = useSyncProblem();
  return (
    <CentredPage>
      {problem && !progress ? (
        <ProblemMessage {...props} wording={accessWording(problem, storeKind)} onRetry={connectHealthStore} />
      ) : (
        <ImportProgress storeName={STORE_NAMES[storeKind]} share={0} samples={0} {...progress} />
      )}
    </CentredPage>
  );
}
