import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof GAP | 'none';
}

/** Takes the room that its siblings leave, and lets its text wrap. */
export const FILL = { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 } as const;

export function Column({ gap = 'small', style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: gap === 'none' ? 0 : GAP[gap] }, style]} {...rest} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  } as const;
  return <Column style={[row, style]} {...rest} />;
}

/** Two things of equal width side by side, or one above the other when the screen is cramped. */
export function Pair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  if (useLook().cramped) return <Column gap="medium">{children}</Column>;
  return (
    <Row gap="medium" style={{ alignItems: 'stretch' }}>
      <View style={FILL}>{children[0]}</View>
      <View style={FILL}>{children[1]}</View>
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useLook().palette.divider }} />;
}
