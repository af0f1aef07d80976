import type { ReactElement } from 'react';
import { TappableCard } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Column, FILL, Row } from '@/components/common/layout';
import { Chevron } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { openWindow } from '@/components/shell/links';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { useLook } from '@/lib/ui/look';
import { LowsMarker, RiskBadge, WeatherIcon } from './marks';
import {
  basisText,
  eventsText,
  hoursText,
  inRangeText,
  noForecastText,
  spokenStatus,
  windowName,
} from './wording';

/** A window as a list row: its forecast and, once it has passed, what happened. */
export function WindowRow({ status }: { status: WindowStatus }): ReactElement {
  const formats = useFormats();
  const { cramped } = useLook();
  const { window, phase, forecast, outcome } = status;
  const events = outcome && eventsText(outcome, formats);
  return (
    <TappableCard label={spokenStatus(status, formats)} onPress={() => openWindow(status)}>
      <Row gap="medium">
        {forecast && !cramped && <WeatherIcon forecast={forecast} />}
        <Column gap="hair" style={FILL}>
          <Row wrap style={{ rowGap: 0 }}>
            <Txt bold>{windowName(window)}</Txt>
            {phase !== 'asleep' && <Note>{hoursText(status, formats)}</Note>}
          </Row>
          <Note>
            {forecast
              ? `Forecast ${formats.range(forecast.p25, forecast.p75)} · ${inRangeText(forecast.tirEstimate)}`
              : phase === 'asleep'
                ? noForecastText(status)
                : 'No forecast'}
          </Note>
          {outcome && (
            <Txt size="small" bold>
              Actual {formats.range(outcome.p25, outcome.p75)} · {inRangeText(outcome.tir)}
              {events ? `\n${events}` : ''}
            </Txt>
          )}
          {phase === 'passed' && !outcome && <Note>Too few readings to say how it went</Note>}
          {forecast && (
            <Row wrap style={{ marginTop: 2, rowGap: 0 }}>
              <RiskBadge forecast={forecast} />
              <LowsMarker forecast={forecast} />
              {forecast.early && <Note>{basisText(forecast)}</Note>}
            </Row>
          )}
        </Column>
        <Chevron />
      </Row>
    </TappableCard>
  );
}
