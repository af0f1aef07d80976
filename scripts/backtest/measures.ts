import { tallyOf } from '@/lib/glucose/readings/tally';
import { mean } from '@/lib/glucose/statistics';
import type { Case } from './cases';
import type { Prediction } from './methods';

export interface Errors {
  tirError: number;
  spikeBrier: number;
  rangeLoss: number;
  inBand: number;
}

function pinball(value: number, estimate: number, share: number): number {
  return (value - estimate) * (value > estimate ? share : share - 1);
}

export function errorsOf(
  { p25, p75, tirEstimate, spikeChance }: Prediction,
  { slots, history }: Case,
): Errors {
  const tally = tallyOf(slots, history.rules);
  return {
    tirError: Math.abs(tirEstimate - tally.inRange / tally.count) * 100,
    spikeBrier: (spikeChance - Number(tally.spiked)) ** 2,
    rangeLoss: mean(slots.map(({ value }) => (pinball(value, p25, 0.25) + pinball(value, p75, 0.75)) / 2)),
    inBand: mean(slots.map(({ value }) => Number(value >= p25 && value <= p75))),
  };
}

export function meanErrors(all: readonly Errors[]): Errors {
  const of = (measure: keyof Errors): number => mean(all.map((errors) => errors[measure]));
  return {
    tirError: of('tirError'),
    spikeBrier: of('spikeBrier'),
    rangeLoss: of('rangeLoss'),
    inBand: of('inBand'),
  };
}
