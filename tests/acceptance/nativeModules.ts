/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot use imports. */
import { phone as mockPhone } from './phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (props) => (mockPhone.timePicker = props) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true, timeZone: mockPhone.zone }],
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: async () => void mockPhone.restarts++,
}));
jest.mock('@/lib/ui/fonts', () => ({ useFontsReady: () => true }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@/lib/device/appInfo', () => {
  const { name, version, extra } = require('@/app.config').default;
  return { appInfo: () => ({ name, version, ...extra }) };
});

jest.mock('expo-sqlite', () => {
  const fileFor = (name) =>
    require('@/scripts/support/nodeStorage').nodeSqlFile(`${mockPhone.folder}/${name}`);
  return {
    async openDatabaseAsync(name) {
      const sql = await fileFor(name).open();
      return {
        execAsync: sql.exec,
        prepareAsync: async (text) => ({
          async executeAsync(params) {
            const returnsRows = /^\s*(SELECT|WITH|PRAGMA)|RETURNING/.test(text);
            if (mockPhone.failingSql?.statement.test(text)) throw new Error(mockPhone.failingSql.message);
            const rows = await sql[returnsRows ? 'all' : 'run'](text, ...params);
            return { getAllAsync: async () => rows ?? [] };
          },
          finalizeAsync: async () => {},
        }),
        closeAsync: sql.close,
      };
    },
    deleteDatabaseAsync: (name) => fileFor(name).remove(),
  };
});

jest.mock('@/lib/health/store', () => ({
  healthStore: {
    kind: require('react-native').Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect',
    source: {
      requestPermission: () => mockPhone.health.requestPermission(),
      hasPermission: () => mockPhone.health.hasPermission(),
      readGlucose: (from, to) => mockPhone.health.readGlucose(from, to),
    },
    openSettings: async () => void mockPhone.settingsOpened++,
  },
}));

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: mockPhone.notificationsAllowed }),
  requestPermissionsAsync: async () => ({ granted: mockPhone.notificationsAllowed }),
  scheduleNotificationAsync: async (request) => {
    if (mockPhone.schedulingFails) throw new Error('Failed to schedule the notification');
    mockPhone.notifications.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.notifications.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.notifications.clear(),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener(listener) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
}));

jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockPhone.tasks.set(name, task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => mockPhone.registeredTasks.add(name),
  unregisterTaskAsync: async (name) => mockPhone.registeredTasks.delete(name),
}));

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: async () => mockPhone.hasMailAccount,
  async composeAsync(mail) {
    mockPhone.mails.push(mail);
    const status = await mockPhone.composer;
    if (status instanceof Error) throw status;
    // The Android module resolves with "sent" for any result of the activity.
    return { status: require('react-native').Platform.OS === 'android' ? 'sent' : status };
  },
}));
