import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** For what lies below the first screenful: it is drawn just after that, and gives way to taps meanwhile. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due ? children : null;
}
