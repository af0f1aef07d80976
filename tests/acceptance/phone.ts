import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeHealthSource } from '@/lib/health/FakeHealthSource';

/** What lies outside the app: its files, the health store, and the system's services. */
export const phone = {
  folder: mkdtempSync(join(tmpdir(), 'phone-')),
  health: new FakeHealthSource([], Date.now),
  settingsOpened: 0,
  notificationsAllowed: true,
  notifications: new Map(),
  tapListeners: new Set(),
  tasks: new Map(),
  registeredTasks: new Set(),
  hasMailAccount: true,
  mails: [],
  answerTimePicker: null,
};
