import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useSettings } from '@/hooks/use-settings';
import { useScreenSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { MAX_DAILY_GOAL } from '@/rules/user-data';
import { selectPace } from '@/store/selectors';

export function PaceCard() {
  const pace = useScreenSelector(selectPace);
  const [{ dailyGoal }, updateSettings] = useSettings();
  if (!pace) return null;

  const { unseenCount, newPerDay, targetDay, requiredGoal } = pace;
  return (
    <Card title={HOME_TEXT.pace} icon="speedometer">
      {unseenCount > 0 && <AppText variant="title">{HOME_TEXT.formatNewPerDay(newPerDay)}</AppText>}
      <AppText variant="detail" color="inkSoft">
        {unseenCount > 0
          ? HOME_TEXT.formatPace(unseenCount, COMMON_TEXT.formatMonthDay(toDate(targetDay)))
          : HOME_TEXT.allSeen}
      </AppText>
      {requiredGoal > dailyGoal && (
        <Notice message={HOME_TEXT.formatRequiredGoal(requiredGoal)}>
          {requiredGoal <= MAX_DAILY_GOAL && (
            <Button
              label={HOME_TEXT.formatRaiseGoal(requiredGoal)}
              variant="plain"
              compact
              onPress={() => updateSettings({ dailyGoal: requiredGoal })}
            />
          )}
        </Notice>
      )}
    </Card>
  );
}
