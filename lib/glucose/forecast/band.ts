import type { DayNumber } from '@/lib/format/dates';
import { DAY_MINUTES } from '@/lib/format/times';
import { datesFrom, type Span } from '@/lib/glucose/calendar';
import { plotOf, type GlucosePlot, type Layer } from '@/lib/glucose/plot';
import type { History } from '@/lib/glucose/readings/history';
import { livedSpan, windowAt } from '@/lib/glucose/windows';
import { matchFor, weightOf } from './matching';

/** The days that a date's forecast rests on, each cut to what falls within the span. */
function layersFor(history: History, date: DayNumber, span: Span): Layer[] {
  const lived = livedSpan(date, history.rules);
  return (matchFor(history, date)?.days ?? []).map((day) => {
    const shift = (date - day) * DAY_MINUTES;
    const own = livedSpan(day, history.rules);
    return {
      start: Math.max(own.start, span.start - shift, lived.start - shift),
      end: Math.min(own.end, span.end - shift, lived.end - shift),
      shift,
      weight: weightOf(day, date),
    };
  });
}

/** The forecast's band over a span, with the readings so far. */
export function plotOver(history: History, span: Span): GlucosePlot {
  const dates = datesFrom(
    windowAt(span.start, history.rules).date,
    windowAt(span.end - 1, history.rules).date,
  );
  return plotOf(
    history,
    span,
    dates.flatMap((date) => layersFor(history, date, span)),
    history.slotsIn(span),
  );
}
