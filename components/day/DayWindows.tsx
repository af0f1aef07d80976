import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { SHRINK } from '@/components/common/layout';
import { TitleLine } from '@/components/common/Titled';
import { Note, Txt } from '@/components/common/Txt';
import { WindowRow } from '@/components/forecast/WindowRow';
import { formatPercent } from '@/lib/format/numbers';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';

const PENDING = { now: 'under way', ahead: 'to come', awaited: '–', passed: '–' };

function InRange({ phase, forecast, outcome }: WindowStatus): ReactElement {
  if (phase === 'asleep') return <Note>Asleep</Note>;
  return (
    <Note style={SHRINK}>
      {forecast ? formatPercent(forecast.tirEstimate) : 'No forecast'} →{' '}
      {outcome ? <Txt bold>{formatPercent(outcome.tir)}</Txt> : PENDING[phase]}
    </Note>
  );
}

export function DayWindows({ windows }: { windows: WindowStatus[] }): ReactElement {
  return (
    <Card style={{ gap: 0 }}>
      <TitleLine title="Parts of the day" note="Forecast → actual, in range" />
      {windows.map((status) => (
        <WindowRow key={status.window} status={status}>
          <InRange {...status} />
        </WindowRow>
      ))}
    </Card>
  );
}
