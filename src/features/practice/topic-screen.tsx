import { useLocalSearchParams } from 'expo-router';
import { EntryRow } from '@/components/content/entry-row';
import { TopicHeading } from '@/components/content/topic-heading';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { MenuCard } from '@/components/ui/menu-row';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { findKnowledgeItem } from '@/content/catalog';
import { useKnowledgeRows, useProblemRows } from '@/hooks/use-entry-rows';
import { useAppSelector } from '@/hooks/use-store';
import { useTopicPractice } from '@/hooks/use-topic-practice';
import type { KnowledgeItem } from '@/rules/content';
import { scoreLatestAnswers } from '@/rules/readiness';
import { selectReviewStates } from '@/store/selectors';

function TopicContents({ item }: { item: KnowledgeItem }) {
  const lessonRow = useKnowledgeRows()(item);
  const getProblemRow = useProblemRows('knowledge');
  const { questions, passages, terms, practiseButton, startTermDrill } = useTopicPractice(item);
  const termScore = scoreLatestAnswers(terms, useAppSelector(selectReviewStates));
  return (
    <Screen footer={<Button {...practiseButton} />}>
      <StackHeader title={PRACTICE_TEXT.map.topic} />
      <ScrollBody testID={`topic:${item.id}`}>
        <TopicHeading item={item} />
        <Column gap={8}>
          <SectionTitle>{COMMON_TEXT.tabs.knowledge}</SectionTitle>
          <EntryRow {...lessonRow} />
          {terms.length > 0 && (
            <MenuCard
              icon={lessonRow.isLocked ? 'lock-closed' : 'flash'}
              tone="caution"
              title={COMMON_TEXT.termDrill}
              value={COMMON_TEXT.formatProblemCount('term', terms.length)}
              hint={PRACTICE_TEXT.map.formatTopicResult(
                termScore.earned,
                termScore.total - termScore.earned,
                terms.length - termScore.total,
              )}
              onPress={startTermDrill}
            />
          )}
        </Column>
        {[questions, passages].map(
          (problems) =>
            problems.length > 0 && (
              <Column key={problems[0].kind} gap={8}>
                <SectionTitle>{COMMON_TEXT.problemKinds[problems[0].kind]}</SectionTitle>
                {problems.map((problem) => (
                  <EntryRow key={problem.id} {...getProblemRow(problem)} />
                ))}
              </Column>
            ),
        )}
      </ScrollBody>
    </Screen>
  );
}

export function TopicScreen() {
  const item = findKnowledgeItem(useLocalSearchParams<{ topicId: string }>().topicId);
  return item ? <TopicContents item={item} /> : <NotFoundScreen />;
}
