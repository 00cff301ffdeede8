import { Fragment, useDeferredValue } from 'react';
import { Card, Divider, SectionTitle } from '@/components/ui/card';
import { EntryRow } from '@/components/content/entry-row';
import { IconLine } from '@/components/ui/notice';
import { RichTextView } from '@/components/content/rich-text-view';
import { Column } from '@/components/ui/stack';
import { StudyAids } from '@/components/content/study-aids';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { getBankText } from '@/content/bank-loader';
import { listKnowledgeItems } from '@/content/catalog';
import { useKnowledgeRows } from '@/hooks/use-entry-rows';
import { useAppSelector } from '@/hooks/use-store';
import type { Question } from '@/rules/content';
import { toDate } from '@/rules/day';
import { selectQuestionStates } from '@/store/selectors';
import { ChoiceLine, type ChoiceState } from './choice-card';
import { Prerendered } from './prerendered';

const TEXT = QUIZ_TEXT.explanation;

interface ReasonProps {
  question: Question;
  choiceOrder: number[];
  index: number;
  state: ChoiceState;
}

function Reason({ question, choiceOrder, index, state }: ReasonProps) {
  const { choices, reasons } = getBankText().getQuestionBody(question);
  return (
    <Column gap={8}>
      <ChoiceLine position={choiceOrder.indexOf(index) + 1} text={choices[index]} state={state} />
      <RichTextView text={reasons[index]} />
    </Column>
  );
}

function KnowledgeLinks({ itemIds }: { itemIds: string[] }) {
  const getKnowledgeRow = useKnowledgeRows();
  return (
    <Column gap={8}>
      <SectionTitle>{TEXT.knowledge}</SectionTitle>
      {listKnowledgeItems(itemIds).map((item) => (
        <EntryRow key={item.id} {...getKnowledgeRow(item)} />
      ))}
    </Column>
  );
}

function NextReview({ questionId }: { questionId: string }) {
  const dueDay = useAppSelector((state) => selectQuestionStates(state)[questionId]?.dueDay);
  if (dueDay === undefined) return null;
  return (
    <IconLine
      icon="alarm-outline"
      tone="accent"
      message={QUIZ_TEXT.formatNextReview(COMMON_TEXT.formatMonthDay(toDate(dueDay)))}
    />
  );
}

interface ExplanationProps extends Pick<ReasonProps, 'question' | 'choiceOrder'> {
  /** Undefined while the explanation is prerendered. */
  chosenIndex: number | null | undefined;
}

function LaterSections({ question, choiceOrder, chosenIndex }: ExplanationProps) {
  const otherIndexes = choiceOrder.filter(
    (index) => index !== question.correctIndex && index !== chosenIndex,
  );
  return (
    <Prerendered isVisible={chosenIndex !== undefined}>
      <Column gap={16}>
        <Card title={TEXT.others} icon="git-branch">
          {otherIndexes.map((index) => (
            <Fragment key={index}>
              <Divider />
              <Reason question={question} choiceOrder={choiceOrder} index={index} state="idle" />
            </Fragment>
          ))}
        </Card>
        <StudyAids
          mnemonic={getBankText().getTopicBody(question.topicId).mnemonic}
          citations={getBankText().getQuestionBody(question).citations}
        />
        <KnowledgeLinks itemIds={question.relatedKnowledgeIds} />
        <NextReview questionId={question.id} />
      </Column>
    </Prerendered>
  );
}

export function Explanation({ question, choiceOrder, chosenIndex }: ExplanationProps) {
  const { correctIndex } = question;
  // The sections after the working start below the screen, so they appear a frame later.
  const settledIndex = useDeferredValue(chosenIndex);
  return (
    <>
      {typeof chosenIndex === 'number' && chosenIndex !== correctIndex && (
        <Card title={TEXT.chosen} icon="close-circle" tone="wrong">
          <Reason question={question} choiceOrder={choiceOrder} index={chosenIndex} state="wrong" />
        </Card>
      )}
      <Card title={TEXT.working} icon="bulb">
        <Reason question={question} choiceOrder={choiceOrder} index={correctIndex} state="right" />
      </Card>
      <LaterSections question={question} choiceOrder={choiceOrder} chosenIndex={settledIndex} />
    </>
  );
}
