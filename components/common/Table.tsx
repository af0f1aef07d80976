import type { ReactElement } from 'react';
import { useLook } from '@/lib/ui/look';
import type { Colour } from '@/lib/ui/tokens';
import { Swatch } from './ColourKey';
import { Column, FILL, Row } from './layout';
import { FactRow } from './rows';
import { Note, Txt } from './Txt';

export interface TableRow {
  name: string;
  colour?: Colour;
  values: string[];
}

interface TableProps {
  columns: string[];
  /** The index of the column set in bold. */
  main: number;
  rows: TableRow[];
}

export function Table({ columns, main, rows }: TableProps): ReactElement {
  const { cramped, scale } = useLook();
  const cell = { width: 78 * scale, textAlign: 'right' } as const;
  if (cramped) {
    return (
      <Column gap="medium">
        {rows.map(({ name, values }) => (
          <Column key={name} gap="none">
            <Txt bold>{name}</Txt>
            {columns.map((column, i) => (
              <FactRow key={column} name={column} value={values[i]} />
            ))}
          </Column>
        ))}
      </Column>
    );
  }
  return (
    <Column gap="tight">
      <Row aria-hidden style={{ justifyContent: 'flex-end' }}>
        {columns.map((column, i) => (
          <Note key={column} bold={i === main} style={cell}>
            {column}
          </Note>
        ))}
      </Row>
      {rows.map(({ name, colour, values }) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${name}: ${columns.map((column, i) => `${column} ${values[i]}`).join(', ')}`}
        >
          {colour && <Swatch colour={colour} />}
          <Txt style={FILL}>{name}</Txt>
          {columns.map((column, i) => (
            <Txt key={column} bold={i === main} style={{ minWidth: cell.width, textAlign: cell.textAlign }}>
              {values[i]}
            </Txt>
          ))}
        </Row>
      ))}
    </Column>
  );
}
