import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { listQuestions } from '@/content/catalog';
import { useAppDispatch } from '@/hooks/use-store';
import { findAttempt, STORED_CHOICE_ORDER } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { questionOpened, sessionClosed } from '@/store/progress-slice';

function Verdict({ isCorrect, correctPosition }: { isCorrect: boolean; correctPosition: number }) {
  const outcome = isCorrect ? 'right' : 'wrong';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(QUIZ_TEXT[outcome]);
  }, [outcome]);
  return (
    <>
      <AppText testID="verdict" variant="heading" color={outcome}>
        {QUIZ_TEXT[outcome]}
      </AppText>
      {!isCorrect && (
        <AppText variant="caption" color="inkSoft">
          {QUIZ_TEXT.formatCorrectChoice(correctPosition)}
        </AppText>
      )}
    </>
  );
}

export function PracticeFooter({ session }: { session: ActiveSession }) {
  const dispatch = useAppDispatch();
  const [question, nextQuestion] = listQuestions(
    session.questionIds.slice(session.currentIndex, session.currentIndex + 2),
  );
  const attempt = findAttempt(session, question.id);
  const choiceOrder = session.choiceOrders[question.id] ?? STORED_CHOICE_ORDER;

  return (
    <Row>
      <Column fill>
        {attempt ? (
          <Verdict
            isCorrect={attempt.correct}
            correctPosition={choiceOrder.indexOf(question.correctIndex) + 1}
          />
        ) : (
          <AppText variant="caption" color="inkMuted">
            {QUIZ_TEXT.prompt}
          </AppText>
        )}
      </Column>
      <Column fill>
        {nextQuestion ? (
          <Button
            label={QUIZ_TEXT.next}
            disabled={!attempt}
            onPress={() => dispatch(questionOpened({ questionId: nextQuestion.id, now: Date.now() }))}
          />
        ) : (
          <Button
            label={QUIZ_TEXT.showResult}
            disabled={!attempt}
            onPress={() => dispatch(sessionClosed({ now: Date.now() }))}
          />
        )}
      </Column>
    </Row>
  );
}
