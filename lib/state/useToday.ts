import { useMemo } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import { toMinutes } from '@/lib/format/times';
import { midnightOf, wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import { plotOver } from '@/lib/glucose/forecast/band';
import { olderBasisOf } from '@/lib/glucose/forecast/forecast';
import { isReportDue, type DayReport } from '@/lib/glucose/forecast/report';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { GlucosePlot } from '@/lib/glucose/plot';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import { latestOf, type LatestReading } from '@/lib/glucose/readings/latest';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { WINDOWS, windowSpan } from '@/lib/glucose/windows';
import { reportOn } from '@/lib/storage/snapshot';
import { useAppState } from './store';
import { useSettings } from './useSettings';
import { useSnapshot } from './useSnapshot';
import { useWindows } from './useWindows';

export interface TodayView {
  today: DayNumber;
  range: TargetRange;
  /** Set while there are too few usable days for a forecast. */
  learnedDays: number | null;
  olderBasis: ReturnType<typeof olderBasisOf>;
  report: DayReport | null;
  reportDueAt: number | null;
  reportFolded: boolean;
  /** None while a fault keeps today's forecast from being worked out. */
  windows: WindowStatus[];
  /** The night that began yesterday. Until wake time it is still running. */
  lastNight: WindowStatus;
  latest: LatestReading | null;
  score: { value: number; until: WallTime } | null;
}

/** The minute of the day at which today's report is due, until then. */
export function useReportDueAt(): number | null {
  const reportTime = useSettings((settings) => settings.reportTime);
  return useAppState(({ now }) => (isReportDue(wallTimeAt(now), reportTime) ? null : toMinutes(reportTime)));
}

export function useToday(): TodayView {
  const snapshot = useSnapshot();
  const { today, history, scores, lately, progress } = snapshot;
  const now = useAppState((state) => state.now);
  const windows = useWindows(snapshot, today);
  const usableDays = history.usableBefore(today).length;
  const latest = latestOf(lately.newest, history.rules, now);
  const score = scores.find(({ date }) => date === today)?.score ?? null;
  return {
    today,
    range: history.rules,
    learnedDays: usableDays < MIN_USABLE_DAYS ? usableDays : null,
    olderBasis: olderBasisOf(history, today),
    report: reportOn(snapshot, today),
    reportDueAt: useReportDueAt(),
    reportFolded: wallTimeAt(now) >= windowSpan(today, 'dinner', history.rules).start,
    windows: progress.analysedOn === today ? windows : [],
    lastNight: useWindows(snapshot, today - 1)[WINDOWS.indexOf('overnight')],
    latest,
    score: score === null || !latest ? null : { value: score, until: latest.time },
  };
}

/** From the start of last night to the end of today. */
export function useTodayPlot(): { plot: GlucosePlot; range: TargetRange } {
  const { history, today } = useSnapshot();
  return useMemo(() => {
    const { start } = windowSpan(today - 1, 'overnight', history.rules);
    return { plot: plotOver(history, { start, end: midnightOf(today + 1) }), range: history.rules };
  }, [history, today]);
}
