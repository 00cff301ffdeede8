import type { Problem } from './content';
import { toDay } from './day';
import type { ReviewStates } from './review';
import type { Mastery, Progress } from './user-data';

/** Returns the mastery that the learner set. A new topic is being learnt once one of its `problems` is answered after that day. */
export function getMastery(
  stored: Progress['knowledgeStates'][string],
  problems: Problem[],
  states: ReviewStates,
): Mastery {
  if (stored && stored.mastery !== 'new') return stored.mastery;
  const resetDay = stored ? toDay(stored.updatedAt) : -1;
  return problems.some(({ id }) => (states.get(id)?.lastDay ?? -1) > resetDay) ? 'learning' : 'new';
}

export function areAllQuestionsCorrect(problems: Problem[], states: ReviewStates): boolean {
  return problems.every(({ id, kind }) => kind !== 'question' || states.get(id)?.status === 'correct');
}
