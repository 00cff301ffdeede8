import { useLocalSearchParams } from 'expo-router';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, Divider, SectionTitle } from '@/components/ui/card';
import { EntryRow } from '@/components/content/entry-row';
import { FieldBadge } from '@/components/content/field-badge';
import { InlineFigure } from '@/components/content/figure-view';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { openStore } from '@/components/ui/navigation';
import { RichTextView } from '@/components/content/rich-text-view';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column, Row } from '@/components/ui/stack';
import { StudyAids } from '@/components/content/study-aids';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { getBankText } from '@/content/bank-loader';
import { findKnowledgeItem, listKnowledgeItems, listQuestions } from '@/content/catalog';
import { useKnowledgeRows, useQuestionRows } from '@/hooks/use-entry-rows';
import { useHasSettled } from '@/hooks/use-has-settled';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { KnowledgeItem } from '@/rules/content';
import { getScope, isUsable } from '@/rules/products';
import { MASTERY_LEVELS } from '@/rules/user-data';
import { masteryChanged } from '@/store/progress-slice';
import { selectUnlockedScopes } from '@/store/selectors';

/** Enough of the overview to fill the first screen. The rest of the page renders right after it. */
const INITIAL_BLOCK_COUNT = 3;

function LaterSections({ item }: { item: KnowledgeItem }) {
  const dispatch = useAppDispatch();
  const getKnowledgeRow = useKnowledgeRows();
  const getQuestionRow = useQuestionRows('knowledge');
  const { pitfalls, example, mnemonic, citations } = getBankText().getTopicBody(item.id);
  return (
    <>
      <Card title={KNOWLEDGE_TEXT.pitfalls} icon="warning" tone="caution">
        <RichTextView text={pitfalls} />
      </Card>
      <Card title={KNOWLEDGE_TEXT.example} icon="calculator">
        <RichTextView text={example.problem} />
        <Divider />
        <AppText variant="label" color="accent">
          {KNOWLEDGE_TEXT.solution}
        </AppText>
        <RichTextView text={example.solution} />
      </Card>
      <StudyAids mnemonic={mnemonic} citations={citations} />
      <Card>
        <SegmentedControl
          title={KNOWLEDGE_TEXT.mastery}
          values={MASTERY_LEVELS}
          getLabel={(level) => COMMON_TEXT.masteryLevels[level]}
          selected={getKnowledgeRow(item).state}
          onChange={(mastery) => dispatch(masteryChanged({ itemId: item.id, mastery, now: Date.now() }))}
        />
      </Card>
      <Column gap={8}>
        <SectionTitle>{KNOWLEDGE_TEXT.relatedTitles[item.kind]}</SectionTitle>
        {listKnowledgeItems(item.relatedKnowledgeIds).map((related) => (
          <EntryRow key={related.id} {...getKnowledgeRow(related)} />
        ))}
      </Column>
      <Column gap={8}>
        <SectionTitle>{KNOWLEDGE_TEXT.relatedQuestions}</SectionTitle>
        {listQuestions(item.relatedQuestionIds).map((question) => (
          <EntryRow key={question.id} {...getQuestionRow(question)} />
        ))}
      </Column>
    </>
  );
}

export function KnowledgeDetailScreen() {
  const item = findKnowledgeItem(useLocalSearchParams<{ itemId: string }>().itemId);
  const scopes = useAppSelector(selectUnlockedScopes);
  const startSession = useStartSession();
  const isComplete = useHasSettled();
  if (!item) return <NotFoundScreen />;
  if (!isUsable(item, scopes)) return <LockedScreen scope={getScope(item)} />;

  const { overview, figureId } = getBankText().getTopicBody(item.id);
  const questions = listQuestions(item.relatedQuestionIds).filter((question) => isUsable(question, scopes));
  const footer =
    questions.length > 0 ? (
      <Button
        label={KNOWLEDGE_TEXT.practiseThese}
        icon="create"
        onPress={() => startSession({ mode: 'practice', source: 'knowledge', questions })}
      />
    ) : (
      <Button
        label={KNOWLEDGE_TEXT.unlockQuestions}
        icon="lock-closed"
        variant="tinted"
        onPress={() => openStore(`questions.${item.subjectId}`)}
      />
    );

  return (
    <Screen footer={footer}>
      <StackHeader title={COMMON_TEXT.knowledgeKinds[item.kind]} />
      <ScrollBody testID={`item:${item.id}`}>
        <Column gap={8}>
          <Row>
            <FieldBadge entry={item} />
          </Row>
          <AppText role="heading" variant="title">
            {item.title}
          </AppText>
        </Column>
        <Card title={KNOWLEDGE_TEXT.overview} icon="book">
          {figureId && <InlineFigure figureId={figureId} />}
          <RichTextView text={isComplete ? overview : overview.slice(0, INITIAL_BLOCK_COUNT)} />
        </Card>
        {isComplete && <LaterSections item={item} />}
      </ScrollBody>
    </Screen>
  );
}
