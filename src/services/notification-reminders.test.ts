import * as Notifications from 'expo-notifications';
import { notificationReminders } from './notification-reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test('the channel exists before the permission prompt', async () => {
  expect(await notificationReminders.requestPermission('name')).toBe('denied');
  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
});

test('overlapping updates leave only the last schedule', async () => {
  let scheduledDates = [];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledDates = []));
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    scheduledDates.push(trigger.date),
  );
  await Promise.all(
    [
      [1, 2, 3],
      [4, 5],
    ].map((dates) => notificationReminders.replaceSchedule(dates.map((date) => ({ date })))),
  );
  expect(scheduledDates).toEqual([4, 5]);
});
