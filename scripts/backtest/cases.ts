import type { DayNumber } from '@/lib/format/dates';
import { datesFrom, utcDayAt, type Span } from '@/lib/glucose/calendar';
import { currentOutlook, type Outlook } from '@/lib/glucose/forecast/outlook';
import { chooseReadings, REACH_MS, usedOf } from '@/lib/glucose/readings/choose';
import { History, MIN_USABLE_DAYS } from '@/lib/glucose/readings/history';
import { latelyIn } from '@/lib/glucose/readings/latest';
import { screenSamples, type GlucoseSample, type Reading } from '@/lib/glucose/readings/samples';
import {
  buildSlots,
  coversSpan,
  groupByDate,
  SLOT_MINUTES,
  SLOT_MS,
  type Slot,
} from '@/lib/glucose/readings/slots';
import { WINDOWS, windowSpan, type WindowName } from '@/lib/glucose/windows';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings';

export interface Case {
  history: History;
  date: DayNumber;
  window: WindowName;
  /** What is predicted: the whole window or, when `midway`, its second half. */
  span: Span;
  midway: boolean;
  slots: Slot[];
  /** What the app would have shown as the span began. */
  outlook(): Outlook;
}

/** `before` is the slot that has just ended. Only readings up to then are judged. */
function outlookAfter(before: Slot, history: History, byUtcDay: ReadonlyMap<DayNumber, Reading[]>): Outlook {
  const now = (before.index + 1) * SLOT_MS;
  const days = datesFrom(utcDayAt(now - REACH_MS.ahead) - 1, utcDayAt(now));
  const known = ([] as Reading[]).concat(...days.map((day) => byUtcDay.get(day) ?? []));
  const lately = latelyIn(
    chooseReadings(known, { ...DEFAULT_SETTINGS, now: now - 1 }),
    DEFAULT_SETTINGS.lowMgdl,
  );
  return currentOutlook(history, lately, now, before.time - before.index * SLOT_MINUTES);
}

function spanOf(date: DayNumber, window: WindowName, midway: boolean): Span {
  const { start, end } = windowSpan(date, window, DEFAULT_SETTINGS);
  return { start: midway ? Math.floor((start + end) / 2 / SLOT_MINUTES) * SLOT_MINUTES : start, end };
}

/** Spans that are well covered, start right after a covered slot and follow 7 usable days. */
export function casesIn(samples: readonly GlucoseSample[]): Case[] {
  const readings = screenSamples(samples).readings.sort(
    (a, b) => a.epochMs - b.epochMs || a.valueMgdl - b.valueMgdl,
  );
  const days = groupByDate(
    buildSlots(usedOf(chooseReadings(readings, { ...DEFAULT_SETTINGS, now: Infinity }))),
  );
  const history = new History(days, DEFAULT_SETTINGS);
  const byUtcDay = new Map(readings.map(({ epochMs }): [DayNumber, Reading[]] => [utcDayAt(epochMs), []]));
  for (const reading of readings) byUtcDay.get(utcDayAt(reading.epochMs))?.push(reading);
  const caseOf = (date: DayNumber, window: WindowName, midway: boolean): Case[] => {
    const span = spanOf(date, window, midway);
    const slots = history.slotsIn(span);
    const before = history.slotsIn({ start: span.start - SLOT_MINUTES, end: span.start }).pop();
    if (!before || !coversSpan(slots.length, span)) return [];
    return [
      { history, date, window, span, midway, slots, outlook: () => outlookAfter(before, history, byUtcDay) },
    ];
  };
  return [...days.keys()]
    .filter((date) => history.usableBefore(date).length >= MIN_USABLE_DAYS)
    .flatMap((date) =>
      WINDOWS.flatMap((window) => [false, true].flatMap((midway) => caseOf(date, window, midway))),
    );
}
