import type { ReactElement } from 'react';
import { View } from 'react-native';
import { percentOf } from '@/lib/format/numbers';
import { stylesFor } from '@/lib/ui/look';
import { CORNER } from '@/lib/ui/tokens';

const useStyles = stylesFor(({ palette }) => ({
  track: { height: 10, borderRadius: CORNER.round, backgroundColor: palette.sunken, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: CORNER.round, backgroundColor: palette.accent },
}));

/** Without a label it only illustrates figures that stand beside it. */
export function Meter({ share, label }: { share: number; label?: string }): ReactElement {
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
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
