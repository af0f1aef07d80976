import { rmSync } from 'node:fs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { FakeHealthSource } from '@/lib/health/FakeHealthSource';
import { deleteAllData } from '@/lib/state/settingsActions';
import { initialState, setState } from '@/lib/state/store';
import { at, samplesOf, TODAY } from '@/tests/support/fixtures';
import { freshSystem, phone } from './phone';

const stateListeners = new Set();
AppState.addEventListener = (_, listener) => (
  stateListeners.add(listener),
  { remove: () => stateListeners.delete(listener) }
);

afterAll(() => rmSync(phone.folder, { recursive: true }));

/** Twice, since a screen that has just been drawn draws its lower part a frame later. */
export async function settle(ms = 50) {
  for (const wait of [ms, 20]) await act(() => jest.advanceTimersByTimeAsync(wait));
}

export async function tap(label) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await settle();
}

/** A picker that is given no zone works in the phone's, whose past offsets differ from the runtime's by an hour. */
function turnPicker({ value, timeZoneName, onValueChange }, [hour, minute]) {
  const picked =
    timeZoneName === 'UTC'
      ? new Date(value).setUTCHours(hour, minute)
      : new Date(value).setHours(hour + 1, minute);
  act(() => onValueChange({}, new Date(picked)));
}

/** Turns the picker through each `[hour, minute]`. iOS reports every step, and Android the last. */
export async function pickTime(label, ...steps) {
  await tap(new RegExp(`^${label}, `));
  if (Platform.OS === 'android') turnPicker(phone.timePicker, steps.at(-1));
  else {
    for (const step of steps) turnPicker(screen.getByTestId('time-picker').props, step);
    await tap('Done');
  }
  await settle();
}

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) =>
  expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]);

export const level = (days, value = 120, untilHour = 24) => samplesOf(days, () => value, untilHour);

export const runBackgroundTask = () => act(() => phone.tasks.get('sync-glucose')());

/** Comes back to the app at a later time. Nothing that takes time has happened yet when this returns. */
export function comeBackAt(epochMs) {
  jest.setSystemTime(epochMs);
  act(() => [...stateListeners].forEach((listener) => listener('active')));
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
  const health = new FakeHealthSource(samples, () => Date.now(), mode);
  Object.assign(phone, freshSystem(), { health }, system);
  await deleteAllData();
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
