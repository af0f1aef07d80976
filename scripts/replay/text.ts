import { formatGlucoseRange } from '@/lib/format/glucose';
import { formatPercent } from '@/lib/format/numbers';
import { formatClockSpan } from '@/lib/format/times';
import type { Block, Period, Summary } from './summary';

const NO_DATA = 'not enough data';

function blockText(block: Block): string {
  return block
    ? `${formatClockSpan(block.hour * 60, block.hour * 60 + 120, true)}, ${formatPercent(block.tir)} in range`
    : NO_DATA;
}

function periodText(period: Period): string {
  return period
    ? `${formatPercent(period.inRange)} in range, mean ${period.mean.toFixed(0)}, wear ${formatPercent(period.wear)}`
    : NO_DATA;
}

export function summaryAsText(summary: Summary): string {
  const { latest, outlookWithheld, forecast, report, heatmap } = summary;
  return [
    `Usable days: ${summary.usableDays}`,
    ...(summary.noRecentData ? ['No recent data from your CGM'] : []),
    `Latest reading: ${latest ? `${latest.mgdl} mg/dL from ${latest.source}` : 'none'}`,
    `Notices: ${summary.notices.join(', ') || 'none'}`,
    `Outlook: ${outlookWithheld ? `withheld (${outlookWithheld})` : 'shown'}`,
    `Report: ${report.headline ? `${report.headline}. ${report.body}` : 'none'}`,
    '\nForecast (mg/dL)',
    ...(forecast.length === 0 ? ['None yet'] : []),
    ...forecast.map(
      ({ window, p25, p75, tirEstimate, spikeRisk, spikeDays, lowDays, basisDays }) =>
        `${window.padEnd(10)} ${formatGlucoseRange(p25, p75, 'mgdl').padEnd(9)} ${formatPercent(tirEstimate)} in range, ` +
        `spike risk ${spikeRisk} (${spikeDays} of ${basisDays} days), lows on ${lowDays}`,
    ),
    '\nScores',
    ...summary.scores.map(
      ({ date, score, coverage }) => `${date} ${score ?? NO_DATA} (${formatPercent(coverage)} covered)`,
    ),
    '\nHeatmap (hourly means, mg/dL)',
    ...heatmap.rows.map(
      ({ date, means }) => date + means.map((mean) => String(mean ?? '·').padStart(4)).join(''),
    ),
    `Hardest hours: ${blockText(heatmap.hardest)}`,
    `Best hours: ${blockText(heatmap.best)}`,
    '\nPeriods',
    ...summary.periods.map(
      ({ days, shown, before }) => `${days} days: ${periodText(shown)}; before: ${periodText(before)}`,
    ),
    '\nLows',
    ...summary.lows.map(
      ({ start, minutes, lowest, serious }) =>
        `${start} ${minutes} min, down to ${lowest}${serious ? ', serious' : ''}`,
    ),
  ].join('\n');
}
