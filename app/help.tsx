import type { ReactElement } from 'react';
import { HealthHelp } from '@/components/health/HealthHelp';
import { SubPage } from '@/components/shell/SubPage';
import { remedies } from '@/lib/state/useProblems';

export default function Help(): ReactElement {
  return (
    <SubPage>
      <HealthHelp {...remedies} />
    </SubPage>
  );
}
