import { lightFormat } from 'date-fns/lightFormat';
import { router } from 'expo-router';
import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { BarChart } from '@/components/ui/bar-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { listQuestions } from '@/content/catalog';
import { useScreenSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { PASS_MARK_PERCENT, scoreAttempts, toPercent } from '@/rules/score';
import type { SubjectId } from '@/rules/subjects';
import { selectSessions } from '@/store/selectors';

const TEXT = PRACTICE_TEXT.mock;
const RECENT_COUNT = 6;

export function MockHistory({ subjectId }: { subjectId: SubjectId }) {
  const sessions = useScreenSelector(selectSessions);
  const [showsAll, setShowsAll] = useState(false);
  const results = sessions
    .filter(
      ({ mode, attempts }) =>
        mode === 'mock' &&
        listQuestions(attempts.map(({ questionId }) => questionId))[0]?.subjectId === subjectId,
    )
    .map(({ id, attempts, elapsedMs }) => ({
      id,
      elapsedMs,
      date: toDate(attempts[0].day),
      percent: toPercent(scoreAttempts(attempts)),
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
            threshold={PASS_MARK_PERCENT}
            color={subjectId}
            formatSpokenValue={(percent) => `${percent}%`}
          />
          <AppText variant="caption" color="inkMuted" centered>
            {TEXT.formatTrendLegend(PASS_MARK_PERCENT)}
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
          onPress={() => router.navigate({ pathname: '/result', params: { sessionId: id } })}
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
