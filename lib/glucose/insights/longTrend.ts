import type { DayNumber } from '@/lib/format/dates';
import { formatPercent } from '@/lib/format/numbers';
import { capitalise } from '@/lib/format/words';
import type { History } from '@/lib/glucose/readings/history';
import { atLeast, mean, sum } from '@/lib/glucose/statistics';
import { WINDOW_WORDS, WINDOWS, type WindowName } from '@/lib/glucose/windows';
import { causeSentence, evidenceOf, MIN_EFFECT_POINTS, priorityOf, type DayTir } from './compare';
import type { Finding } from './types';

const BLOCKS = 4;
const BLOCK_DAYS = 7;

/** A day's other windows together; NaN when they hold no slot. */
function restOfDay(history: History, date: DayNumber, except: WindowName): DayTir {
  const tallies = WINDOWS.filter((window) => window !== except).map(
    (window) => history.windowsOn(date)[window].tally,
  );
  const total = (of: 'inRange' | 'below' | 'count'): number => sum(tallies.map((tally) => tally[of]));
  return { date, tir: total('inRange') / total('count'), tbr: total('below') / total('count') };
}

/** A window that trails the rest of the day in each of the last four runs of seven usable days. */
export function longTrendIn(
  history: History,
  usable: readonly DayNumber[],
  window: WindowName,
  tirs: readonly DayTir[],
): Finding | null {
  const dates = usable.slice(-BLOCKS * BLOCK_DAYS);
  if (dates.length < BLOCKS * BLOCK_DAYS) return null;
  const days = tirs
    .filter(({ date }) => date >= dates[0])
    .map((day) => ({ ...day, rest: restOfDay(history, day.date, window) }))
    .filter(({ rest }) => !Number.isNaN(rest.tir));
  const shortfallOver = (some: typeof days): number =>
    mean(some.map(({ tir, rest }) => rest.tir - tir)) * 100;
  for (let first = 0; first < dates.length; first += BLOCK_DAYS) {
    const block = days.filter(({ date }) => date >= dates[first] && date <= dates[first + BLOCK_DAYS - 1]);
    if (!atLeast(shortfallOver(block), MIN_EFFECT_POINTS)) return null;
  }
  const name = capitalise(WINDOW_WORDS[window].plural);
  const own = evidenceOf(name, days);
  const rests = days.map(({ rest }) => rest);
  const others = evidenceOf('Rest of the day', rests);
  const effectSize = shortfallOver(days);
  return {
    type: 'longTrend',
    window,
    subject: '',
    title: `${name} have trailed the rest of the day for four weeks`,
    detail: `Time in range was ${formatPercent(own.tir)} over ${days.length} days, and ${formatPercent(others.tir)} for the rest of those days. ${causeSentence(days, rests)}`,
    effectSize,
    priority: priorityOf(effectSize, days.length),
    couldBeChance: false,
    evidence: [own, others],
  };
}
