import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeHealthSource } from '@/lib/health/FakeHealthSource';

/** What each test starts with. */
export const freshSystem = () => ({
  zone: 'Home/Zone',
  restarts: 0,
  settingsOpened: 0,
  notificationsAllowed: true,
  schedulingFails: false,
  hasMailAccount: true,
  /** What the user does in the composer, or the error that it ends with. */
  composer: 'sent',
  mails: [],
  timePicker: null,
  /** Statements that match fail with this message. */
  failingSql: null,
});

/** What lies outside the app: its files, the health store, and the system's services. */
export const phone = {
  ...freshSystem(),
  folder: mkdtempSync(join(tmpdir(), 'phone-')),
  health: new FakeHealthSource([], Date.now),
  notifications: new Map(),
  tapListeners: new Set(),
  tasks: new Map(),
  registeredTasks: new Set(),
};
