import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { pointsOf } from '@/tests/support/fixtures';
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
      ...pointsOf(days, valueAt).map(([ms, , value]) => `${new Date(ms).toISOString()},${value}`),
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
  });

  it.each([
    ['time;mgdl\n', /comma-separated columns time and mgdl/],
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

it('backtest judges each method on the days after the first seven', () => {
  traceOf(8, ({ ago }) => (ago === 1 ? 200 : 120));
  // The profile says 120 and always in range; the day ran at 200. Pinball loss: (0.25 + 0.75) × 80 ÷ 2.
  expect(run('backtest', folder).stdout).toMatch(
    /^4 cases[^]*14-day profile +100\.00 +0\.0000 +40\.00 +0\.0%/,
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
