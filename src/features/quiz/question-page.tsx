import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldBadge } from '@/components/content/field-badge';
import { InlineFigure } from '@/components/content/figure-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { getBankText } from '@/content/bank-loader';
import type { Question } from '@/rules/content';
import { STORED_CHOICE_ORDER } from '@/rules/session';
import { ChoiceCard, type ChoiceState } from './choice-card';
import { Explanation } from './explanation';
import { Prerendered } from './prerendered';

/** After an answer, the explanation starts this far down the window, below the last choices. */
const EXPLANATION_OFFSET_FRACTION = 0.35;

interface QuestionPageProps {
  question: Question;
  mode: 'practice' | 'mock' | 'review';
  choiceOrder?: number[];
  /** The stored index; null for わからない, and undefined before an answer. */
  chosenIndex: number | null | undefined;
  onChoose?: (questionId: string, chosenIndex: number | null) => void;
  /** Controls beside the badges. */
  children?: ReactNode;
}

export const QuestionPage = memo(function QuestionPage({
  question,
  mode,
  choiceOrder = STORED_CHOICE_ORDER,
  chosenIndex,
  onChoose,
  children,
}: QuestionPageProps) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isScrollPending = useRef(false);
  const { stem, figureId, choices } = getBankText().getQuestionBody(question);
  const isRevealed = mode !== 'mock' && chosenIndex !== undefined;

  const getChoiceState = (index: number): ChoiceState => {
    if (isRevealed && index === question.correctIndex) return 'right';
    if (index !== chosenIndex) return 'idle';
    return isRevealed ? 'wrong' : 'selected';
  };

  const selectChoice = (index: number | null) => {
    isScrollPending.current = true;
    onChoose?.(question.id, index);
  };

  const scrollToExplanation = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!isScrollPending.current || layout.height === 0) return;
    isScrollPending.current = false;
    scrollRef.current?.scrollTo({ y: layout.y - windowHeight * EXPLANATION_OFFSET_FRACTION });
  };

  return (
    <ScrollBody ref={scrollRef} testID={`question:${question.id}`}>
      <Row style={styles.badges}>
        <Row gap={6} wrap fill>
          <FieldBadge entry={question} />
          {mode !== 'mock' && <Badge tone="accent" label={COMMON_TEXT.difficulties[question.difficulty]} />}
        </Row>
        {children}
      </Row>
      <Card>
        <RichTextView text={stem} variant="stem" />
        {figureId && <InlineFigure figureId={figureId} />}
      </Card>
      <Column gap={10}>
        {choiceOrder.map((index, displayIndex) => (
          <ChoiceCard
            key={index}
            index={index}
            position={displayIndex + 1}
            text={choices[index]}
            state={getChoiceState(index)}
            isLocked={isRevealed}
            onSelect={selectChoice}
          />
        ))}
        {!isRevealed && (
          <Button
            label={mode === 'mock' ? QUIZ_TEXT.clearAnswer : QUIZ_TEXT.unknown}
            variant="plain"
            compact
            onPress={() => selectChoice(null)}
          />
        )}
      </Column>
      {mode !== 'mock' && (
        <Prerendered
          isVisible={isRevealed}
          style={!isRevealed && styles.collapsed}
          onLayout={scrollToExplanation}
        >
          <Column testID="explanation" gap={16}>
            <Explanation question={question} choiceOrder={choiceOrder} chosenIndex={chosenIndex} />
          </Column>
        </Prerendered>
      )}
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
  badges: { marginTop: 8, marginBottom: -4 },
});
