import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CARD_SHADOW, CORNER, GAP, type Colour } from '@/lib/ui/tokens';
import { Tappable, type TappableProps } from './Tappable';

const useStyles = stylesFor(() => ({
  card: { borderRadius: CORNER.card, padding: GAP.large, gap: GAP.small, boxShadow: CARD_SHADOW },
}));

export function Card({ fill = 'card', style, ...rest }: ViewProps & { fill?: Colour }): ReactElement {
  return <View style={[useStyles().card, { backgroundColor: useLook().palette[fill] }, style]} {...rest} />;
}

export function TappableCard({
  fill = 'card',
  style,
  ...rest
}: TappableProps & { fill?: Colour }): ReactElement {
  return (
    <Tappable style={[useStyles().card, { backgroundColor: useLook().palette[fill] }, style]} {...rest} />
  );
}
