import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { NO_ANSWERS } from '@/lib/glucose/insights/questions';
import { appStorage } from '@/lib/storage/appStorage';
import {
  at,
  isWeekend,
  MINUTE,
  samplesOf,
  scatteredLunches,
  TODAY,
  weekendLunches,
} from '@/tests/support/fixtures';
import { phone } from './phone';
import { acceptNotice, install, level, open, pickTime, settle, setUp, tap, waitUntil } from './user';

const WEEKEND_INSIGHT = 'Lunchtimes are in range less often at weekends';
const TILE = /Expected .* Spike risk/;

describe('acceptance checks', () => {
  it('1. First launch: Continue stays disabled without the tick', async () => {
    await install([]);
    expect(screen.getByLabelText('Continue')).toBeDisabled();
    await tap('Continue');
    expect(screen).toHavePathname('/welcome');
    await tap('I understand');
    expect(screen.getByLabelText('Continue')).toBeEnabled();
  });

  it('2. Permission denied: Health access needed, with Open Settings', async () => {
    await setUp(level(8), { mode: Platform.OS === 'ios' ? 'silent' : 'denied' });
    expect(screen.getByText('Health access needed')).toBeOnTheScreen();
    await tap('Open Settings');
    expect(phone.settingsOpened).toBe(1);
    phone.health.mode = 'granted';
    await tap('Try again');
    expect(screen.getAllByLabelText(TILE)).toHaveLength(5);
  });

  it('3. Too little data: learning, and no tiles', async () => {
    await setUp(level(4));
    expect(screen.getByText('Learning your patterns: 4 of 7 days')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(TILE)).toEqual([]);
  });

  it('4. Forecast built: spikes on 8 of 10 weekday mornings are a high risk', async () => {
    await setUp(
      samplesOf(14, ({ date, ago, hour }) =>
        isWeekend(date) ? 160 : ago > 2 && hour >= 8 && hour < 9 ? 280 : 120,
      ),
    );
    expect(within(screen.getByLabelText(/^Morning\./)).getByText('Spike risk: high')).toBeOnTheScreen();
    await tap(/^Morning\./);
    expect(screen.getByText('8 of 10 days')).toBeOnTheScreen();
  });

  it('5. Unit switch: 180 mg/dL shows as 10.0', async () => {
    await setUp(level(2, 180));
    await tap('Settings');
    await tap('mmol/L');
    expect(screen.getByLabelText('High limit')).toHaveDisplayValue('10.0');
    await tap('Back');
    expect(screen.getByText('10.0')).toBeOnTheScreen();
    expect(screen.queryByText('180')).toBeNull();
  });

  it('6. Heatmap range: 7 rows of 24, remembered', async () => {
    await setUp(level(30));
    await tap('Heatmap');
    await tap('7 days');
    const rows = screen.getAllByTestId('heatmap-row');
    expect(rows.map((row) => within(row).getAllByTestId(/^cell-/).length)).toEqual(Array(7).fill(24));
    expect((await appStorage.settings.load()).heatmapDays).toBe(7);
  });

  it('7. Missing hours: a 2-hour gap is grey', async () => {
    await setUp(samplesOf(2, ({ ago, hour }) => (ago === 1 && hour >= 10 && hour < 12 ? null : 120)));
    await tap('Heatmap');
    const cells = within(screen.getAllByTestId('heatmap-row')[1]).getAllByTestId(/^cell-/);
    expect(cells.flatMap(({ props }, hour) => (props.testID === 'cell-noData' ? [hour] : []))).toEqual([
      10, 11,
    ]);
  });

  // The specification says 90, but its own formula gives 48 + 23 + 15.
  it('8. Score: tir 0.80, tbr 0.02 and cv 0.30 show as 86', async () => {
    const values = [...Array(5).fill(60), ...Array(45).fill(210), ...Array(200).fill(117)];
    await setUp(samplesOf(1, ({ minute }) => values[minute / 5] ?? null));
    const [day] = await appStorage.read(({ scores }) => scores.between(TODAY - 1, TODAY - 1));
    expect(day).toMatchObject({ tir: 0.8, tbr: 0.02, cv: expect.closeTo(0.3, 1), final: true });
    await tap('Score');
    await tap(/^Tue 9 Jun\. Score 86\./);
    for (const text of ['86', 'Lost 12 of 60', 'Lost 2 of 25', 'No points lost'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('9. Event insight: exercise days are 20 points higher in the afternoon', async () => {
    const exercised = (ago) => [1, 3, 6, 9].includes(ago);
    // Afternoons have 30 covered slots, and 6 of them are 20 points.
    const valueAt = ({ ago, hour }) =>
      hour >= 16.5 && hour < 17 ? null : hour >= 14 && hour < 14.5 && !exercised(ago) ? 200 : 120;
    await setUp(samplesOf(10, valueAt));
    const earlier = [2, 3, 4, 5, 6, 7, 8, 9, 10].map((ago) => ({
      ...NO_ANSWERS,
      date: TODAY - ago,
      exercise: exercised(ago),
      answeredAt: '',
    }));
    await appStorage.write(({ answers }) => answers.save(earlier));
    await tap(/^Daily questions/);
    await tap('Tue 9');
    await tap('Yes');
    await tap('Done');
    await tap('Insights');
    expect(screen.getByText('Afternoons are in range more often on days with exercise')).toBeOnTheScreen();
    expect(screen.getByText(/100% on 4 days with exercise, and 80% on 6 days without/)).toBeOnTheScreen();
  });

  it('10. Dismissed insight: stays away after a re-sync, and is back after 14 days', async () => {
    await setUp(weekendLunches(21));
    await tap(`Dismiss: ${WEEKEND_INSIGHT}`);
    await tap('Undo');
    await tap(`Dismiss: ${WEEKEND_INSIGHT}`);
    await waitUntil(at(TODAY, 12));
    await tap('Sync now');
    expect((await appStorage.read(({ progress }) => progress.get())).insightsAt).toBeGreaterThanOrEqual(
      at(TODAY, 12),
    );
    expect(screen.queryByText(WEEKEND_INSIGHT)).toBeNull();
    await waitUntil(at(TODAY + 13, 12));
    expect(screen.queryByText(WEEKEND_INSIGHT)).toBeNull();
    await waitUntil(at(TODAY + 14, 12));
    expect(screen.getByText(WEEKEND_INSIGHT)).toBeOnTheScreen();
  });

  it('11. Offline: Today, Heatmap and Score come from local data', async () => {
    await setUp(level(10));
    screen.unmount();
    const network = (globalThis.fetch = jest.fn(() => Promise.reject(new Error('offline'))));
    phone.health.mode = 'failing';
    await open();
    expect(screen.getAllByLabelText(TILE)).toHaveLength(5);
    await tap('Heatmap');
    expect(screen.getAllByTestId('cell-inRange')).toHaveLength(10 * 24 + 9);
    await tap('Score');
    expect(screen.getByLabelText(/^Tue 9 Jun\. Score 100/)).toBeOnTheScreen();
    expect(network).not.toHaveBeenCalled();
  });

  it('12. Delete all data: back to Welcome, with no table, key, notification or task left', async () => {
    await setUp(weekendLunches(21));
    await tap(/^Daily questions/);
    await tap('Yes');
    await tap('Done');
    const left = async () => [
      readdirSync(phone.folder).length,
      (await AsyncStorage.getAllKeys()).length,
      phone.notifications.size,
      phone.registeredTasks.size,
    ];
    expect(await left()).toEqual([1, 1, 1, 1]);
    await tap('Settings');
    await tap('Delete all data');
    await tap('Delete everything');
    expect(screen).toHavePathname('/welcome');
    await act(() => phone.tasks.get('sync-glucose')());
    expect(await left()).toEqual([0, 0, 0, 0]);
  });
});

describe('everyday use', () => {
  it('keeps a bad range as typed with its error, and resumes Setup after a restart', async () => {
    await install(level(2));
    await acceptNotice();
    fireEvent.changeText(screen.getByLabelText('Low limit'), '4,2');
    await tap('Allow access and import');
    expect(screen.getByText(/That looks like mmol\/L/)).toBeOnTheScreen();
    await tap('mmol/L');
    expect(screen.getByLabelText('Low limit')).toHaveDisplayValue('4,2');
    fireEvent(screen.getByLabelText('Low limit'), 'blur');
    await settle();
    screen.unmount();
    await open();
    expect(screen.getByLabelText('Low limit')).toHaveDisplayValue('4.2');
  });

  it('refuses a wake time from 21:00, and reworks the windows and the report time for another', async () => {
    await setUp(level(9));
    await tap('Settings');
    await pickTime('Weekdays', [9, 0], [9, 30], [21, 30]);
    expect(appStorage.settings.current().wakeWeekday).toBe('07:00');
    expect(screen.getByText(/Choose a time before 21:00/)).toBeOnTheScreen();
    await pickTime('Weekdays', [11, 30]);
    expect(phone.notifications.get('report').trigger).toMatchObject({ hour: 11, minute: 45 });
    await tap('Back');
    expect(screen.getByLabelText('Morning. Asleep')).toBeOnTheScreen();
  });

  it('ticks ages, syncs every 5 minutes, and rolls over at midnight', async () => {
    await setUp(level(9));
    await waitUntil(at(TODAY, 9) + 4 * MINUTE);
    expect(screen.getByText('4 min ago')).toBeOnTheScreen();
    await waitUntil(at(TODAY, 9) + 5 * MINUTE);
    expect(screen.getByText('just now')).toBeOnTheScreen();
    await waitUntil(at(TODAY + 1, 0, 1));
    expect(screen.getByText('Thursday 11 June')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Overnight\..* Now\./)).toBeOnTheScreen();
  });

  it('shows a banner when access is revoked, and keeps the forecast', async () => {
    await setUp(level(9));
    phone.health.mode = Platform.OS === 'ios' ? 'silent' : 'denied';
    await tap('Sync now');
    expect(screen.getByText(/^Health access .* off$/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(TILE)).toHaveLength(5);
  });

  it('leaves an unreadable database alone until the user deletes it', async () => {
    await install([]);
    screen.unmount();
    const damage = 'not a database '.repeat(100);
    await appStorage.settings.change({ setupStage: 'done' });
    writeFileSync(`${phone.folder}/glucose.db`, damage);
    await open();
    await tap('Try again');
    expect(screen.getByText('Your stored data could not be read')).toBeOnTheScreen();
    expect(readFileSync(`${phone.folder}/glucose.db`, 'utf8')).toBe(damage);
    await tap('Delete all data');
    await tap('Delete everything');
    expect(screen.getByLabelText('I understand')).toBeOnTheScreen();
  });

  it('opens the questions once after 18:00', async () => {
    await setUp(level(2));
    await waitUntil(at(TODAY, 18));
    await tap('Skip');
    await waitUntil(at(TODAY, 19));
    expect(screen).toHavePathname('/');
  });

  it('keeps the questions off a first Today in the evening, and says when answers count', async () => {
    await setUp(level(2), { now: at(TODAY, 19) });
    await settle();
    expect(screen).toHavePathname('/');
    await waitUntil(at(TODAY + 1, 19));
    expect(screen.getByText(/Today’s answers count from tomorrow/)).toBeOnTheScreen();
  });

  it('says how many insights are hidden, and brings them back', async () => {
    await setUp(weekendLunches(21));
    await tap('Insights');
    await tap(`Dismiss: ${WEEKEND_INSIGHT}`);
    expect(screen.getByText('1 insight hidden')).toBeOnTheScreen();
    expect(screen.queryByText(/No clear patterns/)).toBeNull();
    await tap('Show again');
    expect(screen.getByText(WEEKEND_INSIGHT)).toBeOnTheScreen();
  });

  it('keeps an insight that could be chance off Today, and folded on its tab, until it is pinned', async () => {
    await setUp(scatteredLunches());
    const isShown = () => screen.queryByText(WEEKEND_INSIGHT) !== null;
    const shownAfter = async (label) => (await tap(label), isShown());
    expect([isShown(), await shownAfter('Insights'), await shownAfter(/that could be chance$/)]).toEqual([
      false,
      false,
      true,
    ]);
    await tap(`Pin: ${WEEKEND_INSIGHT}`);
    expect(await shownAfter('Today')).toBe(true);
  });

  it('opens the screen of a tapped notification', async () => {
    await setUp(level(2));
    expect(phone.notifications.get('report').trigger).toMatchObject({ type: 'daily', hour: 7, minute: 15 });
    await tap('Settings');
    act(() =>
      phone.tapListeners.forEach((listener) =>
        listener({ notification: { request: { identifier: 'insight' } } }),
      ),
    );
    await settle();
    expect(screen).toHavePathname('/insights');
  });
});
