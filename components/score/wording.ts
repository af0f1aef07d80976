import type { Formats } from '@/components/common/formats';
import { lengthOf, spikeText } from '@/components/forecast/wording';
import { coverageText, ENOUGH_COVERAGE } from '@/components/periods/wording';
import { plural } from '@/lib/format/numbers';
import { formatDuration } from '@/lib/format/times';
import { MATCH_NOUNS } from '@/lib/glucose/forecast/matching';
import type { DayPart, ScoreContext, ScoreExplanation } from '@/lib/glucose/review/scoreContext';
import { NIGHT_STARTS, WINDOW_WORDS } from '@/lib/glucose/windows';

function partText(part: DayPart, formats: Formats): string {
  if (part === 'beforeWaking') return 'before waking';
  return part === 'lateEvening' ? `after ${formats.time(NIGHT_STARTS)}` : WINDOW_WORDS[part].during;
}

export function costText({ biggestCost }: ScoreExplanation, formats: Formats): string {
  if (!biggestCost) return 'Full points: steady and in range.';
  const cause = { highs: 'Highs', lows: 'Lows', swings: 'Swings' }[biggestCost.cause];
  return `${cause} cost the most, especially ${partText(biggestCost.part, formats)}.`;
}

export function usualText({ usual }: ScoreExplanation, final: boolean): string | null {
  return (
    usual && `A usual ${MATCH_NOUNS[usual.dayType]} scores ${usual.score}${final ? '' : ' by this time'}.`
  );
}

export function dayLowsText({ lows, minutesBelow }: ScoreContext): string | null {
  const serious = lows.filter((low) => low.serious).length;
  const count = `${plural(lows.length, 'low')}${serious > 0 ? ` (${serious} serious)` : ''}`;
  return lows.length > 0 ? `${count}, ${formatDuration(minutesBelow)} below range` : null;
}

export function spikesText({ spikes }: ScoreContext, formats: Formats): string | null {
  if (spikes.length === 0) return null;
  const highest = Math.max(...spikes.map((spike) => spike.highest));
  return `${spikeText(formats)} for ${lengthOf(spikes)}, up to ${formats.glucose(highest)}`;
}

export function noScoreText({ final, coverage }: ScoreContext): string {
  if (!final)
    return `A score so far needs an hour of readings, covering ${ENOUGH_COVERAGE} of the time since midnight.`;
  return coverage === 0
    ? 'No readings count for this day.'
    : `Readings cover ${coverageText(coverage)} of this day, and a score needs ${ENOUGH_COVERAGE}.`;
}
