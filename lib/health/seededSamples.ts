import type { FakeSample } from './FakeHealthSource';

/** A rise (or dip) that starts at a minute of the day and peaks `peakAfter` minutes later. */
interface Bump {
  start: number;
  height: number;
  peakAfter: number;
}

interface DayPlan {
  bumps: Bump[];
  gap: { from: number; to: number } | null;
}

export interface SeedOptions {
  from: number;
  to: number;
  seed?: number;
  everyMinutes?: number;
}

const BASE_MGDL = 120;

/** A repeatable number from 0 to 1 for each pair of integers. */
function chance(a: number, b: number): number {
  let mixed = Math.imul(a ^ 0x2f6b1d35, 0x6c8e9cf5) + b;
  for (let round = 0; round < 3; round++) mixed = Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d);
  return (mixed >>> 0) / 2 ** 32;
}

function planDay(seed: number, midnight: Date): DayPlan {
  const key = seed * 1_000_003 + midnight.getFullYear() * 400 + midnight.getMonth() * 31 + midnight.getDate();
  let draws = 0;
  const between = (low: number, high: number): number => low + (high - low) * chance(key, draws++);
  const bump = (hour: number, low: number, high: number, peakAfter: number): Bump => ({
    start: hour * 60 + between(-30, 30),
    height: between(low, high),
    peakAfter: peakAfter * between(0.8, 1.2),
  });
  const weekend = midnight.getDay() % 6 === 0;
  const bumps = weekend
    ? [bump(1, -20, 50, 150), bump(8.8, 100, 190, 80), bump(14, 20, 90, 60), bump(19.5, 70, 190, 95)]
    : [bump(1, -25, 35, 150), bump(7.5, 30, 105, 50), bump(12.3, 40, 150, 55), bump(18.3, 70, 200, 80)];
  if (between(0, 1) < 0.35) bumps.push(bump(15.6, -80, -55, 45));
  if (between(0, 1) < 0.15) bumps.push(bump(3, -75, -50, 50));
  const gapStart = between(0, 1260);
  return { bumps, gap: between(0, 1) < 0.15 ? { from: gapStart, to: gapStart + between(40, 150) } : null };
}

function effectOf(bumps: readonly Bump[], minute: number): number {
  return bumps.reduce((total, { start, height, peakAfter }) => {
    const age = (minute - start) / peakAfter;
    return age > 0 ? total + height * age ** 2 * Math.exp(2 - 2 * age) : total;
  }, 0);
}

/** Passes through a random level from −1 to 1 once in each period. */
function driftAt(seed: number, epochMinute: number, periodMinutes: number): number {
  const step = Math.floor(epochMinute / periodMinutes);
  const progress = epochMinute / periodMinutes - step;
  return 2 * (chance(seed, step) * (1 - progress) + chance(seed, step + 1) * progress - 0.5);
}

/**
 * An invented person's readings: meals, noise, some lows, gaps and later, larger weekend meals.
 * A reading depends only on the seed and its time, so overlapping spans agree.
 */
export function seededSamples({ from, to, seed = 1, everyMinutes = 5 }: SeedOptions): FakeSample[] {
  const samples: FakeSample[] = [];
  const step = everyMinutes * 60_000;
  let plans: { date: number; today: DayPlan; yesterday: DayPlan } | undefined;
  for (let at = Math.ceil(from / step) * step; at <= to; at += step) {
    const time = new Date(at);
    if (plans?.date !== time.getDate()) {
      const planFor = (daysAgo: number): DayPlan =>
        planDay(seed, new Date(time.getFullYear(), time.getMonth(), time.getDate() - daysAgo));
      plans = { date: time.getDate(), today: planFor(0), yesterday: planFor(1) };
    }
    const minute = time.getHours() * 60 + time.getMinutes();
    const { bumps, gap } = plans.today;
    if (gap && minute >= gap.from && minute < gap.to) continue;
    const meals = effectOf(bumps, minute) + effectOf(plans.yesterday.bumps, minute + 1440);
    const noise =
      32 * driftAt(seed, at / 60_000, 200) +
      10 * driftAt(seed, at / 60_000, 30) +
      2 * driftAt(seed, at / 60_000, 1);
    samples.push({
      id: `sample-${seed}-${at}`,
      timestamp: time.toISOString(),
      valueMgdl: Math.max(48, Math.round(BASE_MGDL + meals + noise)),
      source: 'Sample CGM',
    });
  }
  return samples;
}
