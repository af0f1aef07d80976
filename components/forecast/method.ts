import type { Formats } from '@/components/common/formats';
import { formatPercent } from '@/lib/format/numbers';
import { LOWS_MARKER_SHARE, MEDIUM_RISK } from '@/lib/glucose/forecast/forecast';
import { DOUBLE_WEIGHT_DAYS } from '@/lib/glucose/forecast/matching';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import { LOW_MINUTES, SERIOUS_LOW_MGDL } from '@/lib/glucose/readings/lows';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';

export function lowsMethod({ glucose, unitLabel }: Formats): string {
  return `A low is ${LOW_MINUTES} minutes or more below your range. It is serious after ${LOW_MINUTES} minutes under ${glucose(SERIOUS_LOW_MGDL)} ${unitLabel}.`;
}

export function forecastMethod(formats: Formats): string[] {
  return [
    `The forecast comes from days like this one among your last ${HISTORY_DAYS} full days, and the last ${DOUBLE_WEIGHT_DAYS} count double. Half of their readings fell in the expected range, a quarter below it and a quarter above.`,
    `Spike risk is how many of those days went above ${formats.glucose(SPIKE_MGDL)} ${formats.unitLabel}: sun is under ${formatPercent(MEDIUM_RISK.from)}, and a storm over ${formatPercent(MEDIUM_RISK.to)}. Lows are marked from ${formatPercent(LOWS_MARKER_SHARE)} of days, and can come on any day.`,
    lowsMethod(formats),
    'The outlook takes the rest of the current window on your past days, and moves each to start at your latest reading. Those days include all your usual care, so it says nothing of what would happen without it.',
  ];
}
