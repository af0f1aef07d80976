import type { DayNumber } from '@/lib/format/dates';
import { phoneDateAt } from '@/lib/glucose/calendar';
import type { WindowForecast } from '@/lib/glucose/forecast/forecast';
import type { DayReport } from '@/lib/glucose/forecast/report';
import { answerableDates, type DailyAnswer } from '@/lib/glucose/insights/questions';
import type { Insight } from '@/lib/glucose/insights/types';
import { HISTORY_DAYS, type History, type Rules } from '@/lib/glucose/readings/history';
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

/** Lets the queries travel to the database together. */
async function together<T extends object>(parts: { [Name in keyof T]: Promise<T[Name]> }): Promise<T> {
  const entries = Object.entries(parts).map(async ([name, part]) => [name, await part]);
  return Object.fromEntries(await Promise.all(entries));
}

export function loadEntries(records: Records, today: DayNumber): Promise<Entries> {
  return together({
    insights: records.insights.all(),
    leftOut: records.days.leftOut(),
    answers: records.answers.between(Math.min(...answerableDates(today)), today),
  });
}

export function loadDate(records: Records, date: DayNumber, rules: Rules): Promise<DateRecords> {
  return together({
    // The date's early hours belong to the forecast of the date before.
    history: records.days.historyFor(date - 1, date, rules, date - HISTORY_DAYS),
    forecasts: records.forecasts.between(date, date),
    reports: records.reports.between(date, date),
    answers: records.answers.between(date, date),
  });
}

/** Whether the snapshot holds all that `loadDate` would load. */
export function servesDate({ today }: Snapshot, date: DayNumber): boolean {
  return date >= today - 1;
}

export async function loadSnapshot(records: Records, rules: Rules, now: number): Promise<Snapshot> {
  const today = phoneDateAt(now);
  const first = today - HISTORY_DAYS;
  const { present, entries, ...parts } = await together({
    history: records.days.historyFor(today - 2, today, rules, first - 1),
    forecasts: records.forecasts.between(first, today),
    reports: records.reports.between(today - 1, today),
    firstDate: records.days.firstDate(),
    scores: records.scores.between(first, today),
    sourceNames: records.sources.names(),
    progress: records.progress.get(),
    present: records.present.get(),
    entries: loadEntries(records, today),
  });
  return { takenAt: now, today, ...parts, ...present, ...entries };
}

export function reportOn({ reports }: DateRecords, date: DayNumber): DayReport | null {
  return reports.find((report) => report.date === date) ?? null;
}

/** The only period that the heatmap compares with and the snapshot does not hold. */
export function loadMonthBefore({ days }: Records, { today, history }: Snapshot): Promise<History> {
  const { first, last } = periodDates(today, HISTORY_DAYS).before;
  return days.historyAround(first, last, history.rules);
}
