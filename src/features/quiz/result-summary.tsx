import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { openSubject } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Quantity } from '@/components/ui/quantity';
import { ScoreBar } from '@/components/ui/score-bar';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { catalog, findProblem } from '@/content/catalog';
import { getSessionTitle } from '@/content/titles';
import {
  getPassingScore,
  getShortfall,
  PASSING_PERCENT,
  sumScores,
  toPercent,
  type Score,
} from '@/rules/score';
import { getPolicy, scoreSession } from '@/rules/session';
import type { Session } from '@/rules/user-data';
import type { Answer } from './use-recorded-session';

const TEXT = QUIZ_TEXT.result;

function describeScore(session: Session, score: Score): string {
  const { feedback, followsExamRules } = getPolicy(session);
  if (feedback === 'immediate') {
    if (session.skippedCount > 0)
      return TEXT.formatEndedEarly(score.total, score.total + session.skippedCount);
    return score.earned === score.total ? TEXT.perfect : TEXT.reviewNotice;
  }
  const threshold = followsExamRules
    ? COMMON_TEXT.formatPoints(getPassingScore(score.total))
    : `${PASSING_PERCENT}%`;
  const formatShortfall = followsExamRules ? COMMON_TEXT.formatPoints : COMMON_TEXT.formatQuestionCount;
  return getShortfall(score) > 0
    ? TEXT.formatBelowThreshold(threshold, formatShortfall(getShortfall(score)))
    : TEXT.formatReachedThreshold(threshold);
}

export function ResultHero({ session, answers }: { session: Session; answers: Answer[] }) {
  const { feedback, followsExamRules } = getPolicy(session);
  const score = scoreSession(session, findProblem);
  const problem = answers.at(0)?.problem;
  return (
    <HeroCard
      gradient={feedback === 'deferred' ? problem?.subjectId : 'accent'}
      icon={getShortfall(score) > 0 || session.skippedCount > 0 ? 'clipboard' : 'trophy'}
      title={getSessionTitle(session, problem)}
      subtitle={describeScore(session, score)}
      facts={[
        (followsExamRules ? TEXT.formatPointRate : PRACTICE_TEXT.formatAccuracy)(toPercent(score)),
        COMMON_TEXT.formatElapsed(session.elapsedMs),
      ]}
    >
      <Column gap={8}>
        <Quantity
          testID="score"
          value={score.earned}
          unit={(followsExamRules ? TEXT.formatTotalPoints : TEXT.formatTotal)(score.total)}
          color="onAction"
        />
        <ProgressBar
          fraction={score.earned / score.total}
          threshold={feedback === 'deferred' ? PASSING_PERCENT / 100 : undefined}
          color="onAction"
        />
      </Column>
    </HeroCard>
  );
}

export function FieldScores({ answers }: { answers: Answer[] }) {
  return (
    <Card title={TEXT.byField} icon="bar-chart" style={{ gap: 4 }}>
      {catalog.fields.map(({ id, name, subjectId }) => {
        const score = sumScores(
          answers.filter(({ problem }) => problem.fieldId === id).map((answer) => answer.score),
        );
        return (
          score.total > 0 && (
            <ScoreBar
              key={id}
              label={name}
              score={score}
              color={subjectId}
              onPress={() => openSubject(subjectId, id)}
            />
          )
        );
      })}
    </Card>
  );
}
