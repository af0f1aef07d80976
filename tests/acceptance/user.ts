import { rmSync } from 'node:fs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { FakeHealthSource } from '@/lib/health/FakeHealthSource';
import { deleteAllData } from '@/lib/state/settingsActions';
import { initialState, setState } from '@/lib/state/store';
import { at, TODAY } from '@/tests/support/fixtures';
import { phone } from './phone';

afterAll(() => rmSync(phone.folder, { recursive: true }));

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(label) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await settle();
}

export async function pickTime(label, hour, minute) {
  const answer = [{}, new Date(2001, 0, 15, hour, minute)];
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText(label), 'valueChange', ...answer);
  else {
    await tap(new RegExp(`^${label}, `));
    act(() => phone.answerTimePicker(...answer));
  }
  await settle();
}

/** Moves the clock, and lets the open app notice. */
export async function waitUntil(epochMs) {
  jest.setSystemTime(epochMs);
  await settle(5000);
}

export async function open() {
  const now = Date.now();
  setState(initialState());
  renderRouter('./app');
  jest.setSystemTime(now);
  await settle();
}

export async function install(samples, { mode = 'granted', now = at(TODAY, 9), ...system } = {}) {
  jest.useFakeTimers({ now });
  await deleteAllData();
  const health = new FakeHealthSource(samples, () => Date.now(), mode);
  Object.assign(
    phone,
    { health, settingsOpened: 0, notificationsAllowed: true, hasMailAccount: true, mails: [] },
    system,
  );
  await open();
}

export async function acceptNotice() {
  await tap('I understand');
  await tap('Continue');
}

export async function setUp(samples, options) {
  await install(samples, options);
  await acceptNotice();
  await tap('Allow access and import');
}
