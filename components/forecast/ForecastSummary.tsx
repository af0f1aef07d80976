import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { useFormats } from '@/components/common/formats';
import { Column, Divider, FILL, Row } from '@/components/common/layout';
import { FactRow } from '@/components/common/rows';
import { Note, Txt } from '@/components/common/Txt';
import { formatPercent } from '@/lib/format/numbers';
import { capitalise } from '@/lib/format/words';
import type { Span } from '@/lib/glucose/calendar';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import type { ShownForecast } from '@/lib/glucose/forecast/windowStatus';
import { useLook } from '@/lib/ui/look';
import { RiskBadge, WeatherIcon } from './marks';
import { basisText } from './wording';

export function ForecastSummary({ forecast, span }: { forecast: ShownForecast; span: Span }): ReactElement {
  const formats = useFormats();
  const { cramped } = useLook();
  const facts = [
    { value: formatPercent(forecast.tirEstimate), name: 'time in range' },
    {
      value: `${forecast.spikeDays} of ${forecast.basisDays}`,
      name: `days over ${formats.glucose(SPIKE_MGDL)}`,
    },
    { value: `${forecast.lowDays} of ${forecast.basisDays}`, name: 'days with a low' },
  ];
  return (
    <Card>
      <Row>
        <Column gap="none" style={FILL}>
          <Note>{formats.span(span)} · expected range</Note>
          <Figure value={formats.range(forecast.p25, forecast.p75)} suffix={formats.unitLabel} />
        </Column>
        {!cramped && <WeatherIcon forecast={forecast} size={52} />}
      </Row>
      <Row wrap>
        <RiskBadge forecast={forecast} />
        {forecast.early && <Badge tone="plain" text={basisText(forecast)} />}
      </Row>
      <Note>
        On days like this, half of your readings fell in this range, a quarter below it and a quarter above.
      </Note>
      <Divider />
      {cramped ? (
        facts.map(({ name, value }) => <FactRow key={name} name={capitalise(name)} value={value} />)
      ) : (
        <Row gap="tight" style={{ alignItems: 'flex-start' }}>
          {facts.map(({ name, value }) => (
            <Column key={name} accessible gap="none" style={FILL}>
              <Txt size="lead" bold centred>
                {value}
              </Txt>
              <Note centred>{name}</Note>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
