import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { GAP, type Colour } from '@/lib/ui/tokens';
import { Row } from './layout';
import { Note } from './Txt';

export interface LegendItem {
  label: string;
  colour: Colour;
  line?: boolean;
  mark?: ReactElement;
}

const SWATCH = { width: 14, borderRadius: 4, alignItems: 'center', justifyContent: 'center' } as const;

export function Legend({ items }: { items: LegendItem[] }): ReactElement {
  const { palette } = useLook();
  return (
    <Row wrap gap="medium" style={{ rowGap: GAP.hair }}>
      {items.map(({ label, colour, line, mark }) => (
        <Row key={label} gap="tight" style={{ maxWidth: '100%' }}>
          <View style={[SWATCH, { height: line ? 3 : 14, backgroundColor: palette[colour] }]}>{mark}</View>
          <Note style={{ flexShrink: 1 }}>{label}</Note>
        </Row>
      ))}
    </Row>
  );
}
