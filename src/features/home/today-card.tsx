import { router } from 'expo-router';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { openQuiz } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/progress-bar';
import { getSessionTitle } from '@/components/content/session-title';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useStartSession } from '@/hooks/use-start-session';
import { useScreenSelector } from '@/hooks/use-store';
import { countAnswered } from '@/rules/session';
import {
  selectActiveSession,
  selectAnsweredTodayCount,
  selectDailyPlan,
  selectIsGoalMet,
  selectSettings,
} from '@/store/selectors';
import { Countdown } from './countdown';

function StudyButton({ isGoalMet }: { isGoalMet: boolean }) {
  const startSession = useStartSession();
  const session = useScreenSelector(selectActiveSession);
  const { reviews, newQuestions } = useScreenSelector(selectDailyPlan);
  const questions = [...reviews, ...newQuestions];

  if (session) {
    const detail = HOME_TEXT.formatResume(
      getSessionTitle(session),
      countAnswered(session),
      session.questionIds.length,
    );
    return (
      <Button variant="onGradient" icon="play" label={HOME_TEXT.resume} detail={detail} onPress={openQuiz} />
    );
  }
  if (questions.length === 0) {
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
      label={isGoalMet ? HOME_TEXT.startExtra : HOME_TEXT.startToday}
      detail={HOME_TEXT.formatPlan(reviews.length, newQuestions.length)}
      onPress={() => startSession({ mode: 'practice', source: 'today', questions })}
    />
  );
}

export function TodayCard() {
  const { dailyGoal } = useScreenSelector(selectSettings);
  const answeredCount = useScreenSelector(selectAnsweredTodayCount);
  const isGoalMet = useScreenSelector(selectIsGoalMet);
  return (
    <GradientCard>
      <Countdown />
      <Column gap={6}>
        <Row spread>
          <AppText variant="label" color="onAction">
            {isGoalMet ? HOME_TEXT.goalMet : HOME_TEXT.dailyGoal}
          </AppText>
          <AppText
            testID="goal-progress"
            variant="label"
            color="onAction"
          >{`${answeredCount} / ${COMMON_TEXT.formatQuestionCount(dailyGoal)}`}</AppText>
        </Row>
        <ProgressBar fraction={answeredCount / dailyGoal} color="onAction" />
      </Column>
      <StudyButton isGoalMet={isGoalMet} />
    </GradientCard>
  );
}
