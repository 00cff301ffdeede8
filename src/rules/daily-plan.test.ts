import seedrandom from 'seedrandom';
import { catalog, findKnowledgeItem } from '@/content/catalog';
import { createState } from '../../test/support/questions';
import { calculatePace, planToday } from './daily-plan';
import { scheduleReview } from './review';

const { questions, knowledge } = catalog;
const freshInput = {
  questions,
  knowledge,
  states: {},
  today: 100,
  examDay: null,
  dailyGoal: 20,
  answeredTodayCount: 0,
};

function createStates(answered, day) {
  return Object.fromEntries(answered.map(({ id }) => [id, createState(true, day)]));
}

function countPlan(overrides) {
  const { reviews, newQuestions } = planToday({ ...freshInput, ...overrides });
  return { reviewCount: reviews.length, newCount: newQuestions.length };
}

const dueStates = createStates(questions.slice(0, 100), 50);

test('the set is what is left of the goal', () => {
  expect(countPlan({ answeredTodayCount: 14 })).toEqual({ reviewCount: 0, newCount: 6 });
});

test('a met goal leaves an extra set of ten', () => {
  expect(countPlan({ answeredTodayCount: 25 })).toEqual({ reviewCount: 0, newCount: 10 });
});

test('new questions take at least a third', () => {
  expect(countPlan({ states: dueStates })).toEqual({ reviewCount: 13, newCount: 7 });
});

test('new questions take at most two thirds while reviews are due', () => {
  expect(countPlan({ states: dueStates, examDay: 140 })).toEqual({ reviewCount: 7, newCount: 13 });
});

test('questions answered correctly today are left out', () => {
  expect(countPlan({ states: createStates(questions, 100) })).toEqual({ reviewCount: 0, newCount: 0 });
});

test('new questions rotate through the subjects', () => {
  expect(
    planToday(freshInput)
      .newQuestions.slice(0, 5)
      .map(({ subjectId }) => subjectId),
  ).toEqual(['theory', 'power', 'machines', 'law', 'theory']);
});

test('a basic comes before the key points of its subject that build on it', () => {
  const topicIds = planToday({ ...freshInput, dailyGoal: questions.length }).newQuestions.map(
    ({ topicId }) => topicId,
  );
  const isLate = (basicId, item) =>
    findKnowledgeItem(basicId).subjectId === item.subjectId &&
    topicIds.indexOf(basicId) > topicIds.indexOf(item.id);
  expect(
    knowledge.filter(
      (item) => item.kind === 'keypoint' && item.relatedKnowledgeIds.some((id) => isLate(id, item)),
    ),
  ).toEqual([]);
});

test('the pace names the goal that would cover the bank in time', () => {
  expect(calculatePace({ ...freshInput, examDay: 190 })).toEqual({
    unseenCount: 1200,
    targetDay: 160,
    newPerDay: 20,
    requiredGoal: 30,
  });
});

test.each(['a', 'b', 'c'])(
  '20 a day at 85%% correct sees all 1,200 questions 30 days before an exam in 230 (seed %s)',
  (seed) => {
    const random = seedrandom(seed);
    const states = {};
    for (let today = 0; today < 200; today++) {
      const { reviews, newQuestions } = planToday({ ...freshInput, states, today, examDay: 230 });
      expect(reviews.length + newQuestions.length).toBe(20);
      for (const { id } of [...reviews, ...newQuestions])
        states[id] = scheduleReview(states[id], { correct: random() < 0.85, day: today });
    }
    expect(Object.keys(states)).toHaveLength(1200);
  },
);
