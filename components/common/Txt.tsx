import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE, TYPEFACE, type Colour, type TextSize } from '@/lib/ui/tokens';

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

/** All text goes through here, for its font, colour and scale. */
export function Txt({
  size = 'body',
  colour = 'ink',
  bold,
  centred,
  style,
  ...rest
}: TxtProps): ReactElement {
  const { palette, scale } = useLook();
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  const factor = 1 + (scale - 1) * GROWTH[size];
  const own = {
    fontFamily: bold ? TYPEFACE.bold : TYPEFACE.regular,
    fontSize: fontSize * factor,
    lineHeight: lineHeight * factor,
    color: palette[colour],
    textAlign: centred ? ('center' as const) : undefined,
  };
  return <Text allowFontScaling={false} style={[own, style]} {...rest} />;
}

export function Note(props: TxtProps): ReactElement {
  return <Txt size="small" colour="inkMuted" {...props} />;
}

export function Heading(props: TxtProps): ReactElement {
  return <Txt role="heading" bold {...props} />;
}

const SPACED_CAPITALS = { textTransform: 'uppercase', letterSpacing: 0.7 } as const;

export function Overline({ style, ...rest }: TxtProps): ReactElement {
  return <Note role="heading" bold style={[SPACED_CAPITALS, style]} {...rest} />;
}
