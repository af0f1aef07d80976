import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Row } from '@/components/common/layout';
import { Heading, Note } from '@/components/common/Txt';
import type { GlucosePlot } from '@/lib/glucose/forecast/band';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { GlucoseChart } from './GlucoseChart';

interface ChartCardProps {
  title: string;
  plot: GlucosePlot;
  range: TargetRange;
  children?: ReactNode;
}

/** Left out when there is nothing to draw. */
export function ChartCard({ title, plot, range, children }: ChartCardProps): ReactElement | null {
  const { unitLabel } = useFormats();
  if (plot.band.length === 0 && plot.actual.length === 0) return null;
  return (
    <Card>
      <Row wrap spread style={{ rowGap: 0 }}>
        <Heading style={{ flexShrink: 1 }}>{title}</Heading>
        <Note>{unitLabel}</Note>
      </Row>
      <GlucoseChart plot={plot} range={range} />
      {children}
    </Card>
  );
}
