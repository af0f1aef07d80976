import { roundHalfUp } from './numbers';

export type Unit = 'mgdl' | 'mmol';

export const UNIT_LABELS: Record<Unit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

const MGDL_PER_MMOL = 18;

/** CGMs measure no further than this; beyond it they report LOW or HIGH. */
export const DISPLAY_LIMITS = { min: 40, max: 400 };

export function clampForDisplay(mgdl: number): number {
  return Math.min(DISPLAY_LIMITS.max, Math.max(DISPLAY_LIMITS.min, mgdl));
}

export function isOffScale(mgdl: number): boolean {
  const whole = roundHalfUp(mgdl);
  return whole !== clampForDisplay(whole);
}

/** The one way a glucose value becomes text. Off-scale values read "<40" and "400+". */
export function formatGlucose(mgdl: number, unit: Unit): string {
  const shown = clampForDisplay(mgdl);
  const text =
    unit === 'mgdl'
      ? String(roundHalfUp(shown))
      : (roundHalfUp((shown * 10) / MGDL_PER_MMOL) / 10).toFixed(1);
  if (!isOffScale(mgdl)) return text;
  return mgdl < shown ? `<${text}` : `${text}+`;
}

export function formatGlucoseWithUnit(mgdl: number, unit: Unit): string {
  return `${formatGlucose(mgdl, unit)} ${UNIT_LABELS[unit]}`;
}

export function formatGlucoseRange(fromMgdl: number, toMgdl: number, unit: Unit): string {
  const from = formatGlucose(fromMgdl, unit);
  const to = formatGlucose(toMgdl, unit);
  return from === to ? from : `${from}–${to}`;
}

export function toWholeMgdl(value: number, unit: Unit): number {
  return roundHalfUp(unit === 'mgdl' ? value : value * MGDL_PER_MMOL);
}

/** Stands for a value in stored text, so that the text follows a later change of unit. */
export function glucosePlaceholder(mgdl: number): string {
  return `{mgdl:${mgdl}}`;
}

export function fillGlucosePlaceholders(text: string, unit: Unit): string {
  return text.replace(/\{mgdl:(\d+)\}/g, (_, mgdl: string) => formatGlucoseWithUnit(Number(mgdl), unit));
}
