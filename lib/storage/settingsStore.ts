import { rejectAsStorageError } from './errors';
import { applySettings, DEFAULT_SETTINGS, parseSettings, type Settings } from './settings';
import type { Change } from './stale';
import { takingTurns } from './turns';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** The one copy of the settings in memory. It changes only once the change is stored. */
export interface SettingsStore {
  /** The defaults, until `load` has resolved. */
  current(): Settings;
  load(): Promise<Settings>;
  change(change: Partial<Settings>): Promise<void>;
  /** Removes the settings, once `first` has succeeded. */
  erase(first: () => Promise<void>): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** Marks what the changes make stale and then saves, with no analysis in between. */
type SaveMarked = (changes: Change[], save: () => Promise<void>) => Promise<void>;

const KEY = 'settings';

function changesBetween(before: Settings, after: Settings): Change[] {
  const differ = (...fields: (keyof Settings)[]): boolean =>
    fields.some((field) => before[field] !== after[field]);
  const changes: Change[] = [];
  if (differ('lowMgdl', 'highMgdl', 'wakeWeekday', 'wakeWeekend')) changes.push({ of: 'rules' });
  // Setup may follow damaged or lost settings, and then nobody knows what the stored figures went by.
  if (differ('preferredSource', 'askingAgain', 'disclaimerAcceptedAt')) changes.push({ of: 'everything' });
  return changes;
}

export function createSettingsStore(keyValues: KeyValueStore, saveMarked: SaveMarked): SettingsStore {
  const inTurn = takingTurns();
  const listeners = new Set<() => void>();
  let settings: Settings | null = null;

  function adopt<Next extends Settings | null>(next: Next): Next {
    settings = next;
    listeners.forEach((listener) => listener());
    return next;
  }

  async function loaded(): Promise<Settings> {
    return settings ?? adopt(parseSettings(await keyValues.getItem(KEY).catch(rejectAsStorageError)));
  }

  return {
    current: () => settings ?? DEFAULT_SETTINGS,

    load: () => inTurn(loaded),

    change: (change) =>
      inTurn(async () => {
        const before = await loaded();
        const after = applySettings(before, change);
        const save = async (): Promise<void> => {
          await keyValues.setItem(KEY, JSON.stringify(after)).catch(rejectAsStorageError);
          adopt(after);
        };
        const changes = changesBetween(before, after);
        await (changes.length > 0 ? saveMarked(changes, save) : save());
      }),

    erase: (first) =>
      inTurn(async () => {
        await first();
        // On iOS, clear() would put the settings folder back into iCloud backups.
        await keyValues.multiRemove([KEY]).catch(rejectAsStorageError);
        adopt(null);
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
