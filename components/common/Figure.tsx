import type { ReactElement } from 'react';
import type { Colour, TextSize } from '@/lib/ui/tokens';
import { Row } from './layout';
import { Note, Txt } from './Txt';

interface FigureProps {
  value: string;
  suffix?: string;
  size?: TextSize;
  colour?: Colour;
}

/** A large number, with its unit on the same baseline. */
export function Figure({ value, suffix, size = 'figure', colour }: FigureProps): ReactElement {
  return (
    <Row wrap gap="small" style={{ alignItems: 'baseline' }}>
      <Txt bold size={size} colour={colour}>
        {value}
      </Txt>
      {suffix ? <Note>{suffix}</Note> : null}
    </Row>
  );
}
