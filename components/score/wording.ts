import type { Formats } from '@/components/common/formats';
import { plural } from '@/lib/format/numbers';
import { formatDuration } from '@/lib/format/times';
import { MATCH_NOUNS } from '@/lib/glucose/forecast/matching';
import type { DayPart, ScoreContext, ScoreExplanation } from '@/lib/glucose/review/scoreContext';
import { NIGHT_STARTS, WINDOW_WORDS } from '@/lib/glucose/windows';

/** A difference this small is everyday variation. */
const ABOUT_THE_SAME = 3;

function partText(part: DayPart, formats: Formats): string {
  if (part === 'beforeWaking') return 'before waking';
  return part === 'lateEvening' ? `after ${formats.time(NIGHT_STARTS)}` : WINDOW_WORDS[part].during;
}

export function costText({ biggestCost }: ScoreExplanation, formats: Formats): string {
  if (!biggestCost) return 'Full points: steady and in range.';
  const cause = { highs: 'Highs', lows: 'Lows', swings: 'Swings' }[biggestCost.cause];
  return `${cause} cost the most points, especially ${partText(biggestCost.part, formats)}.`;
}

export function usualText({ score, usual }: ScoreExplanation, final: boolean): string | null {
  if (!usual) return null;
  const difference = score - usual.score;
  const comparison =
    Math.abs(difference) <= ABOUT_THE_SAME
      ? 'Much like'
      : `${plural(Math.abs(difference), 'point')} ${difference > 0 ? 'above' : 'below'}`;
  const noun = MATCH_NOUNS[usual.dayType];
  return `${comparison} your usual ${noun}${final ? '' : ' by this time'}: ${usual.score}, over ${plural(usual.days, 'day')}.`;
}

export function lowsText({ lows, minutesBelow }: ScoreContext): string | null {
  return lows > 0 ? `${plural(lows, 'low')}, ${formatDuration(minutesBelow)} below range.` : null;
}

/** Rounded down, so that a day just short of enough never reads as 70%. */
export function coverageText(coverage: number): string {
  return `${Math.floor(coverage * 100)}%`;
}

export function noScoreText({ final, coverage }: ScoreContext): string {
  if (!final) return 'A score so far needs an hour of readings, covering 70% of the time since midnight.';
  return coverage === 0
    ? 'There are no readings for this day.'
    : `Readings cover ${coverageText(coverage)} of this day, and a score needs 70%.`;
}
