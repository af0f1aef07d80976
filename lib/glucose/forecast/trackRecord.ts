import { SPIKE_RISKS, type SpikeRisk, type WindowForecast } from './forecast';
import type { History } from '@/lib/glucose/readings/history';
import { sum } from '@/lib/glucose/statistics';

export const MIN_TRACKED_WINDOWS = 7;
const MIN_WINDOWS_PER_RISK = 4;

export interface TrackRecord {
  windows: number;
  afterwards: number;
  /** Null when there are too few windows to claim anything. */
  results: {
    slots: number;
    slotsInBand: number;
    /** `spiked` is null when too few windows had that risk. */
    byRisk: { risk: SpikeRisk; windows: number; spiked: number | null }[];
  } | null;
}

/** How these forecasts did, counting the windows that passed with enough readings. */
export function trackRecordOf(history: History, forecasts: readonly WindowForecast[]): TrackRecord {
  const judged = forecasts
    .filter(({ actualTir }) => actualTir !== null)
    .map((forecast) => ({ ...forecast, lived: history.windowsOn(forecast.date)[forecast.window] }));
  const counts = { windows: judged.length, afterwards: judged.filter(({ afterwards }) => afterwards).length };
  if (judged.length < MIN_TRACKED_WINDOWS) return { ...counts, results: null };
  const inBand = judged.map(
    ({ lived, p25, p75 }) => lived.slots.filter(({ value }) => value >= p25 && value <= p75).length,
  );
  const byRisk = SPIKE_RISKS.map((risk) => {
    const rated = judged.filter(({ spikeRisk }) => spikeRisk === risk);
    const spiked = rated.filter(({ lived }) => lived.tally.spiked).length;
    return { risk, windows: rated.length, spiked: rated.length >= MIN_WINDOWS_PER_RISK ? spiked : null };
  });
  const slots = sum(judged.map(({ lived }) => lived.tally.count));
  return { ...counts, results: { slots, slotsInBand: sum(inBand), byRisk } };
}
