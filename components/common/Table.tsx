import type { ReactElement } from 'react';
import { useLook } from '@/lib/ui/look';
import { Column, FILL, Row } from './layout';
import { FactRow } from './rows';
import { Note, Txt } from './Txt';

interface TableProps {
  columns: [string, string];
  rows: [name: string, first: string, second: string][];
}

/** Two values for each name, the second set in bold. */
export function Table({ columns, rows }: TableProps): ReactElement {
  if (useLook().cramped) {
    return (
      <Column gap="medium">
        {rows.map(([name, ...values]) => (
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
      <Row aria-hidden>
        {['', ...columns].map((column) => (
          <Note key={column} style={FILL}>
            {column}
          </Note>
        ))}
      </Row>
      {rows.map(([name, first, second]) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${name}: ${columns[0]} ${first}, ${columns[1]} ${second}`}
        >
          <Txt style={FILL}>{name}</Txt>
          <Txt style={FILL}>{first}</Txt>
          <Txt bold style={FILL}>
            {second}
          </Txt>
        </Row>
      ))}
    </Column>
  );
}
