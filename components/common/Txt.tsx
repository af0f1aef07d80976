import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { variantsOf } from '@/lib/ui/look';
import { PALETTES, TYPE_SCALE, TYPEFACE, type Colour, type TextSize } from '@/lib/ui/tokens';

export interface TxtProps extends TextProps {
  size?: TextSize;
  colour?: Colour;
  bold?: boolean;
  centred?: boolean;
}

/** Text that is large to begin with grows less, as it does in the system's own apps. */
const GROWTH: Record<TextSize, number> = {
  small: 1,
  body: 1,
  lead: 0.8,
  title: 0.4,
  figure: 0.3,
  giant: 0.2,
};

const useSizes = variantsOf(TYPE_SCALE, (size, { scale }) => {
  const [fontSize, lineHeight] = TYPE_SCALE[size].map((points) => points * (1 + (scale - 1) * GROWTH[size]));
  return { fontSize, lineHeight };
});

const useInks = variantsOf(PALETTES.light, (colour, { palette }) => ({ color: palette[colour] }));

const styles = StyleSheet.create({
  regular: { fontFamily: TYPEFACE.regular },
  bold: { fontFamily: TYPEFACE.bold },
  centred: { textAlign: 'center' },
  spacedCapitals: { textTransform: 'uppercase', letterSpacing: 0.7 },
});

/** All text goes through here, for its font, colour and scale. */
export function Txt({
  size = 'body',
  colour = 'ink',
  bold,
  centred,
  style,
  ...rest
}: TxtProps): ReactElement {
  const own = [
    useSizes()[size],
    useInks()[colour],
    bold ? styles.bold : styles.regular,
    centred && styles.centred,
  ];
  return <Text allowFontScaling={false} style={[own, style]} {...rest} />;
}

export function Note(props: TxtProps): ReactElement {
  return <Txt size="small" colour="inkMuted" {...props} />;
}

export function Heading(props: TxtProps): ReactElement {
  return <Txt role="heading" bold {...props} />;
}

export function Overline({ style, ...rest }: TxtProps): ReactElement {
  return <Note role="heading" bold style={[styles.spacedCapitals, style]} {...rest} />;
}
