import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** A calendar date without a time zone, as the number of days since 1970-01-01. */
export type Day = number;

/** Returns the local calendar date of an instant. */
export function toDay(instant: number | Date): Day {
  return differenceInCalendarDays(instant, new Date(1970, 0, 1));
}

/** Returns local midnight at the start of `day`. */
export function toDate(day: Day): Date {
  return addDays(new Date(1970, 0, 1), day);
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, offset) => firstDay + offset);
}

/** Lists Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: Day): Day[] {
  return listDays(toDay(startOfISOWeek(toDate(day))), 7);
}
