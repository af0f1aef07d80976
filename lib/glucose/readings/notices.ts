import { HOUR_MS } from '@/lib/glucose/calendar';
import { byFeed, type JudgedReading, type Verdict } from './choose';
import { SERIOUS_LOW_MGDL, SLOTS_IN_A_LOW } from './lows';
import { buildSlots, MAX_AGREEING_MGDL } from './slots';

export const NOTICE_KINDS = ['disagree', 'stuck', 'wrongUnit'] as const;

export const NOTICE_HOURS = 24;

/** Something amiss in those last hours' feeds, and the sources concerned. */
export interface FeedNotice {
  kind: (typeof NOTICE_KINDS)[number];
  sources: string[];
}

export interface FeedRules {
  lowMgdl: number;
  preferredSource: string | null;
}

const MIN_SLOTS_APART = 12;
const MIN_WRONG_UNITS = 12;

type ValuesBySlot = Map<number, number>;

function disagree(a: ValuesBySlot, b: ValuesBySlot, lowMgdl: number): boolean {
  let apart = 0;
  let overALow = 0;
  a.forEach((value, index) => {
    const other = b.get(index) ?? value;
    if (Math.abs(value - other) > MAX_AGREEING_MGDL) apart++;
    if (Math.min(value, other) < SERIOUS_LOW_MGDL && Math.max(value, other) >= lowMgdl) overALow++;
  });
  return apart >= MIN_SLOTS_APART || overALow >= SLOTS_IN_A_LOW;
}

/** A reading from each feed that disagrees with another. */
function disagreeing(
  judged: readonly JudgedReading[],
  { lowMgdl, preferredSource }: FeedRules,
): JudgedReading[] {
  const feeds = byFeed(
    judged.filter(
      ({ verdict, source }) => (verdict === 'used' || verdict === 'outranked') && source !== preferredSource,
    ),
  );
  if (feeds.length < 2) return [];
  const values = feeds.map((feed) => new Map(buildSlots(feed).map(({ index, value }) => [index, value])));
  return feeds
    .filter((_, i) => values.some((other, j) => i !== j && disagree(values[i], other, lowMgdl)))
    .map(([first]) => first);
}

export function noticesIn(judged: readonly JudgedReading[], rules: FeedRules, now: number): FeedNotice[] {
  const lastDay = judged.filter(({ epochMs }) => epochMs > now - NOTICE_HOURS * HOUR_MS);
  const leftOut = (verdict: Verdict, least: number): JudgedReading[] => {
    const found = lastDay.filter((reading) => reading.verdict === verdict);
    return found.length >= least ? found : [];
  };
  const causes = {
    disagree: disagreeing(lastDay, rules),
    stuck: leftOut('stuck', 1),
    wrongUnit: leftOut('wrongUnit', MIN_WRONG_UNITS),
  };
  return NOTICE_KINDS.filter((kind) => causes[kind].length > 0).map((kind) => ({
    kind,
    sources: [...new Set(causes[kind].map(({ source }) => source))].sort(),
  }));
}
