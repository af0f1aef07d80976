import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useFormats } from '@/components/common/formats';
import { Note, Overline, Txt } from '@/components/common/Txt';
import type { CurrentOutlook } from '@/lib/glucose/forecast/outlook';
import { GAP } from '@/lib/ui/tokens';
import { outlookText, spikeChanceText } from './wording';

export function OutlookCard({
  outlook,
  detailed,
}: {
  outlook: CurrentOutlook;
  detailed?: boolean;
}): ReactElement {
  const formats = useFormats();
  const { start, figures } = outlookText(outlook, formats);
  return (
    <Card fill="accentWash" style={{ gap: GAP.tight }}>
      <Overline colour="accentInk">Outlook to {formats.time(outlook.until)}</Overline>
      <Txt>
        {start}
        {'\n'}
        <Txt bold>{figures}</Txt>
      </Txt>
      {detailed && <Txt>{spikeChanceText(outlook, formats)}</Txt>}
      <Note>
        {detailed
          ? `It takes these hours on ${outlook.basisDays} of your past days, and moves each to start where you are now. Those days include all your usual care, so it says nothing of what would happen without it.`
          : 'From your past days, with all the usual care you took on them.'}
      </Note>
    </Card>
  );
}
