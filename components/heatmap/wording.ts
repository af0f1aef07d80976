import type { Formats } from '@/components/common/formats';
import { LEFT_OUT } from '@/components/common/wording';
import { formatDate } from '@/lib/format/dates';
import { formatPercent, plural } from '@/lib/format/numbers';
import { SPIKE_MGDL, type Level } from '@/lib/glucose/readings/tally';
import { HEATMAP_SPANS, type HeatBlock, type HeatCell, type HeatRow } from '@/lib/glucose/review/heatmap';

export const SPAN_OPTIONS = HEATMAP_SPANS.map((value) => ({ value, label: `${value} days` }));

export function hoursText(hour: number, length: number, formats: Formats): string {
  return formats.span({ start: hour * 60, end: (hour + length) * 60 });
}

const CAUSES = {
  highs: 'the rest mostly highs',
  lows: 'the rest mostly lows',
  both: 'the rest highs and lows alike',
};

export function blockText({ tir, cause }: HeatBlock): string {
  return `${formatPercent(tir)} in range${cause ? `, ${CAUSES[cause]}` : ''}`;
}

export function cellDetail({ readings, lowest, highest, hasLow }: HeatCell, formats: Formats): string {
  const extremes = `lowest ${formats.glucose(lowest)}, highest ${formats.glucose(highest)}`;
  return `${readings > 0 ? `${plural(readings, 'reading')}, ${extremes}` : 'No readings'}${hasLow ? '. Had a low' : ''}`;
}

/** One stop for a screen reader, in place of 24. */
export function rowSummary({ date, cells, leftOut }: HeatRow, formats: Formats): string {
  const kinds: [Level | null, string][] = [
    ['inRange', 'in range'],
    ['low', 'low'],
    ['high', 'high'],
    ['veryHigh', `over ${formats.glucose(SPIKE_MGDL)}`],
    [null, 'without data'],
  ];
  const counts = kinds.flatMap(([level, words]) => {
    const hours = cells.filter((cell) => cell.level === level && !cell.blank).length;
    return hours > 0 ? [`${plural(hours, 'hour')} ${words}`] : [];
  });
  const lows = cells.flatMap(({ hasLow }, hour) => (hasLow ? [formats.time(hour * 60)] : []));
  return `${formatDate(date, 'long')}${leftOut ? `, ${LEFT_OUT.toLowerCase()}` : ''}: ${counts.join(', ')}.${lows.length > 0 ? ` Lows in the hours from ${lows.join(', ')}.` : ''}`;
}
