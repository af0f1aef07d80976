import { toDateKey } from '@/lib/format/dates';
import { fillGlucosePlaceholders } from '@/lib/format/glucose';
import { toHhmm } from '@/lib/format/times';
import { dateOf, datesFrom, wallTimeAt } from '@/lib/glucose/calendar';
import { forecastsOn, type WindowForecast } from '@/lib/glucose/forecast/forecast';
import { currentOutlook, type WithheldReason } from '@/lib/glucose/forecast/outlook';
import { rankWindows } from '@/lib/glucose/forecast/report';
import { HISTORY_DAYS, type History } from '@/lib/glucose/readings/history';
import { freshnessOf } from '@/lib/glucose/readings/latest';
import { heatBlocksOf, HEATMAP_SPANS, heatRowsOf, type HeatBlock } from '@/lib/glucose/review/heatmap';
import { periodDates, periodFiguresOf, type Bands, type PeriodFigures } from '@/lib/glucose/review/periods';
import type { Measures } from '@/lib/glucose/review/score';
import { reportOn, type Snapshot } from '@/lib/storage/snapshot';

export type Block = Pick<HeatBlock, 'hour' | 'tir'> | null;
export type Period =
  (Bands & Pick<PeriodFigures, 'wear' | 'mean' | 'cv' | 'gmi' | 'seriousLows'> & { lows: number }) | null;

export interface Summary {
  usableDays: number;
  noRecentData: boolean;
  latest: { mgdl: number; source: string } | null;
  notices: string[];
  hasOutlook: boolean;
  outlookWithheld: WithheldReason | null;
  forecast: Omit<WindowForecast, 'date' | 'dayType' | 'actualTir' | 'afterwards'>[];
  report: Record<'headline' | 'body' | 'hardest' | 'best', string | null>;
  scores: ({ date: string; coverage: number; score: number | null } & Partial<Measures>)[];
  heatmap: {
    rows: { date: string; means: (number | null)[]; lowHours: number[] }[];
    hardest: Block;
    best: Block;
  };
  periods: { days: number; shown: Period; before: Period }[];
  lows: { start: string; minutes: number; lowest: number; serious: boolean }[];
}

const FORTNIGHT = 14;

function briefBlock(block: HeatBlock | null): Block {
  return block && { hour: block.hour, tir: block.tir };
}

function briefPeriod(period: PeriodFigures | null): Period {
  if (!period) return null;
  const { bands, lows, wellWorn, ...figures } = period;
  return { ...figures, ...bands, lows: lows.length };
}

/** What the screens would show. */
export function summarise(snapshot: Snapshot, monthBefore: History, now: number): Summary {
  const { today, history, forecasts, scores, lately, notices } = snapshot;
  const report = reportOn(snapshot, today);
  const time = wallTimeAt(now);
  const { newest } = lately;
  const { withheld = null } = currentOutlook(history, lately, now);
  const todays = forecastsOn(forecasts, today);
  const ranked = rankWindows(todays);
  const blocks = heatBlocksOf(history, today, FORTNIGHT);
  const period = (days: number, which: 'shown' | 'before'): PeriodFigures | null =>
    periodFiguresOf(
      days === HISTORY_DAYS && which === 'before' ? monthBefore : history,
      periodDates(today, days)[which],
      time,
    );
  return {
    usableDays: history.usableBefore(today).length,
    noRecentData: freshnessOf(newest, now) === 'stopped',
    latest: newest && { mgdl: newest.valueMgdl, source: newest.source },
    notices: notices.map(({ kind }) => kind),
    hasOutlook: withheld === null,
    outlookWithheld: withheld,
    forecast: todays.map(({ date, dayType, actualTir, afterwards, ...figures }) => figures),
    report: {
      headline: report?.headline ?? null,
      body: report && fillGlucosePlaceholders(report.body, 'mgdl'),
      hardest: ranked.hardest?.window ?? null,
      best: ranked.best?.window ?? null,
    },
    scores: datesFrom(today - HISTORY_DAYS, today - 1).map((date) => {
      const { coverage = 0, score = null, tir, tbr, cv } = scores.find((day) => day.date === date) ?? {};
      return { date: toDateKey(date), coverage, score, ...(score !== null && { tir, tbr, cv }) };
    }),
    heatmap: {
      rows: heatRowsOf(history, time, FORTNIGHT).map(({ date, cells }) => ({
        date: toDateKey(date),
        means: cells.map(({ mean }) => mean),
        lowHours: cells.flatMap(({ hasLow }, hour) => (hasLow ? [hour] : [])),
      })),
      hardest: briefBlock(blocks.hardest),
      best: briefBlock(blocks.best),
    },
    periods: HEATMAP_SPANS.map((days) => ({
      days,
      shown: briefPeriod(period(days, 'shown')),
      before: briefPeriod(period(days, 'before')),
    })),
    lows: (period(FORTNIGHT, 'shown')?.lows ?? []).map(({ start, slots, ...figures }) => ({
      start: `${toDateKey(dateOf(start))}T${toHhmm(start)}`,
      ...figures,
    })),
  };
}
