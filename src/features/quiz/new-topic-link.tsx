import { LinkRow } from '@/components/ui/link-row';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { findKnowledgeItem, listTopicProblems } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import { useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import { wereUnseenAt } from '@/rules/statistics';
import { selectActiveSession, selectFirstAttempts } from '@/store/selectors';

/** Offers the lesson of a topic on which no question was answered before this session. */
export function NewTopicLink({ problem }: { problem: Problem }) {
  const getLessonLink = useLessonLinks();
  const questionIds = listTopicProblems(problem.topicId)
    .filter(({ kind }) => kind === 'question')
    .map(({ id }) => id);
  const isNewTopic = useAppSelector((state) =>
    wereUnseenAt(selectFirstAttempts(state), questionIds, selectActiveSession(state)?.startedAt ?? 0),
  );
  const item = findKnowledgeItem(problem.topicId);
  return isNewTopic && item && <LinkRow label={QUIZ_TEXT.readLessonFirst} {...getLessonLink(item)} />;
}
