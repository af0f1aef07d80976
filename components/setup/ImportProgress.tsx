import type { ReactElement } from 'react';
import { Message } from '@/components/common/Message';
import { Meter } from '@/components/common/Meter';
import { Note } from '@/components/common/Txt';
import { plural } from '@/lib/format/numbers';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';

interface ImportProgressProps {
  storeName: string;
  share: number;
  samples: number;
}

export function ImportProgress({ storeName, share, samples }: ImportProgressProps): ReactElement {
  return (
    <Message
      icon="download-outline"
      title={`Importing your last ${HISTORY_DAYS} days`}
      text={`Reading glucose from ${storeName}. It stays on this phone.`}
    >
      <Meter share={share} label="Import progress" />
      <Note centred>{share < 1 ? `${plural(samples, 'reading')} so far` : 'Working out your patterns…'}</Note>
    </Message>
  );
}
