import * as fc from 'fast-check';
import { createState } from '../../test/support/questions';
import { forecastReviews, isDue, scheduleReview } from './review';

function replayAnswers(outcomes, day = 100) {
  let state;
  return outcomes.map((correct) => (state = scheduleReview(state, { correct, day, answeredAt: 0 })));
}

test('correct answers step through 1, 3, 7, 14 and 30 days and stay there', () => {
  expect(replayAnswers(Array(7).fill(true)).map(({ intervalDays }) => intervalDays)).toEqual([
    1, 3, 7, 14, 30, 30, 30,
  ]);
});

test('the sequence restarts after a wrong answer', () => {
  expect(replayAnswers([true, true, false, true, true]).map(({ intervalDays }) => intervalDays)).toEqual([
    1, 3, 1, 1, 3,
  ]);
});

test('a wrong answer after any history is due the next day', () => {
  const property = fc.property(fc.array(fc.boolean()), fc.nat(40_000), (outcomes, day) => {
    expect(replayAnswers([...outcomes, false], day).at(-1)).toMatchObject({
      status: 'wrong',
      streakCorrect: 0,
      dueDay: day + 1,
    });
  });
  fc.assert(property, { seed: 1 });
});

test('a question becomes due exactly when its interval has passed', () => {
  const property = fc.property(
    fc.array(fc.boolean(), { minLength: 1 }),
    fc.integer({ min: -5, max: 40 }),
    (outcomes, elapsedDays) => {
      const state = replayAnswers(outcomes, 100).at(-1);
      expect(isDue(state, 100 + elapsedDays)).toBe(elapsedDays >= state.intervalDays);
    },
  );
  fc.assert(property, { seed: 2 });
});

test('the forecast counts overdue reviews for today', () => {
  const states = [90, 99, 100, 105, 106].map((day) => createState(true, day));
  expect(forecastReviews(states, 100).map(({ count }) => count)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});
