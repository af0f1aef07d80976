import type { ReactElement } from 'react';
import { TrackRecordCards } from '@/components/forecast/TrackRecordCards';
import { SubPage } from '@/components/shell/SubPage';
import { useTrackRecord } from '@/lib/state/useWindows';

export default function TrackRecordPage(): ReactElement {
  return (
    <SubPage>
      <TrackRecordCards record={useTrackRecord()} />
    </SubPage>
  );
}
