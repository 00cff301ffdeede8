import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { goBack } from '@/components/ui/navigation';
import { findProblem } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveSession, selectSessions } from '@/store/selectors';
import { ActiveQuiz } from './active-quiz';

/** Moves on to the result of the closed session, or back if it recorded nothing. */
function QuizExit({ sessionId }: { sessionId?: string }) {
  const isRecorded = useAppSelector(
    (state) => sessionId !== undefined && selectSessions(state).at(-1)?.id === sessionId,
  );
  useFocusEffect(
    useCallback(() => {
      if (isRecorded) router.replace({ pathname: '/result', params: { sessionId } });
      else goBack();
    }, [isRecorded, sessionId]),
  );
  return null;
}

export function QuizScreen() {
  const session = useAppSelector(selectActiveSession);
  const [lastSessionId, setLastSessionId] = useState(session?.id);
  if (session && session.id !== lastSessionId) setLastSessionId(session.id);
  const problem = session && findProblem(session.plan.problemIds[session.currentIndex]);
  return problem ? (
    <ActiveQuiz key={session.id} session={session} problem={problem} />
  ) : (
    <QuizExit sessionId={lastSessionId} />
  );
}
