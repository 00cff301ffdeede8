import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { catalog, findKnowledgeItem } from '@/content/catalog';
import { useSettings } from '@/hooks/use-settings';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import type { Pace } from '@/rules/pace';
import { isUsable } from '@/rules/products';
import { selectReviewStates, selectUnlockedScopes } from '@/store/selectors';
import { selectPlannedProblems } from '@/store/study-selectors';

const TEXT = HOME_TEXT.pace;

function describePace(pace: Pace, lockedCount: number): string {
  switch (pace.status) {
    case 'covered':
      return lockedCount > 0 ? TEXT.formatTrialCovered(lockedCount) : TEXT.covered;
    case 'unreachable':
      return TEXT.formatUnreachable(pace.unseenCount);
    case 'onTrack':
      return TEXT.formatOnTrack(
        pace.unseenCount,
        pace.newPerDay,
        COMMON_TEXT.formatMonthDay(toDate(pace.finishDay)),
      );
    case 'behind':
      return TEXT.formatBehind(
        pace.unseenCount,
        pace.requiredGoal,
        COMMON_TEXT.formatMonthDay(toDate(pace.finishDay)),
      );
  }
}

export function needsAttention(pace: Pace | null): pace is Pace {
  return pace?.status === 'behind' || pace?.status === 'unreachable';
}

export function PaceCard({ pace }: { pace: Pace }) {
  const [{ dailyGoal }, updateSettings] = useSettings();
  const startSession = useStartSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const states = useAppSelector(selectReviewStates);
  const frequentQuestions = useAppSelector((state) => selectPlannedProblems(state, 'question'))
    .filter(({ id, topicId }) => !states.has(id) && findKnowledgeItem(topicId)?.frequent)
    .slice(0, dailyGoal);
  return (
    <Card testID="pace" title={TEXT.title} icon="speedometer">
      <AppText variant="detail">
        {describePace(pace, catalog.questions.filter((question) => !isUsable(question, scopes)).length)}
      </AppText>
      {pace.status === 'behind' && (
        <Button
          label={TEXT.formatRaiseGoal(pace.requiredGoal)}
          variant="tinted"
          compact
          onPress={() => updateSettings({ dailyGoal: pace.requiredGoal })}
        />
      )}
      {needsAttention(pace) && frequentQuestions.length > 0 && (
        <Button
          label={TEXT.practiseFrequent}
          variant="tinted"
          compact
          onPress={() =>
            startSession({ mode: 'practice', source: 'unanswered', problems: frequentQuestions })
          }
        />
      )}
    </Card>
  );
}
