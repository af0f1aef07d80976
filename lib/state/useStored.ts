import { useEffect, useState } from 'react';
import type { Records } from '@/lib/storage/records';
import type { Snapshot } from '@/lib/storage/snapshot';
import { sync } from './services';
import { getState, useAppState } from './store';
import { withChanges } from './withChanges';

export interface Stored<T> {
  /** Null until first read. It stays while a newer one is on its way. */
  value: T | null;
  failed: boolean;
}

/** Reads something that the snapshot does not hold, again after each analysis. `load` must be memoised. */
export function useStored<T>(load: (records: Records, snapshot: Snapshot) => Promise<T>): Stored<T> {
  const takenAt = useAppState(({ snapshot }) => snapshot?.takenAt);
  const history = useAppState(({ snapshot }) => snapshot?.history);
  const [stored, setStored] = useState<Stored<T>>({ value: null, failed: false });
  useEffect(() => {
    const { snapshot } = getState();
    if (!snapshot) return;
    let wanted = true;
    const adopt = (change: Partial<Stored<T>>): void => {
      if (wanted) setStored((old) => withChanges(old, change));
    };
    sync
      .read((records) => load(records, snapshot))
      .then(
        (value) => adopt({ value, failed: false }),
        () => adopt({ failed: true }),
      );
    return () => {
      wanted = false;
    };
  }, [load, takenAt, history]);
  return stored;
}
