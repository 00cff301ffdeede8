import { openQuiz } from '@/components/ui/navigation';
import { countAnswered, type SessionRequest } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { requestDeferred } from '@/store/device-slice';
import { startSession } from '@/store/progress-thunks';
import { selectActiveSession } from '@/store/selectors';
import { useAppStore } from './use-store';

function isPartlyDone(session: ActiveSession): boolean {
  const answeredCount = countAnswered(session);
  return answeredCount > 0 && (session.mode === 'mock' || answeredCount < session.questionIds.length);
}

/** Returns a function that starts a session, asking first if that would end a partly done one. */
export function useStartSession() {
  const store = useAppStore();
  return (request: SessionRequest) => {
    const activeSession = selectActiveSession(store.getState());
    if (activeSession && isPartlyDone(activeSession)) {
      // iOS cannot present the dialog in the frame that dismisses a sheet.
      requestAnimationFrame(() => store.dispatch(requestDeferred(request)));
      return;
    }
    store.dispatch(startSession(request));
    openQuiz();
  };
}
