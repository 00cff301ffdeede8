import { IconButton } from '@/components/ui/icon-button';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { bookmarkToggled } from '@/store/progress-slice';
import { selectBookmarkedIds } from '@/store/selectors';

export function BookmarkButton({ problemId }: { problemId: string }) {
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(selectBookmarkedIds).has(problemId);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={QUIZ_TEXT.bookmark}
      checked={isBookmarked}
      onPress={() => dispatch(bookmarkToggled(problemId))}
    />
  );
}
