import useLatestCallback from 'use-latest-callback';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch } from '@/hooks/use-store';
import { getChoiceOrder } from '@/rules/choice-order';
import type { Problem } from '@/rules/content';
import { gradeResponses } from '@/rules/score';
import { countResponses, getDraft } from '@/rules/session';
import type { ActiveSession, Attempt, Responses } from '@/rules/user-data';
import { answerSubmitted, problemOpened, sessionClosed } from '@/store/progress-slice';
import { LatestTerm } from './latest-term';
import { StemButton } from './stem-button';

function Verdict({ problem, attempt }: { problem: Problem; attempt: Attempt }) {
  const outcome = attempt.correct ? 'right' : 'wrong';
  const { earned, total } = gradeResponses(problem, attempt.responses);
  const keyPosition = getChoiceOrder(attempt.permutation).indexOf(problem.keys[0]) + 1;
  useAnnouncement(QUIZ_TEXT[outcome]);
  return (
    <Column fill>
      <AppText testID="verdict" color={outcome} bold>
        {QUIZ_TEXT[outcome]}
      </AppText>
      {(total > 1 || !attempt.correct) && (
        <AppText variant="caption" color="inkSoft">
          {total > 1
            ? QUIZ_TEXT.passage.formatScore(earned, total)
            : QUIZ_TEXT.formatCorrectChoice(keyPosition)}
        </AppText>
      )}
    </Column>
  );
}

interface PracticeFooterProps {
  session: ActiveSession;
  problem: Problem;
  attempt: Attempt | undefined;
  onRespond: (responses: Responses) => void;
}

/** わからない stays on the left, so that it never takes the place of 次へ. */
export function PracticeFooter({ session, problem, attempt, onRespond }: PracticeFooterProps) {
  const dispatch = useAppDispatch();
  const isLast = session.currentIndex === session.plan.problemIds.length - 1;
  const openNext = useLatestCallback(() =>
    dispatch(isLast ? sessionClosed() : problemOpened(session.currentIndex + 1)),
  );

  if (problem.kind === 'passage' && !attempt) {
    const { responses } = getDraft(session, problem);
    const filledCount = countResponses(responses);
    return (
      <Row>
        <Column fill>
          <AppText variant="label" color="inkSoft">
            {QUIZ_TEXT.palette.formatFilledBlanks(filledCount, responses.length)}
          </AppText>
        </Column>
        <Button
          label={QUIZ_TEXT.passage.submit}
          variant={filledCount === responses.length ? 'primary' : 'tinted'}
          minWidth="48%"
          onPress={() => dispatch(answerSubmitted({ problemId: problem.id, responses }))}
        />
      </Row>
    );
  }
  return (
    <>
      {problem.kind === 'term' && <LatestTerm attempt={session.attempts.at(-1)} />}
      <Row>
        {attempt ? (
          <Verdict problem={problem} attempt={attempt} />
        ) : (
          <Button label={QUIZ_TEXT.unknown} variant="tinted" fill onPress={() => onRespond([null])} />
        )}
        {attempt && problem.kind === 'question' && <StemButton question={problem} />}
        <Button
          label={isLast ? QUIZ_TEXT.showResult : QUIZ_TEXT.next}
          minWidth="36%"
          disabled={!attempt}
          onPress={openNext}
        />
      </Row>
    </>
  );
}
