import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { InsightEvidence } from '@/components/insights/InsightEvidence';
import { goBack, SubPage } from '@/components/shell/SubPage';
import { dismissInsight, togglePin } from '@/lib/state/recordActions';
import { useInsights } from '@/lib/state/useInsights';

export default function InsightDetail(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clear, chance } = useInsights();
  const insight = [...clear, ...chance].find((candidate) => candidate.id === id);
  return (
    <SubPage>
      {insight ? (
        <>
          <InsightEvidence insight={insight} />
          <PillButton
            kind="outlined"
            icon={insight.pinned ? 'bookmark' : 'bookmark-outline'}
            label={insight.pinned ? 'Unpin' : 'Pin'}
            onPress={() => togglePin(insight)}
          />
          <PillButton
            kind="outlined"
            icon="close"
            label="Dismiss"
            onPress={() => {
              goBack();
              void dismissInsight(insight);
            }}
          />
        </>
      ) : (
        <Message
          icon="bulb-outline"
          title="This insight has ended"
          text="The pattern no longer holds, or you dismissed it."
        />
      )}
    </SubPage>
  );
}
