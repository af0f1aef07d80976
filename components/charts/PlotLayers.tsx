import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Line, Path, Rect } from 'react-native-svg';
import { useFormats } from '@/components/common/formats';
import { Later } from '@/components/common/Later';
import { Note } from '@/components/common/Txt';
import type { GlucosePlot } from '@/lib/glucose/plot';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { useLook } from '@/lib/ui/look';
import { GAP, TYPE_SCALE } from '@/lib/ui/tokens';
import { BandLayer } from './BandLayer';
import { hourTicks, roundLevels, spacedOut, type Frame } from './scales';

interface LayerProps {
  plot: GlucosePlot;
  range: TargetRange;
  frame: Frame;
}

export const AXIS_WIDTH = 36;

function Bands({ plot, frame: { x, extent, height } }: LayerProps): ReactElement[] {
  const { palette } = useLook();
  return plot.band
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
    });
}

/** The readings, drawn once in each colour and cut at the limits. */
function Trace({ plot, range, frame: { x, y, width, height } }: LayerProps): ReactElement {
  const { palette } = useLook();
  const id = useId();
  // Carried slots would draw a 15-minute sensor as stairs. A run that is one slot long shows as a dot.
  const path = plot.actual
    .map((run) => run.filter(({ measured }, i) => measured || i === 0 || i === run.length - 1))
    .map((run) =>
      run.map(({ time, value }) => `${x(time + SLOT_MINUTES / 2).toFixed(1)} ${y(value).toFixed(1)}`),
    )
    .map((points) => `M${points.join('L')}h0.01`)
    .join('');
  const edges = [0, y(range.highMgdl), y(range.lowMgdl), height];
  const colours = [palette.highLine, palette.ink, palette.lowLine];
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <Defs>
        {colours.map((colour, i) => (
          <ClipPath key={colour} id={`${id}${i}`}>
            <Rect x={0} y={edges[i]} width={width} height={edges[i + 1] - edges[i]} />
          </ClipPath>
        ))}
      </Defs>
      {colours.map((colour, i) => (
        <Path
          key={colour}
          d={path}
          clipPath={`url(#${id}${i})`}
          fill="none"
          stroke={colour}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

function Axes({ plot, range, frame: { x, y, width, height, extent } }: LayerProps): ReactElement {
  const { palette, scale } = useLook();
  const formats = useFormats();
  const lineHeight = TYPE_SCALE.small[1] * scale;
  const tickWidth = 46 * scale;
  // The last label may reach into the card's padding.
  const tickLeft = (time: number): number => Math.min(width + GAP.large - tickWidth, x(time) - tickWidth / 2);
  const limits = [range.lowMgdl, range.highMgdl].map((mgdl) => ({
    mgdl,
    label: String(Number(formats.glucose(mgdl))),
  }));
  const levels = spacedOut(
    [...limits, ...roundLevels(formats.unit, range, extent)],
    ({ mgdl }) => y(mgdl),
    lineHeight * 0.85,
  );
  return (
    <>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        {levels.map(({ mgdl }) => (
          <Line
            key={mgdl}
            x1={0}
            x2={width}
            y1={y(mgdl)}
            y2={y(mgdl)}
            stroke={palette.outline}
            strokeOpacity={0.5}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
      {levels.map(({ mgdl, label }) => (
        <Note
          key={mgdl}
          style={{ position: 'absolute', left: -AXIS_WIDTH * scale, top: y(mgdl) - lineHeight / 2 }}
        >
          {label}
        </Note>
      ))}
      {spacedOut(hourTicks(plot.span, width / tickWidth), tickLeft, tickWidth).map((time) => (
        <Note
          key={time}
          centred
          style={{ position: 'absolute', top: height + GAP.tight, left: tickLeft(time), width: tickWidth }}
        >
          {formats.time(time)}
        </Note>
      ))}
    </>
  );
}

/** All of a chart that stays as it is while a finger moves over it. */
export const PlotLayers = memo(function PlotLayers(props: LayerProps): ReactElement {
  const { plot, range, frame } = props;
  const top = frame.y(range.highMgdl);
  const target = { top, height: frame.y(range.lowMgdl) - top, width: frame.width };
  return (
    <>
      <View style={{ position: 'absolute', backgroundColor: useLook().palette.target, ...target }} />
      <Later>
        <Bands {...props} />
      </Later>
      <Axes {...props} />
      {plot.actual.length > 0 && <Trace {...props} />}
    </>
  );
});
