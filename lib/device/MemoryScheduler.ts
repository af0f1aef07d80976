import type { NotificationScheduler, NotificationText, NotificationTime, NotificationTopic } from './types';

/** Records what would be scheduled, for tests, scripts and the browser preview. */
export class MemoryScheduler implements NotificationScheduler {
  scheduled: { time: NotificationTime; text: NotificationText }[] = [];

  constructor(public allowed = true) {}

  async permission(): Promise<boolean> {
    return this.allowed;
  }

  async schedule(time: NotificationTime, text: NotificationText): Promise<void> {
    await this.cancel(text.topic);
    this.scheduled.push({ time, text });
  }

  async cancel(topic: NotificationTopic): Promise<void> {
    this.scheduled = this.scheduled.filter(({ text }) => text.topic !== topic);
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
  }
}
