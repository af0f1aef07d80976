export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Local dates and offsets are those of a zone that the phone has left. */
  isInOldZone(): boolean;
}

/** Which screen a tap opens. Scheduling a topic again replaces its earlier notification. */
export type NotificationTopic = 'report' | 'insight';

/** Shown on a locked screen, so it holds no glucose figure. */
export interface NotificationText {
  topic: NotificationTopic;
  title: string;
  body: string;
}

/** Every day at a minute of the day, or once at an instant. */
export type NotificationTime = { dailyAt: number } | { onceAt: number };

export interface NotificationScheduler {
  /** Whether notifications are allowed. With `ask`, the system may put the question to the user. */
  permission(options?: { ask: boolean }): Promise<boolean>;
  schedule(time: NotificationTime, text: NotificationText): Promise<void>;
  cancel(topic: NotificationTopic): Promise<void>;
  cancelAll(): Promise<void>;
}
