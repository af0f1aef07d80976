import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { REMEDY_LABELS } from '@/components/health/wording';
import { openSources } from '@/components/shell/links';
import type { FeedNotice } from '@/lib/glucose/readings/notices';
import { noticeText } from './wording';

interface FeedNoticesProps {
  notices: FeedNotice[];
  sourceNames: ReadonlyMap<string, string>;
}

export function FeedNotices({ notices, sourceNames }: FeedNoticesProps): ReactElement[] {
  return notices.map(({ kind, sources }) => (
    <Banner
      key={kind}
      tint="warn"
      icon="alert-circle-outline"
      {...noticeText(
        kind,
        sources.map((id) => sourceNames.get(id) ?? id),
      )}
      actions={[
        { label: kind === 'disagree' ? 'Choose a source' : REMEDY_LABELS.sources, onPress: openSources },
      ]}
    />
  ));
}
