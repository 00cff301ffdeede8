import { createQuestion } from '../../test/support/problems';
import { addAttempts, EMPTY_STATISTICS } from './statistics';
import { findWeakTags } from './weak-tags';

/** Each outcome string has 1 for a correct answer and 0 for a wrong one, oldest first. */
function listWeakTags(outcomesByTag, studiedTags = Object.keys(outcomesByTag)) {
  const questionsById = new Map(
    Object.keys(outcomesByTag).map((tag) => [tag, createQuestion(tag, { tags: [tag] })]),
  );
  const attempts = Object.entries(outcomesByTag).flatMap(([tag, outcomes]) =>
    [...outcomes].map((outcome) => ({ problemId: tag, correct: outcome === '1', day: 1 })),
  );
  const history = [{ mode: 'practice', attempts }];
  const { states } = addAttempts(EMPTY_STATISTICS, history, questionsById);
  return findWeakTags(
    studiedTags.map((tag) => questionsById.get(tag)),
    states,
    history,
  ).map(({ tag }) => tag);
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

test('a tag whose questions are exempt or locked is not weak', () => {
  expect(listWeakTags({ exempt: '10000', studied: '11000' }, ['studied'])).toEqual(['studied']);
});
