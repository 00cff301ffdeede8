import { getStreak } from './streak';

test.each([
  ['no answers', {}, 8, { current: 0, best: 0 }],
  ['case 3: a streak survives until the next day ends', { 7: 1 }, 8, { current: 1, best: 1 }],
  ['case 3: a missed day ends it', { 7: 1 }, 9, { current: 0, best: 1 }],
  ['an earlier streak stays the best', { 1: 1, 2: 5, 3: 1, 7: 1, 8: 2 }, 8, { current: 2, best: 3 }],
  ['a clock set backwards ignores later days', { 8: 1, 9: 1, 10: 1 }, 9, { current: 2, best: 3 }],
])('%s', (_title, answerCounts, today, expected) => {
  expect(getStreak(answerCounts, today)).toEqual(expected);
});
