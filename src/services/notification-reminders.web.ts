import type { Reminders } from './services';

/** A browser cannot schedule a local notification, so Settings reports reminders as unsupported. */
export const notificationReminders: Reminders = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  replaceSchedule: async () => undefined,
};
