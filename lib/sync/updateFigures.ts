import { datesFrom, phoneDateAt, wallTimeAt } from '@/lib/glucose/calendar';
import { actualTirOf, forecastFor, keepProvenance } from '@/lib/glucose/forecast/forecast';
import type { Interval } from '@/lib/glucose/intervals';
import type { Rules } from '@/lib/glucose/readings/history';
import { dayScoreOf } from '@/lib/glucose/review/score';
import type { Records } from '@/lib/storage/records';
import type { Derived } from '@/lib/storage/stale';
import { DAYS_PER_BATCH } from './types';

/** Figures dated after today, when a clock is or was wrong, stay unseen until the clock reaches them. */
async function takeNewestStale(records: Records, what: Derived, now: number): Promise<Interval | null> {
  const today = phoneDateAt(now);
  return records.stale.take(
    what,
    { first: (await records.days.firstDate()) ?? today, last: today },
    DAYS_PER_BATCH,
  );
}

export async function updateForecasts(records: Records, rules: Rules, now: number): Promise<void> {
  const stale = await takeNewestStale(records, 'forecasts', now);
  if (!stale) return;
  const { first, last } = stale;
  const history = await records.days.historyFor(first, last, rules);
  const stored = await records.forecasts.between(first, last);
  const forecasts = datesFrom(first, last).flatMap((date) => forecastFor(history, date, wallTimeAt(now)));
  await records.forecasts.replaceBetween(
    first,
    last,
    forecasts.map((forecast) => keepProvenance(forecast, stored)),
  );
}

/** Scores, and the forecasts' actual values. They need no history, which keeps a routine sync cheap. */
export async function updateOutcomes(records: Records, rules: Rules, now: number): Promise<void> {
  const stale = await takeNewestStale(records, 'outcomes', now);
  if (!stale) return;
  const { first, last } = stale;
  const [time, today] = [wallTimeAt(now), phoneDateAt(now)];
  const history = await records.days.historyAround(first, last, rules);
  const scores = datesFrom(first, last).flatMap((date) => dayScoreOf(history, date, today) ?? []);
  await records.scores.replaceBetween(first, last, scores);
  const changed = (await records.forecasts.between(first, last)).flatMap((forecast) => {
    const actualTir = actualTirOf(history.windowsOn(forecast.date)[forecast.window], time);
    return actualTir === forecast.actualTir ? [] : [{ ...forecast, actualTir }];
  });
  await records.forecasts.save(changed);
}
