import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import { findAttempt, hasDeferredFeedback, isPartlyDone } from '@/rules/session';
import type { ActiveSession, Responses } from '@/rules/user-data';
import { answerSubmitted, draftChanged, sessionClosed, timerToggled } from '@/store/progress-slice';
import { selectIsForeground } from '@/store/selectors';
import { Calculator } from './calculator';
import { ExamControls } from './exam-controls';
import { ExamFooter } from './exam-footer';
import { PracticeFooter } from './practice-footer';
import { ProblemPage } from './problem-page';
import { QuizHeader } from './quiz-header';

type Panel = 'calculator' | 'palette';

/** On Android, `selectionAsync` would run the vibration motor for 50 ms. */
function playSelectionHaptic(): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync());
}

export function ActiveQuiz({ session, problem }: { session: ActiveSession; problem: Problem }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isExam = hasDeferredFeedback(session);
  const attempt = findAttempt(session, problem.id);

  const closeSession = () => dispatch(sessionClosed());
  const requestExit = useLatestCallback(() =>
    isExam || isPartlyDone(session) ? setIsConfirmingExit(true) : closeSession(),
  );
  const togglePanel = (toggled: Panel) => setPanel(panel === toggled ? null : toggled);
  usePreventRemove(isFocused, requestExit);
  // Auto-lock would stop the timer while the learner works on paper.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!isForeground) return;
    dispatch(timerToggled(true));
    return () => void dispatch(timerToggled(false));
  }, [dispatch, isForeground]);

  const recordResponses = useLatestCallback((responses: Responses) => {
    // A passage is submitted by its own button.
    const createAction = problem.kind === 'passage' ? draftChanged : answerSubmitted;
    dispatch(createAction({ problemId: problem.id, responses }));
    setPanel(null);
    playSelectionHaptic();
  });

  const footer = (
    <>
      <Calculator isOpen={panel === 'calculator'} problemId={problem.id} />
      {isExam ? (
        <ExamFooter
          session={session}
          isPaletteOpen={panel === 'palette'}
          onTogglePalette={() => togglePanel('palette')}
        />
      ) : (
        <PracticeFooter session={session} problem={problem} attempt={attempt} onRespond={recordResponses} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <QuizHeader
        session={session}
        problem={problem}
        isCalculatorOpen={panel === 'calculator'}
        onToggleCalculator={() => togglePanel('calculator')}
        onExit={requestExit}
      />
      <ProblemPage
        problem={problem}
        context={isExam ? 'exam' : 'practice'}
        responses={(attempt ?? session.drafts[problem.id])?.responses}
        isGraded={attempt !== undefined}
        permutation={session.plan.permutations[problem.id] ?? 0}
        isCompact={panel !== null}
        onRespond={recordResponses}
      >
        {isExam && <ExamControls problemId={problem.id} />}
      </ProblemPage>
      {isConfirmingExit && (
        <Dialog
          icon="exit"
          tone={isExam ? 'wrong' : 'accent'}
          {...QUIZ_TEXT.exitDialogs[isExam ? 'exam' : 'practice']}
          onConfirm={closeSession}
          onCancel={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
}
