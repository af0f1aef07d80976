import { useMemo } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import { toMinutes } from '@/lib/format/times';
import { plotOver, type GlucosePlot } from '@/lib/glucose/forecast/band';
import { calendarSpan, midnightOf, wallTimeAt, type WallTime } from '@/lib/glucose/calendar';
import { MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import { currentOutlook, type Outlook } from '@/lib/glucose/forecast/outlook';
import { latestOf, type LatestReading } from '@/lib/glucose/readings/latest';
import type { DayReport } from '@/lib/glucose/forecast/report';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { livedSpan } from '@/lib/glucose/windows';
import { windowStatusesOn, type WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { useAppState } from './store';
import { useSettings } from './useSettings';
import { useSnapshot } from './useSnapshot';

export interface TodayView {
  today: DayNumber;
  range: TargetRange;
  /** Set while there are too few usable days for a forecast. */
  learnedDays: number | null;
  /** The newest usable day, when it is over a week old. */
  staleSince: DayNumber | null;
  report: DayReport | null;
  /** The minute of the day at which the report is due, until then. */
  reportDueAt: number | null;
  windows: WindowStatus[];
  runningNight: WindowStatus | null;
  latest: LatestReading | null;
  score: { value: number; until: WallTime } | null;
  plot: GlucosePlot;
}

export function useOutlook(): Outlook {
  const { history, lately } = useSnapshot();
  const now = useAppState((state) => state.now);
  return useMemo(() => currentOutlook(history, lately, now), [history, lately, now]);
}

export function useToday(): TodayView {
  const { today, history, forecasts, reports, scores, lately } = useSnapshot();
  const now = useAppState((state) => state.now);
  const reportMinute = useSettings((settings) => toMinutes(settings.reportTime));
  const time = wallTimeAt(now);
  const usable = history.usableBefore(today);
  const newestUsable = usable[usable.length - 1];
  const learning = usable.length < MIN_USABLE_DAYS;
  const night = windowStatusesOn(history, forecasts, today - 1, time).find(({ phase }) => phase === 'now');
  // Until wake time, and with no band to show, the day from midnight holds more than the day from waking.
  const fromMidnight = learning || night !== undefined;
  const plot = useMemo(
    () => plotOver(history, fromMidnight ? calendarSpan(today) : livedSpan(today, history.rules)),
    [history, today, fromMidnight],
  );
  const latest = latestOf(lately.newest, history.rules, now);
  const score = scores.find(({ date }) => date === today)?.score ?? null;
  return {
    today,
    range: history.rules,
    learnedDays: learning ? usable.length : null,
    staleSince: !learning && today - newestUsable > 7 ? newestUsable : null,
    report: reports[0] ?? null,
    reportDueAt: time < midnightOf(today) + reportMinute ? reportMinute : null,
    windows: windowStatusesOn(history, forecasts, today, time),
    runningNight: night?.forecast ? night : null,
    latest,
    score: score === null || !latest ? null : { value: score, until: latest.time },
    plot,
  };
}
