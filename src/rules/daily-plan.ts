import { sortBy } from './collections';
import type { KnowledgeItem, Question } from './content';
import type { Day } from './day';
import { sortByUrgency, type StudyContext } from './practice-pools';
import { isDue, wasCorrectOn } from './review';
import { isUpcoming } from './settings';
import { SUBJECT_IDS } from './subjects';

const FINAL_REVIEW_DAYS = 30;
const MAX_EXTRA_SET_SIZE = 10;

export interface PlanInput extends StudyContext {
  knowledge: KnowledgeItem[];
  examDay: Day | null;
  dailyGoal: number;
  answeredTodayCount: number;
}

export interface Pace {
  unseenCount: number;
  /** The day before which every question should have been seen. */
  targetDay: Day;
  newPerDay: number;
  /** The smallest daily goal whose share of new questions reaches `newPerDay`. */
  requiredGoal: number;
}

export interface DailyPlan {
  reviews: Question[];
  newQuestions: Question[];
}

/** Returns the pace that covers the bank 30 days before the exam, or by the exam once that has passed. */
export function calculatePace({ questions, states, today, examDay }: PlanInput): Pace | null {
  if (!isUpcoming(examDay, today)) return null;
  const unseenCount = questions.filter(({ id }) => !states[id]).length;
  const targetDay = examDay - FINAL_REVIEW_DAYS > today ? examDay - FINAL_REVIEW_DAYS : examDay;
  const newPerDay = Math.ceil(unseenCount / Math.max(1, targetDay - today));
  return { unseenCount, targetDay, newPerDay, requiredGoal: Math.ceil((newPerDay * 3) / 2) };
}

/** Lists unseen questions rotating through the subjects, each basic before the key points that build on it. */
function listUnseenQuestions({ questions, states, knowledge }: PlanInput): Question[] {
  const topicIds = new Set(
    knowledge.flatMap((item) => (item.kind === 'basic' ? [item.id] : [...item.relatedKnowledgeIds, item.id])),
  );
  const topicRanks = Object.fromEntries([...topicIds].map((id, rank) => [id, rank]));
  const turns = SUBJECT_IDS.flatMap((subjectId) => {
    const subjectQuestions = questions.filter((question) => question.subjectId === subjectId);
    const unseen = sortBy(
      subjectQuestions.filter(({ id }) => !states[id]),
      ({ topicId }) => topicRanks[topicId],
    );
    return unseen.map((question, round) => ({
      question,
      round,
      seenCount: subjectQuestions.length - unseen.length,
    }));
  });
  return sortBy(
    turns,
    ({ round }) => round,
    ({ seenCount }) => seenCount,
  ).map(({ question }) => question);
}

/** Reserves between a third and two thirds of the set, because reviews alone would starve new material. */
function countReservedForNew(input: PlanInput, setSize: number): number {
  const neededCount = Math.ceil(((calculatePace(input)?.newPerDay ?? 0) * setSize) / input.dailyGoal);
  return Math.min(Math.max(neededCount, Math.ceil(setSize / 3)), Math.floor((2 * setSize) / 3));
}

/** Plans what is left of the daily goal, or an extra set once the goal is met. */
export function planToday(input: PlanInput): DailyPlan {
  const { questions, states, today, dailyGoal, answeredTodayCount } = input;
  const setSize =
    answeredTodayCount < dailyGoal ? dailyGoal - answeredTodayCount : Math.min(dailyGoal, MAX_EXTRA_SET_SIZE);
  const reviewable = sortByUrgency(
    questions.filter(({ id }) => states[id] && !wasCorrectOn(states[id], today)),
    states,
  );
  const due = reviewable.filter(({ id }) => isDue(states[id], today));
  const notYetDue = reviewable.filter(({ id }) => !isDue(states[id], today));
  const newCount = Math.max(countReservedForNew(input, setSize), setSize - due.length);
  const newQuestions = listUnseenQuestions(input).slice(0, newCount);
  return { reviews: [...due, ...notYetDue].slice(0, setSize - newQuestions.length), newQuestions };
}
