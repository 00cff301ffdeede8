import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppSelector } from '@/hooks/use-store';
import { getScope, isUsable } from '@/rules/products';
import { selectUnlockedScopes } from '@/store/selectors';
import { BookmarkButton } from './bookmark-button';
import { QuestionPage } from './question-page';
import { useRecordedSession } from './use-recorded-session';

/** Steps through the explanations of a finished session. */
export function ReviewScreen() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const { answers } = useRecordedSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const [index, setIndex] = useState(answers.findIndex((answer) => answer.questionId === questionId));
  if (!answers[index]) return <NotFoundScreen />;

  const { question, chosenIndex, correct } = answers[index];
  if (!isUsable(question, scopes)) return <LockedScreen scope={getScope(question)} />;

  const footer = (
    <Row>
      <Button
        label={QUIZ_TEXT.previous}
        variant="tinted"
        fill
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        label={QUIZ_TEXT.next}
        fill
        disabled={index === answers.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader
        title={`${QUIZ_TEXT.formatQuestionNumber(index + 1)}  ${correct ? QUIZ_TEXT.right : QUIZ_TEXT.wrong}`}
        trailing={<BookmarkButton questionId={question.id} />}
      />
      <QuestionPage key={question.id} question={question} mode="review" chosenIndex={chosenIndex} />
    </Screen>
  );
}
