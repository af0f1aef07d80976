import type { DayNumber } from '@/lib/format/dates';
import type { Span, WallTime } from '@/lib/glucose/calendar';
import { actualTirOf, findForecast, hasLowsMarker, isEarlyEstimate, type WindowForecast } from './forecast';
import type { History, LivedWindow } from '@/lib/glucose/readings/history';
import { Pool } from './pool';
import { isAsleep, WINDOWS, type DatedWindow } from '@/lib/glucose/windows';

/** How a window went. */
export interface Outcome {
  p25: number;
  p75: number;
  tir: number;
  spiked: boolean;
  hadLow: boolean;
}

export interface ShownForecast extends WindowForecast {
  lowsMarker: boolean;
  early: boolean;
}

export interface WindowStatus extends DatedWindow {
  span: Span;
  phase: 'asleep' | 'ahead' | 'now' | 'passed';
  forecast: ShownForecast | null;
  /** Null until the window has passed with enough readings. */
  outcome: Outcome | null;
}

function outcomeOf(lived: LivedWindow, now: WallTime): Outcome | null {
  const tir = actualTirOf(lived, now);
  if (tir === null) return null;
  const [p25, p75] = new Pool().addSlots(lived.slots, 1).percentiles(0.25, 0.75);
  return { p25, p75, tir, spiked: lived.tally.spiked, hadLow: lived.lows.length > 0 };
}

function phaseOf(span: Span, now: WallTime): WindowStatus['phase'] {
  if (isAsleep(span)) return 'asleep';
  if (now < span.start) return 'ahead';
  return now < span.end ? 'now' : 'passed';
}

export function windowStatusesOn(
  history: History,
  forecasts: readonly WindowForecast[],
  date: DayNumber,
  now: WallTime,
): WindowStatus[] {
  return WINDOWS.map((window) => {
    const lived = history.windowsOn(date)[window];
    const forecast = findForecast(forecasts, { date, window });
    return {
      date,
      window,
      span: lived.span,
      phase: phaseOf(lived.span, now),
      forecast: forecast && {
        ...forecast,
        lowsMarker: hasLowsMarker(forecast),
        early: isEarlyEstimate(forecast),
      },
      outcome: outcomeOf(lived, now),
    };
  });
}
