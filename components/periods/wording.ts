import type { Formats } from '@/components/common/formats';
import { formatPercent } from '@/lib/format/numbers';
import { SERIOUS_LOW_MGDL } from '@/lib/glucose/readings/lows';
import { MIN_COVERAGE } from '@/lib/glucose/readings/slots';
import { SPIKE_MGDL, type TargetRange } from '@/lib/glucose/readings/tally';
import type { Band } from '@/lib/glucose/review/periods';

export const ENOUGH_COVERAGE = formatPercent(MIN_COVERAGE);

/** A share just short of enough never reads as enough. */
export function coverageText(share: number): string {
  return formatPercent(share < MIN_COVERAGE ? Math.min(share, MIN_COVERAGE - 0.01) : share);
}

/** The bands that this range leaves room for, from the lowest, with their limits. */
export function bandLabels(
  { lowMgdl, highMgdl }: TargetRange,
  { glucose, range }: Formats,
): { band: Band; label: string }[] {
  const labels: [Band, string | false][] = [
    ['veryLow', `Under ${glucose(SERIOUS_LOW_MGDL)}`],
    ['low', lowMgdl > SERIOUS_LOW_MGDL && range(SERIOUS_LOW_MGDL, lowMgdl - 1)],
    ['inRange', range(lowMgdl, highMgdl)],
    ['high', highMgdl < SPIKE_MGDL && range(highMgdl + 1, SPIKE_MGDL)],
    ['veryHigh', `Over ${glucose(Math.max(highMgdl, SPIKE_MGDL))}`],
  ];
  return labels.flatMap(([band, label]) => (label ? [{ band, label }] : []));
}
