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

/** Reads a number as typed: decimal comma or point, stray spaces, full-width digits. */
export function parseDecimal(text: string): number | null {
  const clean = text.normalize('NFKC').replace(/\s/g, '').replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(clean) ? Number(clean) : null;
}
