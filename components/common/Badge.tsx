import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { CORNER, GAP, type Colour } from '@/lib/ui/tokens';
import { Txt } from './Txt';

export const TONES = {
  accent: { ink: 'accentInk', wash: 'accentWash' },
  good: { ink: 'goodInk', wash: 'goodWash' },
  warn: { ink: 'warnInk', wash: 'warnWash' },
  alert: { ink: 'alertInk', wash: 'alertWash' },
  bare: { ink: 'inkMuted', wash: 'card' },
  plain: { ink: 'inkMuted', wash: 'sunken' },
} satisfies Record<string, { ink: Colour; wash: Colour }>;

export type Tone = keyof typeof TONES;

const SHAPE = {
  borderRadius: CORNER.field,
  paddingHorizontal: GAP.small,
  borderWidth: 1,
  maxWidth: '100%',
} as const;

export function Badge({ tone, text }: { tone: Tone; text: string }): ReactElement {
  const { ink, wash } = TONES[tone];
  const { palette } = useLook();
  return (
    <View
      style={[
        SHAPE,
        { backgroundColor: palette[wash], borderColor: palette[tone === 'bare' ? 'divider' : wash] },
      ]}
    >
      <Txt size="small" bold colour={ink}>
        {text}
      </Txt>
    </View>
  );
}
