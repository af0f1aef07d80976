import { expect, it } from 'vitest';
import { correctionsFor } from './corrections';

const OLD = { id: 'a', epochMs: 1000, offsetMinutes: 60, valueMgdl: 100, source: 'cgm', manual: false };
const NONE = { added: [], rewritten: [], removed: [] };

it.each([{ valueMgdl: 58 }, { source: 'other' }, { manual: true }])(
  'follows %o, and keeps the offset',
  (change) => {
    expect(correctionsFor([OLD], [{ ...OLD, ...change, offsetMinutes: -300 }], new Map())).toEqual({
      ...NONE,
      rewritten: [{ ...OLD, ...change }],
    });
  },
);

it('takes a new offset only with a new time', () => {
  const [same, moved] = [1000, 2000].map((epochMs) => ({ ...OLD, epochMs, offsetMinutes: -300 }));
  expect([same, moved].map((read) => correctionsFor([OLD], [read], new Map([['cgm', 0]])))).toEqual([
    NONE,
    { ...NONE, rewritten: [moved] },
  ]);
});

it.each([
  [{ cgm: 999 }, false, true],
  [{ cgm: 1000 }, false, false],
  [{ other: 0 }, false, false],
  [{ other: 0 }, true, true],
])('with sources read from %o, a missing reading (manual: %s) is removed: %s', (earliest, manual, goes) => {
  const [stored, read] = [
    { ...OLD, manual },
    { ...OLD, id: 'b' },
  ];
  expect(correctionsFor([stored], [read], new Map(Object.entries(earliest)))).toEqual({
    ...NONE,
    added: [read],
    removed: goes ? [stored] : [],
  });
});
