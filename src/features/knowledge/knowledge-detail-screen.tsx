import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { RecallText } from '@/components/content/recall-text';
import { RichTextView } from '@/components/content/rich-text-view';
import { listStudyAids } from '@/components/content/study-aids';
import { TopicHeading } from '@/components/content/topic-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useCardWidth } from '@/components/ui/use-content-width';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { useBankText } from '@/content/bank-loader';
import { findKnowledgeItem } from '@/content/catalog';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTopicPractice } from '@/hooks/use-topic-practice';
import type { KnowledgeItem } from '@/rules/content';
import { getScope, isUsable } from '@/rules/products';
import { lessonOpened } from '@/store/progress-slice';
import { selectUnlockedScopes } from '@/store/selectors';
import { splitAtHeadings } from '@/typesetting/rich-text';
import { ExampleCard, FormulasCard, TermsCard } from './lesson-cards';
import { MasteryCard, NextTopicCard, Prerequisites, RelatedEntries } from './lesson-links';

function Lesson({ item }: { item: KnowledgeItem }) {
  const dispatch = useAppDispatch();
  const { overview, pitfalls, mnemonic, citations } = useBankText().getTopicBody(item.id);
  const { practiseButton, terms } = useTopicPractice(item);
  const width = useCardWidth();
  const [isConcealed, setIsConcealed] = useState(false);
  useEffect(() => void dispatch(lessonOpened(item.id)), [dispatch, item.id]);

  const [opening, ...sections] = splitAtHeadings(overview).map((text, index) => (
    <Card key={index} title={index === 0 ? KNOWLEDGE_TEXT.overview : undefined} icon="book">
      <RecallText text={text} width={width} isConcealed={isConcealed} />
    </Card>
  ));
  const laterSections = [
    ...sections,
    item.formulaCount > 0 && <FormulasCard key="formulas" item={item} isConcealed={isConcealed} />,
    terms.length > 0 && <TermsCard key="terms" item={item} isConcealed={isConcealed} />,
    <Card key="pitfalls" title={KNOWLEDGE_TEXT.pitfalls} icon="warning" tone="caution">
      <RichTextView text={pitfalls} width={width} />
    </Card>,
    <ExampleCard key="example" item={item} />,
    ...listStudyAids(mnemonic, citations),
    <MasteryCard key="mastery" item={item} />,
    <RelatedEntries key="related" item={item} />,
    <NextTopicCard key="next" item={item} />,
  ].filter(Boolean);

  return (
    <Screen footer={<Button {...practiseButton} />}>
      <StackHeader
        title={COMMON_TEXT.knowledgeKinds[item.kind]}
        trailing={
          <Chip
            label={KNOWLEDGE_TEXT.recall.title}
            checked={isConcealed}
            onPress={() => setIsConcealed(!isConcealed)}
          />
        }
      />
      <ScrollBody testID={`item:${item.id}`} laterSections={laterSections}>
        <TopicHeading item={item} />
        <Prerequisites item={item} />
        {opening}
      </ScrollBody>
    </Screen>
  );
}

export function KnowledgeDetailScreen() {
  const item = findKnowledgeItem(useLocalSearchParams<{ itemId: string }>().itemId);
  const scopes = useAppSelector(selectUnlockedScopes);
  if (!item) return <NotFoundScreen />;
  return isUsable(item, scopes) ? (
    <Lesson key={item.id} item={item} />
  ) : (
    <LockedScreen scope={getScope(item)} />
  );
}
