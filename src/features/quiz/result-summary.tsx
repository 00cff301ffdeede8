import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Quantity } from '@/components/ui/quantity';
import { getSessionTitle } from '@/components/content/session-title';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { catalog } from '@/content/catalog';
import { countShortOfPassMark, PASS_MARK_PERCENT, scoreAttempts, toPercent, type Score } from '@/rules/score';
import type { Session } from '@/rules/user-data';
import type { Answer } from './use-recorded-session';

const TEXT = QUIZ_TEXT.result;

function describeScore(score: Score, isMock: boolean): string {
  if (!isMock) return score.correctCount === score.totalCount ? TEXT.perfect : TEXT.reviewNotice;
  const shortfall = countShortOfPassMark(score);
  return shortfall > 0
    ? TEXT.formatBelowMark(PASS_MARK_PERCENT, shortfall)
    : TEXT.formatReachedMark(PASS_MARK_PERCENT);
}

function FieldScores({ answers }: { answers: Answer[] }) {
  return (
    <Card title={TEXT.byField} icon="bar-chart">
      {catalog.fields.map(({ id, name, subjectId }) => {
        const { correctCount, totalCount } = scoreAttempts(
          answers.filter(({ question }) => question.fieldId === id),
        );
        return totalCount === 0 ? null : (
          <Column key={id} gap={4}>
            <Row spread>
              <Column fill>
                <AppText variant="detail">{name}</AppText>
              </Column>
              <AppText variant="label">{`${correctCount} / ${totalCount}`}</AppText>
            </Row>
            <ProgressBar fraction={correctCount / totalCount} color={subjectId} height={6} />
          </Column>
        );
      })}
    </Card>
  );
}

export function ResultSummary({ session, answers }: { session: Session; answers: Answer[] }) {
  const score = scoreAttempts(session.attempts);
  const isMock = session.mode === 'mock';
  return (
    <Column gap={16}>
      <HeroCard
        gradient={isMock ? answers[0]?.question.subjectId : 'accent'}
        icon={countShortOfPassMark(score) > 0 ? 'clipboard' : 'trophy'}
        title={getSessionTitle(session)}
        subtitle={describeScore(score, isMock)}
        facts={[PRACTICE_TEXT.formatAccuracy(toPercent(score)), COMMON_TEXT.formatElapsed(session.elapsedMs)]}
      >
        <Column gap={8}>
          <Quantity
            testID="score"
            value={score.correctCount}
            unit={TEXT.formatTotal(score.totalCount)}
            color="onAction"
          />
          <ProgressBar fraction={score.correctCount / score.totalCount} color="onAction" />
        </Column>
      </HeroCard>
      {isMock && <FieldScores answers={answers} />}
    </Column>
  );
}
