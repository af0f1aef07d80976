import { memo, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useFormats } from '@/components/common/formats';
import { Mark } from '@/components/common/Mark';
import { Tappable } from '@/components/common/Tappable';
import { Note } from '@/components/common/Txt';
import { formatDate, type DayNumber } from '@/lib/format/dates';
import type { HeatRow } from '@/lib/glucose/review/heatmap';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CELL_GAP, geometryFor, GRID_PADDING, nearestHour } from './geometry';
import { rowSummary } from './wording';

interface GridRowProps {
  row: HeatRow;
  onPick(date: DayNumber, hour: number): void;
}

const useStyles = stylesFor((look) => {
  const { palette } = look;
  const { labelWidth, column, row } = geometryFor(look);
  const cell = {
    width: column - CELL_GAP,
    height: row - 3,
    borderRadius: 3,
    alignItems: 'center',
    justifyContent: 'space-evenly',
  } as const;
  return {
    row: { height: row, paddingHorizontal: GRID_PADDING, justifyContent: 'center' },
    weekend: { backgroundColor: palette.sunken },
    inside: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
    label: { width: labelWidth },
    cells: { flexDirection: 'row', gap: CELL_GAP },
    low: { ...cell, backgroundColor: palette.low },
    inRange: { ...cell, backgroundColor: palette.inRange },
    high: { ...cell, backgroundColor: palette.high },
    veryHigh: { ...cell, backgroundColor: palette.veryHigh },
    noData: { ...cell, backgroundColor: palette.noData },
    blank: { ...cell, borderWidth: 1, borderColor: palette.divider },
    struck: { textDecorationLine: 'line-through' },
    withFoot: { paddingBottom: row / 2 },
    foot: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: '55%',
      alignItems: 'center',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: palette.card,
      borderBottomLeftRadius: cell.borderRadius,
      borderBottomRightRadius: cell.borderRadius,
      backgroundColor: palette.low,
    },
  };
});

/** The lower half of a cell whose hour had a low, though its mean is not low. */
export function LowFoot(): ReactElement {
  return (
    <View style={useStyles().foot}>
      <Mark points="down" colour={useLook().palette.markOnDark} />
    </View>
  );
}

/** A browser's click names it `offsetX`. A screen reader's tap may have no place at all. */
function tapX({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.locationX ?? (nativeEvent as { offsetX?: number }).offsetX ?? 0;
}

/** The whole row takes the tap, since a cell is far smaller than a finger. */
export const GridRow = memo(function GridRow({ row, onPick }: GridRowProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const { markOnDark } = look.palette;
  const geometry = geometryFor(look);
  const weekend = row.dayType === 'weekend';

  return (
    <Tappable
      repeatable
      testID="heatmap-row"
      label={rowSummary(row, useFormats())}
      style={[styles.row, weekend && styles.weekend]}
      onPress={(event) =>
        onPick(row.date, nearestHour(tapX(event) - GRID_PADDING - geometry.labelWidth, geometry))
      }
    >
      <View style={styles.inside}>
        <Note
          bold={weekend}
          colour={weekend ? 'ink' : 'inkMuted'}
          style={[styles.label, row.leftOut && styles.struck]}
        >
          {formatDate(row.date, 'row')}
        </Note>
        <View style={styles.cells}>
          {row.cells.map(({ level: known, hasLow, blank }, hour) => {
            const level = known ?? (blank ? 'blank' : 'noData');
            const hasFoot = hasLow && level !== 'low';
            return (
              <View
                key={hour}
                testID={`cell-${level}`}
                style={hasFoot ? [styles[level], styles.withFoot] : styles[level]}
              >
                {level === 'veryHigh' && <Mark points="up" colour={markOnDark} />}
                {level === 'low' && <Mark points="down" colour={markOnDark} />}
                {hasFoot && <LowFoot />}
              </View>
            );
          })}
        </View>
      </View>
    </Tappable>
  );
});
