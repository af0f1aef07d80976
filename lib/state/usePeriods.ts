import { useMemo } from 'react';
import type { GlucosePlot } from '@/lib/glucose/plot';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import {
  lowsByTimeOfDay,
  periodDates,
  periodPlot,
  periodsOf,
  type Periods,
} from '@/lib/glucose/review/periods';
import { loadMonthBefore } from '@/lib/storage/snapshot';
import { useSettings } from './useSettings';
import { useSnapshot, useWallTime } from './useSnapshot';
import { useStored } from './useStored';

export interface PeriodsView extends Periods {
  range: TargetRange;
  /** Whether the period before has been read from storage. */
  earlier: 'read' | 'pending' | 'failed';
  lowsByBlock: number[];
}

/** The heatmap's period and the one before it. */
export function usePeriods(): PeriodsView {
  const { history } = useSnapshot();
  const days = useSettings((settings) => settings.heatmapDays);
  const now = useWallTime();
  const monthBefore = useStored(loadMonthBefore);
  const earlier = 2 * days <= HISTORY_DAYS ? history : monthBefore.value;
  const periods = useMemo(() => periodsOf(history, earlier, days, now), [history, earlier, days, now]);
  return {
    ...periods,
    range: history.rules,
    earlier: earlier ? 'read' : monthBefore.failed ? 'failed' : 'pending',
    lowsByBlock: lowsByTimeOfDay(periods.shown?.lows ?? []),
  };
}

export function usePeriodPlot(days: number): GlucosePlot {
  const { history, today } = useSnapshot();
  return useMemo(() => periodPlot(history, periodDates(today, days).shown), [history, today, days]);
}
