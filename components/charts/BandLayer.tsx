import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { clampForDisplay } from '@/lib/format/glucose';
import { BARE_CHART } from './bareChart';
import type { Extent } from './scales';

interface BandLayerProps {
  points: { lower: number; middle: number; upper: number }[];
  extent: Extent;
  left: number;
  width: number;
  height: number;
  fill: string;
  line?: string;
}

/** The library draws its plot one point above its own box. */
const LIBRARY_OFFSET = 1;

/** One unbroken band, with no axes, to be laid over others. */
export function BandLayer({
  points,
  extent,
  left,
  width,
  height,
  fill,
  line = 'transparent',
}: BandLayerProps): ReactElement {
  // The library's own yAxisOffset moves the line but not the band, so both are moved here.
  const lift = (mgdl: number): number => clampForDisplay(mgdl) - extent.min;
  return (
    <View style={{ position: 'absolute', top: LIBRARY_OFFSET, left, width }}>
      <LineChart
        {...BARE_CHART}
        data={points.map(({ middle }) => ({ value: lift(middle) }))}
        spreadAreaData={points.map(({ lower, upper }) => ({ lower: lift(lower), upper: lift(upper) }))}
        spreadAreaColor={fill}
        spreadAreaOpacity={1}
        color={line}
        thickness={1.5}
        maxValue={extent.max - extent.min}
        height={height}
        width={width}
        spacing={width / (points.length - 1)}
        hideDataPoints
      />
    </View>
  );
}
