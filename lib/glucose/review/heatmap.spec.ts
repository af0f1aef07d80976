import { describe, expect, it } from 'vitest';
import { historyOf, TODAY, wall } from '@/tests/support/fixtures';
import { heatBlocksOf, heatRowsOf } from './heatmap';

function weekOf(valueAt, rules) {
  const history = historyOf(6, valueAt, rules);
  return { rows: heatRowsOf(history, wall(TODAY, 9), 7), ...heatBlocksOf(history, TODAY, 7) };
}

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

  it('takes its lowest and highest from its own readings, not from one carried in', () => {
    const values = { 55: 106, 70: 148, 85: 160, 100: 170, 115: 165 };
    expect(weekOf(({ minute }) => values[minute] ?? null).rows[0].cells[1]).toMatchObject({
      lowest: 148,
      highest: 170,
    });
  });

  it('is blank, not grey, for an hour still to come', () => {
    const { date, cells } = weekOf(() => 120).rows[6];
    expect([date, cells.findIndex(({ blank }) => blank)]).toEqual([TODAY, 10]);
    expect(weekOf(() => 120, { untilHour: 12 }).rows[6].cells.findIndex(({ blank }) => blank)).toBe(12);
  });

  it('marks each hour that a low touches, grey ones too', () => {
    const { cells } = weekOf(({ minute }) => (minute >= 50 && minute < 65 ? 60 : null)).rows[0];
    expect(cells.slice(0, 3)).toMatchObject([true, true, false].map((hasLow) => ({ hasLow, level: null })));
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

  it('let a block with exactly half the slots of the fullest compete', () => {
    const { hardest } = weekOf(({ ago, hour }) => (hour < 2 ? (ago <= 3 ? 300 : null) : 120));
    expect(hardest).toMatchObject({ hour: 0, slots: 72, tir: 0 });
  });

  it('pool the shown days alone, and name both causes when they are equal', () => {
    const history = historyOf(8, ({ ago, hour }) => (ago > 6 ? 300 : hour < 1 ? 60 : hour < 2 ? 200 : 120));
    expect(heatBlocksOf(history, TODAY, 7).hardest).toEqual({ hour: 0, slots: 144, tir: 0, cause: 'both' });
  });

  it('need 24 slots', () => {
    const hardestOf = (slots) =>
      weekOf(({ ago, minute }) => (ago === 1 && minute < slots * 5 ? 200 : null)).hardest;
    expect([23, 24].map(hardestOf)).toEqual([null, { hour: 0, slots: 24, tir: 0, cause: 'highs' }]);
  });

  it('ignore a day that is left out, which keeps its row', () => {
    const { hardest, rows } = weekOf(({ ago, hour }) => (ago === 1 && hour < 2 ? 300 : 120), {
      leftOut: [TODAY - 1],
    });
    expect([hardest.tir, rows[5].leftOut, rows[4].leftOut, rows[5].cells[0].mean]).toEqual([
      1,
      true,
      false,
      300,
    ]);
  });

  it('are one and the same when all are equal, and absent without data', () => {
    const { hardest, best } = weekOf(() => 120);
    expect(hardest).toBe(best);
    expect(weekOf(() => null)).toMatchObject({ hardest: null, best: null });
  });
});
