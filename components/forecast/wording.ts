import type { Formats } from '@/components/common/formats';
import { formatPercent, plural, roundHalfUp } from '@/lib/format/numbers';
import type { GlucosePlot } from '@/lib/glucose/forecast/band';
import type { Projection } from '@/lib/glucose/forecast/bentDays';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { WINDOW_WORDS, type WindowName } from '@/lib/glucose/windows';
import type { Outcome, ShownForecast, WindowStatus } from '@/lib/glucose/forecast/windowStatus';

export function windowName(window: WindowName): string {
  return WINDOW_WORDS[window].name;
}

export function chartTitle({ band, actual }: GlucosePlot): string {
  if (band.length === 0) return 'What happened';
  return actual.length === 0 ? 'On days like this' : 'Forecast and actual';
}

/** Never just "Low risk", which could mean safe, or a risk of lows. */
export function riskText({ spikeRisk }: ShownForecast): string {
  return `Spike risk: ${spikeRisk}`;
}

export function lowsText({ lowDays, basisDays }: ShownForecast): string {
  return `Lows ${lowDays} of ${basisDays}`;
}

export function inRangeText(share: number): string {
  return `${formatPercent(share)}\u00a0in\u00a0range`;
}

export function basisText({ early, basisDays }: ShownForecast): string {
  return early ? 'Early estimate' : `From ${plural(basisDays, 'day')}`;
}

export function hoursText({ phase, span }: WindowStatus, formats: Formats): string {
  return phase === 'now' ? `Now, to ${formats.time(span.end)}` : formats.span(span);
}

export function noForecastText({ phase }: WindowStatus): string {
  return phase === 'asleep' ? 'Asleep' : 'Not enough data';
}

/** What stood out in a window that has passed; empty if nothing did. */
export function eventsText({ spiked, hadLow }: Outcome, formats: Formats): string {
  const spike = formats.glucose(SPIKE_MGDL);
  if (spiked) return hadLow ? `Low and over ${spike}` : `Went over ${spike}`;
  return hadLow ? 'Had a low' : '';
}

/** A tile or row in full, for a screen reader. */
export function spokenStatus(status: WindowStatus, formats: Formats): string {
  const { window, span, phase, forecast, outcome } = status;
  const parts = [windowName(window), phase !== 'asleep' && formats.span(span), phase === 'now' && 'Now'];
  if (!forecast) parts.push(noForecastText(status));
  else {
    parts.push(
      `Expected ${formats.range(forecast.p25, forecast.p75)} ${formats.unitLabel}`,
      inRangeText(forecast.tirEstimate),
      riskText(forecast),
      forecast.lowsMarker && `${lowsText(forecast)} days`,
      basisText(forecast),
    );
  }
  if (outcome) parts.push(`Actual: ${inRangeText(outcome.tir)}`, eventsText(outcome, formats));
  return parts.filter(Boolean).join('. ');
}

/** To the nearest 5%, and never as a certainty. */
function roughly(share: number): string {
  const percent = 5 * roundHalfUp(share * 20);
  if (percent === 0) return 'under 5%';
  return percent === 100 ? 'over 95%' : `about ${percent}%`;
}

export function outlookText({ p25, p75, tirEstimate }: Projection, formats: Formats): string {
  return `${formats.range(p25, p75)}, ${roughly(tirEstimate)} in range`;
}

export function spikeChanceText({ spikeChance }: Projection, formats: Formats): string {
  return `Chance of being over ${formats.glucose(SPIKE_MGDL)} at some point: ${roughly(spikeChance)}.`;
}
