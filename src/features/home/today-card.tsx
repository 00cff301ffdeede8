import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { useTodayPart } from '@/hooks/use-today-part';
import { selectGoalProgress } from '@/store/selectors';
import { selectStreak } from '@/store/study-selectors';
import { Countdown } from './countdown';

function QuestionsButton() {
  const { isDone, isEmpty, reviewCount, newCount, duration, startPart } = useTodayPart('question');
  if (isEmpty) {
    return (
      <Button
        variant="onGradient"
        icon="book"
        label={HOME_TEXT.readKnowledge}
        detail={HOME_TEXT.allDone}
        onPress={() => router.navigate('/knowledge')}
      />
    );
  }
  return (
    <Button
      variant="onGradient"
      icon="play"
      label={isDone ? HOME_TEXT.startExtra : HOME_TEXT.startToday}
      detail={HOME_TEXT.formatPlan(reviewCount, newCount, duration)}
      onPress={startPart}
    />
  );
}

function PartButton({ kind }: { kind: 'term' | 'passage' }) {
  const { isDone, isEmpty, size, duration, startPart } = useTodayPart(kind);
  const openDetail = isDone ? HOME_TEXT.partExtra : `${size}・${duration}`;
  const emptyDetail = isDone ? HOME_TEXT.partDone : HOME_TEXT.partEmpty;
  return (
    <Button
      variant="gradientInset"
      icon={isDone || isEmpty ? 'checkmark-circle' : 'play'}
      label={COMMON_TEXT.problemKinds[kind]}
      detail={isEmpty ? emptyDetail : openDetail}
      fill
      onPress={isEmpty ? () => router.navigate('/practice') : startPart}
    />
  );
}

export function TodayCard() {
  const [{ paperless }, updateSettings] = useSettings();
  const { answeredCount, dailyGoal, isGoalMet, isMetByPaper, fraction } = useAppSelector(selectGoalProgress);
  const { isAfterBreak } = useAppSelector(selectStreak);
  return (
    <GradientCard style={styles.card}>
      <Countdown />
      {isAfterBreak && (
        <AppText variant="detail" color="onAction">
          {HOME_TEXT.welcomeBack}
        </AppText>
      )}
      <Column gap={6}>
        <Row spread>
          <AppText variant="label" color="onAction">
            {isGoalMet ? HOME_TEXT.goalMet : HOME_TEXT.dailyGoal}
          </AppText>
          <AppText testID="goal-progress" variant="label" color="onAction">
            {isMetByPaper
              ? HOME_TEXT.metByPaper
              : `${answeredCount} / ${COMMON_TEXT.formatQuestionCount(dailyGoal)}`}
          </AppText>
        </Row>
        <ProgressBar fraction={fraction} color="onAction" />
      </Column>
      <Column gap={8}>
        <QuestionsButton />
        <Row wrap style={styles.parts}>
          <PartButton kind="term" />
          <PartButton kind="passage" />
        </Row>
        <Touchable
          role="switch"
          aria-checked={paperless}
          onPress={() => updateSettings({ paperless: !paperless })}
        >
          <Row spread>
            <AppText variant="label" color="onAction">
              {COMMON_TEXT.paperless}
            </AppText>
            <SwitchIndicator isOn={paperless} onGradient />
          </Row>
        </Touchable>
      </Column>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, paddingBottom: 8 }, parts: { alignItems: 'stretch' } });
