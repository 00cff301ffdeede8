import * as Notifications from 'expo-notifications';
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

let lastUpdate: Promise<void> = Promise.resolve();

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
    const runUpdate = () => writeSchedule(reminders);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  },
};
