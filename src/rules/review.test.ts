import * as fc from 'fast-check';
import { replayAnswers } from '../../test/support/problems';
import { listLatestOutcomes } from './review';

/** The interval after each of `outcomes`, which fall on different days. */
function listIntervals(outcomes, kind) {
  const answers = outcomes.split(' ').map((outcome, index) => [outcome, index * 200]);
  return answers.map((_, index) => replayAnswers(answers.slice(0, index + 1), kind).intervalDays);
}

test.each([
  ['question', 'correct correct correct correct correct correct', [1, 3, 7, 14, 30, 30]],
  ['question', 'correct correct wrong correct correct', [1, 3, 1, 1, 3]],
  ['passage', 'correct correct', [90, 90]],
  ['passage', 'wrong correct correct correct', [3, 21, 60, 60]],
  ['term', 'correct correct correct', [45, 120, 120]],
  ['term', 'wrong correct correct correct correct', [1, 4, 14, 45, 120]],
])('a %s answered "%s" has the intervals %p', (kind, outcomes, expected) => {
  expect(listIntervals(outcomes, kind)).toEqual(expected);
});

test('a question missed today is due tomorrow, whatever comes before and after', () => {
  const outcomes = fc.array(fc.constantFrom('correct', 'unsure', 'wrong'));
  const property = fc.property(outcomes, outcomes, (earlier, retries) => {
    const answers = [
      ...earlier.map((outcome, day) => [outcome, day]),
      ...['wrong', ...retries].map((outcome) => [outcome, 100]),
    ];
    expect(replayAnswers(answers).intervalDays).toBe(1);
  });
  fc.assert(property, { seed: 1 });
});

test('five correct answers in one day reach only the 3-day step', () => {
  expect(replayAnswers(Array(5).fill(['correct', 100])).intervalDays).toBe(3);
});

test('a repeat on the same day keeps a longer interval as it is', () => {
  expect(replayAnswers([1, 2, 5, 5].map((day) => ['correct', day])).intervalDays).toBe(7);
});

test('an unsure answer is scheduled as a miss and stays correct', () => {
  expect(
    replayAnswers([
      ['correct', 1],
      ['correct', 2],
      ['unsure', 5],
    ]),
  ).toMatchObject({ intervalDays: 1, status: 'correct', wrongCount: 0 });
});

test('the latest eight outcomes are kept, oldest first', () => {
  const answers = [...'0011111101'].map((digit, day) => [digit === '1' ? 'correct' : 'wrong', day]);
  expect(listLatestOutcomes(replayAnswers(answers)).map(Number).join('')).toBe('11111101');
});
