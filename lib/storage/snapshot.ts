import type { DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import type { WindowForecast } from '@/lib/glucose/forecast/forecast';
import { HISTORY_DAYS, type History, type Rules } from '@/lib/glucose/readings/history';
import type { Insight } from '@/lib/glucose/insights/types';
import { answerableDates, type DailyAnswer } from '@/lib/glucose/insights/questions';
import type { DayReport } from '@/lib/glucose/forecast/report';
import { periodDates } from '@/lib/glucose/review/periods';
import type { DayScore } from '@/lib/glucose/review/score';
import type { Present } from './present';
import type { Progress } from './progress';
import type { Records } from './records';

/** What the screens of some dates draw on. */
export interface DateRecords {
  history: History;
  forecasts: WindowForecast[];
  reports: DayReport[];
  answers: DailyAnswer[];
}

/** What a tap can change without any figure being worked out again. */
export interface Entries {
  insights: Insight[];
  leftOut: DayNumber[];
  answers: DailyAnswer[];
}

/** All that the tabs draw on: today and the 30 dates before it. Its size does not grow with history. */
export interface Snapshot extends DateRecords, Entries, Present {
  /** The instant that it was loaded for, which lies on `today`. */
  takenAt: number;
  today: DayNumber;
  /** Null while no reading counts. */
  firstDate: DayNumber | null;
  scores: DayScore[];
  sourceNames: Map<string, string>;
  progress: Progress;
}

export async function loadEntries(records: Records, today: DayNumber): Promise<Entries> {
  return {
    insights: await records.insights.all(),
    leftOut: await records.days.leftOut(),
    answers: await records.answers.between(Math.min(...answerableDates(today)), today),
  };
}

export async function loadDate(records: Records, date: DayNumber, rules: Rules): Promise<DateRecords> {
  return {
    // The date's early hours belong to the forecast of the date before.
    history: await records.days.historyFor(date - 1, date, rules, date - HISTORY_DAYS),
    forecasts: await records.forecasts.between(date, date),
    reports: await records.reports.between(date, date),
    answers: await records.answers.between(date, date),
  };
}

export async function loadSnapshot(records: Records, rules: Rules, now: number): Promise<Snapshot> {
  const today = phoneDateAt(now);
  const first = today - HISTORY_DAYS;
  return {
    takenAt: now,
    today,
    history: await records.days.historyFor(today - 1, today, rules, first),
    forecasts: await records.forecasts.between(first, today),
    reports: await records.reports.between(today, today),
    firstDate: await records.days.firstDate(),
    scores: await records.scores.between(first, today),
    sourceNames: await records.sources.names(),
    progress: await records.progress.get(),
    ...(await records.present.get()),
    ...(await loadEntries(records, today)),
  };
}

/** The only period that the heatmap compares with and the snapshot does not hold. */
export function loadMonthBefore({ days }: Records, { today, history }: Snapshot): Promise<History> {
  const { first, last } = periodDates(today, HISTORY_DAYS).before;
  return days.historyAround(first, last, history.rules);
}
