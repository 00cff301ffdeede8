import { parseTokyoTime } from '../../test/support/problems';
import { listWeekDays, toDate, toDay } from './day';

test('early morning belongs to the local date, not the UTC date', () => {
  expect(toDate(toDay(parseTokyoTime('2027-01-08T05:03'))).getTime()).toBe(
    parseTokyoTime('2027-01-08T00:00'),
  );
});

test('the day changes at local midnight', () => {
  const midnight = parseTokyoTime('2027-01-09T00:00');
  expect(toDay(midnight) - toDay(midnight - 1)).toBe(1);
});

test('Sunday ends the week that began on Monday', () => {
  const days = listWeekDays(toDay(parseTokyoTime('2027-01-10T12:00')));
  expect(days.map((day) => toDate(day).getDate())).toEqual([4, 5, 6, 7, 8, 9, 10]);
});
