import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Txt } from '@/components/common/Txt';
import type { ShownForecast } from '@/lib/glucose/forecast/windowStatus';
import { WEATHER } from './weather';
import { lowsText, riskText } from './wording';

interface MarkProps {
  forecast: ShownForecast;
}

export function WeatherIcon({ forecast, size = 36 }: MarkProps & { size?: number }): ReactElement {
  const { icon, colour } = WEATHER[forecast.spikeRisk];
  return <Icon name={icon} colour={colour} size={size} />;
}

export function RiskBadge({ forecast }: MarkProps): ReactElement {
  return <Badge tone={WEATHER[forecast.spikeRisk].tone} text={riskText(forecast)} />;
}

/** Without it, a night spent low would simply be sunny. */
export function LowsMarker({ forecast }: MarkProps): ReactElement | null {
  if (!forecast.lowsMarker) return null;
  return (
    <Txt size="small" bold colour="alertInk">
      {lowsText(forecast)}
    </Txt>
  );
}
