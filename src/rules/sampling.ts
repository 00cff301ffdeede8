import { shuffleItems, sortBy, type Random } from './collections';
import type { Question } from './content';
import type { QuestionStates } from './review';

export const MOCK_QUESTION_COUNT = 20;

/** Divides `count` among the distinct `keys` in proportion to their frequency, by systematic sampling. */
function allocateQuotas(keys: string[], count: number, random: Random): Record<string, number> {
  const sortedKeys = [...keys].sort();
  const quotas = Object.fromEntries(keys.map((key) => [key, 0]));
  const offset = random();
  for (let index = 0; index < count; index++)
    quotas[sortedKeys[Math.floor(((index + offset) * keys.length) / count)]]++;
  return quotas;
}

/**
 * Draws `count` questions in proportion to the fields and difficulties of `candidates`, with one per
 * topic where possible. Among equally suitable candidates, the earliest wins.
 */
export function drawBalanced(candidates: Question[], count: number, random: Random): Question[] {
  if (candidates.length <= count) return candidates;
  const fieldQuotas = allocateQuotas(
    candidates.map(({ fieldId }) => fieldId),
    count,
    random,
  );
  const difficultyQuotas = allocateQuotas(
    candidates.map(({ difficulty }) => String(difficulty)),
    count,
    random,
  );
  const drawnTopicIds = new Set<string>();
  // The weights rank the constraints: topic, then field, then difficulty.
  const getPenalty = ({ topicId, fieldId, difficulty }: Question) =>
    (drawnTopicIds.has(topicId) ? 4 : 0) +
    (fieldQuotas[fieldId] > 0 ? 0 : 2) +
    (difficultyQuotas[difficulty] > 0 ? 0 : 1);

  const remaining = [...candidates];
  const drawn: Question[] = [];
  while (drawn.length < count) {
    const penalties = remaining.map(getPenalty);
    const [question] = remaining.splice(penalties.indexOf(Math.min(...penalties)), 1);
    drawn.push(question);
    drawnTopicIds.add(question.topicId);
    fieldQuotas[question.fieldId]--;
    difficultyQuotas[question.difficulty]--;
  }
  return drawn;
}

/** Draws a mock exam, preferring the least recently answered questions, and returns it in syllabus order. */
export function drawMockExam(pool: Question[], states: QuestionStates, random: Random): Question[] {
  const leastRecentFirst = sortBy(shuffleItems(pool, random), ({ id }) => states[id]?.lastAnsweredAt ?? 0);
  const drawn = new Set(drawBalanced(leastRecentFirst, MOCK_QUESTION_COUNT, random));
  return pool.filter((question) => drawn.has(question));
}
