import { sortBy } from 'es-toolkit/array';
import { matchesSelection, shuffleItems, type Random } from './collections';
import type { Difficulty, Problem, ProblemKind, Question } from './content';
import { needsPaper } from './daily-plan';
import { getStatus, wasCorrectOn, type ReviewStates } from './review';
import { listDue, sortByUrgency, type ReviewContext } from './review-queue';
import { drawBalanced, sortByLastAnswer } from './sampling';
import type { SubjectId } from './subjects';

const FOCUSED_SESSION_SIZE = 10;
const STATUS_PRIORITY = { wrong: 0, unanswered: 1, correct: 2 };

export type PoolSource = 'due' | 'wrong' | 'weak' | 'unanswered' | 'bookmark' | 'subject';

export interface PoolContext extends ReviewContext {
  weakTags: string[];
  bookmarkedIds: ReadonlySet<string>;
}

export interface SessionSetup {
  kind: ProblemKind;
  source: PoolSource;
  subjectIds: SubjectId[];
  fieldIds: string[];
  difficulties: Difficulty[];
  count: number;
  order: 'shuffled' | 'fixed';
}

function isTagCandidate(problem: Problem, tags: string[], { states, today }: ReviewContext): boolean {
  return (
    problem.kind === 'question' &&
    problem.tags.some((tag) => tags.includes(tag)) &&
    !wasCorrectOn(states.get(problem.id), today)
  );
}

/** Plans a session on one tag: last-wrong questions first, then unanswered ones, each least recent first. */
export function planFocusedSession(tag: string, questions: Question[], context: ReviewContext): Question[] {
  const candidates = sortByLastAnswer(
    questions.filter((question) => isTagCandidate(question, [tag], context)),
    context.states,
  );
  return sortBy(candidates, [({ id }) => STATUS_PRIORITY[getStatus(context.states.get(id))]]).slice(
    0,
    FOCUSED_SESSION_SIZE,
  );
}

export function listPool<Item extends Problem>(
  source: PoolSource,
  problems: Item[],
  context: PoolContext,
): Item[] {
  const { states, weakTags, bookmarkedIds } = context;
  switch (source) {
    case 'due':
      return listDue(problems, context);
    case 'wrong':
    case 'unanswered':
      return problems.filter(({ id }) => getStatus(states.get(id)) === source);
    case 'weak':
      return problems.filter((problem) => isTagCandidate(problem, weakTags, context));
    case 'bookmark':
      return problems.filter(({ id }) => bookmarkedIds.has(id));
    case 'subject':
      return problems;
  }
}

/** Lists the problems last answered wrongly, most often missed first. `includesRepeated` adds all that were missed twice. */
export function listMistakes(
  problems: Problem[],
  states: ReviewStates,
  includesRepeated: boolean,
): Problem[] {
  const countWrong = ({ id }: Problem) => states.get(id)?.wrongCount ?? 0;
  const mistakes = problems.filter(
    (problem) =>
      getStatus(states.get(problem.id)) === 'wrong' || (includesRepeated && countWrong(problem) >= 2),
  );
  return sortBy(mistakes, [(problem) => -countWrong(problem)]);
}

export function filterPool(pool: Problem[], setup: SessionSetup, paperless: boolean): Problem[] {
  return pool.filter(
    (problem) =>
      matchesSelection(setup.subjectIds, problem.subjectId) &&
      matchesSelection(setup.fieldIds, problem.fieldId) &&
      (problem.kind !== 'question' || matchesSelection(setup.difficulties, problem.difficulty)) &&
      !(paperless && needsPaper(problem)),
  );
}

/** A fixed order takes the most urgent due reviews, or else the least recently answered, so that the next set moves on. */
export function drawPracticeSet(
  pool: Problem[],
  { source, count, order }: SessionSetup,
  context: ReviewContext,
  random: Random,
): Problem[] {
  if (order === 'shuffled') return drawBalanced(shuffleItems(pool, random), count, random);
  if (source === 'due') return sortByUrgency(pool, context).slice(0, count);
  const drawn = new Set(sortByLastAnswer(pool, context.states).slice(0, count));
  return pool.filter((problem) => drawn.has(problem));
}
