import type { ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { Flag } from '@/components/common/Flag';
import { useFormats } from '@/components/common/formats';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Txt';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { weatherOf } from './weather';
import { lowsMarkerText, lowsText, lowWarning, outlookNote, riskText, EARLY_ESTIMATE } from './wording';

interface MarkProps {
  status: WindowStatus;
}

export function WeatherIcon({ status, size }: MarkProps & { size: number }): ReactElement {
  const { icon, colour } = weatherOf(status);
  return <Icon name={icon} colour={colour} size={size} />;
}

export function RiskBadge({ status }: MarkProps): ReactElement | null {
  return status.risk && <Badge tint={weatherOf(status).tint} text={riskText(status.risk)} />;
}

export function LowWarning({ status }: MarkProps): ReactElement | null {
  const warning = lowWarning(status, useFormats());
  return warning === null ? null : <Flag kind="low">{warning}</Flag>;
}

/** What follows a window's figures: its lows, then where the outlook starts from or why there is none. */
export function ForecastNotes({ status }: MarkProps): ReactElement {
  const formats = useFormats();
  const { forecast, phase, lows, nearLow } = status;
  const note = outlookNote(status, formats);
  return (
    <>
      {phase === 'now' && !nearLow && lows.length > 0 && <Flag kind="low">So far {lowsText(lows)}</Flag>}
      {forecast?.lowsMarker && <Flag kind="low">{lowsMarkerText(forecast, formats)}</Flag>}
      {note !== null && <Note>{note}</Note>}
      {forecast?.early && <Note>{EARLY_ESTIMATE}</Note>}
    </>
  );
}
