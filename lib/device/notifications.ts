import * as Notifications from 'expo-notifications';
import type { NotificationScheduler, NotificationTime, NotificationTopic } from './types';

const CHANNELS: Record<NotificationTopic, string> = { report: 'Morning report', insight: 'New insights' };

function triggerFor(time: NotificationTime, channelId: string): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if ('dailyAt' in time) {
    return { type: DAILY, channelId, hour: Math.floor(time.dailyAt / 60), minute: time.dailyAt % 60 };
  }
  // A date that has just passed would never fire.
  return { type: DATE, channelId, date: Math.max(time.onceAt, Date.now() + 5000) };
}

/** Android shows no permission dialog until a channel exists. iOS ignores these calls. */
async function ensureChannels(): Promise<void> {
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export const scheduler: NotificationScheduler = {
  async permission({ ask } = { ask: false }) {
    if (!ask) return (await Notifications.getPermissionsAsync()).granted;
    await ensureChannels();
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
      .granted;
  },

  async schedule(time, { topic, title, body }) {
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: topic,
      content: { title, body },
      trigger: triggerFor(time, topic),
    });
  },

  cancel: (topic) => Notifications.cancelScheduledNotificationAsync(topic),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

/** Also reports the tap that launched the app. Returns the way to stop listening. */
export function onNotificationTap(open: (topic: NotificationTopic) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.identifier === 'insight' ? 'insight' : 'report');
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
