import { dateOf, dayTypeOf, wallTimeAt } from '@/lib/glucose/calendar';
import { forecastsOn } from '@/lib/glucose/forecast/forecast';
import { matchFor } from '@/lib/glucose/forecast/matching';
import { isReportDue, writeReport } from '@/lib/glucose/forecast/report';
import { visibleInsights } from '@/lib/glucose/insights/lifecycle';
import type { Records } from '@/lib/storage/records';
import type { Settings } from '@/lib/storage/settings';

/** From the report time on, keeps today's report saying what the stored forecasts, score and insights say. */
export async function updateReport(records: Records, settings: Settings, now: number): Promise<void> {
  const time = wallTimeAt(now);
  const date = dateOf(time);
  const [stored] = await records.reports.between(date, date);
  const isWanted =
    stored || (isReportDue(time, settings.reportTime) && (await records.readings.newestAt(now)));
  if (!isWanted) return;

  const text = writeReport({
    forecasts: forecastsOn(await records.forecasts.between(date, date), date),
    insights: visibleInsights(await records.insights.all(), date),
    yesterdayScore: (await records.scores.between(date - 1, date - 1))[0]?.score ?? null,
  });
  if (text.headline === stored?.headline && text.body === stored.body) return;
  const similarDays = matchFor(await records.days.historyFor(date, date, settings), date)?.days ?? [];
  const generatedAt = new Date(now).toISOString();
  await records.reports.save([{ date, ...text, dayType: dayTypeOf(date), similarDays, generatedAt }]);
}
