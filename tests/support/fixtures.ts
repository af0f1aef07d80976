import { fromDateKey } from '@/lib/format/dates';
import { midnightOf } from '@/lib/glucose/calendar';
import { History } from '@/lib/glucose/readings/history';
import { DEFAULT_SETTINGS } from '@/lib/glucose/settings';
import { buildSlots, groupByDate } from '@/lib/glucose/readings/slots';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Wednesday. */
export const TODAY = fromDateKey('2026-06-10');

export const wall = (date, hour, minute = 0) => midnightOf(date) + hour * 60 + minute;

/** The instant of a time on the clock of the zone under test. */
export const at = (date, hour, minute = 0) => new Date(1970, 0, 1 + date, hour, minute).getTime();

export const isWeekend = (date) => [0, 6].includes(new Date(date * DAY).getUTCDay());

/**
 * 5-minute points, in UTC, for the days before TODAY and TODAY's first `untilHour` hours.
 * `valueAt({ date, ago, hour, minute })` returns null for a gap; `hour` has a fraction.
 */
export function pointsOf(days, valueAt, untilHour = 0) {
  const points = [];
  for (let time = wall(TODAY - days, 0); time < wall(TODAY, untilHour); time += 5) {
    const date = Math.floor(time / 1440);
    const value = valueAt({ date, ago: TODAY - date, hour: (time % 1440) / 60, minute: time % 1440 });
    if (value !== null) points.push([time * MINUTE, 0, value]);
  }
  return points;
}

export const historyFrom = (points, rules = {}) =>
  new History(groupByDate(buildSlots(points)), { ...DEFAULT_SETTINGS, ...rules });

export const historyOf = (days, valueAt, { untilHour = 0, ...rules } = {}) =>
  historyFrom(pointsOf(days, valueAt, untilHour), rules);

/** The same days as health-store samples, on the clock of the zone under test. */
export const samplesOf = (days, valueAt, untilHour = 0) =>
  pointsOf(days, valueAt, untilHour).map(([ms, , valueMgdl]) =>
    sampleAt(at(Math.floor(ms / DAY), 0, (ms % DAY) / MINUTE), valueMgdl),
  );

export const sampleAt = (epochMs, valueMgdl = 120, more = {}) => ({
  id: `at-${epochMs}`,
  timestamp: new Date(epochMs).toISOString(),
  valueMgdl,
  source: 'cgm',
  ...more,
});

/** Samples from `from` up to, but not including, `to`. */
export function feed(from, to, { every = 5, value = () => 120, more = () => ({}) } = {}) {
  const samples = [];
  for (let time = from; time < to; time += every * MINUTE)
    samples.push(sampleAt(time, value(time), more(time)));
  return samples;
}
