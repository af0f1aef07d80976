import { toDateKey } from '@/lib/format/dates';
import { fillGlucosePlaceholders, formatGlucoseRange } from '@/lib/format/glucose';
import { formatPercent } from '@/lib/format/numbers';
import { formatTimeSpan } from '@/lib/format/times';
import { datesFrom } from '@/lib/glucose/calendar';
import { currentOutlook, type WithheldReason } from '@/lib/glucose/forecast/outlook';
import { forecastsOn, type WindowForecast } from '@/lib/glucose/forecast/forecast';
import { rankWindows } from '@/lib/glucose/forecast/report';
import { heatmapOf, type HeatBlock } from '@/lib/glucose/review/heatmap';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import { freshnessOf } from '@/lib/glucose/readings/latest';
import type { Measures } from '@/lib/glucose/review/score';
import type { Snapshot } from '@/lib/storage/snapshot';

type Block = Pick<HeatBlock, 'hour' | 'tir'> | null;

export interface Summary {
  usableDays: number;
  noRecentData: boolean;
  latest: { mgdl: number; source: string } | null;
  notices: string[];
  hasOutlook: boolean;
  /** Why there is none. */
  outlookWithheld: WithheldReason | null;
  forecast: Omit<WindowForecast, 'date' | 'dayType' | 'actualTir' | 'afterwards'>[];
  report: { headline: string | null; body: string | null; hardest: string | null; best: string | null };
  scores: ({ date: string; coverage: number; score: number | null } & Partial<Measures>)[];
  heatmap: {
    rows: { date: string; means: (number | null)[]; lowHours: number[] }[];
    hardest: Block;
    best: Block;
  };
}

/** What the screens would show. */
export function summarise(snapshot: Snapshot, now: number): Summary {
  const { today, history, forecasts, scores, lately, notices } = snapshot;
  const { newest } = lately;
  const { withheld = null } = currentOutlook(history, lately, now);
  const { rows, hardest, best } = heatmapOf(history, today, 14);
  const ranked = rankWindows(forecastsOn(forecasts, today));
  const [report] = snapshot.reports;
  const brief = (block: HeatBlock | null): Block => block && { hour: block.hour, tir: block.tir };
  return {
    usableDays: history.usableBefore(today).length,
    noRecentData: freshnessOf(newest, now) === 'stopped',
    latest: newest && { mgdl: newest.valueMgdl, source: newest.source },
    notices: notices.map(({ kind }) => kind),
    hasOutlook: withheld === null,
    outlookWithheld: withheld,
    forecast: forecastsOn(forecasts, today).map(
      ({ date, dayType, actualTir, afterwards, ...figures }) => figures,
    ),
    report: {
      headline: report?.headline ?? null,
      body: report ? fillGlucosePlaceholders(report.body, 'mgdl') : null,
      hardest: ranked.hardest?.window ?? null,
      best: ranked.best?.window ?? null,
    },
    scores: datesFrom(today - HISTORY_DAYS, today - 1).map((date) => {
      const { coverage = 0, score = null, tir, tbr, cv } = scores.find((day) => day.date === date) ?? {};
      return { date: toDateKey(date), coverage, score, ...(score !== null && { tir, tbr, cv }) };
    }),
    heatmap: {
      rows: rows.map(({ date, cells }) => ({
        date: toDateKey(date),
        means: cells.map(({ mean }) => mean),
        lowHours: cells.flatMap(({ hasLow }, hour) => (hasLow ? [hour] : [])),
      })),
      hardest: brief(hardest),
      best: brief(best),
    },
  };
}

export function summaryAsText(summary: Summary): string {
  const { usableDays, noRecentData, latest, notices, outlookWithheld, forecast, scores, heatmap } = summary;
  const block = (name: string, found: Block): string =>
    found
      ? `${name}: ${formatTimeSpan(found.hour * 60, found.hour * 60 + 120, true)}, ${formatPercent(found.tir)} in range`
      : `${name}: not enough data`;
  return [
    `Usable days: ${usableDays}`,
    ...(noRecentData ? ['No recent data from your CGM'] : []),
    `Latest reading: ${latest ? `${latest.mgdl} mg/dL from ${latest.source}` : 'none'}`,
    `Notices: ${notices.join(', ') || 'none'}`,
    `Outlook: ${outlookWithheld ? `withheld (${outlookWithheld})` : 'shown'}`,
    '\nForecast (mg/dL)',
    ...(forecast.length === 0 ? ['None yet'] : []),
    ...forecast.map(
      ({ window, p25, p75, tirEstimate, spikeRisk, spikeDays, lowDays, basisDays }) =>
        `${window.padEnd(10)} ${formatGlucoseRange(p25, p75, 'mgdl').padEnd(9)} ${formatPercent(tirEstimate)} in range, ` +
        `spike risk ${spikeRisk} (${spikeDays} of ${basisDays} days), lows on ${lowDays}`,
    ),
    '\nScores',
    ...scores.map(
      ({ date, score, coverage }) =>
        `${date} ${score ?? 'Not enough data'} (${formatPercent(coverage)} covered)`,
    ),
    '\nHeatmap (hourly means, mg/dL)',
    ...heatmap.rows.map(
      ({ date, means }) => date + means.map((mean) => String(mean ?? '·').padStart(4)).join(''),
    ),
    block('Hardest hours', heatmap.hardest),
    block('Best hours', heatmap.best),
  ].join('\n');
}
