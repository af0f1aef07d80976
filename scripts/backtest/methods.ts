import {
  basisOf,
  estimateFrom,
  forecastFor,
  findForecast,
  type Estimate,
} from '@/lib/glucose/forecast/forecast';
import { outlookFrom, type Outlook } from '@/lib/glucose/forecast/outlook';
import type { Case } from './cases';

export type Prediction = Omit<Outlook, 'basisDays'>;

function fromEstimate({ p25, p75, tirEstimate, spikeDays, basisDays }: Estimate): Prediction {
  return { p25, p75, tirEstimate, spikeChance: spikeDays / basisDays };
}

/** What a standard glucose report shows: the last 14 usable days, unweighted. */
export function profileOf({ history, date, window }: Case): Prediction {
  return fromEstimate(estimateFrom(basisOf(history, history.usableBefore(date).slice(-14), window), () => 1));
}

export function dayAheadOf(one: Case): Prediction | null {
  const forecast = findForecast(forecastFor(one.history, one.date, one.lived.span.start), one);
  return forecast && fromEstimate(forecast);
}

export function outlookOf({ history, date, lived, latest }: Case): Prediction | null {
  const outlook = outlookFrom(history, latest, { date, span: lived.span });
  if (!outlook) return null;
  const { basisDays, ...prediction } = outlook;
  return prediction;
}
