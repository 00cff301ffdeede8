import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { FieldBadge } from '@/components/content/field-badge';
import { InlineFigure } from '@/components/content/figure-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { listStudyAids } from '@/components/content/study-aids';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScrollBody, type ScrollBodyHandle } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { useCardWidth } from '@/components/ui/use-content-width';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import type { Question } from '@/rules/content';
import { ChoiceList } from './choice-list';
import { Explanation, OtherReasons } from './explanation';
import { NewTopicLink } from './new-topic-link';
import type { PageProps } from './page-props';

/** After an answer, the explanation starts this far down the window, below the last choices. */
const EXPLANATION_OFFSET_FRACTION = 0.25;

export function QuestionPage({
  problem: question,
  context,
  responses,
  isGraded,
  permutation,
  isCompact,
  onRespond,
  children,
}: PageProps<Question>) {
  const bankText = useBankText();
  const cardWidth = useCardWidth();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollBodyHandle>(null);
  const isScrollPending = useRef(false);
  const { stem, figureId, choices, citations } = bankText.getQuestionBody(question);
  const chosenIndex = responses?.[0];

  useEffect(() => {
    if (!isGraded) isScrollPending.current = true;
  }, [isGraded]);

  const scrollToExplanation = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    scrollRef.current?.scrollTo(layout.y - windowHeight * EXPLANATION_OFFSET_FRACTION);
  };

  const laterSections = isGraded
    ? [
        <OtherReasons key="others" question={question} permutation={permutation} chosenIndex={chosenIndex} />,
        ...listStudyAids(bankText.getTopicBody(question.topicId).mnemonic, citations),
      ]
    : undefined;

  return (
    <ScrollBody
      ref={scrollRef}
      resetKey={question}
      testID={`problem:${question.id}`}
      laterSections={laterSections}
    >
      {!isCompact && (
        <Row style={styles.topRow}>
          <Row gap={6} wrap fill>
            <FieldBadge entry={question} />
            {context !== 'exam' && (
              <Badge tone="accent" label={COMMON_TEXT.difficulties[question.difficulty]} />
            )}
          </Row>
          {context === 'practice' && <NewTopicLink problem={question} />}
          {children}
        </Row>
      )}
      <Card>
        <RichTextView text={stem} variant="stem" width={cardWidth} />
        {figureId && <InlineFigure figureId={figureId} />}
      </Card>
      <ChoiceList
        choices={choices}
        permutation={permutation}
        chosenIndex={chosenIndex}
        revealedKey={isGraded ? question.keys[0] : undefined}
        onRespond={onRespond}
      />
      {context === 'exam' && typeof chosenIndex === 'number' && (
        <Button label={QUIZ_TEXT.clearAnswer} variant="plain" compact onPress={() => onRespond?.([null])} />
      )}
      {isGraded && (
        <Column testID="explanation" gap={12} onLayout={scrollToExplanation}>
          <Explanation
            question={question}
            permutation={permutation}
            chosenIndex={chosenIndex}
            offersUnsure={context === 'practice'}
          />
        </Column>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ topRow: { minHeight: 36, marginTop: 2, marginBottom: -10 } });
