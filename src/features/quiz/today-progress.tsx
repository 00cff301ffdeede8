import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { findProblem } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { useTodayPart } from '@/hooks/use-today-part';
import type { ProblemKind } from '@/rules/content';
import type { Session } from '@/rules/user-data';
import { selectGoalProgress, selectSessions, selectToday } from '@/store/selectors';
import { selectNextPartKind, selectStreak } from '@/store/study-selectors';

const TEXT = QUIZ_TEXT.result;

function NextPartButton({ kind }: { kind: ProblemKind }) {
  const { size, duration, startPart } = useTodayPart(kind);
  const replaceWithPart = () => {
    goBack();
    startPart();
  };
  return (
    <Button
      label={TEXT.formatNextPart(COMMON_TEXT.problemKinds[kind], size, duration)}
      icon="play"
      variant="tinted"
      compact
      onPress={replaceWithPart}
    />
  );
}

/** Shows what the latest session added to today's goal and streak, and offers the next part of today's study. */
export function TodayProgress({ session }: { session: Session }) {
  const today = useAppSelector(selectToday);
  const isLatest = useAppSelector(selectSessions).at(-1) === session;
  const { answeredCount, dailyGoal, isGoalMet, isMetByPaper, fraction } = useAppSelector(selectGoalProgress);
  const streak = useAppSelector(selectStreak);
  const nextKind = useAppSelector(selectNextPartKind);
  const todayAttempts = session.attempts.filter(({ day }) => day === today);
  if (!isLatest || todayAttempts.length === 0) return null;

  const addedCount = todayAttempts.filter(
    ({ problemId }) => findProblem(problemId)?.kind === 'question',
  ).length;
  const progressText = isMetByPaper
    ? HOME_TEXT.metByPaper
    : TEXT.formatGoal(answeredCount, dailyGoal, addedCount);
  return (
    <Card testID="today-progress" style={{ gap: 8 }}>
      <Row wrap spread>
        <AppText variant="label">{`${isGoalMet ? HOME_TEXT.goalMet : HOME_TEXT.dailyGoal}  ${progressText}`}</AppText>
        <Badge icon="flame" tone="power" label={`${streak.current}${HOME_TEXT.streakUnit}`} />
      </Row>
      <ProgressBar fraction={fraction} color={isGoalMet ? 'right' : 'accent'} />
      {nextKind && <NextPartButton kind={nextKind} />}
    </Card>
  );
}
