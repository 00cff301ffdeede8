import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { goBack } from '@/components/ui/navigation';
import { useAppSelector, useScreenSelector } from '@/hooks/use-store';
import { selectActiveSession, selectSessions } from '@/store/selectors';
import { ActiveQuiz } from './active-quiz';

/** Moves on to the result of the closed session, or back if it recorded nothing. */
function QuizExit({ sessionId }: { sessionId?: string }) {
  const isRecorded = useAppSelector(selectSessions).some(({ id }) => id === sessionId);
  useFocusEffect(
    useCallback(() => {
      if (isRecorded) router.replace({ pathname: '/result', params: { sessionId } });
      else goBack();
    }, [isRecorded, sessionId]),
  );
  return null;
}

export function QuizScreen() {
  const session = useScreenSelector(selectActiveSession);
  const [lastSessionId, setLastSessionId] = useState(session?.id);
  if (session && session.id !== lastSessionId) setLastSessionId(session.id);
  return session ? <ActiveQuiz key={session.id} session={session} /> : <QuizExit sessionId={lastSessionId} />;
}
