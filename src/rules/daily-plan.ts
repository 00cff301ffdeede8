import { difference, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Problem, ProblemKind } from './content';
import { countNewPerDay, getNewCapacity } from './pace';
import { wasCorrectOn } from './review';
import { isLeech, isUrgent, listDue, sortByUrgency, type ReviewContext } from './review-queue';

/** The parts of today's study, in the order in which they are offered. */
export const PART_KINDS = ['question', 'term', 'passage'] as const;
const EXTRA_SET_SIZES: Record<ProblemKind, number> = { question: 10, term: 20, passage: 1 };
/** How far ahead in the order of introduction a problem of another subject is looked for. */
const LOOKAHEAD_COUNT = 8;

export interface PlanInput extends ReviewContext {
  kind: ProblemKind;
  /** The usable problems of `kind` in the subjects being studied, in order of introduction. */
  problems: Problem[];
  dailyGoal: number;
  /** Today's attempts on problems of `kind`. */
  answeredCount: number;
  paperless: boolean;
}

/** One part of today's study. */
export interface PlanPart {
  reviews: Problem[];
  newProblems: Problem[];
}

export function getDailyTarget(kind: ProblemKind, dailyGoal: number): number {
  return { question: dailyGoal, term: 2 * dailyGoal, passage: 1 }[kind];
}

export function needsPaper(problem: Problem): boolean {
  return problem.kind !== 'term' && problem.needsPaper;
}

function estimateSeconds(problem: Problem): number {
  switch (problem.kind) {
    case 'question':
      return problem.needsPaper ? 150 : 60;
    case 'passage':
      return problem.needsPaper ? 720 : 300;
    case 'term':
      return 10;
  }
}

export function estimateMinutes(problems: Problem[]): number {
  return Math.ceil(sumBy(problems, estimateSeconds) / 60);
}

/** Takes `count` of `candidates` in order, passing over one that would repeat the topic or, briefly, the subject. */
function takeAlternating(candidates: Problem[], count: number): Problem[] {
  const remaining = [...candidates];
  const taken: Problem[] = [];
  while (taken.length < count && remaining.length > 0) {
    const previous = taken.at(-1);
    const otherSubjectIndex = remaining
      .slice(0, LOOKAHEAD_COUNT)
      .findIndex(({ subjectId }) => subjectId !== previous?.subjectId);
    const index =
      otherSubjectIndex >= 0
        ? otherSubjectIndex
        : remaining.findIndex(({ topicId }) => topicId !== previous?.topicId);
    taken.push(...remaining.splice(Math.max(0, index), 1));
  }
  return taken;
}

/** Takes the first `count` of `queue`, of which leeches get a third unless nothing else is due. */
function takeReviews(queue: Problem[], count: number, { states }: ReviewContext): Problem[] {
  const [leeches, others] = partition(queue, ({ id }) => isLeech(states.get(id)));
  const leechCount = Math.max(Math.floor(count / 3), count - others.length);
  return [...leeches.slice(0, leechCount), ...others.slice(0, count)].slice(0, count);
}

/** Returns the share of the target that the pace needs for the questions and core terms. */
function getNewShare(unseen: Problem[], target: number, { today, examDay }: ReviewContext): number {
  if (examDay === null) return 1 / 3;
  const requiredCount = unseen.filter((problem) => problem.kind !== 'term' || problem.core).length;
  return Math.min(countNewPerDay(requiredCount, examDay - today, target), getNewCapacity(target)) / target;
}

/** New and due passages take turns by day; each stands in when the other has run out. */
function planPassage(due: Problem[], unseen: Problem[], { today }: ReviewContext): PlanPart {
  const isReviewDay = due.length > 0 && (today % 2 === 1 || unseen.length === 0);
  return isReviewDay
    ? { reviews: due.slice(0, 1), newProblems: [] }
    : { reviews: [], newProblems: unseen.slice(0, 1) };
}

/** Plans what is left of today's target for one kind, or an extra set once the target is met. */
export function planPart(input: PlanInput): PlanPart {
  const { kind, problems, states, today, answeredCount } = input;
  const keepPossible = (candidates: Problem[]) =>
    input.paperless ? candidates.filter((problem) => !needsPaper(problem)) : candidates;
  const unseen = problems.filter(({ id }) => !states.has(id));
  const possible = keepPossible(problems);
  const due = listDue(possible, input);
  const queue = sortByUrgency(due, input);
  if (kind === 'passage') return planPassage(queue, keepPossible(unseen), input);

  const target = getDailyTarget(kind, input.dailyGoal);
  const setSize = answeredCount < target ? target - answeredCount : Math.min(target, EXTRA_SET_SIZES[kind]);
  const reservedCount = Math.round(setSize * getNewShare(unseen, target, input));
  const urgentCount = queue.slice(0, setSize).filter((problem) => isUrgent(problem, input)).length;
  // Meeting the questions ahead of the pace leaves more of the season for their reviews.
  const advanceCount =
    kind === 'question' && input.examDay !== null
      ? Math.min(getNewCapacity(setSize), setSize - urgentCount)
      : 0;
  const newProblems = takeAlternating(
    keepPossible(unseen),
    Math.max(reservedCount, advanceCount, setSize - due.length),
  );
  const reviews = takeReviews(queue, setSize - newProblems.length, input);
  const spareCount = setSize - newProblems.length - reviews.length;
  // Only questions count toward the goal, so only they are reviewed early to fill it.
  if (kind === 'question' && spareCount > 0) {
    const early = difference(possible, due).filter(({ id }) => !wasCorrectOn(states.get(id), today));
    reviews.push(...sortByUrgency(early, input).slice(0, spareCount));
  }
  return { reviews, newProblems };
}
