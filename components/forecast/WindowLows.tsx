import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { FactRow } from '@/components/common/rows';
import { TitleLine } from '@/components/common/Titled';
import { formatDate, type DayNumber } from '@/lib/format/dates';
import { outOf } from '@/lib/format/numbers';
import { formatDuration } from '@/lib/format/times';
import type { LowPattern } from '@/lib/glucose/forecast/lowPattern';
import type { ShownForecast } from '@/lib/glucose/forecast/windowStatus';
import { SERIOUS_LOW_MGDL } from '@/lib/glucose/readings/lows';
import { WINDOW_WORDS } from '@/lib/glucose/windows';

function PatternRows({ count, serious, usualMinutes, cluster, spread }: LowPattern): ReactElement {
  const formats = useFormats();
  const times = spread.start === spread.end ? formats.time(spread.start) : `Varies, ${formats.span(spread)}`;
  return (
    <>
      <FactRow name={count === 1 ? 'Time' : 'Usual time'} value={cluster ? formats.span(cluster) : times} />
      <FactRow name={count === 1 ? 'Length' : 'Usual length'} value={formatDuration(usualMinutes)} />
      <FactRow
        name={`Serious (under ${formats.glucose(SERIOUS_LOW_MGDL)})`}
        value={outOf(serious, count, 'low')}
      />
    </>
  );
}

export function WindowLows({
  forecast,
  latest,
}: {
  forecast: ShownForecast;
  latest: DayNumber | null;
}): ReactElement {
  const { lowDays, basisDays, window, lowPattern } = forecast;
  const { counted } = WINDOW_WORDS[window];
  return (
    <Card>
      <TitleLine title={`Lows on ${counted}s like this`} />
      <FactRow name="Had a low" value={outOf(lowDays, basisDays, counted)} />
      {lowPattern && <PatternRows {...lowPattern} />}
      {latest !== null && <FactRow name={`Latest, on any ${counted}`} value={formatDate(latest, 'medium')} />}
    </Card>
  );
}
