import type { DayNumber } from '@/lib/format/dates';
import { coveredTir } from '@/lib/glucose/forecast/forecast';
import { History, MIN_USABLE_DAYS, type LivedWindow } from '@/lib/glucose/readings/history';
import { screenSamples, type GlucoseSample } from '@/lib/glucose/readings/samples';
import { DEFAULT_SETTINGS } from '@/lib/glucose/settings';
import {
  buildSlots,
  groupByDate,
  SLOT_MINUTES,
  type ReadingPoint,
  type Slot,
} from '@/lib/glucose/readings/slots';
import { WINDOWS, type WindowName } from '@/lib/glucose/windows';

export interface Case {
  history: History;
  date: DayNumber;
  window: WindowName;
  lived: LivedWindow;
  /** The slot just before the window. */
  latest: Slot;
}

/** Daytime windows that are well covered, start right after a covered slot and follow 7 usable days. */
export function casesIn(samples: readonly GlucoseSample[]): Case[] {
  const points = screenSamples(samples)
    .readings.map(({ epochMs, offsetMinutes, valueMgdl }): ReadingPoint => [
      epochMs,
      offsetMinutes,
      valueMgdl,
    ])
    .sort((a, b) => a[0] - b[0]);
  const days = groupByDate(buildSlots(points));
  const history = new History(days, DEFAULT_SETTINGS);
  return [...days.keys()]
    .filter((date) => history.usableBefore(date).length >= MIN_USABLE_DAYS)
    .flatMap((date) =>
      WINDOWS.filter((window) => window !== 'overnight').flatMap((window) => {
        const lived = history.windowsOn(date)[window];
        const latest = history
          .slotsIn({ start: lived.span.start - SLOT_MINUTES, end: lived.span.start })
          .pop();
        return latest && coveredTir(lived) !== null ? [{ history, date, window, lived, latest }] : [];
      }),
    );
}
