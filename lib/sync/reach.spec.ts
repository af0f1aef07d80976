import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { at, DAY, HOUR, TODAY } from '@/tests/support/fixtures';
import { piecesOf, syncStart } from './reach';

const now = at(TODAY, 12);
const hoursBack = (reach) =>
  (now - syncStart({ now, lastSyncAt: now - HOUR, newestAt: now - HOUR, deep: false, ...reach })) / HOUR;

it.each([
  ['Setup', { lastSyncAt: null, newestAt: null }, 720],
  ['a routine sync', {}, 49],
  ['a late feed', { newestAt: now - 4 * HOUR }, 52],
  ['a feed that stopped long ago', { newestAt: now - 90 * DAY }, 720],
  ['the first sync of a day', { lastSyncAt: now - 13 * HOUR }, 720],
  ['Re-sync', { deep: true }, 720],
  ['nothing stored', { newestAt: null }, 720],
  ['a long absence', { lastSyncAt: now - 100 * DAY }, 2448],
  ['a clock that was set back', { lastSyncAt: now + 400 * DAY }, 720],
])('%s', (_, reach, hours) => expect(hoursBack(reach)).toBe(hours));

it('cuts a span into weeks that leave out nothing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 400 * DAY }), (length) => {
      const pieces = piecesOf(now - length, now);
      expect(pieces.map(({ fromMs }) => fromMs)).toEqual([
        now - length,
        ...pieces.slice(0, -1).map(({ toMs }) => toMs + 1),
      ]);
      expect(pieces.at(-1).toMs).toBe(now);
      expect(pieces.every(({ fromMs, toMs }) => toMs - fromMs <= 7 * DAY)).toBe(true);
    }),
  );
});
