import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { KnowledgeItem, Paper, Problem, Question } from './content';
import type { ReviewState, ReviewStates } from './review';
import { tallyScore, type Score } from './score';
import { wereUnseenAt, type Statistics } from './statistics';
import { mapSubjects, type SubjectId } from './subjects';
import type { Session } from './user-data';

export const READINESS_WINDOW_SIZE = 50;
/** A trend needs this many first attempts before the window. */
const MIN_EARLIER_COUNT = 20;
const COSTLY_TOPIC_COUNT = 3;
const FREQUENT_TOPIC_WEIGHT = 2;

export interface Readiness {
  recent: Score;
  earlier: Score | null;
}

/** Scores each subject's latest first attempts on questions, and the ones before them. */
export function measureReadiness(
  firstAttempts: Statistics['firstAttempts'],
  problemsById: ReadonlyMap<string, Problem>,
): Record<SubjectId, Readiness> {
  const outcomes = mapSubjects((): boolean[] => []);
  firstAttempts.forEach(({ correct }, id) => {
    const problem = problemsById.get(id);
    if (problem?.kind === 'question') outcomes[problem.subjectId].push(correct);
  });
  return mapSubjects((subjectId) => {
    const earlier = outcomes[subjectId].slice(-2 * READINESS_WINDOW_SIZE, -READINESS_WINDOW_SIZE);
    return {
      recent: tallyScore(outcomes[subjectId].slice(-READINESS_WINDOW_SIZE)),
      earlier: earlier.length >= MIN_EARLIER_COUNT ? tallyScore(earlier) : null,
    };
  });
}

/** True if no passage of `paper` had been answered when `session` started. */
export function wasPaperUnseen(
  paper: Paper,
  session: Session,
  firstAttempts: Statistics['firstAttempts'],
): boolean {
  return wereUnseenAt(firstAttempts, paper.passageIds, session.startedAt);
}

/** A question that is still wrong costs twice as much as one that was wrong before. */
function getQuestionCost(state: ReviewState | undefined): number {
  return Number(state?.status === 'wrong') + Math.min(state?.wrongCount ?? 0, 1);
}

/** Lists the topics that lose the most, by their missed questions and how often the exam asks them. */
export function listCostlyTopics(
  questions: Question[],
  knowledge: KnowledgeItem[],
  states: ReviewStates,
): KnowledgeItem[] {
  const questionsByTopic: Partial<Record<string, Question[]>> = groupBy(questions, ({ topicId }) => topicId);
  const costs = knowledge.map((item) => {
    const cost = sumBy(questionsByTopic[item.id] ?? [], ({ id }) => getQuestionCost(states.get(id)));
    return { item, cost: cost * (item.frequent ? FREQUENT_TOPIC_WEIGHT : 1) };
  });
  return sortBy(
    costs.filter(({ cost }) => cost > 0),
    [({ cost }) => -cost],
  )
    .slice(0, COSTLY_TOPIC_COUNT)
    .map(({ item }) => item);
}

/** Scores the latest answer of each answered problem. */
export function scoreLatestAnswers(problems: Problem[], states: ReviewStates): Score {
  return tallyScore(
    problems.filter(({ id }) => states.has(id)).map(({ id }) => states.get(id)?.status === 'correct'),
  );
}
