import type { Reminder, ReminderPermission, Reminders } from '@/services/services';

/** Records the schedule instead of notifying. */
export class FakeReminders implements Reminders {
  permission: ReminderPermission = 'granted';
  scheduled: Reminder[] = [];

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  async replaceSchedule(reminders: Reminder[]) {
    this.scheduled = reminders;
  }
}
