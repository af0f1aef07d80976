import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { CORNER, GAP, type Colour } from '@/lib/ui/tokens';
import { Txt } from './Txt';

export const TINTS = {
  accent: { ink: 'accentInk', wash: 'accentWash' },
  good: { ink: 'goodInk', wash: 'goodWash' },
  warn: { ink: 'warnInk', wash: 'warnWash' },
  alert: { ink: 'alertInk', wash: 'alertWash' },
  bare: { ink: 'inkMuted', wash: 'card' },
  plain: { ink: 'inkMuted', wash: 'sunken' },
} satisfies Record<string, { ink: Colour; wash: Colour }>;

export type Tint = keyof typeof TINTS;

const SHAPE = {
  borderRadius: CORNER.field,
  paddingHorizontal: GAP.small,
  borderWidth: 1,
  maxWidth: '100%',
} as const;

export function Badge({ tint, text }: { tint: Tint; text: string }): ReactElement {
  const { ink, wash } = TINTS[tint];
  const { palette } = useLook();
  return (
    <View
      style={[
        SHAPE,
        { backgroundColor: palette[wash], borderColor: palette[tint === 'bare' ? 'divider' : wash] },
      ]}
    >
      <Txt size="small" bold colour={ink}>
        {text}
      </Txt>
    </View>
  );
}
