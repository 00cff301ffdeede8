import { parseTokyoTime } from '../../test/support/problems';
import { listReminderDates } from './reminders';

test.each([
  ['an unmet goal rings today', false, '19:00', ['08', '09', '10']],
  ['a met goal skips today', true, '19:00', ['09', '10', '11']],
  ['a time that has passed skips today', false, '20:01', ['09', '10', '11']],
])('%s', (_title, isGoalMet, time, expectedDays) => {
  const dates = listReminderDates('20:00', isGoalMet, parseTokyoTime(`2027-01-08T${time}`));
  expect(dates.slice(0, 3).map(Number)).toEqual(
    expectedDays.map((day) => parseTokyoTime(`2027-01-${day}T20:00`)),
  );
});
