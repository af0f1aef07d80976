export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs work one piece at a time, in the order given. A failure does not hold up what follows. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
