import { Chip } from '@/components/ui/chip';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { unsureToggled } from '@/store/progress-slice';
import { selectActiveSession } from '@/store/selectors';

/** Toggles 自信なし on the active session's latest attempt, if that was correct. */
export function UnsureChip() {
  const dispatch = useAppDispatch();
  const isUnsure = useAppSelector((state) => {
    const attempt = selectActiveSession(state)?.attempts.at(-1);
    return attempt?.correct ? attempt.unsure : undefined;
  });
  return (
    isUnsure !== undefined && (
      <Chip label={QUIZ_TEXT.unsure} checked={isUnsure} onPress={() => dispatch(unsureToggled())} />
    )
  );
}
