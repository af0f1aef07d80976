import type { ReactElement } from 'react';
import { View } from 'react-native';
import { percentOf } from '@/lib/format/numbers';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CORNER, type Colour } from '@/lib/ui/tokens';

const useStyles = stylesFor(({ palette }) => ({
  track: { height: 10, borderRadius: CORNER.round, backgroundColor: palette.sunken, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: CORNER.round },
}));

/** Without a label it only illustrates figures that stand beside it. */
export function Meter({
  share,
  colour = 'accent',
  label,
}: {
  share: number;
  colour?: Colour;
  label?: string;
}): ReactElement {
  const styles = useStyles();
  const percent = percentOf(share);
  const spoken = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
  return (
    <View style={styles.track} {...(label && spoken)}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(100, Math.ceil(share * 100))}%`, backgroundColor: useLook().palette[colour] },
        ]}
      />
    </View>
  );
}
