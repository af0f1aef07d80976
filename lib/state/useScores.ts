import { useCallback, useMemo, useState } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import { pastDaysOf, scoreTrendOf, type PastDay, type ScoreTrend } from '@/lib/glucose/review/score';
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
  pastDays: PastDay[];
  loadEarlier(): void;
}

export function useScores(): ScoresView {
  const { today, history, scores, firstDate, leftOut } = useSnapshot();
  const [earlierCount, setEarlierCount] = useState(0);
  const trend = useMemo(() => scoreTrendOf(scores, today), [scores, today]);
  const firstRecent = trend.days[0].date;
  const earlier = useStored(
    useCallback(
      async (records: Records) => {
        const first = firstRecent - earlierCount;
        return { first, scores: await records.scores.between(first, firstRecent - 1) };
      },
      [firstRecent, earlierCount],
    ),
  ).value;
  const first = Math.max(firstDate ?? today, earlier?.first ?? firstRecent);
  return {
    today,
    context: useMemo(() => scoreContextOf(history, today, today), [history, today]),
    trend,
    pastDays: useMemo(
      () => pastDaysOf([...scores, ...(earlier?.scores ?? [])], { first, last: today - 1 }, leftOut),
      [scores, earlier, first, today, leftOut],
    ),
    loadEarlier: () => setEarlierCount(firstRecent - first + PAGE_DAYS),
  };
}
