import { InputDialog } from '@/components/ui/input-dialog';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL, parseDailyGoal } from '@/rules/settings';
import type { EditorProps } from './editor-props';

export function DailyGoalDialog({ settings, onChange, onClose }: EditorProps) {
  const saveGoal = (dailyGoal: number) => {
    onChange({ dailyGoal });
    onClose();
  };
  return (
    <InputDialog
      icon="flag"
      title={SETTINGS_TEXT.dailyGoal}
      message={SETTINGS_TEXT.goalHint}
      label={SETTINGS_TEXT.formatGoalLabel(MIN_DAILY_GOAL, MAX_DAILY_GOAL)}
      inputProps={{ defaultValue: String(settings.dailyGoal), inputMode: 'numeric' }}
      parseInput={parseDailyGoal}
      errorMessage={SETTINGS_TEXT.formatGoalError(MIN_DAILY_GOAL, MAX_DAILY_GOAL)}
      onSubmit={saveGoal}
      onCancel={onClose}
    />
  );
}
