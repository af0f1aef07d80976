import { MemoryScheduler } from './MemoryScheduler';
import type { NotificationScheduler } from './types';

/** A browser cannot schedule local notifications. */
export const scheduler: NotificationScheduler = new MemoryScheduler();

export function onNotificationTap(): () => void {
  return () => {};
}
