import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { EntryRow } from '@/components/content/entry-row';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { goBack } from '@/components/ui/navigation';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useQuestionRows } from '@/hooks/use-entry-rows';
import { useHasSettled } from '@/hooks/use-has-settled';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { isUsable } from '@/rules/products';
import { selectUnlockedScopes } from '@/store/selectors';
import { ResultSummary } from './result-summary';
import { useRecordedSession, type Answer } from './use-recorded-session';

const TEXT = QUIZ_TEXT.result;

function createSection(title: string, answers: Answer[]): (string | Answer)[] {
  return answers.length > 0 ? [title, ...answers] : [];
}

export function ResultScreen() {
  const { session, answers } = useRecordedSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const startSession = useStartSession();
  const getQuestionRow = useQuestionRows('subject');
  // The score shows first, and the rows below it follow.
  const hasSettled = useHasSettled();
  if (!session) return <NotFoundScreen />;

  const wrongAnswers = answers.filter(({ correct }) => !correct);
  const rows = [
    ...createSection(TEXT.wrongQuestions, wrongAnswers),
    ...createSection(
      TEXT.correctQuestions,
      answers.filter(({ correct }) => correct),
    ),
  ];
  const retryQuestions = wrongAnswers
    .map(({ question }) => question)
    .filter((question) => isUsable(question, scopes));

  const renderAnswer = ({ question, correct }: Answer) => (
    <EntryRow
      {...getQuestionRow(question)}
      state={correct ? 'correct' : 'wrong'}
      onPress={() =>
        router.navigate({ pathname: '/review', params: { sessionId: session.id, questionId: question.id } })
      }
    />
  );

  const footer = (
    <Row>
      <Button label={COMMON_TEXT.done} variant="tinted" fill={retryQuestions.length === 0} onPress={goBack} />
      {retryQuestions.length > 0 && (
        <Button
          label={TEXT.retryWrong}
          fill
          onPress={() => startSession({ mode: 'retry', source: session.source, questions: retryQuestions })}
        />
      )}
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={TEXT.title} />
      <VirtualList
        data={hasSettled ? rows : []}
        getItemType={(row) => typeof row}
        ListHeaderComponent={<ResultSummary session={session} answers={answers} />}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : renderAnswer(item)
        }
      />
    </Screen>
  );
}
