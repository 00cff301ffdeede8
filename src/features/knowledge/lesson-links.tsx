import { router } from 'expo-router';
import { EntryRow } from '@/components/content/entry-row';
import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { MenuCard } from '@/components/ui/menu-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { catalog, listKnowledgeItems, listTopicProblems } from '@/content/catalog';
import { useKnowledgeRows, useLessonLinks, useProblemRows } from '@/hooks/use-entry-rows';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTopicPractice } from '@/hooks/use-topic-practice';
import type { KnowledgeItem } from '@/rules/content';
import { areAllQuestionsCorrect } from '@/rules/mastery';
import { MASTERY_LEVELS } from '@/rules/user-data';
import { masteryChanged } from '@/store/progress-slice';
import { selectReviewStates } from '@/store/selectors';

export function Prerequisites({ item }: { item: KnowledgeItem }) {
  const getLessonLink = useLessonLinks();
  const prerequisites = listKnowledgeItems([
    ...(item.kind === 'keypoint' ? item.relatedKnowledgeIds : []),
    ...item.prerequisiteIds,
  ]);
  if (prerequisites.length === 0) return null;
  return (
    <Card testID="prerequisites" tone="accent" style={{ gap: 0, paddingTop: 10, paddingBottom: 2 }}>
      <AppText variant="caption" color="inkSoft" bold>
        {KNOWLEDGE_TEXT.prerequisites}
      </AppText>
      {prerequisites.map((prerequisite) => (
        <LinkRow key={prerequisite.id} label={prerequisite.title} {...getLessonLink(prerequisite)} />
      ))}
    </Card>
  );
}

export function MasteryCard({ item }: { item: KnowledgeItem }) {
  const dispatch = useAppDispatch();
  const mastery = useKnowledgeRows()(item).state;
  const isAllCorrect = areAllQuestionsCorrect(listTopicProblems(item.id), useAppSelector(selectReviewStates));
  return (
    <Card>
      <SegmentedControl
        title={KNOWLEDGE_TEXT.mastery}
        values={MASTERY_LEVELS}
        getLabel={(level) => COMMON_TEXT.masteryLevels[level]}
        selected={mastery}
        onChange={(level) => dispatch(masteryChanged({ itemIds: [item.id], mastery: level }))}
      />
      {isAllCorrect && mastery !== 'mastered' && (
        <AppText variant="detail" color="right">
          {KNOWLEDGE_TEXT.masteryOffer.hint}
        </AppText>
      )}
    </Card>
  );
}

export function RelatedEntries({ item }: { item: KnowledgeItem }) {
  const getKnowledgeRow = useKnowledgeRows();
  const getProblemRow = useProblemRows('knowledge');
  const { questions, passages } = useTopicPractice(item);
  return (
    <Column gap={8}>
      <SectionTitle>{KNOWLEDGE_TEXT.relatedQuestions}</SectionTitle>
      {[...questions, ...passages].map((problem) => (
        <EntryRow key={problem.id} {...getProblemRow(problem)} />
      ))}
      {item.kind === 'basic' && (
        <>
          <SectionTitle>{KNOWLEDGE_TEXT.relatedKeyPoints}</SectionTitle>
          {listKnowledgeItems(item.relatedKnowledgeIds).map((related) => (
            <EntryRow key={related.id} {...getKnowledgeRow(related)} />
          ))}
        </>
      )}
    </Column>
  );
}

/** The last topic of the bank leads back to the first. */
export function NextTopicCard({ item }: { item: KnowledgeItem }) {
  const next = catalog.knowledge[(catalog.knowledge.indexOf(item) + 1) % catalog.knowledge.length];
  const { isLocked, onPress } = useLessonLinks()(next);
  return (
    <MenuCard
      testID="next-topic"
      icon={isLocked ? 'lock-closed' : 'arrow-forward'}
      title={KNOWLEDGE_TEXT.nextTopic}
      hint={next.title}
      onPress={isLocked ? onPress : () => router.setParams({ itemId: next.id })}
    />
  );
}
