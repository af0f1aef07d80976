/** Whole numbers from `first` to `last`, both included: milliseconds, slots or dates. */
export interface Interval {
  first: number;
  last: number;
}

/** In rising order, with those that overlap or touch joined. */
export function merged(intervals: readonly Interval[]): Interval[] {
  const joined: Interval[] = [];
  for (const { first, last } of [...intervals].sort((a, b) => a.first - b.first)) {
    const previous = joined[joined.length - 1];
    if (previous && first <= previous.last + 1) previous.last = Math.max(previous.last, last);
    else joined.push({ first, last });
  }
  return joined;
}

export function within(intervals: readonly Interval[], bounds: Interval): Interval[] {
  return intervals
    .map(({ first, last }) => ({ first: Math.max(first, bounds.first), last: Math.min(last, bounds.last) }))
    .filter(({ first, last }) => first <= last);
}

export function without(intervals: readonly Interval[], cut: Interval): Interval[] {
  return [
    ...within(intervals, { first: -Infinity, last: cut.first - 1 }),
    ...within(intervals, { first: cut.last + 1, last: Infinity }),
  ];
}
