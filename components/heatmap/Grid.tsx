import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ColourKey } from '@/components/common/ColourKey';
import { useFormats } from '@/components/common/formats';
import { Column } from '@/components/common/layout';
import { Mark } from '@/components/common/Mark';
import { Note } from '@/components/common/Txt';
import { LEFT_OUT } from '@/components/common/wording';
import type { DayNumber } from '@/lib/format/dates';
import { SPIKE_MGDL, type TargetRange } from '@/lib/glucose/readings/tally';
import type { HeatRow } from '@/lib/glucose/review/heatmap';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE } from '@/lib/ui/tokens';
import { CELL_GAP, geometryFor, GRID_PADDING } from './geometry';
import { GridRow, LowFoot } from './GridRow';
import type { CellPlace } from './useCellPicker';

interface GridProps {
  /** Oldest first. The newest is drawn on top. */
  rows: HeatRow[];
  /** How many of the newest rows show. */
  days: number;
  range: TargetRange;
  picked: CellPlace | null;
  pickedRef: Ref<View>;
  /** The first hour of the 2-hour block to mark. */
  markedHour: number | null;
  onPick(date: DayNumber, hour: number): void;
}

function GridLegend({
  range: { lowMgdl, highMgdl },
  anyLeftOut,
}: {
  range: TargetRange;
  anyLeftOut: boolean;
}): ReactElement {
  const { glucose, range, unitLabel } = useFormats();
  const { palette } = useLook();
  const veryHigh = Math.max(highMgdl, SPIKE_MGDL);
  return (
    <Column gap="tight" style={{ paddingHorizontal: GRID_PADDING }}>
      <ColourKey
        items={[
          {
            label: `Under ${glucose(lowMgdl)}`,
            colour: 'low',
            mark: <Mark points="down" colour={palette.markOnDark} />,
          },
          { label: range(lowMgdl, highMgdl), colour: 'inRange' },
          ...(highMgdl < SPIKE_MGDL ? [{ label: `Over ${glucose(highMgdl)}`, colour: 'high' as const }] : []),
          {
            label: `Over ${glucose(veryHigh)}`,
            colour: 'veryHigh',
            mark: <Mark points="up" colour={palette.markOnDark} />,
          },
          { label: 'No data', colour: 'noData' },
          { label: 'A low in that hour', colour: 'inRange', mark: <LowFoot /> },
        ]}
      />
      <Note>Hourly means in {unitLabel}. Weekends are shaded. Tap an hour for its figures.</Note>
      {anyLeftOut && <Note>{`Struck through: ${LEFT_OUT.toLowerCase()}.`}</Note>}
    </Column>
  );
}

/** A block that wraps past midnight is marked at both ends of the rows. */
function partsOfBlock(first: number): { hour: number; hours: number }[] {
  return first === 23 ? [23, 0].map((hour) => ({ hour, hours: 1 })) : [{ hour: first, hours: 2 }];
}

/** The outlines lie over the rows, so that picking a cell redraws none of them. */
export function Grid({ rows, days, range, picked, pickedRef, markedHour, onPick }: GridProps): ReactElement {
  const look = useLook();
  const formats = useFormats();
  const { labelWidth, column, row } = geometryFor(look);
  // Hundreds of cells are slow to draw, so new rows follow the rest of the screen.
  const drawn = [...rows].reverse().slice(0, Math.min(days, useDeferredValue(days, 0)));
  const leftOf = (hour: number): number => GRID_PADDING + labelWidth + hour * column;
  const outline = (
    hour: number,
    hours: number,
    top: number,
    height: number,
    ref?: Ref<View>,
  ): ReactElement => (
    <View
      ref={ref}
      key={`${hour} ${height}`}
      testID="heatmap-outline"
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        left: leftOf(hour) - 2,
        width: hours * column - CELL_GAP + 4,
        top,
        height,
        borderWidth: 2,
        borderRadius: 5,
        borderColor: look.palette.ink,
      }}
    />
  );
  return (
    <Card style={{ paddingHorizontal: 0 }}>
      <View aria-hidden style={{ height: TYPE_SCALE.small[1] * look.scale, marginBottom: -6 }}>
        {(6 * column > 48 * look.scale ? [0, 6, 12, 18] : [0, 12]).map((hour) => (
          <Note key={hour} style={{ position: 'absolute', left: leftOf(hour) }}>
            {formats.time(hour * 60)}
          </Note>
        ))}
      </View>
      <View style={{ height: days * row }}>
        {drawn.map((heatRow) => (
          <GridRow key={heatRow.date} row={heatRow} onPick={onPick} />
        ))}
        {markedHour !== null &&
          partsOfBlock(markedHour).map(({ hour, hours }) => outline(hour, hours, -1, days * row + 2))}
        {picked && outline(picked.hour, 1, (rows[rows.length - 1].date - picked.date) * row, row, pickedRef)}
      </View>
      <GridLegend range={range} anyLeftOut={rows.slice(-days).some(({ leftOut }) => leftOut)} />
    </Card>
  );
}
