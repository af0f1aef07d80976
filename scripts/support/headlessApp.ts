import { randomUUID } from 'node:crypto';
import { MemoryScheduler } from '@/lib/device/MemoryScheduler';
import { FakeHealthSource, type FakeSample } from '@/lib/health/FakeHealthSource';
import { createStorage, type Storage } from '@/lib/storage/createStorage';
import { loadSnapshot, type Snapshot } from '@/lib/storage/snapshot';
import { createSync, type Sync } from '@/lib/sync/createSync';
import { memoryKeyValues, nodeSqlFile } from './nodeStorage';

/** The app without its screens: the real sync and SQL, on a clock that the caller sets. */
export interface HeadlessApp {
  health: FakeHealthSource;
  storage: Storage;
  scheduler: MemoryScheduler;
  sync: Sync;
  setTime(epochMs: number): void;
  syncAt(epochMs: number): ReturnType<Sync['refresh']>;
  snapshot(): Promise<Snapshot>;
}

export async function headlessApp(
  samples: readonly FakeSample[],
  storage: Storage = createStorage(nodeSqlFile(), memoryKeyValues()),
): Promise<HeadlessApp> {
  let now = 0;
  const clock = { now: () => now, isInOldZone: () => false };
  const health = new FakeHealthSource(samples, clock.now);
  const scheduler = new MemoryScheduler();
  const sync = createSync({ health, storage, scheduler, clock, newId: randomUUID });
  const { setupStage, disclaimerAcceptedAt } = await storage.settings.load();
  // As a user would who accepts what Setup offers.
  if (setupStage !== 'done') {
    await storage.settings.change({
      disclaimerAcceptedAt: disclaimerAcceptedAt ?? new Date(0).toISOString(),
      setupStage: 'done',
      askingAgain: false,
    });
  }
  return {
    health,
    storage,
    scheduler,
    sync,
    setTime: (epochMs) => void (now = epochMs),
    syncAt(epochMs) {
      now = epochMs;
      return sync.refresh();
    },
    snapshot: () => sync.read((records) => loadSnapshot(records, storage.settings.current(), now)),
  };
}
