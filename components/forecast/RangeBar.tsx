import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampForDisplay, DISPLAY_LIMITS } from '@/lib/format/glucose';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CORNER, type Colour } from '@/lib/ui/tokens';

/** The target range, and the mg/dL at which every bar on the screen ends. */
export interface BarScale extends TargetRange {
  top: number;
}

interface RangeBarProps {
  from: number;
  to: number;
  reading?: number;
  scale: BarScale;
}

const useStyles = stylesFor(({ palette }) => ({
  track: { height: 6, marginVertical: 4, borderRadius: CORNER.round, backgroundColor: palette.sunken },
  part: { position: 'absolute', top: 0, bottom: 0, minWidth: 3 },
  target: { top: -2, bottom: -2, borderRadius: 2 },
  dot: {
    position: 'absolute',
    top: -4,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.ink,
  },
}));

/** An expected range over the target range, with the latest reading as a dot. */
export function RangeBar({
  from,
  to,
  reading,
  scale: { lowMgdl, highMgdl, top },
}: RangeBarProps): ReactElement {
  const styles = useStyles();
  const { palette } = useLook();
  const at = (mgdl: number): number =>
    (100 * (clampForDisplay(mgdl) - DISPLAY_LIMITS.min)) / (top - DISPLAY_LIMITS.min);
  const part = (start: number, end: number, colour: Colour): ReactElement => (
    <View
      style={[
        styles.part,
        colour === 'targetOnTrack' && styles.target,
        { left: `${at(start)}%`, width: `${at(end) - at(start)}%`, backgroundColor: palette[colour] },
      ]}
    />
  );
  return (
    <View style={styles.track}>
      {part(lowMgdl, highMgdl, 'targetOnTrack')}
      {part(from, to, 'barInRange')}
      {from < lowMgdl && part(from, Math.min(to, lowMgdl), 'lowLine')}
      {to > highMgdl && part(Math.max(from, highMgdl), to, 'barHigh')}
      {reading !== undefined && <View style={[styles.dot, { left: `${at(reading)}%` }]} />}
    </View>
  );
}
