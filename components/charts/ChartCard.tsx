import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ColourKey, type KeyItem } from '@/components/common/ColourKey';
import { useFormats } from '@/components/common/formats';
import { TitleLine } from '@/components/common/Titled';
import { Note } from '@/components/common/Txt';
import { DISPLAY_LIMITS, isOffScale } from '@/lib/format/glucose';
import type { WallTime } from '@/lib/glucose/calendar';
import type { GlucosePlot } from '@/lib/glucose/plot';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { GlucoseChart } from './GlucoseChart';
import { valuesIn } from './scales';

interface ChartCardProps {
  /** Left out, it names what the plot holds. */
  title?: string;
  plot: GlucosePlot;
  range: TargetRange;
  now?: WallTime;
  children?: ReactNode;
}

const BAND_LEGEND: KeyItem[] = [
  { label: 'Typical day', colour: 'accent', line: true },
  { label: 'Half of days', colour: 'bandInner' },
  { label: 'Most days', colour: 'bandOuter' },
];

const ACTUAL_LEGEND: KeyItem[] = [{ label: 'Your readings', colour: 'ink', line: true }];

function titleOf({ band, actual }: GlucosePlot): string {
  if (band.length === 0) return 'Your readings';
  return actual.length === 0 ? 'On days like this' : 'Forecast and actual';
}

/** Left out when there is nothing to draw. */
export function ChartCard({
  plot,
  title = titleOf(plot),
  range,
  now = NaN,
  children,
}: ChartCardProps): ReactElement | null {
  const formats = useFormats();
  const { span, band, actual } = plot;
  if (band.length === 0 && actual.length === 0) return null;
  return (
    <Card>
      <TitleLine title={title} note={formats.unitLabel} />
      <GlucoseChart plot={plot} range={range} now={now >= span.start && now < span.end ? now : null} />
      <ColourKey
        items={[
          ...(actual.length > 0 ? ACTUAL_LEGEND : []),
          ...(band.length > 0 ? BAND_LEGEND : []),
          { label: 'Target range', colour: 'target' },
        ]}
      />
      {valuesIn(plot).some(isOffScale) && (
        <Note>
          Values beyond {formats.range(DISPLAY_LIMITS.min, DISPLAY_LIMITS.max)} {formats.unitLabel} are drawn
          at that limit.
        </Note>
      )}
      {children}
    </Card>
  );
}
