import { DAY_MINUTES } from '@/lib/format/times';
import type { Projection } from '@/lib/glucose/forecast/bentDays';
import { estimateFrom, findForecast, forecastFor, type Estimate } from '@/lib/glucose/forecast/forecast';
import { tallyOf } from '@/lib/glucose/readings/tally';
import type { Case } from './cases';

export type Prediction = Omit<Projection, 'basisDays'>;

function fromEstimate({ p25, p75, tirEstimate, spikeDays, basisDays }: Estimate): Prediction {
  return { p25, p75, tirEstimate, spikeChance: spikeDays / basisDays };
}

/** What a standard glucose report shows for the same hours: the last 14 usable days, unweighted. */
export function profileOf({ history, date, window, span, midway }: Case): Prediction {
  const basis = history
    .usableBefore(date)
    .slice(-14)
    .map((day) => {
      const lived = history.windowsOn(day)[window];
      const slots = lived.slots.filter(
        ({ time }) => !midway || time >= span.start - (date - day) * DAY_MINUTES,
      );
      return { ...lived, slots, tally: tallyOf(slots, history.rules) };
    });
  return fromEstimate(
    estimateFrom(
      basis.filter(({ slots }) => slots.length > 0),
      () => 1,
    ),
  );
}

export function dayAheadOf(one: Case): Prediction | null {
  const forecast = findForecast(forecastFor(one.history, one.date, one.span.start), one);
  return forecast && fromEstimate(forecast);
}

export function outlookOf({ outlook }: Case): Prediction | null {
  const { figures } = outlook();
  if (!figures) return null;
  const { basisDays, ...prediction } = figures;
  return prediction;
}
