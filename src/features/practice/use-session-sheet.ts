import { useState } from 'react';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import type { SessionRequest } from '@/rules/session';
import { selectHasPartlyDoneSession } from '@/store/selectors';

/** Returns the props of a `Sheet` that starts a session, and the functions that leave it. */
export function useSessionSheet(onClose: () => void) {
  const startSession = useStartSession();
  const needsConfirmation = useAppSelector(selectHasPartlyDoneSession);
  // iOS cannot present the confirmation dialog until the sheet has been dismissed.
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(null);

  const closeAndRun = (runAction: () => void) => {
    onClose();
    runAction();
  };
  const closeAndStart = (request: SessionRequest) => closeAndRun(() => startSession(request));
  const startPendingRequest = () => {
    if (pendingRequest) closeAndStart(pendingRequest);
  };

  return {
    sheetProps: { visible: !pendingRequest, onClose, onDismiss: startPendingRequest },
    closeAndRun,
    requestSession: needsConfirmation ? setPendingRequest : closeAndStart,
  };
}
