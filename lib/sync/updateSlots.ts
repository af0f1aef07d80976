import { DAY_MS } from '@/lib/format/dates';
import { utcDayAt } from '@/lib/glucose/calendar';
import type { Interval } from '@/lib/glucose/intervals';
import { chooseReadings, REACH_MS, usedOf, type JudgedReading } from '@/lib/glucose/readings/choose';
import { latelyIn } from '@/lib/glucose/readings/latest';
import { noticesIn, type FeedRules } from '@/lib/glucose/readings/notices';
import { buildSlots, SLOTS_PER_DAY, spliceSlots } from '@/lib/glucose/readings/slots';
import { countVerdicts } from '@/lib/glucose/readings/verdicts';
import type { WakeTimes } from '@/lib/glucose/windows';
import type { Records } from '@/lib/storage/records';
import { DAYS_PER_BATCH } from './types';

/** A day's readings can outrank others, and close a gap, in this many slots beyond it. */
const EDGE_SLOTS = 8;

function slotsOf(days: Interval, edge: number): Interval {
  return { first: days.first * SLOTS_PER_DAY - edge, last: (days.last + 1) * SLOTS_PER_DAY + edge };
}

/** The verdicts on these UTC days' readings, and on their edges, exactly as if all readings were judged at once. */
async function judgeDays(
  records: Records,
  days: Interval,
  rules: FeedRules,
  now: number,
): Promise<JudgedReading[]> {
  // An edge lies on the next day, and whether a feed counts there depends on the day beyond.
  const readings = await records.readings.between({
    first: (days.first - 2) * DAY_MS - REACH_MS.ahead,
    last: (days.last + 3) * DAY_MS + REACH_MS.back,
  });
  const { first, last } = slotsOf(days, 2 * EDGE_SLOTS);
  return chooseReadings(readings, { ...rules, now }).filter(({ slot }) => slot >= first && slot <= last);
}

async function rebuildDays(
  records: Records,
  days: Interval,
  judged: readonly JudgedReading[],
  wake: WakeTimes,
): Promise<void> {
  // A local date is at most one day off the date in UTC.
  const stored = await records.days.between(days.first - 1, days.last + 1);
  await records.days.save(spliceSlots(stored, buildSlots(usedOf(judged)), slotsOf(days, EDGE_SLOTS)), wake);
  await records.sources.replaceVerdicts(days, countVerdicts(judged));
}

/** Works out the slots of the newest stale days, then the newest reading and the notices. */
export async function updateSlots(
  records: Records,
  rules: FeedRules & WakeTimes,
  now: number,
): Promise<void> {
  const stale = await records.stale.take('slots', await records.sources.daysWithReadings(), DAYS_PER_BATCH);
  const rebuilt = stale ? await judgeDays(records, stale, rules, now) : [];
  if (stale) await rebuildDays(records, stale, rebuilt, rules);

  /** That UTC day's readings and those of the day before. */
  async function judgedUpTo(last: number): Promise<JudgedReading[]> {
    const isAtHand = stale && stale.first < last && last <= stale.last;
    const judged = isAtHand ? rebuilt : await judgeDays(records, { first: last - 1, last }, rules, now);
    return judged.filter(({ epochMs }) => epochMs >= (last - 1) * DAY_MS);
  }

  const today = utcDayAt(now);
  const recent = await judgedUpTo(today);
  const lastUsed = (await records.sources.lastDayUsed(today)) ?? today;
  const earlier = lastUsed < today - 1 ? await judgedUpTo(lastUsed) : [];
  await records.present.change({
    lately: latelyIn(usedOf(earlier).concat(recent), rules.lowMgdl),
    notices: noticesIn(recent, rules, now),
  });
}
