import isEqual from 'fast-deep-equal/es6';

/** Parts that are as they were keep their identity, and so does the whole, so that nothing redraws for them. */
export function withChanges<T extends object>(old: T, parts: Partial<T>): T {
  const changed = Object.entries(parts).filter(([name, part]) => !isEqual(part, old[name as keyof T]));
  return changed.length > 0 ? { ...old, ...Object.fromEntries(changed) } : old;
}
