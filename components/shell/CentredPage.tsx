import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/common/layout';
import { Page } from './Page';

/** For a screen that says one thing. */
export function CentredPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <Page>
      <Column gap="medium" style={{ flexGrow: 1, justifyContent: 'center' }}>
        {children}
      </Column>
    </Page>
  );
}
