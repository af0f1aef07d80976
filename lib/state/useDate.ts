import { useCallback, useMemo } from 'react';
import { parseDateKey, type DayNumber } from '@/lib/format/dates';
import { plotOver, type GlucosePlot } from '@/lib/glucose/forecast/band';
import { calendarSpan } from '@/lib/glucose/calendar';
import { basisOf } from '@/lib/glucose/forecast/forecast';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import { matchFor } from '@/lib/glucose/forecast/matching';
import type { DayReport } from '@/lib/glucose/forecast/report';
import { scoreContextOf, type ScoreContext } from '@/lib/glucose/review/scoreContext';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { trackRecordOf, type TrackRecord } from '@/lib/glucose/forecast/trackRecord';
import { WINDOWS, windowSpan, type WindowName } from '@/lib/glucose/windows';
import { windowStatusesOn, type WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { Records } from '@/lib/storage/records';
import { loadDate, type DateRecords, type Snapshot } from '@/lib/storage/snapshot';
import { useSnapshot, useWallTime } from './useSnapshot';
import { useStored, type Stored } from './useStored';

export interface DayView {
  range: TargetRange;
  context: ScoreContext;
  plot: GlucosePlot;
  windows: WindowStatus[];
  report: DayReport | null;
}

export interface WindowView {
  range: TargetRange;
  status: WindowStatus;
  plot: GlucosePlot;
  basisDates: DayNumber[];
  /** How many usable days came before the date. */
  usableDays: number;
  trackRecords: { window: TrackRecord; all: TrackRecord };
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
    async (records: Records, { today, history }: Snapshot) =>
      date === today ? null : loadDate(records, date, history.rules),
    [date],
  );
  const stored = useStored(load);
  return date === snapshot.today ? { value: snapshot, failed: false } : stored;
}

export function useDay(date: DayNumber): Stored<DayView> {
  const { value: records, failed } = useDateRecords(date);
  const { today } = useSnapshot();
  const time = useWallTime();
  const figures = useMemo(
    () =>
      records && {
        range: records.history.rules,
        context: scoreContextOf(records.history, date, today),
        plot: plotOver(records.history, calendarSpan(date)),
        report: records.reports[0] ?? null,
      },
    [records, date, today],
  );
  if (!records || !figures) return { value: null, failed };
  return {
    value: { ...figures, windows: windowStatusesOn(records.history, records.forecasts, date, time) },
    failed,
  };
}

export function useWindow(date: DayNumber, window: WindowName): Stored<WindowView> {
  const { value: records, failed } = useDateRecords(date);
  const snapshot = useSnapshot();
  const time = useWallTime();
  const figures = useMemo(() => {
    if (!records) return null;
    const { history } = records;
    const recent = snapshot.forecasts.filter((forecast) => forecast.date > snapshot.today - HISTORY_DAYS);
    const ofWindow = recent.filter((forecast) => forecast.window === window);
    return {
      range: history.rules,
      plot: plotOver(history, windowSpan(date, window, history.rules)),
      basisDates: basisOf(history, matchFor(history, date)?.days ?? [], window).map((lived) => lived.date),
      usableDays: history.usableBefore(date).length,
      trackRecords: {
        window: trackRecordOf(snapshot.history, ofWindow),
        all: trackRecordOf(snapshot.history, recent),
      },
    };
  }, [records, snapshot, date, window]);
  if (!records || !figures) return { value: null, failed };
  const status = windowStatusesOn(records.history, records.forecasts, date, time)[WINDOWS.indexOf(window)];
  return { value: { ...figures, status }, failed };
}
