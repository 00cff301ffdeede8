import { sortBy } from 'es-toolkit/array';
import { shuffleItems, type Random } from './collections';
import type { Problem, Question } from './content';
import type { ReviewStates } from './review';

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

function getDifficultyKey(problem: Problem): string {
  return problem.kind === 'question' ? String(problem.difficulty) : '';
}

/**
 * Draws `count` problems in proportion to the fields and difficulties of `candidates`, with one per
 * topic where possible. Among equally suitable candidates, the earliest wins.
 */
export function drawBalanced<Item extends Problem>(
  candidates: Item[],
  count: number,
  random: Random,
): Item[] {
  if (candidates.length <= count) return candidates;
  const fieldQuotas = allocateQuotas(
    candidates.map(({ fieldId }) => fieldId),
    count,
    random,
  );
  const difficultyQuotas = allocateQuotas(candidates.map(getDifficultyKey), count, random);
  const drawnTopicIds = new Set<string>();
  // The weights rank the constraints: topic, then field, then difficulty.
  const getPenalty = (problem: Problem) =>
    (drawnTopicIds.has(problem.topicId) ? 4 : 0) +
    (fieldQuotas[problem.fieldId] > 0 ? 0 : 2) +
    (difficultyQuotas[getDifficultyKey(problem)] > 0 ? 0 : 1);

  const remaining = [...candidates];
  const drawn: Item[] = [];
  // Drawing never lowers a penalty, so the accepted penalty only has to rise.
  let acceptedPenalty = 0;
  while (drawn.length < count) {
    const index = remaining.findIndex((problem) => getPenalty(problem) <= acceptedPenalty);
    if (index < 0) {
      acceptedPenalty++;
      continue;
    }
    const [problem] = remaining.splice(index, 1);
    drawn.push(problem);
    drawnTopicIds.add(problem.topicId);
    fieldQuotas[problem.fieldId]--;
    difficultyQuotas[getDifficultyKey(problem)]--;
  }
  return drawn;
}

/** Sorts unanswered problems first, then by the day of the last answer and the number of attempts. */
export function sortByLastAnswer<Item extends Problem>(problems: Item[], states: ReviewStates): Item[] {
  const rows = problems.map((problem) => {
    const { lastDay = 0, attemptCount = 0 } = states.get(problem.id) ?? {};
    return { problem, lastDay, attemptCount };
  });
  return sortBy(rows, ['lastDay', 'attemptCount']).map(({ problem }) => problem);
}

/** Draws a mock exam, preferring the least recently answered questions, and returns it in syllabus order. */
export function drawMockExam(pool: Question[], states: ReviewStates, random: Random): Question[] {
  const drawn = new Set(
    drawBalanced(sortByLastAnswer(shuffleItems(pool, random), states), MOCK_QUESTION_COUNT, random),
  );
  return pool.filter((question) => drawn.has(question));
}
