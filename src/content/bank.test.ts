import { speakRichText } from '@/typesetting/rich-text';
import { SUBJECT_IDS } from '@/rules/subjects';
import { createQuestion, listIds } from '../../test/support/questions';
import { getQuestionBody, getSearchDocuments } from './bank-text';
import { catalog, excludeInvalidQuestions } from './catalog';

/** The expected score of always taking one of the choices that `rateChoice` rates highest. */
function scoreStrategy(questions, rateChoice) {
  const scores = questions.map((question) => {
    const ratings = getQuestionBody(question).choices.map(speakRichText).map(rateChoice);
    const best = Math.max(...ratings);
    return ratings[question.correctIndex] === best
      ? 1 / ratings.filter((rating) => rating === best).length
      : 0;
  });
  return scores.reduce((sum, score) => sum + score) / questions.length;
}

test.each(SUBJECT_IDS)('%s has 300 questions, 20 basics and 80 key points', (subjectId) => {
  const countEntries = (entries, kind) =>
    entries.filter((entry) => entry.subjectId === subjectId && entry.kind === kind).length;
  expect([
    countEntries(catalog.questions),
    countEntries(catalog.knowledge, 'basic'),
    countEntries(catalog.knowledge, 'keypoint'),
  ]).toEqual([300, 20, 80]);
});

test('every free item has a free question', () => {
  const freeQuestionIds = listIds(catalog.questions.filter(({ trialFree }) => trialFree));
  expect(
    catalog.knowledge.filter(
      (item) => item.trialFree && !item.relatedQuestionIds.some((id) => freeQuestionIds.includes(id)),
    ),
  ).toEqual([]);
});

test.each([
  ['the longest choice', catalog.questions, (text) => text.length],
  ['the shortest choice', catalog.questions, (text) => -text.length],
  [
    'the middle number',
    catalog.questions.filter(({ form }) => form === 'numeric'),
    (_text, index) => Number(index === 2),
  ],
  ...[0, 1, 2, 3, 4].map((chosenIndex) => [
    `position ${chosenIndex + 1}`,
    catalog.questions,
    (_text, index) => Number(index === chosenIndex),
  ]),
])('case 14: always taking %s scores 15–25%%', (_title, questions, rateChoice) => {
  expect(Math.abs(scoreStrategy(questions, rateChoice) - 0.2)).toBeLessThan(0.05);
});

test('searchable text has no raw TeX', () => {
  expect(listIds(getSearchDocuments().filter(({ text }) => /[$\\]/.test(text)))).toEqual([]);
});

test.each([{ choiceCount: 4 }, { correctIndex: 5 }, { correctIndex: -1 }])(
  'a question with %p is excluded and logged',
  (fault) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { questions } = excludeInvalidQuestions({
      questions: [createQuestion('valid'), createQuestion('broken', fault)],
    });
    expect(listIds(questions)).toEqual(['valid']);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('broken'));
    warn.mockRestore();
  },
);
