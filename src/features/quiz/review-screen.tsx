import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppSelector } from '@/hooks/use-store';
import { getScope, isUsable } from '@/rules/products';
import { countResponses } from '@/rules/session';
import { selectUnlockedScopes } from '@/store/selectors';
import { BookmarkButton } from './bookmark-button';
import { ProblemPage } from './problem-page';
import { StemButton } from './stem-button';
import { useRecordedSession } from './use-recorded-session';

/** Steps through the explanations of a finished session. */
export function ReviewScreen() {
  const { problemId } = useLocalSearchParams<{ problemId: string }>();
  const { answers } = useRecordedSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const [index, setIndex] = useState(answers.findIndex((answer) => answer.problemId === problemId));
  if (!answers[index]) return <NotFoundScreen />;

  const { problem, number, responses, permutation, correct } = answers[index];
  if (!isUsable(problem, scopes)) return <LockedScreen scope={getScope(problem)} />;

  const missedLabel = countResponses(responses) === 0 ? COMMON_TEXT.studyStates.unanswered : QUIZ_TEXT.wrong;
  const footer = (
    <Row>
      <Button
        label={QUIZ_TEXT.previous}
        variant="tinted"
        repeatable
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      {problem.kind === 'question' && <StemButton question={problem} />}
      <Button
        label={QUIZ_TEXT.next}
        repeatable
        fill
        disabled={index === answers.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader
        title={`${COMMON_TEXT.formatProblemNumber(number)}  ${correct ? QUIZ_TEXT.right : missedLabel}`}
        trailing={problem.kind !== 'term' && <BookmarkButton problemId={problem.id} />}
      />
      <ProblemPage
        problem={problem}
        context="review"
        responses={responses}
        isGraded
        permutation={permutation}
      />
    </Screen>
  );
}
