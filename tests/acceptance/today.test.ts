import { screen, within } from 'expo-router/testing-library';
import { at, fromDexcom, MINUTE, samplesOf, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { phone } from './phone';
import { level, pickTime, sees, seesNo, setUp, tap, waitUntil } from './user';

const tile = (name) => within(screen.getByLabelText(new RegExp(`^${name}\\.`)));

it('leads the current tile with the outlook, and raises its risk', async () => {
  await setUp(samplesOf(9, ({ ago }) => (ago === 0 ? 340 : 120), 24));
  for (const text of ['Spike risk: high', /From your 09:00 reading\.\sUsually 120, 100% in range/])
    expect(tile('Morning').getByText(text)).toBeOnTheScreen();
  expect(tile('Lunch').getByText('Spike risk: low')).toBeOnTheScreen();
});

it('says first that the user is near a low, and never shows an old reading as live', async () => {
  await setUp(samplesOf(9, ({ ago }) => (ago === 0 ? 72 : 120), 9.01));
  expect(screen.getByLabelText(/^Morning\. Near low: 72 at 09:00\. See your CGM’s app/)).toBeOnTheScreen();
  sees(/^Not for treatment decisions/);
  sees('Latest');
  await waitUntil(at(TODAY, 9, 16));
  sees('Not current');
});

it('tells of night lows on the tile, for last night, in the window and on its chart', async () => {
  await setUp(samplesOf(10, ({ ago, hour }) => (ago < 4 && hour >= 2 && hour < 2.65 ? 50 : 120), 24));
  sees('Lows on 4 of 10 nights, often 02–04');
  await tap(/^Last night, 1 low, 40.min/);
  for (const text of ['Low for 40 min', 'Yes', '3 of 9 nights', '02:00–04:00', '3 of 3 lows', 'Tue 9 Jun'])
    sees(text);
  await tap('Later');
  sees('02:15 · 50 mg/dL');
  sees(/Usually 50–120\sA low in this hour on 3 of 9 days/);
});

it('marks a forecast from few days as early', async () => {
  await setUp(samplesOf(7, ({ ago, hour }) => (ago > 3 && hour >= 11 && hour < 14 ? null : 120)));
  expect(tile('Lunch').getByText('Early estimate')).toBeOnTheScreen();
});

it('claims no result for a window until Dexcom’s readings are in', async () => {
  const samples = samplesOf(9, ({ ago, hour }) => (ago === 0 && hour >= 10.25 && hour < 11 ? 55 : 120), 24);
  await setUp(fromDexcom(samples), { now: at(TODAY, 13, 5) });
  expect(tile('Morning').getByText('Readings are still on their way')).toBeOnTheScreen();
  expect(tile('Morning').queryByText(/in range/)).toBeNull();
  await waitUntil(at(TODAY, 14, 5));
  for (const text of ['81% in range', '1 low, 45 min'])
    expect(tile('Morning').getByText(text)).toBeOnTheScreen();
});

describe('the report', () => {
  it('is there on the minute, follows a dismissal, and folds at dinner', async () => {
    await setUp(weekendLunches(21), { now: at(TODAY, 7, 14) });
    phone.health.mode = 'failing';
    await waitUntil(at(TODAY, 7, 14) + MINUTE);
    sees(/Yesterday scored 100.*at weekends/);
    await tap(/^Dismiss: /);
    sees(/Yesterday scored 100\.$/);
    await waitUntil(at(TODAY, 17));
    seesNo(/Yesterday scored/);
    await tap(/^Morning report/);
    sees(/Yesterday scored/);
  });

  it('is there at once when an earlier wake time makes it due', async () => {
    await setUp(level(9), { now: at(TODAY, 7) });
    await tap('Settings');
    await pickTime('Weekdays', [6, 0]);
    await tap('Back');
    sees(/Yesterday scored 100/);
  });
});

it('has a track record one tap away', async () => {
  await setUp(samplesOf(12, ({ ago, hour }) => (ago !== 2 && hour >= 18 && hour < 19 ? 300 : 120), 24));
  await tap('Track record');
  sees('Stormy windows spiked 4 of 5 times');
  sees('Sunny windows spiked 0 of 20 times');
  seesNo(/Cloudy/);
  await tap('How this works');
  sees(/^Made in advance: 0 of 25 forecasts/);
});
