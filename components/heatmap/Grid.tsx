import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Later } from '@/components/common/Later';
import { Column } from '@/components/common/layout';
import { ColourKey } from '@/components/common/ColourKey';
import { Note } from '@/components/common/Txt';
import type { DayNumber } from '@/lib/format/dates';
import type { HeatRow } from '@/lib/glucose/review/heatmap';
import { SPIKE_MGDL, type TargetRange } from '@/lib/glucose/readings/tally';
import { useLook } from '@/lib/ui/look';
import { TYPE_SCALE } from '@/lib/ui/tokens';
import { CELL_GAP, geometryFor, GRID_PADDING } from './geometry';
import { GridRow, LowFoot } from './GridRow';
import { Mark } from '@/components/common/Mark';
import type { CellPlace } from './useCellPicker';
import { LEFT_OUT } from './wording';

interface GridProps {
  /** Oldest first. The newest is drawn on top. */
  rows: HeatRow[];
  /** How many rows show. The rest are kept ready out of sight. */
  days: number;
  range: TargetRange;
  picked: CellPlace | null;
  pickedRef: Ref<View>;
  /** The first hour of the 2-hour block to mark. */
  markedHour: number | null;
  onPick(date: DayNumber, hour: number): void;
}

const HIDDEN = { display: 'none' } as const;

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

/** The outlines lie over the rows, so that picking a cell redraws none of them. */
export function Grid({ rows, days, range, picked, pickedRef, markedHour, onPick }: GridProps): ReactElement {
  const look = useLook();
  const formats = useFormats();
  const { labelWidth, column, row } = geometryFor(look);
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
  const marked =
    markedHour === null
      ? []
      : markedHour === 23
        ? [
            [23, 1],
            [0, 1],
          ]
        : [[markedHour, 2]];
  return (
    <Card style={{ paddingHorizontal: 0 }}>
      <View aria-hidden style={{ height: TYPE_SCALE.small[1] * look.scale, marginBottom: -6 }}>
        {(6 * column > 48 * look.scale ? [0, 6, 12, 18] : [0, 12]).map((hour) => (
          <Note key={hour} style={{ position: 'absolute', left: leftOf(hour) }}>
            {formats.time(hour * 60)}
          </Note>
        ))}
      </View>
      <View>
        {[...rows].reverse().map((heatRow, index) => (
          <View key={heatRow.date} style={index >= days && HIDDEN}>
            <Later needed={index < days}>
              <GridRow row={heatRow} onPick={onPick} />
            </Later>
          </View>
        ))}
        {marked.map(([hour, hours]) => outline(hour, hours, -1, days * row + 2))}
        {picked && outline(picked.hour, 1, (rows[rows.length - 1].date - picked.date) * row, row, pickedRef)}
      </View>
      <GridLegend range={range} anyLeftOut={rows.slice(-days).some(({ leftOut }) => leftOut)} />
    </Card>
  );
}
