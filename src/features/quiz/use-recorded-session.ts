import { useLocalSearchParams } from 'expo-router';
import { findProblem } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import type { Score } from '@/rules/score';
import { getPolicy, scoreAttempt } from '@/rules/session';
import type { Attempt, Session } from '@/rules/user-data';
import { selectSessions } from '@/store/selectors';

export interface Answer extends Attempt {
  problem: Problem;
  /** The problem's number in its session, as the learner saw it. */
  number: number;
  score: Score;
}

function listAnswers(session: Session): Answer[] {
  return session.attempts.flatMap((attempt, index) => {
    const problem = findProblem(attempt.problemId);
    if (!problem) return [];
    const position =
      problem.kind === 'passage' && getPolicy(session).followsExamRules ? problem.paperIndex : index;
    return { ...attempt, problem, number: position + 1, score: scoreAttempt(session, attempt, problem) };
  });
}

/** Returns the session named by the route, and its attempts on problems that the bank still has. */
export function useRecordedSession() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useAppSelector(selectSessions).findLast(({ id }) => id === sessionId);
  return { session, answers: session ? listAnswers(session) : [] };
}
