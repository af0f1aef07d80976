import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import * as outlook from '@/lib/glucose/forecast/outlook';
import * as find from '@/lib/glucose/insights/find';
import { HealthError } from '@/lib/health/types';
import { appStorage } from '@/lib/storage/appStorage';
import { READ_TIMEOUT_MS } from '@/lib/sync/ask';
import { at, DAY, fromDexcom, TODAY } from '@/tests/support/fixtures';
import { phone } from './phone';
import { comeBackAt, level, open, sees, seesNo, settle, setUp, tap, waitUntil } from './user';

const ACCESS_OFF = /^Health access .* off$/;
const WITHOUT_ACCESS = Platform.OS === 'ios' ? 'silent' : 'denied';

function breaking(module, name) {
  return jest.spyOn(module, name).mockImplementation(() => {
    throw new TypeError('x is undefined');
  });
}

describe('Re-sync', () => {
  it('says what arrived and how old the newest reading is, with help when the feed has stopped', async () => {
    await setUp(level(2, 120, 4.05));
    sees('No recent data from your CGM');
    await tap('Settings');
    await tap('Re-sync');
    sees('No new readings arrived. The newest is from 5 h ago.');
    await tap('Get help');
    expect(screen).toHavePathname('/help');
  });

  it('claims nothing of an empty store', async () => {
    await setUp([]);
    await tap('Settings');
    await tap('Re-sync');
    sees('No new readings arrived.');
  });
});

it('follows the health store from no access to failing to working, with Try again busy meanwhile', async () => {
  await setUp(fromDexcom(level(2)));
  sees('Dexcom readings arrive 3 hours late');
  phone.health.mode = WITHOUT_ACCESS;
  await waitUntil(at(TODAY, 10));
  sees(ACCESS_OFF);
  seesNo(/Dexcom/);
  phone.health.mode = 'failing';
  await tap('Try again');
  seesNo(ACCESS_OFF);
  sees(/^The sync did not finish/);
  phone.health.mode = 'slow';
  await tap('Try again');
  expect(screen.getByLabelText('Try again')).toBeBusy();
  await settle(8000);
  sees('12 new readings arrived. The newest is from 3 h ago.');
});

describe('the first import', () => {
  it('when it fails, offers help and does try again', async () => {
    await setUp(level(2), { mode: 'failing' });
    await tap('Get help');
    await tap('Back');
    phone.health.mode = 'granted';
    await waitUntil(at(TODAY, 9, 6));
    sees('Learning your patterns: 2 of 7 days');
  });

  it('when it fails part way, shows what was stored', async () => {
    await setUp(level(20), { mode: 'failing' });
    phone.health.mode = 'granted';
    const read = phone.health.readGlucose.bind(phone.health);
    phone.health.readGlucose = (from, to) =>
      to > Date.now() - DAY ? Promise.reject(new HealthError('failed')) : read(from, to);
    await tap('Try again');
    sees(/could not be read$/);
    sees('Dinner');
  });

  it('shows its progress as soon as access is given', async () => {
    await setUp(level(2), { mode: WITHOUT_ACCESS });
    sees(Platform.OS === 'ios' ? /Settings opens on this app’s own page/ : /App permissions/);
    phone.health.mode = 'slow';
    comeBackAt(at(TODAY, 9, 1));
    await settle();
    sees('Importing your last 30 days');
    seesNo('Health access needed');
    await settle(8000);
  });

  it('does not wait for ever on a permission request', async () => {
    await setUp(level(2), { mode: 'unanswered' });
    await settle(READ_TIMEOUT_MS);
    sees('Health access needed');
  });
});

describe('failing storage', () => {
  it('never claims that the figures use a range that they do not', async () => {
    await setUp(level(2));
    await tap('Settings');
    const saveHigh = (text) => (
      fireEvent.changeText(screen.getByLabelText('High limit'), text),
      tap('Save range')
    );
    phone.failingSql = { statement: /INTO scores/, message: 'database or disk is full' };
    await saveHigh('110');
    sees('Saved, but your figures may not follow it yet: the phone’s storage is full.');
    phone.failingSql = null;
    await saveHigh('115');
    sees('Range saved. Your figures now use it.');
  });

  it('calls an answer unsaved only when it is, and for the true cause', async () => {
    await setUp(level(2));
    await tap(/^Daily questions/);
    phone.failingSql = { statement: /INTO scores/, message: 'disk I/O error' };
    await tap('Yes');
    expect(screen.getAllByLabelText('Yes')[0]).toBeChecked();
    expect(screen.queryByText(/not saved/, { includeHiddenElements: true })).toBeNull();
    phone.failingSql.statement = /INTO answers/;
    await tap('No');
    expect(screen.getAllByLabelText('Yes')[0]).toBeChecked();
    sees('That was not saved: the app’s storage failed.');
  });

  it('says in Settings that the counts could not be read', async () => {
    await setUp(level(2));
    phone.failingSql = { statement: /FROM skippedSamples/, message: 'disk I/O error' };
    await tap('Settings');
    sees('Could not be read');
    seesNo('…');
  });
});

it('asks again for a damaged range, and keeps the readings', async () => {
  await setUp(level(4));
  screen.unmount();
  const damaged = JSON.stringify({ ...appStorage.settings.current(), lowMgdl: 200 });
  await appStorage.settings.erase(async () => {});
  await AsyncStorage.setItem('settings', damaged);
  phone.health.mode = 'failing';
  await open();
  sees('Please check these settings');
  await tap('Allow access and import');
  sees('Learning your patterns: 4 of 7 days');
});

it('names an error in the app as that, with its cause, and still shows the figures', async () => {
  const broken = breaking(find, 'findPatterns');
  await setUp(level(9));
  sees('The app ran into an error');
  sees(/Cause: TypeError: x is undefined/);
  sees('Dinner');
  seesNo(/Delete all data/);
  broken.mockRestore();
  await tap('Try again');
  seesNo('The app ran into an error');
});

it('catches a screen that cannot be drawn, and draws it on Try again', async () => {
  const spies = [
    breaking(outlook, 'currentOutlook'),
    jest.spyOn(console, 'error').mockImplementation(() => {}),
  ];
  await setUp(level(9));
  sees(/This screen could not be shown[^]*x is undefined/);
  spies.forEach((spy) => spy.mockRestore());
  await tap('Try again');
  sees('Dinner');
});
