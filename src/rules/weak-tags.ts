import { minBy, sortBy } from 'es-toolkit/array';
import type { Question } from './content';
import { visitLatestAttempts, type History } from './history';
import type { ReviewStates } from './review';
import { tallyScore, toPercent } from './score';

const WINDOW_SIZE = 20;
const MIN_ATTEMPT_COUNT = 5;
const WEAK_BELOW_PERCENT = 70;
const WEAK_TAG_COUNT = 3;

export interface WeakTag {
  tag: string;
  percent: number;
}

interface TagRecord {
  tag: string;
  attemptCount: number;
  latestOutcomes: boolean[];
}

/** Collects each tag's latest outcomes, reading only as far back in `history` as its window needs. */
function collectTagRecords(questions: Question[], states: ReviewStates, history: History): TagRecord[] {
  const records: Record<string, TagRecord> = {};
  const tagsByQuestion = new Map<string, string[]>();
  for (const { id, tags } of questions) {
    const state = states.get(id);
    if (!state) continue;
    tagsByQuestion.set(id, tags);
    for (const tag of tags)
      (records[tag] ??= { tag, attemptCount: 0, latestOutcomes: [] }).attemptCount += state.attemptCount;
  }
  let incompleteCount = Object.keys(records).length;
  visitLatestAttempts(history, ({ problemId, correct }) => {
    for (const tag of tagsByQuestion.get(problemId) ?? []) {
      const { attemptCount, latestOutcomes } = records[tag];
      if (latestOutcomes.length === WINDOW_SIZE) continue;
      latestOutcomes.push(correct);
      if (latestOutcomes.length === Math.min(attemptCount, WINDOW_SIZE)) incompleteCount--;
    }
    return incompleteCount > 0;
  });
  return Object.values(records);
}

/** Finds the weakest tags of `questions`, which are those that the learner is studying. */
export function findWeakTags(questions: Question[], states: ReviewStates, history: History): WeakTag[] {
  const candidates = collectTagRecords(questions, states, history)
    .map((record) => ({ ...record, score: tallyScore(record.latestOutcomes) }))
    .filter(
      ({ attemptCount, score }) => attemptCount >= MIN_ATTEMPT_COUNT && toPercent(score) < WEAK_BELOW_PERCENT,
    );
  return sortBy(candidates, [({ score }) => score.earned / score.total, ({ attemptCount }) => -attemptCount])
    .slice(0, WEAK_TAG_COUNT)
    .map(({ tag, score }) => ({ tag, percent: toPercent(score) }));
}

/** Returns the topic of the tag's answered question with the shortest correct streak, preferring one with it as first tag. */
export function findWeakestTopicId(
  tag: string,
  questions: Question[],
  states: ReviewStates,
): string | undefined {
  const answered = questions.filter(({ id, tags }) => tags.includes(tag) && states.has(id));
  const firstTagFirst = sortBy(answered, [({ tags }) => tags.indexOf(tag)]);
  return minBy(firstTagFirst, ({ id }) => states.get(id)?.streakCorrect ?? 0)?.topicId;
}
