import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { BarChart } from '@/components/ui/bar-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { openResult } from '@/components/ui/navigation';
import { COMMON_TEXT } from '@/constants/strings/common';
import { MOCK_TEXT } from '@/constants/strings/mock';
import { findProblem, listProblems } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { PASSING_PERCENT, toPercent } from '@/rules/score';
import { scoreSession } from '@/rules/session';
import type { SubjectId } from '@/rules/subjects';
import { selectSessions } from '@/store/selectors';

const TEXT = MOCK_TEXT.mock;
const RECENT_COUNT = 6;

export function MockHistory({ subjectId }: { subjectId: SubjectId }) {
  const sessions = useAppSelector(selectSessions);
  const [showsAll, setShowsAll] = useState(false);
  const results = sessions
    .filter(
      ({ mode, attempts }) =>
        mode === 'mock' &&
        listProblems(attempts.map(({ problemId }) => problemId))[0]?.subjectId === subjectId,
    )
    .map((session) => ({
      ...session,
      date: toDate(session.attempts[0].day),
      percent: toPercent(scoreSession(session, findProblem)),
    }));
  const recentResults = results.slice(-RECENT_COUNT);
  const listedResults = [...(showsAll ? results : recentResults)].reverse();

  return (
    <Card title={TEXT.history} icon="trending-up">
      {results.length === 0 ? (
        <AppText variant="detail" color="inkSoft">
          {TEXT.noHistory}
        </AppText>
      ) : (
        <>
          <BarChart
            bars={recentResults.map(({ date, percent }) => ({
              label: lightFormat(date, 'M/d'),
              value: percent,
            }))}
            maximum={100}
            threshold={PASSING_PERCENT}
            color={subjectId}
            formatSpokenValue={(percent) => `${percent}%`}
          />
          <AppText variant="caption" color="inkMuted" centered>
            {TEXT.formatTrendLegend(PASSING_PERCENT)}
          </AppText>
        </>
      )}
      {listedResults.map(({ id, date, percent, elapsedMs }) => (
        <MenuRow
          key={id}
          icon="clipboard"
          tone={subjectId}
          title={COMMON_TEXT.formatDate(date)}
          value={`${percent}%`}
          hint={COMMON_TEXT.formatElapsed(elapsedMs)}
          onPress={() => openResult(id)}
        />
      ))}
      {listedResults.length < results.length && (
        <Button
          label={TEXT.formatShowAll(results.length)}
          variant="plain"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
