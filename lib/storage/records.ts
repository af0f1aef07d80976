import { SPIKE_RISKS, type WindowForecast } from '@/lib/glucose/forecast/forecast';
import { MATCH_KINDS } from '@/lib/glucose/forecast/matching';
import type { DayReport } from '@/lib/glucose/forecast/report';
import type { DailyAnswer } from '@/lib/glucose/insights/questions';
import type { DayScore } from '@/lib/glucose/review/score';
import { WINDOWS } from '@/lib/glucose/windows';
import { choiceColumn, dateColumn, datesColumn, flagColumn, numberColumn } from './columns';
import { dayRecords, type DayRecords } from './days';
import { insightRecords, type InsightRecords } from './insights';
import { presentRecord, type Present } from './present';
import { progressRecord, type Progress } from './progress';
import { readingRecords, type ReadingRecords } from './readings';
import { sourceRecords, type SourceRecords } from './sources';
import type { Sql } from './sql';
import { staleRecords, type StaleRecords } from './stale';
import { byDate, tableOf, type DatedTable, type SingleRow } from './table';

export interface Records {
  readings: ReadingRecords;
  sources: SourceRecords;
  days: DayRecords;
  present: SingleRow<Present>;
  scores: DatedTable<DayScore>;
  forecasts: DatedTable<WindowForecast>;
  reports: DatedTable<DayReport>;
  answers: DatedTable<DailyAnswer>;
  insights: InsightRecords;
  progress: SingleRow<Progress>;
  stale: StaleRecords;
  /** Clears every damaged value that can be derived again, and marks everything stale. */
  mend(): Promise<void>;
}

export function recordsOn(sql: Sql): Records {
  const scores = tableOf<DayScore>(sql, 'scores', {
    date: dateColumn,
    score: numberColumn,
    tir: numberColumn,
    tbr: numberColumn,
    cv: numberColumn,
    coverage: numberColumn,
    final: flagColumn,
  });
  const forecasts = tableOf<WindowForecast>(sql, 'forecasts', {
    date: dateColumn,
    window: choiceColumn(WINDOWS),
    p25: numberColumn,
    p75: numberColumn,
    tirEstimate: numberColumn,
    spikeRisk: choiceColumn(SPIKE_RISKS),
    basisDays: numberColumn,
    actualTir: numberColumn,
    spikeDays: numberColumn,
    lowDays: numberColumn,
    dayType: choiceColumn(MATCH_KINDS),
    afterwards: flagColumn,
  });
  const reports = tableOf<DayReport>(sql, 'reports', {
    date: dateColumn,
    headline: null,
    body: null,
    dayType: null,
    similarDays: datesColumn,
    generatedAt: null,
  });
  const answers = tableOf<DailyAnswer>(sql, 'answers', {
    date: dateColumn,
    exercise: flagColumn,
    alcohol: flagColumn,
    illness: flagColumn,
    stress: flagColumn,
    lateMeal: flagColumn,
    answeredAt: null,
  });
  const stale = staleRecords(sql);
  const days = dayRecords(sql, stale);
  const present = presentRecord(sql);
  const insights = insightRecords(sql);
  const progress = progressRecord(sql);

  return {
    readings: readingRecords(sql, stale),
    sources: sourceRecords(sql),
    days,
    present,
    scores: byDate(scores),
    forecasts: byDate(forecasts),
    reports: byDate(reports),
    answers: byDate(answers),
    insights,
    progress,
    stale,
    async mend() {
      for (const table of [days, present, scores, forecasts, reports, insights, progress]) await table.mend();
      await stale.mark({ of: 'everything' });
    },
  };
}
