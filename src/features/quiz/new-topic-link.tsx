import { LinkRow } from '@/components/ui/link-row';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { findKnowledgeItem, listTopicProblems } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import { useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import { selectActiveSession, selectFirstAttempts } from '@/store/selectors';

/** Offers the lesson of a topic on which no question was answered before this session. */
export function NewTopicLink({ problem }: { problem: Problem }) {
  const getLessonLink = useLessonLinks();
  const isNewTopic = useAppSelector((state) => {
    const startedAt = selectActiveSession(state)?.startedAt ?? 0;
    return listTopicProblems(problem.topicId).every(
      ({ id, kind }) =>
        kind !== 'question' || (selectFirstAttempts(state).get(id)?.answeredAt ?? Infinity) >= startedAt,
    );
  });
  const item = findKnowledgeItem(problem.topicId);
  return isNewTopic && item && <LinkRow label={QUIZ_TEXT.readLessonFirst} {...getLessonLink(item)} />;
}
