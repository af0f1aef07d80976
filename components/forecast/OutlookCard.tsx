import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Note, Overline, Txt } from '@/components/common/Txt';
import type { Outlook } from '@/lib/glucose/forecast/outlook';
import { GAP } from '@/lib/ui/tokens';
import { outlookText, spikeChanceText } from './wording';

export function OutlookCard({
  outlook,
  detailed,
}: {
  outlook: Outlook;
  detailed?: boolean;
}): ReactElement | null {
  const formats = useFormats();
  const { figures, reading } = outlook;
  if (!figures || !reading) return null;
  return (
    <Card fill="accentWash" style={{ gap: GAP.tight }}>
      <Overline colour="accentInk">Outlook</Overline>
      <Txt>
        From your {formats.time(reading.time)} reading of {formats.glucose(reading.mgdl)}:{'\n'}
        <Txt bold>{outlookText(figures, formats)}</Txt>
      </Txt>
      {detailed && <Txt>{spikeChanceText(figures, formats)}</Txt>}
      <Note>
        {detailed
          ? `It takes these hours on ${figures.basisDays} of your past days, and moves each to start where you are now. Those days include all your usual care, so it says nothing of what would happen without it.`
          : 'From your past days, with all the usual care you took on them.'}
      </Note>
    </Card>
  );
}
