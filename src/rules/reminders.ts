import { set } from 'date-fns/set';
import { listDays, toDate, toDay, type Day } from './day';

/** A repeating trigger cannot skip a day, so single reminders are queued. iOS keeps at most 64. */
const QUEUED_DAY_COUNT = 60;

/** Returns the instant of the local time `HH:mm` on `day`. */
export function combineDayAndTime(day: Day, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(toDate(day), { hours, minutes });
}

export function listReminderDates(reminderTime: string, isGoalMet: boolean, now: number): Date[] {
  const firstDay = toDay(now) + (isGoalMet ? 1 : 0);
  return listDays(firstDay, QUEUED_DAY_COUNT)
    .map((day) => combineDayAndTime(day, reminderTime))
    .filter((date) => date.getTime() > now);
}
