import { toMinutes } from '@/lib/format/times';
import { dateOf, dayTypeOf, midnightOf, wallTimeAt } from '@/lib/glucose/calendar';
import { forecastFor } from '@/lib/glucose/forecast/forecast';
import type { History } from '@/lib/glucose/readings/history';
import { visibleInsights } from '@/lib/glucose/insights/lifecycle';
import { matchFor } from '@/lib/glucose/forecast/matching';
import { writeReport } from '@/lib/glucose/forecast/report';
import { dayScoreOf } from '@/lib/glucose/review/score';
import type { Records } from '@/lib/storage/records';

export interface ReportMoment {
  now: number;
  reportTime: string;
  lastSyncAt: string | null;
  /** Whether the health store has just been tried. */
  synced: boolean;
}

/** Writes today's report once it is due. One made without a fresh read is written again after the next. */
export async function updateReport(records: Records, history: History, moment: ReportMoment): Promise<void> {
  const { now, reportTime, lastSyncAt, synced } = moment;
  const time = wallTimeAt(now);
  const date = dateOf(time);
  const dueAt = midnightOf(date) + toMinutes(reportTime);
  const [stored] = await records.reports.between(date, date);
  const isDue = stored ? !stored.settled : synced && time >= dueAt;
  if (!isDue || (await records.readings.lastSeq()) === 0) return;

  const forecasts = forecastFor(history, date, time);
  const text = writeReport({
    forecasts,
    topInsight: visibleInsights(await records.insights.all(), date)[0] ?? null,
    yesterdayScore: dayScoreOf(history, date - 1, date)?.score ?? null,
  });
  const isFresh = lastSyncAt !== null && wallTimeAt(Date.parse(lastSyncAt)) >= dueAt;
  await records.reports.save([
    {
      date,
      ...text,
      dayType: dayTypeOf(date),
      similarDays: matchFor(history, date)?.days ?? [],
      generatedAt: new Date(now).toISOString(),
      settled: isFresh && forecasts.length > 0,
    },
  ]);
}
