import type { DayNumber } from '@/lib/format/dates';
import type { WindowForecast } from '@/lib/glucose/forecast/forecast';
import type { Insight } from '@/lib/glucose/insights/types';
import type { DailyAnswer } from '@/lib/glucose/insights/questions';
import type { DayReport } from '@/lib/glucose/forecast/report';
import type { DayScore } from '@/lib/glucose/review/score';
import { dayRecords, type DayRecords } from './days';
import { readingRecords, type ReadingRecords } from './readings';
import { byDate, dateColumn, flagColumn, jsonColumn, listColumn, tableOf, type DatedTable } from './table';
import type { Sql } from './types';

/** How far the analysis has got. It is saved with the work it describes, so a crash loses nothing. */
export interface Progress {
  /** The days hold the readings up to this `seq`, as far as they were due at the instant `asOf`. */
  seq: number;
  asOf: number | null;
  rules: string | null;
  /** The dates whose scores and forecasts are still to be worked out. */
  staleFrom: DayNumber | null;
  staleTo: DayNumber | null;
  /** Null asks for insights at once, without waiting out the two hours. */
  insightsAt: number | null;
}

export interface Records {
  readings: ReadingRecords;
  days: DayRecords;
  scores: DatedTable<DayScore>;
  forecasts: DatedTable<WindowForecast>;
  reports: DatedTable<DayReport>;
  answers: DatedTable<DailyAnswer>;
  insights: { all(): Promise<Insight[]>; replaceAll(insights: readonly Insight[]): Promise<void> };
  progress: { get(): Promise<Progress>; change(change: Partial<Progress>): Promise<void> };
}

const NO_PROGRESS: Progress = {
  seq: 0,
  asOf: null,
  rules: null,
  staleFrom: null,
  staleTo: null,
  insightsAt: null,
};

export function recordsOn(sql: Sql): Records {
  const scores = tableOf<DayScore>(sql, 'scores', {
    date: dateColumn,
    score: null,
    tir: null,
    tbr: null,
    cv: null,
    coverage: null,
    final: flagColumn,
  });
  const forecasts = tableOf<WindowForecast>(sql, 'forecasts', {
    date: dateColumn,
    window: null,
    p25: null,
    p75: null,
    tirEstimate: null,
    spikeRisk: null,
    basisDays: null,
    actualTir: null,
    spikeDays: null,
    lowDays: null,
    dayType: null,
    afterwards: flagColumn,
  });
  const reports = tableOf<DayReport>(sql, 'reports', {
    date: dateColumn,
    headline: null,
    body: null,
    dayType: null,
    similarDays: listColumn(dateColumn),
    generatedAt: null,
    settled: flagColumn,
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
  const insights = tableOf<Insight>(sql, 'insights', {
    id: null,
    type: null,
    title: null,
    detail: null,
    window: null,
    effectSize: null,
    priority: null,
    firstSeen: dateColumn,
    state: null,
    createdAt: null,
    subject: null,
    couldBeChance: flagColumn,
    evidence: jsonColumn(),
    lastSeen: dateColumn,
    pinned: flagColumn,
    dismissedOn: dateColumn,
  });
  const progress = tableOf<Progress & { id: 1 }>(sql, 'progress', {
    id: null,
    seq: null,
    asOf: null,
    rules: null,
    staleFrom: dateColumn,
    staleTo: dateColumn,
    insightsAt: null,
  });
  const getProgress = async (): Promise<Progress> => (await progress.select())[0] ?? NO_PROGRESS;

  return {
    readings: readingRecords(sql),
    days: dayRecords(sql),
    scores: byDate(scores),
    forecasts: byDate(forecasts),
    reports: byDate(reports),
    answers: byDate(answers),
    insights: {
      all: () => insights.select('ORDER BY rowid'),
      async replaceAll(rows) {
        await insights.remove();
        await insights.save(rows);
      },
    },
    progress: {
      get: getProgress,
      change: async (change) => progress.save([{ ...(await getProgress()), ...change, id: 1 }]),
    },
  };
}
