import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { PrivacyPromise } from '@/components/setup/Introduction';
import { Notice } from '@/components/setup/Notice';
import { SubPage } from '@/components/shell/SubPage';

export default function Disclaimer(): ReactElement {
  return (
    <SubPage>
      <Notice />
      <Card>
        <PrivacyPromise />
      </Card>
    </SubPage>
  );
}
