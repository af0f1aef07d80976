import { describe, expect, it } from 'vitest';
import { historyOf, TODAY } from '@/tests/support/fixtures';
import { heatmapOf } from './heatmap';

const weekOf = (valueAt, rules) => heatmapOf(historyOf(6, valueAt, rules), TODAY, 7);
const firstCell = (valueAt, rules) => weekOf(valueAt, rules).rows[0].cells[0];

describe('cells', () => {
  it.each([
    [69, 'low'],
    [70, 'inRange'],
    [180, 'inRange'],
    [181, 'high'],
    [250, 'high'],
    [251, 'veryHigh'],
  ])('colours %d as %s', (value, level) => expect(firstCell(() => value).level).toBe(level));

  it('lets in range win over 250', () => {
    expect(firstCell(() => 260, { highMgdl: 280 }).level).toBe('inRange');
  });

  it('is grey under 6 slots', () => {
    expect([25, 30].map((end) => firstCell(({ minute }) => (minute < end ? 120 : null)).mean)).toEqual([
      null,
      120,
    ]);
  });

  it('counts only slots with a reading of their own', () => {
    expect(firstCell(({ minute }) => (minute % 15 === 0 ? 120 : null))).toMatchObject({
      mean: 120,
      readings: 4,
    });
  });

  it('marks a low in a green hour', () => {
    expect(firstCell(({ minute }) => (minute < 15 ? 60 : 140))).toMatchObject({
      level: 'inRange',
      hasLow: true,
      lowest: 60,
      highest: 140,
    });
  });
});

describe('blocks', () => {
  it('wrap past midnight, name their cause, and give a tie to the earliest', () => {
    const { hardest, best } = weekOf(({ hour }) => (hour >= 23 || hour < 1 ? 50 : 120));
    expect(hardest).toMatchObject({ hour: 23, tir: 0, cause: 'lows' });
    expect(best).toMatchObject({ hour: 1, tir: 1, cause: null });
  });

  it('leave out a block with under half the slots of the fullest', () => {
    const { hardest } = weekOf(({ ago, hour }) =>
      hour < 4 ? (ago === 1 ? 300 : null) : hour >= 12 && hour < 13 ? 200 : 120,
    );
    expect(hardest).toMatchObject({ hour: 11, tir: 0.5, cause: 'highs' });
  });

  it('are one and the same when all are equal, and absent without data', () => {
    const { hardest, best } = weekOf(() => 120);
    expect(hardest).toBe(best);
    expect(weekOf(() => null)).toMatchObject({ hardest: null, best: null });
  });
});
