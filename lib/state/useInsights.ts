import { useMemo } from 'react';
import { hiddenInsights, visibleInsights } from '@/lib/glucose/insights/lifecycle';
import type { Insight } from '@/lib/glucose/insights/types';
import { useSnapshot } from './useSnapshot';

export interface InsightsView {
  /** Pinned, or not tagged "Could be chance". */
  clear: Insight[];
  chance: Insight[];
  hidden: ReturnType<typeof hiddenInsights>;
  usableDays: number;
}

export function useInsights(): InsightsView {
  const { insights, history, today } = useSnapshot();
  return useMemo(() => {
    const visible = visibleInsights(insights, today);
    const clear = visible.filter(({ pinned, couldBeChance }) => pinned || !couldBeChance);
    return {
      clear,
      chance: visible.slice(clear.length),
      hidden: hiddenInsights(insights, today),
      usableDays: history.usableBefore(today).length,
    };
  }, [insights, history, today]);
}
