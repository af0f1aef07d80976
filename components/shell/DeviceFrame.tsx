import type { ReactNode } from 'react';

/** On a phone the app has the whole screen. The browser preview draws a frame around it. */
export function DeviceFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
