import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/buttons';
import { Section } from '@/components/common/Section';
import { Note } from '@/components/common/Txt';
import { ForecastStrip } from '@/components/forecast/ForecastStrip';
import { OutlookCard } from '@/components/forecast/OutlookCard';
import { WindowRow } from '@/components/forecast/WindowRow';
import { ProblemBanner } from '@/components/health/problems';
import { InsightCard } from '@/components/insights/InsightCard';
import { QuestionsCard } from '@/components/questions/QuestionsCard';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { FeedNotices } from '@/components/sources/FeedNotices';
import { LearningCard } from '@/components/today/LearningCard';
import { NowCards } from '@/components/today/NowCards';
import { ReportCard } from '@/components/today/ReportCard';
import { formatDate, formatPastDate } from '@/lib/format/dates';
import { dismissInsight, togglePin } from '@/lib/state/recordActions';
import { useAppState } from '@/lib/state/store';
import { refresh } from '@/lib/state/syncActions';
import { useInsights } from '@/lib/state/useInsights';
import { remedies, useFeedProblem, useSyncProblem } from '@/lib/state/useProblems';
import { useQuestions } from '@/lib/state/useQuestions';
import { useSnapshot } from '@/lib/state/useSnapshot';
import { useOutlook, useToday } from '@/lib/state/useToday';

const MOST_INSIGHTS = 3;

function SyncButton(): ReactElement {
  const syncing = useAppState((state) => state.syncing);
  return (
    <IconButton
      icon="sync-outline"
      label={syncing ? 'Syncing' : 'Sync now'}
      busy={syncing}
      onPress={() => refresh()}
    />
  );
}

function Banners(): ReactElement {
  const feedProblem = useFeedProblem();
  const { notices, sourceNames } = useSnapshot();
  return (
    <>
      <ProblemBanner {...useSyncProblem()} />
      <ProblemBanner {...remedies} problem={feedProblem === 'delayed' ? null : feedProblem} />
      <FeedNotices notices={notices} sourceNames={sourceNames} />
    </>
  );
}

export default function Today(): ReactElement {
  const view = useToday();
  const outlook = useOutlook();
  const { insights } = useInsights();
  const { days } = useQuestions();
  // Everyday for Dexcom users, so it stands by the reading and not at the top.
  const delayed = useFeedProblem() === 'delayed';
  const { today, learnedDays, staleSince } = view;
  return (
    <Page aboveTabs refreshControl={usePullToSync(refresh)}>
      <PageTitle title="Today" subtitle={formatDate(today, 'long')}>
        <SyncButton />
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
      </PageTitle>
      <Banners />
      {staleSince !== null && (
        <Banner
          tone="plain"
          icon="calendar-outline"
          title="This forecast rests on older days"
          text={`Your last full day of readings was ${formatPastDate(staleSince, today)}.`}
        />
      )}
      {view.runningNight && <WindowRow status={view.runningNight} />}
      {outlook && view.runningNight && <OutlookCard outlook={outlook} />}
      {learnedDays !== null && <LearningCard days={learnedDays} />}
      <ReportCard report={view.report} dueAt={view.reportDueAt} />
      {learnedDays === null && <ForecastStrip windows={view.windows} />}
      {outlook && !view.runningNight && <OutlookCard outlook={outlook} />}
      <NowCards latest={view.latest} score={view.score} onOpenScore={() => router.navigate('/score')} />
      {delayed && <ProblemBanner {...remedies} problem="delayed" />}
      <ChartCard title="The shape of your day" plot={view.plot} range={view.range} />
      {insights.length > 0 && (
        <Section title="Insights">
          {insights.slice(0, MOST_INSIGHTS).map((insight) => (
            <InsightCard
              key={insight.id}
              insight={insight}
              onTogglePin={togglePin}
              onDismiss={dismissInsight}
            />
          ))}
        </Section>
      )}
      <QuestionsCard day={days[0]} onPress={() => router.push('/questions')} />
      <Note centred>Not for treatment decisions. Use your CGM’s own app for those.</Note>
    </Page>
  );
}
