import type { ReactElement } from 'react';
import { Pending, SubPage } from '@/components/shell/SubPage';
import { SourceList } from '@/components/sources/SourceList';
import { preferSource } from '@/lib/state/settingsActions';
import { useDataSummary } from '@/lib/state/useDataSummary';
import { useSettings } from '@/lib/state/useSettings';

export default function Sources(): ReactElement {
  const { value: totals, failed } = useDataSummary();
  const preferred = useSettings((settings) => settings.preferredSource);
  return (
    <SubPage>
      {totals ? (
        <SourceList sources={totals.sources} preferred={preferred} onPrefer={preferSource} />
      ) : (
        <Pending failed={failed} />
      )}
    </SubPage>
  );
}
