import type { ReactElement } from 'react';
import { ProblemMessage } from '@/components/health/problems';
import { STORE_NAMES, wordingFor } from '@/components/health/wording';
import { DeleteAll } from '@/components/settings/DeleteAll';
import { ImportProgress } from '@/components/setup/ImportProgress';
import { CentredPage } from '@/components/shell/CentredPage';
import { deleteAllData } from '@/lib/state/settingsActions';
import { runFirstImport } from '@/lib/state/setupActions';
import { useAppState } from '@/lib/state/store';
import { storeKind, useSyncProblem } from '@/lib/state/useProblems';

export default function Importing(): ReactElement {
  const progress = useAppState((state) => state.progress) ?? { share: 0, samples: 0 };
  const { problem, busy, ...props } = useSyncProblem();
  return (
    <CentredPage>
      {problem && !busy ? (
        <ProblemMessage {...props} wording={wordingFor(problem, storeKind)} onRetry={runFirstImport}>
          {problem === 'unreadable' && (
            <DeleteAll storeName={STORE_NAMES[storeKind]} onDelete={deleteAllData} />
          )}
        </ProblemMessage>
      ) : (
        <ImportProgress storeName={STORE_NAMES[storeKind]} {...progress} />
      )}
    </CentredPage>
  );
}
