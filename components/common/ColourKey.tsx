import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { GAP, type Colour } from '@/lib/ui/tokens';
import { Row, SHRINK } from './layout';
import { Note } from './Txt';

export interface KeyItem {
  label: string;
  colour: Colour;
  line?: boolean;
  mark?: ReactElement;
}

const SWATCH = { width: 14, borderRadius: 4, alignItems: 'center', justifyContent: 'center' } as const;

export function Swatch({ colour, line, mark }: Omit<KeyItem, 'label'>): ReactElement {
  return (
    <View style={[SWATCH, { height: line ? 3 : 14, backgroundColor: useLook().palette[colour] }]}>
      {mark}
    </View>
  );
}

export function ColourKey({ items }: { items: KeyItem[] }): ReactElement {
  return (
    <Row wrap gap="medium" style={{ rowGap: GAP.hair }}>
      {items.map(({ label, ...swatch }) => (
        <Row key={label} gap="tight" style={{ maxWidth: '100%' }}>
          <Swatch {...swatch} />
          <Note style={SHRINK}>{label}</Note>
        </Row>
      ))}
    </Row>
  );
}
