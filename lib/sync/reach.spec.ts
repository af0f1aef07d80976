import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { at, DAY, HOUR, TODAY } from '@/tests/support/fixtures';
import { piecesOf, syncStart } from './reach';

const now = at(TODAY, 12);
const hoursBack = ({ lastSyncAt = now - HOUR, ...reach }) =>
  (now - syncStart({ now, lastSyncAt, readTo: lastSyncAt, newestAt: now - HOUR, deep: false, ...reach })) /
  HOUR;

it.each([
  ['Setup', { lastSyncAt: null, newestAt: null }, 720],
  ['a routine sync', {}, 49],
  ['a late feed', { newestAt: now - 4 * HOUR }, 52],
  ['a feed that stopped long ago', { newestAt: now - 90 * DAY }, 720],
  ['the first sync of a day', { lastSyncAt: now - 13 * HOUR }, 720],
  ['a day’s syncs until one completes', { lastSyncAt: now - 13 * HOUR, readTo: now - HOUR }, 720],
  ['Re-sync', { deep: true }, 720],
  ['nothing stored', { newestAt: null }, 720],
  ['a long absence', { lastSyncAt: now - 100 * DAY, newestAt: now - 101 * DAY }, 2448],
  ['a long loss of access', { accessLost: true, newestAt: now - 100 * DAY }, 2448],
  ['a clock that once read 2000', { lastSyncAt: Date.UTC(2000, 0) }, 720],
  ['a clock that was ahead', { lastSyncAt: now + 400 * DAY, newestAt: now - 40 * DAY }, 1008],
])('%s', (_, reach, hours) => expect(hoursBack(reach)).toBe(hours));

it('cuts a span into weeks that leave out nothing', () => {
  fc.assert(
    fc.property(fc.nat(400 * DAY), (length) => {
      const pieces = piecesOf({ first: now - length, last: now });
      expect(pieces.map(({ first }) => first)).toEqual([
        now - length,
        ...pieces.slice(0, -1).map(({ last }) => last + 1),
      ]);
      expect(pieces.at(-1).last).toBe(now);
      expect(pieces.every(({ first, last }) => last - first <= 7 * DAY)).toBe(true);
    }),
  );
});
