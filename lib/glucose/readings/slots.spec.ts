import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, slotsFrom, TODAY, wall } from '@/tests/support/fixtures';
import { groupByDate, isUsableDay, spliceSlots } from './slots';
import { tallyOf } from './tally';

const RANGE = { lowMgdl: 70, highMgdl: 180 };
const point = (minute, value, offset = 0) => [wall(TODAY, 0, minute) * MINUTE, offset, value];
const valuesOf = (points) => slotsFrom(points).map(({ value }) => value);
const tallyFor = (values) => tallyOf(slotsFrom(values.map((value, i) => point(i * 5, value))), RANGE);

describe('slots', () => {
  it('takes the rounded mean, or the lowest of readings over 30 apart', () => {
    expect(valuesOf([point(0, 100), point(1, 101)])).toEqual([101]);
    expect(valuesOf([point(0, 100), point(1, 100), point(2, 101)])).toEqual([100]);
    expect([88, 89].map((other) => valuesOf([point(0, other), point(1, 58)])[0])).toEqual([73, 58]);
  });

  it('joins only the readings of its own five minutes', () => {
    expect(valuesOf([point(0, 60), point(5, 100), point(6, 110)])).toEqual([60, 105]);
  });

  it.each([
    [{}, []],
    [{ value: 58 }, [5]],
    [{ measured: false }, [5]],
    [{ time: wall(TODAY, 1) }, [5]],
  ])('after %o, changes its date from minute %j', (change, minutes) => {
    const slots = slotsFrom([0, 5, 10].map((minute) => point(minute, 100)));
    const { index } = slots[1];
    const changed = spliceSlots(groupByDate(slots), [{ ...slots[1], ...change }], {
      first: index,
      last: index,
    });
    expect(changed).toMatchObject(
      minutes.map((minute) => ({ from: wall(TODAY, 0, minute), slots: { length: 3 } })),
    );
  });

  it('sees a change when the last slot of a day goes', () => {
    const slots = slotsFrom([point(0, 100), point(5, 100)]);
    const { index, time } = slots[1];
    expect(spliceSlots(groupByDate(slots), [], { first: index, last: index })).toEqual([
      { date: TODAY, slots: [slots[0]], from: time },
    ]);
  });

  it('carries a value over three empty slots, but not four, nor past the newest reading', () => {
    expect(valuesOf([point(0, 100), point(20, 150)])).toEqual([100, 100, 100, 100, 150]);
    expect(valuesOf([point(0, 100), point(25, 150)])).toEqual([100, 150]);
  });

  it('takes its local time from its earliest reading, and carries that too', () => {
    const slots = slotsFrom([point(1, 100, 60), point(2, 100, -300), point(10, 100, -300)]);
    expect(slots.map(({ time }) => time - wall(TODAY, 0))).toEqual([60, 65, -290]);
  });

  it('makes a day usable from 202 slots', () => {
    expect([201, 202].map(isUsableDay)).toEqual([false, true]);
  });

  it('splices a stretch in without disturbing the rest', () => {
    const points = fc.uniqueArray(
      fc.tuple(fc.nat(600), fc.constantFrom(-300, 0, 60), fc.integer({ min: 40, max: 400 })),
      {
        selector: ([slot]) => slot,
        maxLength: 200,
        size: 'max',
      },
    );
    fc.assert(
      fc.property(points, fc.nat(600), fc.nat(100), (raw, from, length) => {
        const slots = slotsFrom(
          raw.sort((a, b) => a[0] - b[0]).map(([slot, offset, value]) => point(slot * 5, value, offset)),
        );
        const first = wall(TODAY, 0) / 5 + from;
        const stored = groupByDate(slots.filter(({ index }) => index < first || index > first + length));
        const changed = spliceSlots(stored, slots, { first, last: first + length });
        expect(new Map([...stored, ...changed.map((day) => [day.date, day.slots])])).toEqual(
          groupByDate(slots),
        );
      }),
    );
  });
});

describe('tally', () => {
  it('counts both limits as in range', () => {
    expect(tallyFor([69, 70, 180, 181])).toMatchObject({ below: 1, inRange: 2, above: 1 });
  });

  it('sees a spike only above 250', () => {
    expect([tallyFor([250]).spiked, tallyFor([251]).spiked]).toEqual([false, true]);
  });
});
