import { Dialog } from '@/components/ui/dialog';
import { openQuiz } from '@/components/ui/navigation';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hasDeferredFeedback } from '@/rules/session';
import { requestDeferred } from '@/store/device-slice';
import { startSession } from '@/store/progress-thunks';

const TEXT = SHELL_TEXT.replaceSession;

export function ReplaceSessionDialog() {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) => state.device.deferredRequest);
  const isExam = useAppSelector(
    ({ progress: { activeSession } }) => activeSession !== null && hasDeferredFeedback(activeSession),
  );
  if (!request) return null;

  const closeDialog = () => dispatch(requestDeferred(null));
  const replaceSession = () => {
    closeDialog();
    dispatch(startSession(request));
    openQuiz();
  };

  return (
    <Dialog
      icon="swap-horizontal"
      tone={isExam ? 'wrong' : 'accent'}
      title={TEXT.title}
      message={isExam ? TEXT.exam : TEXT.practice}
      confirmLabel={TEXT.confirm}
      onConfirm={replaceSession}
      onCancel={closeDialog}
    />
  );
}
