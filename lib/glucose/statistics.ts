import { TOLERANCE } from '@/lib/format/numbers';

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The first of the items with the greatest measure. */
export function greatest<T>(items: readonly T[], measure: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>(
    (best, item) => (best === undefined || measure(item) > measure(best) ? item : best),
    undefined,
  );
}

export function atLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}

/** Two-sample t statistic with pooled variance, as a magnitude. Infinite when neither group varies. */
export function tStatistic(a: readonly number[], b: readonly number[]): number {
  const squares = (group: readonly number[]): number => {
    const centre = mean(group);
    return sum(group.map((value) => (value - centre) ** 2));
  };
  const variance = (squares(a) + squares(b)) / (a.length + b.length - 2);
  return Math.abs(mean(a) - mean(b)) / Math.sqrt(variance * (1 / a.length + 1 / b.length));
}
