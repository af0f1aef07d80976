import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFills, useLook, variantsOf } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof GAP;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  lines: { rowGap: 0 },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1 },
});

/** Takes the room that its siblings leave, and lets its text wrap. */
export const FILL = styles.fill;

/** Takes only the room that it needs, and wraps when there is less. */
export const SHRINK = styles.shrink;

const useGaps = variantsOf(GAP, (gap) => ({ gap: GAP[gap] }));

export function Column({ gap = 'small', style, ...rest }: StackProps): ReactElement {
  return <View style={[useGaps()[gap], style]} {...rest} />;
}

/** Wrapped lines follow one another as lines of text do, unless they are `spaced` by the gap too. */
export function Row({
  gap = 'small',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean | 'spaced'; spread?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        useGaps()[gap],
        wrap && styles.wrap,
        wrap === true && styles.lines,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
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
  return <View style={[styles.divider, useFills().divider]} />;
}
