import type { Formats } from '@/components/common/formats';
import { outOf } from '@/lib/format/numbers';
import type { GlucosePlot, PlotReading } from '@/lib/glucose/plot';

/** What the chart shows, for a screen reader. */
export function plotSummary({ span, band, actual }: GlucosePlot, formats: Formats): string {
  const sentences = [`Glucose chart, ${formats.span(span)}, in ${formats.unitLabel}.`];
  const byMedian = band.flat().sort((a, b) => a.p50 - b.p50);
  if (byMedian.length > 0) {
    const [lowest, highest] = [byMedian[0], byMedian[byMedian.length - 1]].map(
      ({ p50, time }) => `${formats.glucose(p50)} around ${formats.time(Math.round(time))}`,
    );
    sentences.push(`The usual level is lowest at ${lowest}, and highest at ${highest}.`);
  }
  const values = actual.flat().map(({ value }) => value);
  if (values.length > 0) {
    sentences.push(
      `Readings ran from ${formats.glucose(Math.min(...values))} to ${formats.glucose(Math.max(...values))}.`,
    );
  }
  return sentences.join(' ');
}

export function readoutText(
  { time, actual, usual, lowDays, days }: PlotReading,
  formats: Formats,
): { title: string; detail: string } {
  const value = actual === null ? '' : ` · ${formats.glucose(actual)}\u00a0${formats.unitLabel}`;
  const lines = [
    usual && `Usually ${formats.range(usual.p25, usual.p75)}`,
    days > 0 && `A low in this hour on ${outOf(lowDays, days, 'day')}`,
  ];
  return {
    title: formats.time(time) + value,
    detail: lines.filter(Boolean).join('\n') || (value ? '' : 'No readings'),
  };
}
