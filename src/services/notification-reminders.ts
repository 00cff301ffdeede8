import * as Notifications from 'expo-notifications';
import { createTaskQueue } from '@/rules/task-queue';
import type { Reminder, Reminders } from './services';

const CHANNEL_ID = 'study-reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function writeSchedule(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

const enqueueUpdate = createTaskQueue();

export const notificationReminders: Reminders = {
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async requestPermission(channelName) {
    // Android 13 and later prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  replaceSchedule(reminders) {
    // Overlapping updates would interleave and leave duplicates, so each waits for the last to settle.
    return enqueueUpdate(() => writeSchedule(reminders));
  },
};
