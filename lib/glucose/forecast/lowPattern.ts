import type { DayNumber } from '@/lib/format/dates';
import { roundHalfUp } from '@/lib/format/numbers';
import { datesFrom, midnightOf, type Span } from '@/lib/glucose/calendar';
import { HISTORY_DAYS, type History, type LivedWindow } from '@/lib/glucose/readings/history';
import { SLOT_MINUTES } from '@/lib/glucose/readings/slots';
import { greatest, median } from '@/lib/glucose/statistics';
import type { DatedWindow } from '@/lib/glucose/windows';

/** How lows came in one window on a forecast's days. Times are minutes from the window's date's midnight. */
export interface LowPattern {
  count: number;
  serious: number;
  usualMinutes: number;
  /** From the earliest onset to the latest. */
  spread: Span;
  /** The whole hours in which they tend to come, if they cluster. */
  cluster: Span | null;
}

const MIN_LOWS_IN_A_CLUSTER = 3;

/** One hour of a daytime window, or two of a night, that holds over half of the onsets. */
function clusterOf(onsets: readonly number[], length: number): Span | null {
  const countFrom = (start: number): number =>
    onsets.filter((time) => time >= start && time < start + length).length;
  const start = greatest(
    onsets.map((time) => time - (time % 60)),
    countFrom,
  )!;
  const clusters = countFrom(start) >= MIN_LOWS_IN_A_CLUSTER && countFrom(start) * 2 > onsets.length;
  return clusters ? { start, end: start + length } : null;
}

export function lowPatternOf(basis: readonly LivedWindow[], { window }: DatedWindow): LowPattern | null {
  const lows = basis.flatMap((lived) => lived.lows);
  if (lows.length === 0) return null;
  const onsets = basis
    .flatMap((lived) =>
      lived.lows.map(({ start }) => Math.max(start, lived.span.start) - midnightOf(lived.date)),
    )
    .sort((a, b) => a - b);
  return {
    count: lows.length,
    serious: lows.filter(({ serious }) => serious).length,
    usualMinutes: roundHalfUp(median(lows.map(({ minutes }) => minutes)) / SLOT_MINUTES) * SLOT_MINUTES,
    spread: { start: onsets[0], end: onsets[onsets.length - 1] },
    cluster: clusterOf(onsets, window === 'overnight' ? 120 : 60),
  };
}

/** The last date, up to this one, with a low in the window. Days that the forecast does not use count too. */
export function latestLowDate(history: History, { date, window }: DatedWindow): DayNumber | null {
  const dates = [...history.usableBefore(date), ...datesFrom(date - HISTORY_DAYS, date)];
  return (
    greatest(
      dates.filter((day) => history.windowsOn(day)[window].lows.length > 0),
      (day) => day,
    ) ?? null
  );
}
