import type { DayNumber } from '@/lib/format/dates';
import type { WallTime } from '@/lib/glucose/calendar';
import { Pool } from '@/lib/glucose/pool';
import { MIN_USABLE_DAYS, type History, type LivedWindow } from '@/lib/glucose/readings/history';
import { coversSpan } from '@/lib/glucose/readings/slots';
import { atLeast } from '@/lib/glucose/statistics';
import { isAsleep, WINDOWS, windowSpan, type DatedWindow, type WindowName } from '@/lib/glucose/windows';
import { matchFor, weightOf, type MatchKind } from './matching';

export const SPIKE_RISKS = ['low', 'medium', 'high'] as const;
export type SpikeRisk = (typeof SPIKE_RISKS)[number];

/** What some past days say of a window. */
export interface Estimate {
  p25: number;
  p75: number;
  tirEstimate: number;
  basisDays: number;
  spikeDays: number;
  lowDays: number;
}

export interface WindowForecast extends Estimate, DatedWindow {
  spikeRisk: SpikeRisk;
  dayType: MatchKind;
  actualTir: number | null;
  /** These figures were first worked out after the window had begun, though from earlier days alone. */
  afterwards: boolean;
}

/** Shares of days: medium risk runs from one to the other, both included. */
export const MEDIUM_RISK = { from: 0.2, to: 0.5 };
export const LOWS_MARKER_SHARE = 0.2;
const MIN_SETTLED_DAYS = 4;
const OLD_AFTER_DAYS = 37;

export function spikeRiskOf(share: number): SpikeRisk {
  if (!atLeast(share, MEDIUM_RISK.from)) return 'low';
  return atLeast(MEDIUM_RISK.to, share) ? 'medium' : 'high';
}

export function hasLowsMarker({ lowDays, basisDays }: Estimate): boolean {
  return atLeast(lowDays / basisDays, LOWS_MARKER_SHARE);
}

export function isEarlyEstimate({ basisDays }: Estimate): boolean {
  return basisDays < MIN_SETTLED_DAYS;
}

/** Set while half or more of the days behind a date's forecast are old. */
export function olderBasisOf(
  history: History,
  date: DayNumber,
): { days: number; of: number; upTo: DayNumber } | null {
  const usable = history.usableBefore(date);
  const old = usable.filter((day) => date - day > OLD_AFTER_DAYS);
  const rests = usable.length >= MIN_USABLE_DAYS && old.length * 2 >= usable.length;
  return rests ? { days: old.length, of: usable.length, upTo: old[old.length - 1] } : null;
}

/** This window on each of the days that has any slot in it. */
export function basisOf(history: History, days: readonly DayNumber[], window: WindowName): LivedWindow[] {
  return days.map((day) => history.windowsOn(day)[window]).filter(({ tally }) => tally.count > 0);
}

export function estimateFrom(basis: readonly LivedWindow[], weigh: (day: DayNumber) => number): Estimate {
  const pool = new Pool();
  let inRange = 0;
  let spikeDays = 0;
  let lowDays = 0;
  for (const { date, slots, tally, lows } of basis) {
    const weight = weigh(date);
    pool.addSlots(slots, weight);
    inRange += weight * tally.inRange;
    if (tally.spiked) spikeDays++;
    if (lows.length > 0) lowDays++;
  }
  const [p25, p75] = pool.percentiles(0.25, 0.75);
  return { p25, p75, tirEstimate: inRange / pool.total, basisDays: basis.length, spikeDays, lowDays };
}

/** A window's time in range, if enough of it is covered to speak for the whole. */
export function coveredTir({ span, tally }: LivedWindow): number | null {
  return coversSpan(tally.count, span) ? tally.inRange / tally.count : null;
}

export function actualTirOf(lived: LivedWindow, now: WallTime): number | null {
  return now >= lived.span.end ? coveredTir(lived) : null;
}

/** The date's windows that have a forecast, in order. Only days before the date shape it. */
export function forecastFor(history: History, date: DayNumber, now: WallTime): WindowForecast[] {
  const match = matchFor(history, date);
  if (!match) return [];
  return WINDOWS.flatMap((window): WindowForecast[] => {
    const span = windowSpan(date, window, history.rules);
    const basis = basisOf(history, match.days, window);
    if (isAsleep(span) || basis.length === 0) return [];
    const estimate = estimateFrom(basis, (day) => weightOf(day, date));
    return [
      {
        date,
        window,
        ...estimate,
        spikeRisk: spikeRiskOf(estimate.spikeDays / estimate.basisDays),
        dayType: match.kind,
        actualTir: actualTirOf(history.windowsOn(date)[window], now),
        afterwards: now >= span.start,
      },
    ];
  });
}

export function findForecast(
  forecasts: readonly WindowForecast[],
  { date, window }: DatedWindow,
): WindowForecast | null {
  return forecasts.find((forecast) => forecast.date === date && forecast.window === window) ?? null;
}

/** A date's forecasts, in the order of its windows. */
export function forecastsOn(forecasts: readonly WindowForecast[], date: DayNumber): WindowForecast[] {
  return WINDOWS.flatMap((window) => findForecast(forecasts, { date, window }) ?? []);
}

/** A forecast that was there in time stays so, unless a recomputation changes what it said. */
export function keepProvenance(fresh: WindowForecast, stored: readonly WindowForecast[]): WindowForecast {
  const old = findForecast(stored, fresh);
  const said = ['p25', 'p75', 'tirEstimate', 'spikeRisk', 'lowDays'] as const;
  const stands = old && !old.afterwards && said.every((figure) => old[figure] === fresh[figure]);
  return stands ? { ...fresh, afterwards: false } : fresh;
}
