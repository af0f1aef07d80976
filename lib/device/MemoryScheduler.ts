import type { NotificationScheduler, NotificationText, NotificationTime } from './types';

/** Records what would be scheduled, for tests, scripts and the browser preview. */
export class MemoryScheduler implements NotificationScheduler {
  scheduled: { time: NotificationTime; text: NotificationText }[] = [];

  constructor(public allowed = true) {}

  async permission(): Promise<boolean> {
    return this.allowed;
  }

  async schedule(time: NotificationTime, text: NotificationText): Promise<void> {
    this.scheduled = [...this.scheduled.filter((other) => other.text.topic !== text.topic), { time, text }];
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
  }
}
