import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { pointsOf, wobbled } from '@/tests/support/fixtures';
import { readTrace } from './support/trace';

let folder;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'traces-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function fileWith(text) {
  writeFileSync(join(folder, 'a.csv'), text);
  return join(folder, 'a.csv');
}

const traceOf = (days, valueAt) =>
  fileWith(
    [
      'time,mgdl',
      ...pointsOf(days, valueAt).map(
        ([ms, , value]) => `${new Date(ms).toISOString()},${wobbled(value, ms)}`,
      ),
    ].join('\n'),
  );

const run = (name, ...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', `scripts/${name}/main.ts`, ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'UTC' },
  });

describe('a trace', () => {
  it('reads the same as a spreadsheet saves it', () => {
    const clean = readTrace(fileWith('time,mgdl\n2026-06-10T08:00:00+05:45,92.5\n'));
    expect(clean).toMatchObject([{ valueMgdl: 92.5, offsetMinutes: 345 }]);
    expect(
      readTrace(fileWith('\ufeffTime, MGDL\r\n\r\n 2026-06-10T08:00:00+05:45 ,"92,5"\r\n,\r\n')),
    ).toEqual(clean);
    for (const mark of ';\t')
      expect(readTrace(fileWith(`"time"${mark}mgdl\n2026-06-10T08:00:00+05:45${mark}92,5`))).toEqual(clean);
  });

  it('gives a sample its id, its manual flag and the time that it leaves', () => {
    const text = 'time,mgdl,id,manual,leaves\n2026-06-10T08:00Z,90,é,1,2026-06-10T09:00Z';
    expect(readTrace(fileWith(text))).toMatchObject([
      { id: 'é', manual: true, leavesAt: Date.UTC(2026, 5, 10, 9) },
    ]);
  });

  it.each([
    ['when,value\n', /the columns time and mgdl/],
    ['time,mgdl,manual\n2026-06-10T08:00:00Z,100,2', /row 1: manual is "2"/],
    ['time,mgdl\n10/06/2026 08:00,100', /row 1: time is "10\/06\/2026 08:00", not an ISO time/],
    ['time,mgdl\n2026-06-10T08:00:00,100', /with its offset/],
    ['time,mgdl\n2026-06-10T08:00:00Z,High', /row 1: mgdl is "High", not a number/],
  ])('names what is wrong with %j', (text, message) =>
    expect(() => readTrace(fileWith(text))).toThrow(message),
  );
});

it('replay prints what the screens would show', () => {
  const file = traceOf(7, ({ hour }) => (hour >= 11 && hour < 14 ? 260 : 120));
  const shown = JSON.parse(run('replay', file, '--at', '2026-06-10T01:00:00Z', '--json').stdout);
  expect(shown).toMatchObject({
    usableDays: 7,
    noRecentData: false,
    heatmap: { hardest: { hour: 11, tir: 0 } },
  });
  expect(shown.forecast[1]).toEqual({
    window: 'lunch',
    p25: 260,
    p75: 260,
    tirEstimate: 0,
    spikeRisk: 'high',
    basisDays: 7,
    spikeDays: 7,
    lowDays: 0,
  });
  expect(shown.scores[0]).toEqual({ date: '2026-05-11', coverage: 0, score: null });
  expect(run('replay', file, '--at', 'noon')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--at is "noon"'),
  });
});

it('replay keeps a store between runs, with the preferred source', () => {
  const rows = pointsOf(1, () => 0).flatMap(([ms]) =>
    Object.entries({ a: 104, b: 58 }).map(
      ([source, value]) => `${new Date(ms).toISOString()},${wobbled(value, ms)},${source}`,
    ),
  );
  const replay = (lines, ...args) =>
    run(
      'replay',
      fileWith(['time,mgdl,source', ...lines].join('\n')),
      '--at',
      '2026-06-10T00:00Z',
      '--json',
      '--store',
      folder,
      ...args,
    );
  expect(JSON.parse(replay(rows).stdout)).toMatchObject({
    latest: { mgdl: 104, source: 'a' },
    notices: ['disagree'],
  });
  const preferring = JSON.parse(replay([], '--prefer', 'b').stdout);
  expect(preferring).toMatchObject({ latest: { mgdl: 58 }, notices: [], hasOutlook: false });
  expect(preferring.heatmap.rows.at(-2).lowHours).toHaveLength(24);
  expect(replay([], '--prefer', 'c').stderr).toContain('not one of the sources: a, b');
});

it('backtest judges each method on the days after the first seven', () => {
  traceOf(8, ({ ago }) => (ago === 1 ? 200 : 120));
  // The profile says 120 and always in range; the day ran at 200. Pinball loss: (0.25 + 0.75) × 80 ÷ 2.
  expect(run('backtest', folder).stdout).toMatch(
    /^4 cases[^]*14-day profile +100\.00 +0\.0000 +39\.9\d +0\.0%/,
  );
  const rows = run('backtest', folder, '--rows')
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(rows.map(({ window }) => window)).toEqual(['morning', 'lunch', 'afternoon', 'dinner']);
  expect(Object.keys(rows[0])).toEqual([
    'file',
    'date',
    'window',
    'p25',
    'p75',
    'tirEstimate',
    'spikeChance',
  ]);
});
