import { Fragment } from 'react';
import { BlankStateContext } from '@/components/content/blank-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { Card, Divider } from '@/components/ui/card';
import { useCardWidth } from '@/components/ui/use-content-width';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { getChoiceOrder } from '@/rules/choice-order';
import type { Question } from '@/rules/content';
import { areSameSpans, fillBlanks, splitBlankAnswers } from '@/typesetting/blanks';
import { listSpans } from '@/typesetting/rich-text';
import { ChoiceReason, getChoiceState } from './choice-card';
import { LessonLink } from './lesson-link';
import { ReviewStatus } from './review-status';

const TEXT = QUIZ_TEXT.explanation;

interface AnswerProps {
  question: Question;
  permutation: number;
  chosenIndex: number | null | undefined;
}

function Reason({ question, permutation, chosenIndex, index }: AnswerProps & { index: number }) {
  const { choices, reasons } = useBankText().getQuestionBody(question);
  return (
    <ChoiceReason
      label={String(getChoiceOrder(permutation).indexOf(index) + 1)}
      text={choices[index]}
      reason={reasons[index]}
      state={getChoiceState(index, chosenIndex, question.keys[0])}
      width={useCardWidth()}
    />
  );
}

/** The paragraphs that have blanks, filled with the key. A blank that the learner got wrong has a ×. */
function CompletedSentence({ question, chosenIndex }: Omit<AnswerProps, 'permutation'>) {
  const { stem, choices } = useBankText().getQuestionBody(question);
  const width = useCardWidth();
  const [key] = question.keys;
  const chosenParts = splitBlankAnswers(choices[chosenIndex ?? key]);
  const keyParts = splitBlankAnswers(choices[key]);
  const wrongFlags = keyParts.map((spans, index) => !areSameSpans(spans, chosenParts[index] ?? []));
  const contents = keyParts.map((spans, index) =>
    wrongFlags[index] ? [{ text: QUIZ_TEXT.keyPrefixes.wrong, style: 'bold' as const }, ...spans] : spans,
  );
  const paragraphs = stem.filter((block) =>
    listSpans([block]).some(({ blankIndex }) => blankIndex !== undefined),
  );
  return (
    <Card testID="completed-sentence" title={TEXT.completed} icon="checkmark-done">
      <BlankStateContext
        value={(index) => ({
          appearance: wrongFlags[index] ? 'wrong' : 'right',
          isSelected: wrongFlags[index],
        })}
      >
        <RichTextView text={fillBlanks(paragraphs, contents, true)} width={width} />
      </BlankStateContext>
    </Card>
  );
}

export function Explanation({ offersUnsure, ...answer }: AnswerProps & { offersUnsure: boolean }) {
  const { question, chosenIndex } = answer;
  const [key] = question.keys;
  return (
    <>
      <ReviewStatus problem={question} offersUnsure={offersUnsure} />
      {question.form === 'blanks' && <CompletedSentence question={question} chosenIndex={chosenIndex} />}
      {typeof chosenIndex === 'number' && chosenIndex !== key && (
        <Card title={TEXT.chosen} icon="close-circle" tone="wrong">
          <Reason {...answer} index={chosenIndex} />
        </Card>
      )}
      <Card title={TEXT.working} icon="bulb">
        <Reason {...answer} index={key} />
        {question.relatedKnowledgeIds.map((itemId) => (
          <LessonLink key={itemId} itemId={itemId} prefix={TEXT.lessonPrefix} />
        ))}
      </Card>
    </>
  );
}

export function OtherReasons(answer: AnswerProps) {
  const { question, permutation, chosenIndex } = answer;
  const otherIndexes = getChoiceOrder(permutation).filter(
    (index) => index !== question.keys[0] && index !== chosenIndex,
  );
  return (
    <Card title={TEXT.others} icon="git-branch">
      {otherIndexes.map((index) => (
        <Fragment key={index}>
          <Divider />
          <Reason {...answer} index={index} />
        </Fragment>
      ))}
    </Card>
  );
}
