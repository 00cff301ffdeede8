import { Chip } from '@/components/ui/chip';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { flagToggled } from '@/store/progress-slice';
import { selectActiveSession } from '@/store/selectors';
import { BookmarkButton } from './bookmark-button';

export function ExamControls({ problemId }: { problemId: string }) {
  const dispatch = useAppDispatch();
  const isFlagged = useAppSelector(
    (state) => selectActiveSession(state)?.drafts[problemId]?.flagged ?? false,
  );
  return (
    <>
      <Chip
        icon="flag-outline"
        label={COMMON_TEXT.flag}
        checked={isFlagged}
        onPress={() => dispatch(flagToggled(problemId))}
      />
      <BookmarkButton problemId={problemId} />
    </>
  );
}
