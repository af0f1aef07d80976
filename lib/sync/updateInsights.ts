import { HOUR_MS, phoneDateAt } from '@/lib/glucose/calendar';
import type { History } from '@/lib/glucose/readings/history';
import { findPatterns } from '@/lib/glucose/insights/find';
import { reconcile, visibleInsights } from '@/lib/glucose/insights/lifecycle';
import type { Records } from '@/lib/storage/records';

const MIN_INTERVAL_MS = 2 * HOUR_MS;

/** Recomputes insights if they are due. Returns whether a new one is worth a notification. */
export async function updateInsights(
  records: Records,
  history: History,
  { now, synced, newId }: { now: number; synced: boolean; newId: () => string },
): Promise<boolean> {
  const { insightsAt } = await records.progress.get();
  const isDue = insightsAt === null || (synced && Math.abs(now - insightsAt) >= MIN_INTERVAL_MS);
  if (!isDue) return false;
  const today = phoneDateAt(now);
  const answers = await records.answers.between(history.usableBefore(today)[0] ?? today, today);
  const stored = await records.insights.all();
  const insights = reconcile(stored, findPatterns(history, answers, today), now, newId);
  await records.insights.replaceAll(insights);
  await records.progress.change({ insightsAt: now });
  // When they were asked for at once, the user is in the app and sees them.
  return (
    insightsAt !== null &&
    visibleInsights(insights, today).some(
      ({ id, couldBeChance }) => !couldBeChance && !stored.some((known) => known.id === id),
    )
  );
}
