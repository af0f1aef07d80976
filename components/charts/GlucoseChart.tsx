import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useFormats } from '@/components/common/formats';
import { Legend, type LegendItem } from '@/components/common/Legend';
import { Note } from '@/components/common/Txt';
import { clampForDisplay, DISPLAY_LIMITS, isOffScale } from '@/lib/format/glucose';
import type { GlucosePlot } from '@/lib/glucose/forecast/band';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL, type TargetRange } from '@/lib/glucose/readings/tally';
import { useLook } from '@/lib/ui/look';
import { GAP, TYPE_SCALE } from '@/lib/ui/tokens';
import { BandLayer } from './BandLayer';
import { plotSummary } from './plotSummary';
import { extentOf, hourTicks, spacedOut, valuesIn } from './scales';

interface GlucoseChartProps {
  plot: GlucosePlot;
  range: TargetRange;
}

const BAND_LEGEND: LegendItem[] = [
  { label: 'Middle half', colour: 'bandInner' },
  { label: '8 in 10', colour: 'bandOuter' },
  { label: 'Median', colour: 'accent', line: true },
];

const ACTUAL_LEGEND: LegendItem[] = [{ label: 'Actual', colour: 'ink', line: true }];

/** Values on the axis besides the limits, where the data reaches them. */
const UPPER_TICKS = [DISPLAY_LIMITS.max, 325];

/** The forecast band against the target range, with the readings over it. It fills a card's width. */
export const GlucoseChart = memo(function GlucoseChart({ plot, range }: GlucoseChartProps): ReactElement {
  const { palette, scale, contentWidth } = useLook();
  const formats = useFormats();
  const { span, band, actual } = plot;
  const axisWidth = 36 * scale;
  const width = contentWidth - 2 * GAP.large - axisWidth;
  const height = 150 + 40 * scale;
  const lineHeight = TYPE_SCALE.small[1] * scale;
  const tickWidth = 46 * scale;
  const extent = extentOf(plot, range);
  const x = (time: number): number => ((time - span.start) / (span.end - span.start)) * width;
  const y = (mgdl: number): number =>
    ((extent.max - clampForDisplay(mgdl)) / (extent.max - extent.min)) * height;
  // The last label may reach into the card's padding.
  const tickLeft = (time: number): number => Math.min(width + GAP.large - tickWidth, x(time) - tickWidth / 2);

  const levels = [
    range.lowMgdl,
    range.highMgdl,
    SPIKE_MGDL,
    ...UPPER_TICKS.filter((mgdl) => mgdl < extent.max),
  ];
  const guideColours = [palette.low, palette.sun];
  const labelled = spacedOut(levels, y, lineHeight * 0.85);
  const times = spacedOut(hourTicks(span, width / tickWidth), tickLeft, tickWidth);
  // Carried slots would draw a 15-minute sensor as stairs. A run that is one slot long shows as a dot.
  const trace = actual
    .map((run) => run.filter(({ measured }, i) => measured || i === 0 || i === run.length - 1))
    .map(
      (run) =>
        `M${run.map(({ time, value }) => `${x(time + SLOT_MINUTES / 2).toFixed(1)} ${y(value).toFixed(1)}`).join('L')}h0.01`,
    )
    .join('');

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={plotSummary(plot, formats)}
        style={{ height: height + lineHeight + GAP.tight }}
      >
        <View aria-hidden style={{ marginLeft: axisWidth, width, height, pointerEvents: 'none' }}>
          {band
            .filter((run) => run.length > 1)
            .flatMap((run) => {
              const left = x(run[0].time);
              const box = { extent, left, width: x(run[run.length - 1].time) - left, height };
              const outer = run.map(({ p10, p50, p90 }) => ({ lower: p10, middle: p50, upper: p90 }));
              const inner = run.map(({ p25, p50, p75 }) => ({ lower: p25, middle: p50, upper: p75 }));
              return [
                <BandLayer key={`outer ${left}`} {...box} points={outer} fill={palette.bandOuter} />,
                <BandLayer
                  key={`inner ${left}`}
                  {...box}
                  points={inner}
                  fill={palette.bandInner}
                  line={palette.accent}
                />,
              ];
            })}
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            {levels.map((mgdl, i) =>
              i < 2 || labelled.indexOf(mgdl) >= 2 ? (
                <Line
                  key={i}
                  x1={0}
                  x2={width}
                  y1={y(mgdl)}
                  y2={y(mgdl)}
                  stroke={guideColours[i] ?? palette.outline}
                  strokeOpacity={i < 2 ? 1 : 0.4}
                  strokeDasharray="4 4"
                />
              ) : null,
            )}
            {trace !== '' && (
              <Path
                d={trace}
                fill="none"
                stroke={palette.ink}
                strokeWidth={2.25}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
          {labelled.map((mgdl) => (
            <Note
              key={mgdl}
              style={{ position: 'absolute', left: -axisWidth, top: y(mgdl) - lineHeight / 2 }}
            >
              {formats.glucose(mgdl)}
            </Note>
          ))}
          {times.map((time) => (
            <Note
              key={time}
              centred
              style={{
                position: 'absolute',
                top: height + GAP.tight,
                left: tickLeft(time),
                width: tickWidth,
              }}
            >
              {formats.time(time)}
            </Note>
          ))}
        </View>
      </View>
      <Legend
        items={[...(band.length > 0 ? BAND_LEGEND : []), ...(actual.length > 0 ? ACTUAL_LEGEND : [])]}
      />
      {valuesIn(plot).some(isOffScale) && (
        <Note>
          Values beyond {formats.range(DISPLAY_LIMITS.min, DISPLAY_LIMITS.max)} {formats.unitLabel} are drawn
          at that limit.
        </Note>
      )}
    </>
  );
});
