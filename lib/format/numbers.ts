/** Absorbs floating-point error, so that 92.5 computed as 92.49999 still counts as 92.5. */
export const TOLERANCE = 1e-9;

export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + TOLERANCE);
}

export function percentOf(share: number): number {
  return roundHalfUp(share * 100);
}

/** Only none reads "0%" and only all reads "100%": a brief low must not round away. */
export function formatPercent(share: number): string {
  const percent = percentOf(share);
  if (percent === 0 && share > 0) return '<1%';
  if (percent === 100 && share < 1) return '>99%';
  return `${percent}%`;
}

/** Not `toLocaleString`, whose first call loads locale data and takes tens of milliseconds. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "6 of 21 days". */
export function outOf(count: number, total: number, noun: string): string {
  return `${formatCount(count)} of ${plural(total, noun)}`;
}

/** Reads a number as typed: decimal comma or point, stray spaces, and full-width, Arabic or Persian digits. */
export function parseDecimal(text: string): number | null {
  const clean = text
    .normalize('NFKC')
    .replace(/[\s\u200e\u200f\u061c]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b\u060c]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(clean) ? Number(clean) : null;
}
