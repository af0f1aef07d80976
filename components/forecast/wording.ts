import type { Formats } from '@/components/common/formats';
import { NOT_ENOUGH_DATA } from '@/components/common/wording';
import { formatPercent, outOf, plural, roundHalfUp } from '@/lib/format/numbers';
import { formatDuration } from '@/lib/format/times';
import type { SpikeRisk } from '@/lib/glucose/forecast/forecast';
import { MAX_READING_AGE_MINUTES, type WithheldReason } from '@/lib/glucose/forecast/outlook';
import type { ShownForecast, WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { Low } from '@/lib/glucose/readings/lows';
import { SPIKE_MGDL } from '@/lib/glucose/readings/tally';
import { WINDOW_WORDS, type WindowName } from '@/lib/glucose/windows';

export const EARLY_ESTIMATE = 'Early estimate';
export const ON_THEIR_WAY = 'Readings are still on their way';

export function windowName(window: WindowName): string {
  return WINDOW_WORDS[window].name;
}

/** Never just "Low risk", which could mean safe, or a risk of lows. */
export function riskText(risk: SpikeRisk): string {
  return `Spike risk: ${risk}`;
}

export function lowsMarkerText(
  { lowDays, basisDays, window, lowPattern }: ShownForecast,
  formats: Formats,
): string {
  const when = lowPattern?.cluster ? `, often ${formats.hours(lowPattern.cluster)}` : '';
  return `Lows on ${outOf(lowDays, basisDays, WINDOW_WORDS[window].counted)}${when}`;
}

export function lengthOf(events: readonly { minutes: number }[]): string {
  return formatDuration(events.reduce((total, { minutes }) => total + minutes, 0));
}

export function lowsText(lows: readonly Low[]): string {
  return `${plural(lows.length, 'low')}, ${lengthOf(lows)}`;
}

export function spikeText(formats: Formats): string {
  return `Over ${formats.glucose(SPIKE_MGDL)}`;
}

export function inRangeText(share: number): string {
  return `${formatPercent(share)}\u00a0in\u00a0range`;
}

/** To the nearest 5%, and never as a certainty. */
export function roughly(share: number): string {
  const percent = 5 * roundHalfUp(share * 20);
  if (percent === 0) return '<5%';
  return percent === 100 ? '>95%' : `${percent}%`;
}

export function hoursText({ phase, span }: WindowStatus, formats: Formats): string {
  return phase === 'now' ? `Now, to ${formats.time(span.end)}` : formats.span(span);
}

export function noForecastText({ phase }: WindowStatus): string {
  return phase === 'asleep' ? 'Asleep' : NOT_ENOUGH_DATA;
}

/** Why a window that is over has no actual figures. */
export function noOutcomeText({ phase, outcome }: WindowStatus): string | null {
  if (phase === 'awaited') return ON_THEIR_WAY;
  return phase === 'passed' && !outcome ? 'Too few readings to say' : null;
}

/** The figures that a window leads with: the outlook's, while there is one. */
export function leadOf({
  outlook,
  forecast,
}: WindowStatus): { p25: number; p75: number; inRange: string } | null {
  const figures = outlook?.figures;
  if (figures) return { ...figures, inRange: `${roughly(figures.tirEstimate)}\u00a0in\u00a0range` };
  return forecast && { ...forecast, inRange: inRangeText(forecast.tirEstimate) };
}

const REASONS: Record<WithheldReason, string> = {
  low: 'Low',
  nearLow: 'Near low',
  falling: 'Falling towards a low',
  oldReading: `no reading in the last ${MAX_READING_AGE_MINUTES} min`,
  tooFewDays: 'too few days to go on',
  afterGap: 'trend unknown after a gap',
  jumpy: 'the readings are jumping',
};

export function lowWarning({ outlook, nearLow }: WindowStatus, formats: Formats): string | null {
  if (!nearLow || !outlook?.withheld || !outlook.reading) return null;
  const { mgdl, time } = outlook.reading;
  return `${REASONS[outlook.withheld]}: ${formats.glucose(mgdl)} at ${formats.time(time)}. See your CGM’s app.`;
}

export function outlookNote({ outlook, forecast, nearLow }: WindowStatus, formats: Formats): string | null {
  if (!outlook) return null;
  if (nearLow) return forecast && 'No outlook: these are the usual figures.';
  if (outlook.withheld) return `No outlook: ${REASONS[outlook.withheld]}.`;
  const usual = forecast
    ? `\nUsually ${formats.range(forecast.p25, forecast.p75)}, ${inRangeText(forecast.tirEstimate)}.`
    : '';
  return `From your ${formats.time(outlook.reading!.time)} reading.${usual}`;
}

/** A tile or row in full, for a screen reader. */
export function spokenStatus(status: WindowStatus, formats: Formats): string {
  const { window, span, phase, forecast, risk, outcome, lows, spiked } = status;
  const lead = leadOf(status);
  const parts = [
    windowName(window),
    lowWarning(status, formats),
    phase !== 'asleep' && formats.span(span),
    phase === 'now' && 'Now',
    lead
      ? `Expected ${formats.range(lead.p25, lead.p75)} ${formats.unitLabel}. ${lead.inRange}`
      : noForecastText(status),
    risk && riskText(risk),
    forecast?.lowsMarker && lowsMarkerText(forecast, formats),
    outlookNote(status, formats),
    forecast?.early && EARLY_ESTIMATE,
    outcome ? `Actual: ${inRangeText(outcome.tir)}` : noOutcomeText(status),
    lows.length > 0 && lowsText(lows),
    spiked && spikeText(formats),
  ];
  return parts.filter(Boolean).join('. ').replace(/\.\./g, '.');
}
