import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { HeaderBar, Screen } from '@/components/ui/screen';
import { getSessionTitle } from '@/components/content/session-title';
import { Column } from '@/components/ui/stack';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { countAnswered } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { sessionClosed, timerToggled } from '@/store/progress-slice';
import { selectIsForeground } from '@/store/selectors';
import { Chip } from '@/components/ui/chip';
import { BookmarkButton } from './bookmark-button';
import { Calculator } from './calculator';
import { MockFooter } from './mock-footer';
import { PracticeFooter } from './practice-footer';
import { QuestionPager } from './question-pager';
import { Timer } from './timer';

export function ActiveQuiz({ session }: { session: ActiveSession }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isTimerRunning = useAppSelector(selectIsForeground);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const { questionIds, currentIndex } = session;
  const isMock = session.mode === 'mock';

  const closeSession = () => dispatch(sessionClosed({ now: Date.now() }));
  const requestExit = () => (isMock ? setIsConfirmingExit(true) : closeSession());
  usePreventRemove(isFocused, requestExit);

  useEffect(() => {
    if (!isTimerRunning) return;
    dispatch(timerToggled({ isRunning: true, now: Date.now() }));
    return () => void dispatch(timerToggled({ isRunning: false, now: Date.now() }));
  }, [dispatch, isTimerRunning]);

  const footer = (
    <>
      <Calculator isOpen={isCalculatorOpen} />
      {isMock ? <MockFooter session={session} /> : <PracticeFooter session={session} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <HeaderBar>
        <Chip label={QUIZ_TEXT.end} onPress={requestExit} />
        <Column fill>
          <AppText variant="caption" color="inkMuted" centered>
            {getSessionTitle(session)}
          </AppText>
          <AppText testID="position" role="heading" variant="label" centered>
            {QUIZ_TEXT.formatPosition(currentIndex + 1, questionIds.length)}
          </AppText>
        </Column>
        {isMock ? (
          <Timer elapsedMs={session.elapsedMs} />
        ) : (
          <BookmarkButton questionId={questionIds[currentIndex]} />
        )}
        <IconButton
          icon="calculator-outline"
          label={QUIZ_TEXT.calculator.title}
          checked={isCalculatorOpen}
          onPress={() => setIsCalculatorOpen(!isCalculatorOpen)}
        />
      </HeaderBar>
      <ProgressBar fraction={countAnswered(session) / questionIds.length} height={3} />
      <QuestionPager session={session} onAnswer={() => setIsCalculatorOpen(false)} />
      {isConfirmingExit && (
        <Dialog
          icon="exit"
          tone="wrong"
          title={QUIZ_TEXT.leaveMock.title}
          message={QUIZ_TEXT.leaveMock.message}
          confirmLabel={QUIZ_TEXT.leaveMock.confirm}
          cancelLabel={QUIZ_TEXT.leaveMock.cancel}
          onConfirm={closeSession}
          onCancel={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
}
