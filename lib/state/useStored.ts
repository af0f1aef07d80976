import { useEffect, useState } from 'react';
import { appStorage } from '@/lib/storage/appStorage';
import type { Records } from '@/lib/storage/records';
import type { Snapshot } from '@/lib/storage/snapshot';
import { useAppState } from './store';

export interface Stored<T> {
  /** Null until first read. It stays while a newer one is on its way. */
  value: T | null;
  failed: boolean;
}

/** Reads something that the snapshot does not hold, again after each sync. `load` must be memoised. */
export function useStored<T>(load: (records: Records, snapshot: Snapshot) => Promise<T>): Stored<T> {
  const snapshot = useAppState((state) => state.snapshot);
  const [stored, setStored] = useState<Stored<T>>({ value: null, failed: false });
  useEffect(() => {
    if (!snapshot) return;
    let wanted = true;
    appStorage
      .read((records) => load(records, snapshot))
      .then(
        (value) => wanted && setStored({ value, failed: false }),
        () => wanted && setStored(({ value }) => ({ value, failed: true })),
      );
    return () => {
      wanted = false;
    };
  }, [load, snapshot]);
  return stored;
}
