import type { ReactElement } from 'react';
import policy from '@/assets/privacyPolicy.json';
import { Topics } from '@/components/common/Topics';
import { SubPage } from '@/components/shell/SubPage';
import { appInfo } from '@/lib/state/device';

export default function Privacy(): ReactElement {
  return (
    <SubPage>
      <Topics topics={[...policy, { title: 'Contact', text: appInfo().supportAddress }]} />
    </SubPage>
  );
}
