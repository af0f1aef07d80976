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
  DateTimePickerAndroid: { open: ({ onValueChange }) => (mockPhone.answerTimePicker = onValueChange) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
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
  scheduleNotificationAsync: async (request) => mockPhone.notifications.set(request.identifier, request),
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
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: async () => mockPhone.hasMailAccount,
  composeAsync: async (mail) => (mockPhone.mails.push(mail), { status: 'sent' }),
}));
