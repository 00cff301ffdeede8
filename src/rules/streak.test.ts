import { getStreak } from './streak';

test.each([
  ['no answers make no streak', [], 8, { current: 0, best: 0, isAfterBreak: false }],
  ['a streak survives until the next day ends', [7], 8, { current: 1, best: 1 }],
  ['a missed day ends it', [7], 9, { current: 0, best: 1, isAfterBreak: false }],
  ['three missed days are a break', [7], 11, { isAfterBreak: true }],
  ['an earlier streak stays the best', [1, 2, 3, 7, 8], 8, { current: 2, best: 3 }],
  ['a clock set backwards ignores later days', [8, 9, 10], 9, { current: 2, best: 3 }],
])('%s', (_title, days, today, expected) => {
  expect(getStreak(new Map(days.map((day) => [day, {}])), today)).toMatchObject(expected);
});
