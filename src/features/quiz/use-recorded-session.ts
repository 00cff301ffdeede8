import { useLocalSearchParams } from 'expo-router';
import { findQuestion } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import type { Question } from '@/rules/content';
import type { Attempt } from '@/rules/user-data';
import { selectSessions } from '@/store/selectors';

export type Answer = Attempt & { question: Question };

/** Returns the session named by the route, and its attempts on questions that the bank still has. */
export function useRecordedSession() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useAppSelector(selectSessions).find(({ id }) => id === sessionId);
  const answers = (session?.attempts ?? []).flatMap((attempt): Answer[] => {
    const question = findQuestion(attempt.questionId);
    return question ? [{ ...attempt, question }] : [];
  });
  return { session, answers };
}
