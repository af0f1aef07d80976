import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Later } from '@/components/common/Later';

/** A tab out of sight is drawn just after the one in view, so that its first visit need not wait. */
export function DrawnAhead({ children }: { children: ReactNode }): ReactElement {
  return <Later needed={useIsFocused()}>{children}</Later>;
}
