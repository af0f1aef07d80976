import { screen } from 'expo-router/testing-library';
import { nodeSqlFile } from '@/scripts/support/nodeStorage';
import { at, samplesOf, TODAY } from '@/tests/support/fixtures';
import { phone } from './phone';
import { level, open, sees, seesNo, setUp, tap, waitUntil } from './user';

it('compares a period with the one before, and leads from its lows to their day', async () => {
  const valueAt = ({ ago, hour }) =>
    ago === 2 && hour >= 3 && hour < 4 ? 48 : ago >= 7 && hour < 12 ? 200 : 120;
  await setUp(samplesOf(14, valueAt, 24));
  await tap('Heatmap');
  await tap('7 days');
  sees('50% in the 7 days before');
  await tap('All figures');
  expect(screen.getByLabelText(/^Serious lows: 4.Jun–10.Jun 1, 28.May–3.Jun 0/)).toBeOnTheScreen();
  sees('GMI needs 14 days with 70% sensor wear.');
  await tap('Back');
  await tap(/· 1 low$/);
  await tap(/^Low for 1.h, serious\. Mon 8 Jun, from 03:00/);
  expect(screen).toHavePathname('/day/2026-06-08');
  sees('1 low (1 serious), 1 h below range');
  sees(/^No morning report/);
  await tap('Next day');
  sees('No lows or spikes in this day’s readings.');
});

it('says when a period is thin, empty or cannot be compared', async () => {
  await setUp(level(2, 120, 0));
  await tap('Heatmap');
  await tap(/· 0 lows$/);
  sees('Readings cover only 15% of these days');
  await waitUntil(at(TODAY + 40, 9));
  sees('Not enough data');
  await tap('Back');
  await tap('Score');
  sees('None of these days has enough readings for a score.');
});

it('says when the period before cannot be read', async () => {
  await setUp(level(30));
  await tap('Heatmap');
  await tap('30 days');
  phone.failingSql = { statement: /FROM days/, message: 'disk I/O error' };
  await tap('All figures');
  sees(/^The days before could not be read/);
});

it('leaves a day out of the patterns, with Undo, through a re-sync and a restart', async () => {
  await setUp(samplesOf(6, ({ ago }) => (ago === 1 ? 420 : ago === 2 ? null : 120), 24));
  await tap('Yesterday');
  sees('Over 250 for 24 h, up to 400+');
  await tap('Leave this day out of my patterns');
  await tap('Undo');
  expect(screen.getByLabelText('Leave this day out of my patterns')).not.toBeChecked();
  await tap('Leave this day out of my patterns');
  screen.unmount();
  await open();
  await tap('Sync now');
  sees('Learning your patterns: 4 of 7 days');
  await tap('Heatmap');
  expect(
    screen.getByLabelText(/^Tuesday 9 June, left out of your patterns: 24 hours over 250/),
  ).toBeOnTheScreen();
  seesNo('Hardest hours');
  await tap('Score');
  expect(screen.getByLabelText(/^Tue 9 Jun\. Score 40\.[^]*Left out/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Mon 8 Jun\. Not enough data/)).toBeOnTheScreen();
});

it('mends a damaged day that only the period before reads', async () => {
  await setUp(level(62), { now: at(TODAY - 32, 9) });
  await waitUntil(at(TODAY, 9));
  screen.unmount();
  const sql = await nodeSqlFile(`${phone.folder}/glucose.db`).open();
  await sql.run("UPDATE days SET slots = '{' WHERE date = '2026-04-20'");
  await sql.close();
  await open();
  await tap('Heatmap');
  await tap('30 days');
  sees('100% in the 30 days before');
});
