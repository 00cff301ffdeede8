import { Fragment } from 'react';
import { CitationText } from '@/components/content/study-aids';
import { AppText } from '@/components/ui/app-text';
import { Card, Divider } from '@/components/ui/card';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { useCardWidth, useContentWidth } from '@/components/ui/use-content-width';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { PASSAGE_CHOICE_LABELS, type Passage } from '@/rules/content';
import { ChoiceReason, getChoiceState } from './choice-card';
import { LessonLink } from './lesson-link';
import { ReviewStatus } from './review-status';

const TEXT = QUIZ_TEXT.explanation;

interface PassageFeedbackProps {
  passage: Passage;
  blankIndex: number;
  chosenIndex: number | null;
  offersUnsure: boolean;
}

/** The reason for one blank's key, what the learner's choice really is, and the blank's other distractors. */
export function PassageFeedback({ passage, blankIndex, chosenIndex, offersUnsure }: PassageFeedbackProps) {
  const { choices, reasons, choiceBlankIndexes, citations } = useBankText().getPassageBody(passage);
  const contentWidth = useContentWidth();
  const cardWidth = useCardWidth();
  const key = passage.keys[blankIndex];
  const otherIndexes = [...choices.keys()].filter(
    (index) => choiceBlankIndexes[index] === blankIndex && index !== key && index !== chosenIndex,
  );

  const renderReason = (index: number, width: number) => (
    <ChoiceReason
      label={PASSAGE_CHOICE_LABELS[index]}
      text={choices[index]}
      reason={reasons[index]}
      state={getChoiceState(index, chosenIndex, key)}
      width={width}
    />
  );

  return (
    <ScrollBody testID="explanation">
      <Column gap={8}>{renderReason(key, contentWidth)}</Column>
      {chosenIndex !== null && chosenIndex !== key && (
        <Card title={TEXT.chosen} icon="close-circle" tone="wrong">
          {choiceBlankIndexes[chosenIndex] !== blankIndex && (
            <AppText variant="label">
              {QUIZ_TEXT.passage.formatOtherBlank(
                choiceBlankIndexes[chosenIndex] + 1,
                passage.keys.includes(chosenIndex),
              )}
            </AppText>
          )}
          {renderReason(chosenIndex, cardWidth)}
        </Card>
      )}
      <Column>
        {passage.relatedKnowledgeIds.map((itemId) => (
          <LessonLink key={itemId} itemId={itemId} prefix={TEXT.lessonPrefix} />
        ))}
      </Column>
      <Column gap={8}>
        <AppText role="heading" variant="label" color="inkSoft">
          {TEXT.others}
        </AppText>
        {otherIndexes.map((index) => (
          <Fragment key={index}>{renderReason(index, contentWidth)}</Fragment>
        ))}
      </Column>
      <Divider />
      {citations.map((citation) => (
        <CitationText key={citation.lawName} {...citation} />
      ))}
      <ReviewStatus problem={passage} offersUnsure={offersUnsure} />
    </ScrollBody>
  );
}
