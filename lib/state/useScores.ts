import { useCallback, useMemo, useState } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import { scoreTrendOf, type DayScore, type ScoreTrend } from '@/lib/glucose/review/score';
import { scoreContextOf, type ScoreContext } from '@/lib/glucose/review/scoreContext';
import type { Records } from '@/lib/storage/records';
import { useSnapshot } from './useSnapshot';
import { useStored } from './useStored';

const PAGE_DAYS = 90;

export interface ScoresView {
  today: DayNumber;
  context: ScoreContext;
  trend: ScoreTrend;
  /** Newest first. */
  pastDays: DayScore[];
  loadEarlier(): void;
}

export function useScores(): ScoresView {
  const { today, history, scores } = useSnapshot();
  const [earlierCount, setEarlierCount] = useState(0);
  const recent = useMemo(() => scores.filter(({ date }) => date < today).reverse(), [scores, today]);
  const trend = useMemo(() => scoreTrendOf(scores, today), [scores, today]);
  const firstRecent = trend.days[0].date;
  const earlier = useStored(
    useCallback(
      (records: Records) => records.scores.pageBefore(firstRecent, earlierCount),
      [firstRecent, earlierCount],
    ),
  ).value;
  return {
    today,
    context: useMemo(() => scoreContextOf(history, today, today), [history, today]),
    trend,
    pastDays: useMemo(() => [...recent, ...(earlier ?? [])], [recent, earlier]),
    loadEarlier: () => setEarlierCount((earlier?.length ?? 0) + PAGE_DAYS),
  };
}
