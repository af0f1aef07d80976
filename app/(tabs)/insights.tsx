import type { ReactElement } from 'react';
import { ProblemBanner } from '@/components/health/problems';
import { InsightCard } from '@/components/insights/InsightCard';
import { NoInsights } from '@/components/insights/NoInsights';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { dismissInsight, togglePin } from '@/lib/state/recordActions';
import { refresh } from '@/lib/state/syncActions';
import { useInsights } from '@/lib/state/useInsights';
import { useSyncProblem } from '@/lib/state/useProblems';

export default function Insights(): ReactElement {
  const { insights, usableDays } = useInsights();
  return (
    <Page aboveTabs refreshControl={usePullToSync(refresh)}>
      <PageTitle title="Insights" />
      <ProblemBanner {...useSyncProblem()} />
      {insights.length === 0 && <NoInsights usableDays={usableDays} />}
      {insights.map((insight) => (
        <InsightCard key={insight.id} insight={insight} onTogglePin={togglePin} onDismiss={dismissInsight} />
      ))}
    </Page>
  );
}
