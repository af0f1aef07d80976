import { useMemo } from 'react';
import { heatmapOf, type Heatmap, type HeatmapSpan } from '@/lib/glucose/review/heatmap';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import { useSettings } from './useSettings';
import { useSnapshot } from './useSnapshot';

export function useHeatmap(): { heatmap: Heatmap; days: HeatmapSpan; range: TargetRange } {
  const { history, today } = useSnapshot();
  const days = useSettings((settings) => settings.heatmapDays);
  const heatmap = useMemo(() => heatmapOf(history, today, days), [history, today, days]);
  return { heatmap, days, range: history.rules };
}
