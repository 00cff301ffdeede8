import { createQuestion } from '../../test/support/questions';
import { addAttempts, EMPTY_STATISTICS, getSubjectScores } from './statistics';
import { findWeakTags } from './weak-tags';

/** Each outcome string has 1 for a correct answer and 0 for a wrong one, oldest first. */
function listWeakTags(outcomesByTag) {
  const attempts = Object.entries(outcomesByTag).flatMap(([tag, outcomes]) =>
    [...outcomes].map((outcome) => ({ questionId: tag, correct: outcome === '1', day: 1 })),
  );
  const statistics = addAttempts(EMPTY_STATISTICS, attempts, (id) => createQuestion(id, { tags: [id] }));
  return findWeakTags(statistics.tagHistories).map(({ tag }) => tag);
}

test('a tag needs five attempts to be weak', () => {
  expect(listWeakTags({ four: '0000', five: '00000' })).toEqual(['five']);
});

test('a tag at exactly 70% is not weak', () => {
  expect(listWeakTags({ seventy: '1111111000', sixty: '11100' })).toEqual(['sixty']);
});

test('only the latest 20 attempts of a tag count', () => {
  expect(
    listWeakTags({ recovered: '0'.repeat(50) + '1'.repeat(14), lapsed: '1'.repeat(50) + '0'.repeat(7) }),
  ).toEqual(['lapsed']);
});

test('the three lowest tags are weak, with ties going to more attempts', () => {
  expect(listWeakTags({ a: '11100', b: '11000', c: '1111000000', d: '10000' })).toEqual(['d', 'c', 'b']);
});

test('subject accuracy covers the last 90 days', () => {
  const attempts = [10, 11, 100].map((day) => ({ questionId: 'a', correct: day === 100, day }));
  expect(getSubjectScores(addAttempts(EMPTY_STATISTICS, attempts, createQuestion), 100).theory).toEqual({
    correctCount: 1,
    totalCount: 2,
  });
});

test('an attempt on a dropped question counts for its day only', () => {
  const statistics = addAttempts(
    EMPTY_STATISTICS,
    [{ questionId: 'dropped', correct: true, day: 5 }],
    () => undefined,
  );
  expect(statistics).toEqual({ ...EMPTY_STATISTICS, answerCounts: { 5: 1 } });
});
