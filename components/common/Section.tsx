import type { ReactElement, ReactNode } from 'react';
import { GAP } from '@/lib/ui/tokens';
import { Column } from './layout';
import { Overline } from './Txt';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column style={{ marginTop: GAP.tight }}>
      <Overline>{title}</Overline>
      <Column gap="medium">{children}</Column>
    </Column>
  );
}
