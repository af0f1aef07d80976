import type { ReactElement, ReactNode } from 'react';
import { GAP } from '@/lib/ui/tokens';
import { Column, Row, SHRINK } from './layout';
import { Note, Overline } from './Txt';

export function TitleLine({ title, note }: { title: string; note?: string }): ReactElement {
  return (
    <Row wrap spread>
      <Overline style={SHRINK}>{title}</Overline>
      {note ? <Note style={SHRINK}>{note}</Note> : null}
    </Row>
  );
}

export function Titled({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column style={{ marginTop: GAP.tight }}>
      <Overline>{title}</Overline>
      <Column gap="medium">{children}</Column>
    </Column>
  );
}
