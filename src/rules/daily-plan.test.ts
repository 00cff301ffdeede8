import { catalog, findPaperOf, listInIntroductionOrder } from '@/content/catalog';
import { listStates } from '../../test/support/problems';
import { planPart } from './daily-plan';

const { questions, passages } = catalog;
const overdueStates = listStates(questions.slice(0, 200), ['wrong', 40], ['correct', 50]);

function createPlan({ kind = 'question', states = [], ...overrides } = {}) {
  return planPart({
    kind,
    problems: listInIntroductionOrder(kind),
    states: new Map(states),
    today: 100,
    examDay: null,
    dailyGoal: 20,
    answeredCount: 0,
    paperless: false,
    ...overrides,
  });
}

test.each([
  ['the set is what is left of the goal', { answeredCount: 14 }, [0, 6]],
  ['a met goal leaves an extra set of ten', { answeredCount: 25 }, [0, 10]],
  ['without an exam date, new questions take a third', { states: overdueStates }, [13, 7]],
  ['new questions take what the pace needs', { states: overdueStates, examDay: 330 }, [15, 5]],
  [
    'new questions take at most two thirds while reviews are due',
    { states: overdueStates, examDay: 140 },
    [7, 13],
  ],
  [
    'before an exam, reviews that are not urgent give way to new questions',
    { states: listStates(questions.slice(0, 200), ['correct', 95]), examDay: 330 },
    [7, 13],
  ],
  [
    'questions answered correctly today are left out',
    { states: listStates(questions, ['correct', 100]) },
    [0, 0],
  ],
  ['terms are twice the goal', { kind: 'term' }, [0, 40]],
])('%s', (_title, input, expectedCounts) => {
  const { reviews, newProblems } = createPlan(input);
  expect([reviews.length, newProblems.length]).toEqual(expectedCounts);
});

test('six questions missed and retried yesterday are planned ahead of 200 overdue ones', () => {
  const missed = questions.slice(500, 506);
  const { reviews } = createPlan({
    states: [...overdueStates, ...listStates(missed, ['wrong', 99], ['correct', 99])],
  });
  expect(reviews.slice(0, 6)).toEqual(expect.arrayContaining(missed));
});

test('questions missed on three days running take at most a third of the reviews', () => {
  const leeches = questions.slice(500, 507);
  const states = [...overdueStates, ...listStates(leeches, ['wrong', 97], ['wrong', 98], ['wrong', 99])];
  const { reviews } = createPlan({ states, dailyGoal: 10 });
  expect([reviews.filter((review) => leeches.includes(review)).length, reviews.length]).toEqual([2, 7]);
});

test('the paperless setting leaves out every question that needs paper', () => {
  const { reviews, newProblems } = createPlan({ states: overdueStates, paperless: true });
  expect([...reviews, ...newProblems].map(({ needsPaper }) => needsPaper)).toEqual(Array(20).fill(false));
});

test('new questions rotate through the subjects', () => {
  expect(
    new Set(
      createPlan()
        .newProblems.slice(0, 4)
        .map(({ subjectId }) => subjectId),
    ).size,
  ).toBe(4);
});

test.each(['question', 'term'])(
  'two new %ss of one topic are never side by side, even within one subject',
  (kind) => {
    const problems = listInIntroductionOrder(kind).filter(({ subjectId }) => subjectId === 'power');
    const { newProblems } = createPlan({ kind, problems, dailyGoal: 100 });
    expect(newProblems.filter(({ topicId }, index) => topicId === newProblems[index - 1]?.topicId)).toEqual(
      [],
    );
  },
);

test('the first new passage is from paper 8', () => {
  expect(findPaperOf(createPlan({ kind: 'passage' }).newProblems[0]).number).toBe(8);
});

test('new and missed passages alternate by day', () => {
  const states = listStates(passages.slice(0, 3), ['wrong', 50]);
  expect(
    [100, 101, 102].map((today) => createPlan({ kind: 'passage', states, today }).reviews.length),
  ).toEqual([0, 1, 0]);
});
