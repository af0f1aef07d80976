import type { ReactElement } from 'react';
import { Disclosure } from '@/components/common/Disclosure';
import { ProblemBanner } from '@/components/health/problems';
import { HiddenInsights } from '@/components/insights/HiddenInsights';
import { InsightCard } from '@/components/insights/InsightCard';
import { NoInsights } from '@/components/insights/NoInsights';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { dismissInsight, restoreInsights, togglePin } from '@/lib/state/recordActions';
import { refresh } from '@/lib/state/syncActions';
import { useInsights } from '@/lib/state/useInsights';
import { useSyncProblem } from '@/lib/state/useProblems';

export default function Insights(): ReactElement {
  const { clear, chance, hidden, usableDays } = useInsights();
  const [clearCards, chanceCards] = [clear, chance].map((insights) =>
    insights.map((insight) => (
      <InsightCard key={insight.id} insight={insight} onTogglePin={togglePin} onDismiss={dismissInsight} />
    )),
  );
  return (
    <Page aboveTabs refreshControl={usePullToSync(refresh)}>
      <PageTitle title="Insights" />
      <ProblemBanner {...useSyncProblem()} />
      {clear.length === 0 && hidden.count === 0 && <NoInsights usableDays={usableDays} />}
      {clearCards}
      {chance.length > 0 && (
        <Disclosure label={`${chance.length} that could be chance`}>{chanceCards}</Disclosure>
      )}
      {hidden.count > 0 && (
        <HiddenInsights count={hidden.count} onRestore={() => restoreInsights(hidden.dismissedIds)} />
      )}
    </Page>
  );
}
