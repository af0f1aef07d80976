import { useCallback, useMemo } from 'react';
import { parseDateKey, type DayNumber } from '@/lib/format/dates';
import { calendarSpan } from '@/lib/glucose/calendar';
import { plotOver } from '@/lib/glucose/forecast/band';
import { latestLowDate } from '@/lib/glucose/forecast/lowPattern';
import type { DayReport } from '@/lib/glucose/forecast/report';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { answersOn, type Answers } from '@/lib/glucose/insights/questions';
import type { GlucosePlot } from '@/lib/glucose/plot';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { scoreContextOf, type ScoreContext } from '@/lib/glucose/review/scoreContext';
import { WINDOWS, windowSpan, type WindowName } from '@/lib/glucose/windows';
import type { Records } from '@/lib/storage/records';
import { loadDate, reportOn, servesDate, type DateRecords, type Snapshot } from '@/lib/storage/snapshot';
import { useSnapshot } from './useSnapshot';
import { useStored, type Stored } from './useStored';
import { useWindows } from './useWindows';

export interface DayView {
  range: TargetRange;
  context: ScoreContext;
  plot: GlucosePlot;
  windows: WindowStatus[];
  report: DayReport | null;
  answers: Answers;
  leftOut: boolean;
}

export interface WindowView {
  range: TargetRange;
  status: WindowStatus;
  plot: GlucosePlot;
  latestLow: DayNumber | null;
  /** How many usable days came before the date. */
  usableDays: number;
}

export type { WindowName };

/** The date that a link names, if it is a real one that has begun. */
export function useRouteDate(text: string): DayNumber | null {
  const { today } = useSnapshot();
  const date = parseDateKey(text);
  return date !== null && date > 0 && date <= today ? date : null;
}

export function parseWindow(text: string): WindowName | null {
  return WINDOWS.find((window) => window === text) ?? null;
}

function useDateRecords(date: DayNumber): Stored<DateRecords | null> {
  const snapshot = useSnapshot();
  const load = useCallback(
    async (records: Records, held: Snapshot) =>
      servesDate(held, date) ? null : loadDate(records, date, held.history.rules),
    [date],
  );
  const stored = useStored(load);
  return servesDate(snapshot, date) ? { value: snapshot, failed: false } : stored;
}

export function useDay(date: DayNumber): Stored<DayView> {
  const { value: records, failed } = useDateRecords(date);
  const { today, leftOut } = useSnapshot();
  const windows = useWindows(records, date);
  const figures = useMemo(
    () =>
      records && {
        range: records.history.rules,
        context: scoreContextOf(records.history, date, today),
        plot: plotOver(records.history, calendarSpan(date)),
        report: reportOn(records, date),
        answers: answersOn(records.answers, date),
      },
    [records, date, today],
  );
  return { value: figures && { ...figures, windows, leftOut: leftOut.includes(date) }, failed };
}

export function useWindow(date: DayNumber, window: WindowName): Stored<WindowView> {
  const { value: records, failed } = useDateRecords(date);
  const status = useWindows(records, date)[WINDOWS.indexOf(window)];
  const history = records?.history;
  const figures = useMemo(
    () =>
      history && {
        range: history.rules,
        plot: plotOver(history, windowSpan(date, window, history.rules)),
        latestLow: latestLowDate(history, { date, window }),
        usableDays: history.usableBefore(date).length,
      },
    [history, date, window],
  );
  return { value: figures ? { ...figures, status } : null, failed };
}
