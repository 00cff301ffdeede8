import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { catalog, listSubjectQuestions } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { Field, KnowledgeItem, Question } from '@/rules/content';
import { scoreLatestAnswers } from '@/rules/readiness';
import { isRelearning } from '@/rules/review';
import { getShortfall, type Score } from '@/rules/score';
import { selectReviewStates } from '@/store/selectors';

const TEXT = PRACTICE_TEXT.map;

function getResultTone(score: Score, needsReview: boolean): Tone {
  if (score.total === 0) return 'neutral';
  if (score.earned === score.total && !needsReview) return 'right';
  return getShortfall(score) > 0 ? 'wrong' : 'caution';
}

function TopicRow({
  item,
  questions,
  isLocked,
}: {
  item: KnowledgeItem;
  questions: Question[];
  isLocked: boolean;
}) {
  const { colors } = useTheme();
  const states = useAppSelector(selectReviewStates);
  const score = scoreLatestAnswers(questions, states);
  const needsReview = questions.some(({ id }) => isRelearning(states.get(id)));
  const tone = getResultTone(score, needsReview);
  const freeCount = questions.filter(({ trialFree }) => trialFree).length;
  const result = TEXT.formatTopicResult(
    score.earned,
    score.total - score.earned,
    questions.length - score.total,
  );
  return (
    <Touchable
      testID="topic-row"
      style={[styles.topic, { backgroundColor: colors[`${tone}Tint`] }]}
      onPress={() => router.navigate(`/topic/${item.id}`)}
    >
      <Column fill>
        <AppText variant="label">{item.title}</AppText>
        <AppText variant="caption" color={tone}>
          {[
            result,
            needsReview && TEXT.needsReview,
            isLocked && freeCount > 0 && PRACTICE_TEXT.formatTrialCount(freeCount),
          ]
            .filter(Boolean)
            .join('・')}
        </AppText>
      </Column>
      {item.frequent && <Badge tone="accent" label={COMMON_TEXT.frequent} />}
      <Icon
        name={isLocked && freeCount === 0 ? 'lock-closed' : 'chevron-forward'}
        color="inkMuted"
        size={16}
      />
    </Touchable>
  );
}

interface FieldSectionProps {
  field: Field;
  isLocked: boolean;
  isInitiallyOpen: boolean;
  onPractise: () => void;
}

/** A field's progress, which opens into its topics. */
export function FieldSection({ field, isLocked, isInitiallyOpen, onPractise }: FieldSectionProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const states = useAppSelector(selectReviewStates);
  const questions = listSubjectQuestions(field.subjectId).filter(({ fieldId }) => fieldId === field.id);
  const answeredCount = questions.filter(({ id }) => states.has(id)).length;
  const freeCount = questions.filter(({ trialFree }) => trialFree).length;
  return (
    <>
      <Touchable
        testID="field-row"
        aria-expanded={isOpen}
        style={styles.field}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row>
          <AppText bold style={styles.fieldName}>
            {field.name}
          </AppText>
          {isLocked && <Icon name="lock-closed" color="inkMuted" size={14} />}
          <AppText variant="caption" color="inkMuted" style={styles.count}>
            {PRACTICE_TEXT.formatAnswered(answeredCount, questions.length)}
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="inkMuted" size={18} />
        </Row>
        <ProgressBar fraction={answeredCount / questions.length} color={field.subjectId} height={6} />
        {isLocked && (
          <AppText variant="caption" color="inkMuted">
            {PRACTICE_TEXT.formatAvailability(freeCount, questions.length - freeCount)}
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <Column gap={6} style={styles.topics}>
          {catalog.knowledge
            .filter(({ fieldId }) => fieldId === field.id)
            .map((item) => (
              <TopicRow
                key={item.id}
                item={item}
                questions={questions.filter(({ topicId }) => topicId === item.id)}
                isLocked={isLocked}
              />
            ))}
          <Button label={TEXT.practiseField} icon="create" variant="tinted" compact onPress={onPractise} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 12 },
  fieldName: { flexGrow: 1 },
  count: { flexShrink: 0 },
  topics: { paddingBottom: 12 },
  topic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.icon,
  },
});
