import { matchesSelection, shuffleItems, sortBy, type Random } from './collections';
import type { Difficulty, Question } from './content';
import type { Day } from './day';
import { getStatus, isDue, wasCorrectOn, type QuestionStates } from './review';
import { drawBalanced } from './sampling';
import type { SubjectId } from './subjects';

const FOCUSED_SESSION_SIZE = 10;
const STATUS_PRIORITY = { wrong: 0, unanswered: 1, correct: 2 };

export type PoolSource = 'due' | 'wrong' | 'weak' | 'unanswered' | 'bookmark' | 'subject';

export interface StudyContext {
  /** The usable questions, in syllabus order. */
  questions: Question[];
  states: QuestionStates;
  today: Day;
}

export interface SessionSetup {
  subjectIds: SubjectId[];
  fieldIds: string[];
  difficulties: Difficulty[];
  paperless: boolean;
  count: number;
  order: 'shuffled' | 'fixed';
}

/** Sorts last-wrong questions first, then unanswered ones, each by due date. */
export function sortByUrgency(questions: Question[], states: QuestionStates): Question[] {
  return sortBy(
    questions,
    ({ id }) => STATUS_PRIORITY[getStatus(states[id])],
    ({ id }) => states[id]?.dueDay ?? 0,
  );
}

function listTagQuestions(tags: string[], { questions, states, today }: StudyContext): Question[] {
  return questions.filter(
    (question) =>
      question.tags.some((tag) => tags.includes(tag)) && !wasCorrectOn(states[question.id], today),
  );
}

export function planFocusedSession(tag: string, context: StudyContext): Question[] {
  return sortByUrgency(listTagQuestions([tag], context), context.states).slice(0, FOCUSED_SESSION_SIZE);
}

export function buildPools(
  context: StudyContext,
  weakTags: string[],
  bookmarkedIds: ReadonlySet<string>,
): Record<PoolSource, Question[]> {
  const { questions, states, today } = context;
  return {
    due: sortByUrgency(
      questions.filter(({ id }) => isDue(states[id], today)),
      states,
    ),
    wrong: questions.filter(({ id }) => getStatus(states[id]) === 'wrong'),
    weak: listTagQuestions(weakTags, context),
    unanswered: questions.filter(({ id }) => getStatus(states[id]) === 'unanswered'),
    bookmark: questions.filter(({ id }) => bookmarkedIds.has(id)),
    subject: questions,
  };
}

export function filterPool(pool: Question[], setup: SessionSetup): Question[] {
  return pool.filter(
    (question) =>
      matchesSelection(setup.subjectIds, question.subjectId) &&
      matchesSelection(setup.fieldIds, question.fieldId) &&
      matchesSelection(setup.difficulties, question.difficulty) &&
      !(setup.paperless && question.needsPaper),
  );
}

export function drawPracticeSet(
  pool: Question[],
  { count, order }: Pick<SessionSetup, 'count' | 'order'>,
  random: Random,
): Question[] {
  return order === 'fixed' ? pool.slice(0, count) : drawBalanced(shuffleItems(pool, random), count, random);
}
