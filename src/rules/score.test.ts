import { countsAsCorrect, getShortfall, gradeResponses, toPercent } from './score';

const passage = { keys: [3, 0, 14, 7, 9] };

test('each blank scores on its own', () => {
  expect(gradeResponses(passage, [3, null, 14, 9, 7], 3)).toEqual({ earned: 6, total: 15 });
});

test.each([
  [[3, 0, 14, 7, 1], true],
  [[3, 0, 14, 2, 1], false],
])('the responses %p count as correct: %p', (responses, expected) => {
  expect(countsAsCorrect(gradeResponses(passage, responses))).toBe(expected);
});

test.each([
  [53, 90, 1],
  [54, 90, 0],
  [11, 20, 1],
  [12, 20, 0],
  [4, 7, 1],
])('%d of %d is %d short of the passing score', (earned, total, expected) => {
  expect(getShortfall({ earned, total })).toBe(expected);
});

test('a score just under the passing percentage is not rounded up to it', () => {
  expect(toPercent({ earned: 299, total: 500 })).toBe(59);
});
