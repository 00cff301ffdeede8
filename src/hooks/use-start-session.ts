import { openQuiz } from '@/components/ui/navigation';
import type { SessionRequest } from '@/rules/session';
import { requestDeferred } from '@/store/device-slice';
import { startSession } from '@/store/progress-thunks';
import { selectHasPartlyDoneSession } from '@/store/selectors';
import { useAppStore } from './use-store';

/** Returns a function that starts a session, asking first if that would end a partly done one. */
export function useStartSession() {
  const store = useAppStore();
  return (request: SessionRequest) => {
    if (selectHasPartlyDoneSession(store.getState())) return void store.dispatch(requestDeferred(request));
    store.dispatch(startSession(request));
    openQuiz();
  };
}
