import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { GradientCard } from '@/components/ui/gradient-card';
import { Icon, IconSquare, SUBJECT_ICONS } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { GRADIENTS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { createThemedStyles } from '@/hooks/use-theme';
import type { SubjectId } from '@/rules/subjects';
import { useSubjectSummary } from './use-subject-summary';

export function SubjectCard({ subjectId }: { subjectId: SubjectId }) {
  const styles = useStyles();
  const { allQuestions, usableQuestions, lockedCount, answeredCount, accuracyPercent, lastExemptYear } =
    useSubjectSummary(subjectId);
  return (
    <Touchable style={styles.target} onPress={() => router.navigate(`/subject/${subjectId}`)}>
      <GradientCard gradient={subjectId} style={styles.card}>
        <Row gap={0} spread>
          <Row>
            <IconSquare name={SUBJECT_ICONS[subjectId]} size={36} />
            <AppText variant="heading" color="onAction">
              {COMMON_TEXT.subjects[subjectId]}
            </AppText>
          </Row>
          {lockedCount > 0 && <Icon name="lock-closed" color="onAction" size={16} />}
        </Row>
        <Column gap={4}>
          <AppText variant="label" color="onAction">
            {PRACTICE_TEXT.formatAnswered(answeredCount, allQuestions.length)}
          </AppText>
          <ProgressBar fraction={answeredCount / allQuestions.length} color="onAction" height={6} />
          <AppText variant="caption" color="onAction">
            {PRACTICE_TEXT.formatAccuracy(accuracyPercent)}
          </AppText>
          {lastExemptYear !== null && <Badge label={COMMON_TEXT.formatExemption(lastExemptYear)} />}
        </Column>
        <View style={styles.pill}>
          <AppText variant="label" centered style={{ color: GRADIENTS[subjectId][1] }}>
            {lockedCount > 0
              ? PRACTICE_TEXT.formatTrialCount(usableQuestions.length)
              : PRACTICE_TEXT.practise}
          </AppText>
        </View>
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, hasLargeText }) => ({
  target: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : '40%' },
  card: { flexGrow: 1, gap: 10, padding: 14, borderRadius: RADII.card },
  pill: { marginTop: 'auto', paddingVertical: 7, borderRadius: RADII.pill, backgroundColor: colors.onAction },
}));
