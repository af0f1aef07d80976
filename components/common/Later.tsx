import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** For what is out of sight or slow to draw: unless `needed`, it follows the rest, and gives way to taps. */
export function Later({ needed = false, children }: { needed?: boolean; children: ReactNode }): ReactNode {
  const [due, setDue] = useState(needed);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due || needed ? children : null;
}
