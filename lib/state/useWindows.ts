import { useMemo } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import { currentOutlook } from '@/lib/glucose/forecast/outlook';
import { trackRecordOf, type TrackRecord } from '@/lib/glucose/forecast/trackRecord';
import { windowStatusesOn, type WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import { momentAt } from '@/lib/glucose/readings/latest';
import { windowAt } from '@/lib/glucose/windows';
import type { DateRecords } from '@/lib/storage/snapshot';
import { useAppState } from './store';
import { useMoment, useSnapshot } from './useSnapshot';

/** A date's five windows as they stand now. None until its records are read. */
export function useWindows(records: DateRecords | null, date: DayNumber): WindowStatus[] {
  const { history, lately } = useSnapshot();
  const now = useAppState((state) => state.now);
  const { history: days, forecasts } = records ?? {};
  return useMemo(() => {
    if (!days || !forecasts) return [];
    const moment = momentAt(now, lately.newest);
    const isUnderWay = windowAt(moment.time, history.rules).date === date;
    const outlook = isUnderWay ? currentOutlook(history, lately, now) : null;
    return windowStatusesOn({ history: days, forecasts }, date, moment, outlook);
  }, [days, forecasts, date, history, lately, now]);
}

export function useTrackRecord(): TrackRecord {
  const { history, forecasts } = useSnapshot();
  const moment = useMoment();
  return useMemo(() => trackRecordOf(history, forecasts, moment), [history, forecasts, moment]);
}
