import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { useFormats } from '@/components/common/formats';
import { Column, Divider, FILL, Row } from '@/components/common/layout';
import { FactRow } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { outOf, plural } from '@/lib/format/numbers';
import { MATCH_NOUNS } from '@/lib/glucose/forecast/matching';
import type { ShownForecast, WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { WINDOW_WORDS } from '@/lib/glucose/windows';
import { useLook } from '@/lib/ui/look';
import { ForecastNotes, LowWarning, RiskBadge, WeatherIcon } from './marks';
import { leadOf, roughly, spikeText } from './wording';

export function ForecastSummary({
  status,
  forecast,
}: {
  status: WindowStatus;
  forecast: ShownForecast;
}): ReactElement {
  const formats = useFormats();
  const { cramped } = useLook();
  const { p25, p75, inRange } = leadOf(status)!;
  const { spikeDays, basisDays, window, dayType } = forecast;
  const outlook = status.outlook?.figures;
  return (
    <Card>
      <LowWarning status={status} />
      <Row>
        <Column gap="none" style={FILL}>
          <Note>{outlook ? 'Expected range from now' : 'Expected range'}</Note>
          <Figure
            value={formats.range(p25, p75)}
            suffix={formats.unitLabel}
            colour={status.nearLow ? 'inkMuted' : 'ink'}
          />
        </Column>
        {!cramped && <WeatherIcon status={status} size={52} />}
      </Row>
      <Row wrap="spaced">
        <RiskBadge status={status} />
        <Txt>{inRange}</Txt>
      </Row>
      <ForecastNotes status={status} />
      <Divider />
      {outlook && <FactRow name="Spike chance from now" value={roughly(outlook.spikeChance)} />}
      <FactRow name={spikeText(formats)} value={outOf(spikeDays, basisDays, WINDOW_WORDS[window].counted)} />
      <FactRow name="Based on" value={plural(basisDays, MATCH_NOUNS[dayType])} />
      {dayType === 'all' && <Note>No earlier day was of this type, so all your usable days stand in.</Note>}
    </Card>
  );
}
