import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Heading, Txt } from '@/components/common/Txt';

export function Notice({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Card>
      <Heading>This is not a medical device</Heading>
      <Txt>
        It describes your past readings. It does not diagnose, give medical advice or recommend insulin doses,
        and it sounds no alarms. For treatment decisions, use your CGM’s own app and your care team.
      </Txt>
      {children}
    </Card>
  );
}
