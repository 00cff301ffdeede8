import { countBy } from 'es-toolkit';
import { speakRichText } from '@/typesetting/rich-text';
import { SUBJECT_IDS } from '@/rules/subjects';
import { createQuestion, listIds } from '../../test/support/problems';
import { getQuestionBody, getSearchIndex } from './bank-text';
import { catalog, excludeInvalidQuestions } from './catalog';

/** The expected score of always taking one of the choices that `rateChoice` rates highest. */
function scoreStrategy(questions, rateChoice) {
  const scores = questions.map((question) => {
    const ratings = getQuestionBody(question).choices.map(speakRichText).map(rateChoice);
    const best = Math.max(...ratings);
    return ratings[question.keys[0]] === best ? 1 / ratings.filter((rating) => rating === best).length : 0;
  });
  return scores.reduce((sum, score) => sum + score) / questions.length;
}

test.each(SUBJECT_IDS)('%s has 300 questions, 20 basics and 80 key points', (subjectId) => {
  const countEntries = (entries, kind) =>
    entries.filter((entry) => entry.subjectId === subjectId && entry.kind === kind).length;
  expect([
    countEntries(catalog.questions, 'question'),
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
])('always taking %s scores 15–25%%', (_title, questions, rateChoice) => {
  expect(Math.abs(scoreStrategy(questions, rateChoice) - 0.2)).toBeLessThan(0.05);
});

test('searchable text has no raw TeX', () => {
  expect(
    getSearchIndex().excerptTexts.flatMap((text) => text.match(/.{0,9}([$\\]|\^[−-]?\d).{0,9}/g) ?? []),
  ).toEqual([]);
});

test.each([{ choiceCount: 4 }, { keys: [5] }, { keys: [-1] }])(
  'a question with %p is excluded and logged',
  (fault) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { questions } = excludeInvalidQuestions({
      questions: [createQuestion('valid'), createQuestion('invalid', fault)],
    });
    expect(listIds(questions)).toEqual(['valid']);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('invalid'));
    warn.mockRestore();
  },
);

test.each(SUBJECT_IDS)('%s has eight open papers and then four sealed ones', (subjectId) => {
  const papers = catalog.papers.filter((paper) => paper.subjectId === subjectId);
  expect(papers.map(({ sealed }) => Number(sealed)).join('')).toBe('000000001111');
});

test.each([
  ['terms', 5],
  ['passages', 15],
])('the keys of the %s are spread over all %d positions', (kind, positionCount) => {
  const keys = catalog[kind].flatMap((problem) => problem.keys);
  const largestShare = Math.max(...Object.values(countBy(keys, String))) / keys.length;
  expect(largestShare).toBeLessThan(1.3 / positionCount);
});
