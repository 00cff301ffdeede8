import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import { toDate } from '@/rules/day';
import { listLatestOutcomes } from '@/rules/review';
import { getDueDay, isLeech } from '@/rules/review-queue';
import { selectReviewContext } from '@/store/selectors';
import { LessonLink } from './lesson-link';
import { UnsureChip } from './unsure-chip';

const TEXT = QUIZ_TEXT.reviewStatus;

/** A problem's own history and review step. */
export function ReviewStatus({ problem, offersUnsure }: { problem: Problem; offersUnsure: boolean }) {
  const context = useAppSelector(selectReviewContext);
  const state = context.states.get(problem.id);
  if (!state) return null;
  const dueDate = COMMON_TEXT.formatMonthDay(toDate(getDueDay(problem, state, context)));
  return (
    <>
      <Row spread>
        <AppText testID="review-status" variant="detail" color="inkSoft">
          {`${TEXT.formatHistory(listLatestOutcomes(state))}\n${TEXT.formatStep(state.intervalDays, dueDate)}`}
        </AppText>
        {offersUnsure && <UnsureChip />}
      </Row>
      {isLeech(state) && <LessonLink itemId={problem.topicId} prefix={TEXT.leech} />}
    </>
  );
}
