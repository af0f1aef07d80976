import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/buttons';
import { ListCard } from '@/components/common/Card';
import { HowThisWorks } from '@/components/common/Disclosure';
import { useFormats } from '@/components/common/formats';
import { Later } from '@/components/common/Later';
import { Column } from '@/components/common/layout';
import { LinkRow } from '@/components/common/rows';
import { Titled } from '@/components/common/Titled';
import { Note } from '@/components/common/Txt';
import { ForecastList } from '@/components/forecast/ForecastList';
import { LowWarning } from '@/components/forecast/marks';
import { forecastMethod } from '@/components/forecast/method';
import { ProblemBanner } from '@/components/health/problems';
import { InsightCard } from '@/components/insights/InsightCard';
import { QuestionsCard } from '@/components/questions/QuestionsCard';
import { openDay } from '@/components/shell/links';
import { Page } from '@/components/shell/Page';
import { PageTitle } from '@/components/shell/PageTitle';
import { TITLES } from '@/components/shell/titles';
import { usePullToSync } from '@/components/shell/usePullToSync';
import { FeedNotices } from '@/components/sources/FeedNotices';
import { LearningCard } from '@/components/today/LearningCard';
import { NowCards } from '@/components/today/NowCards';
import { NoReport, ReportCard } from '@/components/today/ReportCard';
import { formatDate, formatPastDate } from '@/lib/format/dates';
import { dismissInsight, togglePin } from '@/lib/state/recordActions';
import { useAppState } from '@/lib/state/store';
import { refresh } from '@/lib/state/syncActions';
import { useInsights } from '@/lib/state/useInsights';
import { remedies, useFeedProblem, useSyncProblem } from '@/lib/state/useProblems';
import { useQuestions } from '@/lib/state/useQuestions';
import { useSnapshot, useWallTime } from '@/lib/state/useSnapshot';
import { useToday, useTodayPlot } from '@/lib/state/useToday';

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

/** The first screenful. */
function AtAGlance(): ReactElement {
  const view = useToday();
  const { today, learnedDays, olderBasis, report, reportDueAt, windows, lastNight } = view;
  const current = windows.find(({ phase }) => phase === 'now') ?? lastNight;
  return (
    <Column gap="snug">
      <PageTitle title="Today" subtitle={formatDate(today, 'long')}>
        <SyncButton />
        <IconButton
          icon="settings-outline"
          label={TITLES.settings}
          onPress={() => router.push('/settings')}
        />
      </PageTitle>
      <Banners />
      {olderBasis && (
        <Banner
          tint="plain"
          icon="calendar-outline"
          title="This forecast rests on older days"
          text={`${olderBasis.days} of your last ${olderBasis.of} full days were on or before ${formatPastDate(olderBasis.upTo, today)}.`}
        />
      )}
      {report && <ReportCard report={report} folded={view.reportFolded} />}
      {!report && reportDueAt !== null && <NoReport dueAt={reportDueAt} />}
      <NowCards {...view} onOpenScore={() => router.navigate('/score')} />
      {learnedDays !== null && <LowWarning status={current} />}
      {learnedDays !== null && <LearningCard days={learnedDays} />}
      {learnedDays === null && windows.length > 0 && <ForecastList {...view} />}
    </Column>
  );
}

function FurtherDown(): ReactElement {
  const { clear } = useInsights();
  const { days } = useQuestions();
  return (
    <>
      <Note centred>Not for treatment decisions: use your CGM’s app.</Note>
      {/* Everyday for Dexcom users, so it does not stand at the top. */}
      {useFeedProblem() === 'delayed' && <ProblemBanner {...remedies} problem="delayed" />}
      <ChartCard title="Last night and today" {...useTodayPlot()} now={useWallTime()} />
      <ListCard>
        <LinkRow icon="calendar-outline" label="Yesterday" onPress={() => openDay(days[1].date)} />
        <LinkRow icon="ribbon-outline" label={TITLES.record} onPress={() => router.push('/record')} />
      </ListCard>
      {clear.length > 0 && (
        <Titled title="Insights">
          {clear.slice(0, MOST_INSIGHTS).map((insight) => (
            <InsightCard
              key={insight.id}
              insight={insight}
              onTogglePin={togglePin}
              onDismiss={dismissInsight}
            />
          ))}
        </Titled>
      )}
      <QuestionsCard day={days[0]} onPress={() => router.push('/questions')} />
      <HowThisWorks paragraphs={forecastMethod(useFormats())} />
    </>
  );
}

export default function Today(): ReactElement {
  return (
    <Page aboveTabs refreshControl={usePullToSync(refresh)}>
      <AtAGlance />
      <Later>
        <FurtherDown />
      </Later>
    </Page>
  );
}
