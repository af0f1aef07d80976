import { fromDateKey } from '@/lib/format/dates';
import { midnightOf } from '@/lib/glucose/calendar';
import { chooseReadings } from '@/lib/glucose/readings/choose';
import { History } from '@/lib/glucose/readings/history';
import { buildSlots, groupByDate, slotIndexAt } from '@/lib/glucose/readings/slots';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings';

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

/** Slots from points, each of which is taken to count. */
export const slotsFrom = (points) =>
  buildSlots(points.map(([ms, offsetMinutes, value]) => ({ slot: slotIndexAt(ms), offsetMinutes, value })));

export const historyFrom = (points, { leftOut, ...rules } = {}) =>
  new History(groupByDate(slotsFrom(points)), { ...DEFAULT_SETTINGS, ...rules }, leftOut);

export const historyOf = (days, valueAt, { untilHour = 0, ...rules } = {}) =>
  historyFrom(pointsOf(days, valueAt, untilHour), rules);

/** Moves a value by 1, towards the middle of the range, once in three hours, so that no feed reads as stuck. */
export const wobbled = (value, ms) =>
  Math.floor(ms / (15 * MINUTE)) % 12 === 6 ? value + (value > 125 ? -1 : 1) : value;

/** The same days as health-store samples, on the clock of the zone under test. */
export const samplesOf = (days, valueAt, untilHour = 0) =>
  pointsOf(days, valueAt, untilHour).map(([ms, , valueMgdl]) =>
    sampleAt(at(Math.floor(ms / DAY), 0, (ms % DAY) / MINUTE), wobbled(valueMgdl, ms)),
  );

/** Lunches are high at weekends. The 4th weekend day, which makes that an insight, is 11 days ago. */
export const weekendLunches = (days) =>
  samplesOf(days, ({ date, hour }) => (isWeekend(date) && hour >= 11 && hour < 14 ? 220 : 120), 24);

/** As `weekendLunches`, but the days vary so much that it could be chance. */
export const scatteredLunches = () =>
  samplesOf(11, ({ date, ago, hour }) =>
    hour >= 11 && hour < 11 + 2 * (ago % 2) + isWeekend(date) ? 220 : 120,
  );

export const fromDexcom = (samples) =>
  samples.map((sample) => ({
    ...sample,
    source: 'com.dexcom.g7',
    arrivesAt: Date.parse(sample.timestamp) + 3 * HOUR,
  }));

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
    samples.push(sampleAt(time, wobbled(value(time), time), more(time)));
  return samples;
}

/** One feed's readings with exactly these values, from `from` on. Null is a gap. */
export const readingsFrom = (from, values, { every = 5, source = 'cgm', manual = false } = {}) =>
  values.flatMap((valueMgdl, i) =>
    valueMgdl === null
      ? []
      : [{ epochMs: from + i * every * MINUTE, offsetMinutes: 0, valueMgdl, source, manual }],
  );

/** `count` values that alternate between this one and the next. */
export const around = (value, count) => Array.from({ length: count }, (_, i) => value + (i % 2));

export const judge = (readings, { now = Infinity, preferredSource = null } = {}) =>
  chooseReadings(
    [...readings].sort((a, b) => a.epochMs - b.epochMs || a.valueMgdl - b.valueMgdl),
    { now, preferredSource },
  );
