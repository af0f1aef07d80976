import { useMemo } from 'react';
import { visibleInsights } from '@/lib/glucose/insights/lifecycle';
import type { Insight } from '@/lib/glucose/insights/types';
import { useSnapshot } from './useSnapshot';

export function useInsights(): { insights: Insight[]; usableDays: number } {
  const { insights, history, today } = useSnapshot();
  return useMemo(
    () => ({ insights: visibleInsights(insights, today), usableDays: history.usableBefore(today).length }),
    [insights, history, today],
  );
}
