import { useState } from 'react';
import { Card, Divider } from '@/components/ui/card';
import { ExamDateDialog } from '@/components/ui/exam-date-dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { getLastExemptYear, parseDailyGoal } from '@/rules/settings';
import { SUBJECT_IDS } from '@/rules/subjects';
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/rules/user-data';
import { selectToday } from '@/store/selectors';
import { InputDialog } from './input-dialog';
import { SubjectPassSheet } from './subject-pass-sheet';

export function PlanSection() {
  const [settings, updateSettings] = useSettings();
  const today = useAppSelector(selectToday);
  const [editor, setEditor] = useState<'examDay' | 'dailyGoal' | 'passYears' | null>(null);
  const closeEditor = () => setEditor(null);
  const { examDay, dailyGoal } = settings;
  const exemptSubjects = SUBJECT_IDS.filter((id) => getLastExemptYear(settings, id, today) !== null).map(
    (id) => COMMON_TEXT.subjects[id],
  );

  const saveGoal = (goal: number) => {
    updateSettings({ dailyGoal: goal });
    closeEditor();
  };

  return (
    <Card title={SETTINGS_TEXT.sections.plan}>
      <MenuRow
        icon="calendar"
        title={COMMON_TEXT.examDate.label}
        value={examDay === null ? SETTINGS_TEXT.notSet : COMMON_TEXT.formatDate(toDate(examDay))}
        onPress={() => setEditor('examDay')}
      />
      <Divider />
      <MenuRow
        icon="flag"
        tone="right"
        title={SETTINGS_TEXT.dailyGoal}
        value={COMMON_TEXT.formatQuestionCount(dailyGoal)}
        onPress={() => setEditor('dailyGoal')}
      />
      <Divider />
      <MenuRow
        icon="ribbon"
        tone="caution"
        title={SETTINGS_TEXT.passes.title}
        value={exemptSubjects.join('・') || SETTINGS_TEXT.passes.none}
        onPress={() => setEditor('passYears')}
      />
      {editor === 'examDay' && (
        <ExamDateDialog
          examDay={examDay}
          today={today}
          onSave={(day) => updateSettings({ examDay: day })}
          onClose={closeEditor}
        />
      )}
      {editor === 'dailyGoal' && (
        <InputDialog
          icon="flag"
          title={SETTINGS_TEXT.dailyGoal}
          label={SETTINGS_TEXT.formatGoalLabel(MIN_DAILY_GOAL, MAX_DAILY_GOAL)}
          inputProps={{ defaultValue: String(dailyGoal), inputMode: 'numeric' }}
          parseInput={parseDailyGoal}
          errorMessage={SETTINGS_TEXT.formatGoalError(MIN_DAILY_GOAL, MAX_DAILY_GOAL)}
          onSubmit={saveGoal}
          onCancel={closeEditor}
        />
      )}
      {editor === 'passYears' && (
        <SubjectPassSheet currentYear={toDate(today).getFullYear()} onClose={closeEditor} />
      )}
    </Card>
  );
}
