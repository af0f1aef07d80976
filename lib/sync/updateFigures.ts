import { dateOf, datesFrom, wallTimeAt } from '@/lib/glucose/calendar';
import { forecastFor, keepProvenance } from '@/lib/glucose/forecast/forecast';
import type { History, Rules } from '@/lib/glucose/readings/history';
import { dayScoreOf } from '@/lib/glucose/review/score';
import type { Records } from '@/lib/storage/records';

/** Covers a first import, and all that the tabs show, in one go. */
const DATES_PER_BATCH = 35;

export interface Batch {
  history: History;
  /** Whether older stale dates are left. */
  more: boolean;
}

/** Works out the scores and forecasts of the newest stale dates. */
export async function updateFigures(records: Records, rules: Rules, now: number): Promise<Batch> {
  const time = wallTimeAt(now);
  const today = dateOf(time);
  const { staleFrom, staleTo } = await records.progress.get();
  const last = staleTo ?? today;
  const first = Math.max(staleFrom ?? today, last - DATES_PER_BATCH + 1);
  const history = await records.days.historyFor(first, last, rules);
  const dates = datesFrom(first, last);

  const scores = dates.flatMap((date) => dayScoreOf(history, date, today) ?? []);
  await records.scores.replaceBetween(first, last, scores);

  const stored = await records.forecasts.between(first, last);
  const forecasts = dates.flatMap((date) => forecastFor(history, date, time));
  await records.forecasts.replaceBetween(
    first,
    last,
    forecasts.map((forecast) => keepProvenance(forecast, stored)),
  );

  const more = staleFrom !== null && staleFrom < first;
  await records.progress.change(more ? { staleTo: first - 1 } : { staleFrom: null, staleTo: null });
  return { history, more };
}
