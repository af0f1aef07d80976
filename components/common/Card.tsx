import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { stylesFor, useFills } from '@/lib/ui/look';
import { CARD_SHADOW, CORNER, GAP, type Colour } from '@/lib/ui/tokens';
import { Divider } from './layout';
import { Tappable, type TappableProps } from './Tappable';

const useStyles = stylesFor(() => ({
  card: { borderRadius: CORNER.card, padding: GAP.large, gap: GAP.small, boxShadow: CARD_SHADOW },
}));

export function Card({ fill = 'card', style, ...rest }: ViewProps & { fill?: Colour }): ReactElement {
  return <View style={[useStyles().card, useFills()[fill], style]} {...rest} />;
}

export function TappableCard({
  fill = 'card',
  style,
  ...rest
}: TappableProps & { fill?: Colour }): ReactElement {
  return <Tappable style={[useStyles().card, useFills()[fill], style]} {...rest} />;
}

/** Rows, with a line between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ paddingVertical: GAP.tight, gap: 0 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
