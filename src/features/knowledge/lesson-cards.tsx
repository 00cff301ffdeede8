import { Fragment, useState } from 'react';
import { FormulaDefinition, TermDefinition } from '@/components/content/glossary';
import { RichTextView } from '@/components/content/rich-text-view';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { useCardWidth } from '@/components/ui/use-content-width';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { useBankText } from '@/content/bank-loader';
import { useTopicPractice } from '@/hooks/use-topic-practice';
import type { KnowledgeItem } from '@/rules/content';

interface LessonCardProps {
  item: KnowledgeItem;
  isConcealed: boolean;
}

export function FormulaList({ item, isConcealed }: LessonCardProps) {
  const width = useCardWidth();
  return useBankText()
    .getTopicBody(item.id)
    .formulas.map((formula, index) => (
      <Fragment key={`${item.id}.${index}`}>
        <Divider />
        <FormulaDefinition formula={formula} width={width} isConcealed={isConcealed} />
      </Fragment>
    ));
}

export function FormulasCard(props: LessonCardProps) {
  return (
    <Card title={KNOWLEDGE_TEXT.formulas} icon="infinite">
      <FormulaList {...props} />
    </Card>
  );
}

export function TermsCard({ item, isConcealed }: LessonCardProps) {
  const { terms, startTermDrill } = useTopicPractice(item);
  const width = useCardWidth();
  return (
    <Card
      title={KNOWLEDGE_TEXT.terms}
      icon="pricetags"
      note={COMMON_TEXT.formatProblemCount('term', terms.length)}
    >
      <Button
        label={KNOWLEDGE_TEXT.drillTerms}
        icon="flash"
        variant="tinted"
        compact
        onPress={startTermDrill}
      />
      {terms.map((term) => (
        <Fragment key={term.id}>
          <Divider />
          <TermDefinition term={term} width={width} isConcealed={isConcealed} showsAliases />
        </Fragment>
      ))}
    </Card>
  );
}

export function ExampleCard({ item }: { item: KnowledgeItem }) {
  const { problem, solution } = useBankText().getTopicBody(item.id).example;
  const width = useCardWidth();
  const [isSolutionOpen, setIsSolutionOpen] = useState(false);
  return (
    <Card title={KNOWLEDGE_TEXT.example} icon="calculator">
      <RichTextView text={problem} width={width} />
      {isSolutionOpen ? (
        <>
          <Divider />
          <AppText variant="label" color="accent">
            {KNOWLEDGE_TEXT.solution}
          </AppText>
          <RichTextView text={solution} width={width} />
        </>
      ) : (
        <Button
          label={KNOWLEDGE_TEXT.showSolution}
          variant="tinted"
          compact
          onPress={() => setIsSolutionOpen(true)}
        />
      )}
    </Card>
  );
}
