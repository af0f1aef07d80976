import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Column } from '@/components/common/layout';
import { Overline } from '@/components/common/Txt';
import { ProblemBanner } from '@/components/health/problems';
import { PastDayRow } from '@/components/score/PastDayRow';
import { ScoreCard } from '@/components/score/ScoreCard';
import { TrendCard } from '@/components/score/TrendCard';
import { PageFrame, usePageStyles } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { refresh } from '@/lib/state/syncActions';
import { useSyncProblem } from '@/lib/state/useProblems';
import { useScores } from '@/lib/state/useScores';
import { useNewestTime } from '@/lib/state/useSnapshot';
import { GAP } from '@/lib/ui/tokens';

export default function Score(): ReactElement {
  const { today, context, trend, pastDays, loadEarlier } = useScores();
  const header = (
    <Column gap="medium">
      <PageTitle title="Score" />
      <ProblemBanner {...useSyncProblem()} />
      <ScoreCard context={context} until={useNewestTime()} />
      <TrendCard trend={trend} />
      {pastDays.length > 0 && <Overline style={{ marginTop: GAP.tight }}>Past days</Overline>}
    </Column>
  );
  return (
    <PageFrame>
      <FlatList
        data={pastDays}
        keyExtractor={({ date }) => String(date)}
        renderItem={({ item }) => <PastDayRow day={item} today={today} />}
        ListHeaderComponent={header}
        contentContainerStyle={[usePageStyles().content, { gap: GAP.small }]}
        refreshControl={usePullToSync(refresh)}
        initialNumToRender={4}
        windowSize={5}
        onEndReached={loadEarlier}
      />
    </PageFrame>
  );
}
