import { sortBy } from './collections';
import type { Question } from './content';
import type { QuestionStates } from './review';
import { tallyScore, toPercent } from './score';
import type { TagHistory } from './statistics';

const MIN_ATTEMPT_COUNT = 5;
const WEAK_BELOW_PERCENT = 70;
const WEAK_TAG_COUNT = 3;

export interface WeakTag {
  tag: string;
  percent: number;
}

export function findWeakTags(tagHistories: Record<string, TagHistory>): WeakTag[] {
  const candidates = Object.entries(tagHistories)
    .map(([tag, { attemptCount, recentOutcomes }]) => ({
      tag,
      attemptCount,
      score: tallyScore(recentOutcomes),
    }))
    .filter(
      ({ attemptCount, score }) => attemptCount >= MIN_ATTEMPT_COUNT && toPercent(score) < WEAK_BELOW_PERCENT,
    );
  return sortBy(
    candidates,
    ({ score }) => score.correctCount / score.totalCount,
    ({ attemptCount }) => -attemptCount,
  )
    .slice(0, WEAK_TAG_COUNT)
    .map(({ tag, score }) => ({ tag, percent: toPercent(score) }));
}

/** Returns the topic of the tag's least secure answered question, preferring one with it as first tag, then the latest. */
export function findTopicToReread(
  tag: string,
  questions: Question[],
  states: QuestionStates,
): string | undefined {
  const answered = questions.flatMap(({ id, tags, topicId }) => {
    const state = states[id];
    return state && tags.includes(tag) ? [{ topicId, state, tagIndex: tags.indexOf(tag) }] : [];
  });
  return sortBy(
    answered,
    ({ state }) => state.streakCorrect,
    ({ tagIndex }) => tagIndex,
    ({ state }) => -state.lastAnsweredAt,
  )[0]?.topicId;
}
