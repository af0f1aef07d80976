import { HOUR_MS, phoneDateAt } from '@/lib/glucose/calendar';
import { findPatterns } from '@/lib/glucose/insights/find';
import { reconcile, visibleInsights } from '@/lib/glucose/insights/lifecycle';
import type { Rules } from '@/lib/glucose/readings/history';
import type { Records } from '@/lib/storage/records';

const MIN_INTERVAL_MS = 2 * HOUR_MS;

/** Recomputes insights if they are due. Returns whether a new one is worth a notification. */
export async function updateInsights(
  records: Records,
  rules: Rules,
  { now, synced, newId }: { now: number; synced: boolean; newId: () => string },
): Promise<boolean> {
  const { insightsAt } = await records.progress.get();
  const askedFor = (await records.stale.take('insights')) !== null;
  if (!askedFor && !(synced && Math.abs(now - (insightsAt ?? 0)) >= MIN_INTERVAL_MS)) return false;
  const today = phoneDateAt(now);
  const history = await records.days.historyFor(today, today, rules);
  const answers = await records.answers.between(history.usableBefore(today)[0] ?? today, today);
  const stored = await records.insights.all();
  const findings = findPatterns(
    history,
    answers,
    today,
    stored.filter(({ pinned }) => pinned),
  );
  const insights = reconcile(stored, findings, now, newId);
  await records.insights.replaceAll(insights);
  await records.progress.change({ insightsAt: now });
  // When they were asked for at once, the user is in the app and sees them.
  return (
    !askedFor &&
    visibleInsights(insights, today).some(
      ({ id, couldBeChance }) => !couldBeChance && !stored.some((known) => known.id === id),
    )
  );
}
