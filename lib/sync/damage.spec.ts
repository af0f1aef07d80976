import { afterEach, expect, it, vi } from 'vitest';
import * as forecast from '@/lib/glucose/forecast/forecast';
import * as report from '@/lib/glucose/forecast/report';
import * as find from '@/lib/glucose/insights/find';
import { at, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';

const NOW = at(TODAY, 12);

afterEach(() => vi.restoreAllMocks());

it.each([
  ...['{', '[]', 'null', '[[1,2,[3]]]'].map((text) => `days SET slots = '${text}' WHERE date = '2026-06-01'`),
  "days SET slots = replace(slots, '120', '\"x\"') WHERE date = '2026-06-10'",
  "insights SET evidence = '{'",
  "insights SET evidence = '[]', state = 'x', priority = 'x'",
  "scores SET tir = 'x' WHERE date = '2026-06-09'",
  "forecasts SET spikeRisk = 'x' WHERE date = '2026-06-08'",
  "present SET lately = '{}'",
  "progress SET unread = 'x'",
])('derives again what was damaged by UPDATE %s, and keeps the pin', async (damage) => {
  const app = await importedAt(weekendLunches(14), NOW);
  await app.sync.save({ of: 'insights', ids: [(await app.snapshot()).insights[0].id], action: 'pin' });
  const shown = async () => [(await app.snapshot()).insights, await app.figures()];
  const before = await shown();
  for (const first of [() => {}, () => app.syncAt(NOW)]) {
    await app.exec(`UPDATE ${damage}`);
    await first();
    expect(await shown()).toEqual(before);
  }
  expect(before[0][0].state).toBe('pinned');
});

const bug = new TypeError('x is undefined');
const breaking = (module, name) =>
  vi.spyOn(module, name).mockImplementation(() => {
    throw bug;
  });

it('reports an error in the analysis as itself, and keeps the readings', async () => {
  breaking(forecast, 'forecastFor');
  const app = await inspectableApp(weekendLunches(14));
  await expect(app.syncAt(NOW)).rejects.toBe(bug);
  expect(await app.countReadings()).toBe(14 * 288 + 145);
});

it.each([
  [find, 'findPatterns', { insights: 0, reports: 1 }],
  [report, 'writeReport', { insights: 1, reports: 0 }],
])('keeps the figures through failure %# in the words about them', async (module, name, left) => {
  const clean = await importedAt(weekendLunches(14), NOW);
  breaking(module, name);
  const app = await inspectableApp(weekendLunches(14));
  await expect(app.syncAt(NOW)).rejects.toBe(bug);
  const { insights, reports } = await app.snapshot();
  expect({ insights: insights.length, reports: reports.length }).toEqual(left);
  expect(await app.figures()).toBe(await clean.figures());
});
