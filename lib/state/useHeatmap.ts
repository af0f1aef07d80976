import { useMemo } from 'react';
import { wallTimeAt } from '@/lib/glucose/calendar';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import {
  heatBlocksOf,
  heatRowsOf,
  type HeatBlocks,
  type HeatmapSpan,
  type HeatRow,
} from '@/lib/glucose/review/heatmap';
import { useAppState } from './store';
import { useSettings } from './useSettings';
import { useSnapshot } from './useSnapshot';

/** `rows` always holds the longest span, so that choosing another redraws none of them. */
export function useHeatmap(): { rows: HeatRow[]; blocks: HeatBlocks; days: HeatmapSpan } {
  const { history, today } = useSnapshot();
  const days = useSettings((settings) => settings.heatmapDays);
  const hourBegan = useAppState(({ now }) => 60 * Math.floor(wallTimeAt(now) / 60));
  return {
    days,
    rows: useMemo(() => heatRowsOf(history, hourBegan, HISTORY_DAYS), [history, hourBegan]),
    blocks: useMemo(() => heatBlocksOf(history, today, days), [history, today, days]),
  };
}
