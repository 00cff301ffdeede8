import { catalog, problemsById } from '@/content/catalog';
import { addAttempts, EMPTY_STATISTICS, getSubjectScores } from './statistics';

const [question] = catalog.questions;

function computeStatistics(attempts, previous = EMPTY_STATISTICS) {
  return addAttempts(previous, [{ mode: 'practice', attempts }], problemsById);
}

test('subject accuracy covers the last 90 days', () => {
  const { dayRecords } = computeStatistics(
    [10, 11, 100].map((day) => ({ problemId: question.id, correct: day === 100, day })),
  );
  expect(getSubjectScores(dayRecords, 100).theory).toEqual({ earned: 1, total: 2 });
});

test('subject accuracy leaves out terms and passages', () => {
  const { dayRecords } = computeStatistics(
    [catalog.terms[0], catalog.passages[0]].map(({ id }) => ({ problemId: id, correct: true, day: 1 })),
  );
  expect(getSubjectScores(dayRecords, 1).theory.total).toBe(0);
});

test('an attempt on a retired question counts for its day only', () => {
  const { states, dayRecords } = computeStatistics([{ problemId: 'retired', correct: true, day: 5 }]);
  expect([states.size, [...dayRecords.keys()]]).toEqual([0, [5]]);
});

test('adding attempts leaves the previous statistics unchanged', () => {
  const attempts = [{ problemId: question.id, correct: true, day: 5 }];
  const previous = computeStatistics(attempts);
  computeStatistics(attempts, previous);
  expect(previous).toEqual(computeStatistics(attempts));
});
