import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { datesFrom } from './calendar';
import { merged, within, without } from './intervals';

const interval = fc.tuple(fc.nat(20), fc.nat(5)).map(([first, more]) => ({ first, last: first + more }));
const membersOf = (intervals) => intervals.flatMap(({ first, last }) => datesFrom(first, last));

it('merges, bounds and cuts as sets of whole numbers do, into as few intervals as can be', () => {
  fc.assert(
    fc.property(fc.array(interval), interval, (some, other) => {
      const all = [...new Set(membersOf(some))].sort((a, b) => a - b);
      const isInOther = (n) => n >= other.first && n <= other.last;
      for (const [result, members] of [
        [merged(some), all],
        [within(merged(some), other), all.filter(isInOther)],
        [without(merged(some), other), all.filter((n) => !isInOther(n))],
      ]) {
        expect(membersOf(result)).toEqual(members);
        expect(result).toHaveLength(members.filter((n) => !members.includes(n - 1)).length);
      }
    }),
  );
});
