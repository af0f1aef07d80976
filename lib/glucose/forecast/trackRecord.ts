import type { History } from '@/lib/glucose/readings/history';
import type { Moment } from '@/lib/glucose/readings/latest';
import { sum } from '@/lib/glucose/statistics';
import { hasLowsMarker, SPIKE_RISKS, type SpikeRisk, type WindowForecast } from './forecast';
import { settledTir } from './windowStatus';

export const MIN_TRACKED_WINDOWS = 7;

export interface Hits {
  hits: number;
  of: number;
}

export interface TrackRecord {
  windows: number;
  inAdvance: number;
  /** Null when there are too few windows to claim anything. */
  results: {
    spikes: Record<SpikeRisk, Hits>;
    lows: { marked: Hits; unmarked: Hits };
    /** Shares of slots, against the expected range. */
    range: { below: number; within: number; above: number };
  } | null;
}

/** How these forecasts did, counting the windows that have an outcome. */
export function trackRecordOf(
  history: History,
  forecasts: readonly WindowForecast[],
  moment: Moment,
): TrackRecord {
  const judged = forecasts
    .map((forecast) => ({ ...forecast, lived: history.windowsOn(forecast.date)[forecast.window] }))
    .filter(({ lived }) => settledTir(lived, moment) !== null);
  const counts = { windows: judged.length, inAdvance: judged.filter(({ afterwards }) => !afterwards).length };
  if (judged.length < MIN_TRACKED_WINDOWS) return { ...counts, results: null };

  type Test = (one: (typeof judged)[number]) => boolean;
  const hitsOf = (said: Test, came: Test): Hits => ({
    hits: judged.filter(said).filter(came).length,
    of: judged.filter(said).length,
  });
  const hadLow: Test = ({ lived }) => lived.lows.length > 0;
  const [low, medium, high] = SPIKE_RISKS.map((risk) =>
    hitsOf(
      ({ spikeRisk }) => spikeRisk === risk,
      ({ lived }) => lived.tally.spiked,
    ),
  );
  const slots = sum(judged.map(({ lived }) => lived.slots.length));
  const below = sum(judged.map(({ lived, p25 }) => lived.slots.filter(({ value }) => value < p25).length));
  const above = sum(judged.map(({ lived, p75 }) => lived.slots.filter(({ value }) => value > p75).length));
  return {
    ...counts,
    results: {
      spikes: { low, medium, high },
      lows: { marked: hitsOf(hasLowsMarker, hadLow), unmarked: hitsOf((one) => !hasLowsMarker(one), hadLow) },
      range: { below: below / slots, within: (slots - below - above) / slots, above: above / slots },
    },
  };
}
