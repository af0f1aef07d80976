import type { DayNumber } from '@/lib/format/dates';
import type { Span } from '@/lib/glucose/calendar';
import { Pool } from '@/lib/glucose/pool';
import type { History, LivedWindow } from '@/lib/glucose/readings/history';
import type { Moment } from '@/lib/glucose/readings/latest';
import type { Low } from '@/lib/glucose/readings/lows';
import { isAsleep, WINDOWS, type DatedWindow } from '@/lib/glucose/windows';
import {
  basisOf,
  coveredTir,
  findForecast,
  hasLowsMarker,
  isEarlyEstimate,
  SPIKE_RISKS,
  spikeRiskOf,
} from './forecast';
import type { SpikeRisk, WindowForecast } from './forecast';
import { lowPatternOf, type LowPattern } from './lowPattern';
import { matchFor } from './matching';
import { LOW_REASONS, type Outlook } from './outlook';

/** How a window went. */
export interface Outcome {
  p25: number;
  p75: number;
  tir: number;
}

export interface ShownForecast extends WindowForecast {
  lowsMarker: boolean;
  early: boolean;
  basisDates: DayNumber[];
  lowPattern: LowPattern | null;
}

export interface WindowStatus extends DatedWindow {
  span: Span;
  /** `awaited` has passed, but its readings are still on their way. */
  phase: 'asleep' | 'ahead' | 'now' | 'awaited' | 'passed';
  forecast: ShownForecast | null;
  /** Only for the window under way. */
  outlook: Outlook | null;
  /** The higher of the forecast's risk and the outlook's. */
  risk: SpikeRisk | null;
  /** The outlook is withheld because the user is low, or near it. */
  nearLow: boolean;
  /** Null until the window has passed with enough readings. */
  outcome: Outcome | null;
  /** What is known to have happened, however few the readings. */
  lows: Low[];
  spiked: boolean;
}

function phaseOf(span: Span, { time, awaitedAfter }: Moment): WindowStatus['phase'] {
  if (isAsleep(span)) return 'asleep';
  if (time < span.start) return 'ahead';
  if (time < span.end) return 'now';
  return awaitedAfter < span.end ? 'awaited' : 'passed';
}

/** Null until the window has passed and enough of its readings are in. */
export function settledTir(lived: LivedWindow, moment: Moment): number | null {
  return phaseOf(lived.span, moment) === 'passed' ? coveredTir(lived) : null;
}

function outcomeOf(lived: LivedWindow, moment: Moment): Outcome | null {
  const tir = settledTir(lived, moment);
  if (tir === null) return null;
  const [p25, p75] = new Pool().addSlots(lived.slots, 1).percentiles(0.25, 0.75);
  return { p25, p75, tir };
}

function riskOf(forecast: WindowForecast | null, outlook: Outlook | null): SpikeRisk | null {
  const risks = [forecast?.spikeRisk, outlook?.figures && spikeRiskOf(outlook.figures.spikeChance)];
  return SPIKE_RISKS.filter((risk) => risks.includes(risk)).pop() ?? null;
}

export function windowStatusesOn(
  { history, forecasts }: { history: History; forecasts: readonly WindowForecast[] },
  date: DayNumber,
  moment: Moment,
  current: Outlook | null = null,
): WindowStatus[] {
  const matching = matchFor(history, date)?.days ?? [];
  return WINDOWS.map((window) => {
    const lived = history.windowsOn(date)[window];
    const forecast = findForecast(forecasts, { date, window });
    const basis = basisOf(history, matching, window);
    const phase = phaseOf(lived.span, moment);
    const outlook = phase === 'now' ? current : null;
    return {
      date,
      window,
      span: lived.span,
      phase,
      forecast: forecast && {
        ...forecast,
        lowsMarker: hasLowsMarker(forecast),
        early: isEarlyEstimate(forecast),
        basisDates: basis.map((day) => day.date),
        lowPattern: lowPatternOf(basis, forecast),
      },
      outlook,
      risk: riskOf(forecast, outlook),
      nearLow: LOW_REASONS.some((reason) => reason === outlook?.withheld),
      outcome: outcomeOf(lived, moment),
      lows: lived.lows,
      spiked: lived.tally.spiked,
    };
  });
}
