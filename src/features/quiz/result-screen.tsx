import { chunk, partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import { EntryRow } from '@/components/content/entry-row';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { goBack } from '@/components/ui/navigation';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { getTopicTitle } from '@/content/catalog';
import { useProblemRows } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { isUsable } from '@/rules/products';
import { countResponses, getPolicy, hasDeferredFeedback } from '@/rules/session';
import type { Session } from '@/rules/user-data';
import { selectUnlockedScopes } from '@/store/selectors';
import { MasteryOffer } from './mastery-offer';
import { FieldScores, ResultHero } from './result-summary';
import { TodayProgress } from './today-progress';
import { useRecordedSession, type Answer } from './use-recorded-session';

const TEXT = QUIZ_TEXT.result;
const ROWS_PER_SECTION = 2;

function AnswerRows({ session, title, answers }: { session: Session; title?: string; answers: Answer[] }) {
  const getProblemRow = useProblemRows('subject');
  const renderAnswer = ({ problem, number, correct, responses, flagged, score, elapsedMs }: Answer) => {
    const missedState = countResponses(responses) === 0 ? 'unanswered' : 'wrong';
    return (
      <EntryRow
        key={number}
        {...getProblemRow(problem)}
        caption={COMMON_TEXT.joinFacts(COMMON_TEXT.formatProblemNumber(number), getTopicTitle(problem))}
        excerpt={
          getPolicy(session).followsExamRules &&
          TEXT.formatProblemResult(score.earned, score.total, COMMON_TEXT.formatElapsed(elapsedMs))
        }
        state={correct ? 'correct' : missedState}
        isFlagged={flagged}
        onPress={() =>
          router.navigate({ pathname: '/review', params: { sessionId: session.id, problemId: problem.id } })
        }
      />
    );
  };
  return (
    <Column gap={8} style={{ marginBottom: -8 }}>
      {title && <SectionTitle>{title}</SectionTitle>}
      {answers.map(renderAnswer)}
    </Column>
  );
}

/** A paper lists its problems in order. Other sessions list the missed ones first. */
function listAnswerSections(session: Session, answers: Answer[]) {
  const [correctAnswers, missedAnswers] = partition(answers, ({ correct }) => correct);
  const groups = getPolicy(session).followsExamRules
    ? { [TEXT.byProblem]: answers }
    : { [TEXT.missedProblems]: missedAnswers, [TEXT.correctProblems]: correctAnswers };
  return Object.entries(groups).flatMap(([title, group]) =>
    chunk(group, ROWS_PER_SECTION).map((rows, index) => (
      <AnswerRows
        key={rows[0].number}
        session={session}
        title={index === 0 ? title : undefined}
        answers={rows}
      />
    )),
  );
}

export function ResultScreen() {
  const { session, answers } = useRecordedSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const startSession = useStartSession();
  if (!session) return <NotFoundScreen />;

  const isExam = hasDeferredFeedback(session);
  const retryProblems = answers
    .filter(({ score, problem }) => score.earned < score.total && isUsable(problem, scopes))
    .map(({ problem }) => problem);
  const leaveResult = () =>
    isExam
      ? router.dismissTo({
          pathname: '/mock',
          params: { subjectId: answers[0]?.problem.subjectId, format: session.mode },
        })
      : goBack();

  const footer = (
    <Row>
      <Button
        label={COMMON_TEXT.done}
        variant="tinted"
        fill={retryProblems.length === 0}
        onPress={leaveResult}
      />
      {retryProblems.length > 0 && (
        <Button
          label={TEXT.retryWrong}
          fill
          onPress={() => startSession({ mode: 'retry', source: session.source, problems: retryProblems })}
        />
      )}
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={TEXT.title} />
      <ScrollBody laterSections={listAnswerSections(session, answers)}>
        <ResultHero session={session} answers={answers} />
        <TodayProgress session={session} />
        <MasteryOffer answers={answers} />
        {isExam && <FieldScores answers={answers} />}
      </ScrollBody>
    </Screen>
  );
}
