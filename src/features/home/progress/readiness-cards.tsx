import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { openPapers, openResult } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScoreBar } from '@/components/ui/score-bar';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { getPaperTitle } from '@/content/titles';
import { useAppSelector } from '@/hooks/use-store';
import { PAPER_POINTS } from '@/rules/papers';
import { READINESS_WINDOW_SIZE, wasPaperUnseen } from '@/rules/readiness';
import { getPassingScore, PASSING_PERCENT, toPercent } from '@/rules/score';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectFirstAttempts } from '@/store/selectors';
import { selectPaperResults, selectReadiness } from '@/store/study-selectors';

export function ReadinessCard() {
  const readiness = useAppSelector(selectReadiness);
  const text = PROGRESS_TEXT.readiness;
  return (
    <Card title={text.title} icon="eye">
      {SUBJECT_IDS.map((subjectId) => {
        const { recent, earlier } = readiness[subjectId];
        return (
          <Column key={subjectId} testID={`readiness:${subjectId}`} gap={4}>
            <Row>
              <AppText variant="label" color={subjectId}>
                {COMMON_TEXT.subjects[subjectId]}
              </AppText>
              <Column fill>
                <AppText variant="caption" color="inkMuted">
                  {text.formatSample(recent.earned, recent.total) +
                    (earlier ? text.formatTrend(toPercent(recent) - toPercent(earlier)) : '')}
                </AppText>
              </Column>
              <AppText variant="heading">
                {COMMON_TEXT.formatPercent(recent.total > 0 ? toPercent(recent) : null)}
              </AppText>
            </Row>
            <ProgressBar fraction={toPercent(recent) / 100} color={subjectId} height={6} />
          </Column>
        );
      })}
      <AppText variant="caption" color="inkMuted">
        {text.formatMethod(READINESS_WINDOW_SIZE)}
      </AppText>
    </Card>
  );
}

export function UnseenPapersCard() {
  const firstAttempts = useAppSelector(selectFirstAttempts);
  const results = useAppSelector(selectPaperResults).filter(({ paper, session }) =>
    wasPaperUnseen(paper, session, firstAttempts),
  );
  const text = PROGRESS_TEXT.unseenPapers;
  return (
    <Card testID="unseen-papers" title={text.title} icon="document-text" style={{ gap: 4 }}>
      {results.map(({ session, paper, score }) => (
        <ScoreBar
          key={session.id}
          label={getPaperTitle(paper)}
          score={score}
          threshold={PASSING_PERCENT / 100}
          color={paper.subjectId}
          onPress={() => openResult(session.id)}
        />
      ))}
      <AppText variant="caption" color="inkMuted">
        {results.length > 0 ? text.formatLegend(getPassingScore(PAPER_POINTS)) : text.empty}
      </AppText>
      <LinkRow icon="stopwatch-outline" label={text.openPapers} onPress={() => openPapers()} />
    </Card>
  );
}
