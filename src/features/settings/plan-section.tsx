import { DailyGoalDialog } from '@/components/plan/daily-goal-dialog';
import { ExamDateDialog } from '@/components/plan/exam-date-dialog';
import { SubjectPassSheet } from '@/components/plan/subject-pass-sheet';
import { Card, Divider } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { listExemptSubjects } from '@/rules/settings';
import { selectSettings, selectToday } from '@/store/selectors';

export function PlanSection() {
  const settings = useAppSelector(selectSettings);
  const exemptSubjects = listExemptSubjects(settings, useAppSelector(selectToday));
  const { editor, openEditor } = usePlanEditor();
  const { examDay, dailyGoal } = settings;
  return (
    <Card title={SETTINGS_TEXT.sections.plan}>
      <MenuRow
        icon="calendar"
        title={COMMON_TEXT.examDate.label}
        value={examDay === null ? SETTINGS_TEXT.notSet : COMMON_TEXT.formatDate(toDate(examDay))}
        onPress={() => openEditor(ExamDateDialog)}
      />
      <Divider />
      <MenuRow
        icon="flag"
        tone="right"
        title={SETTINGS_TEXT.dailyGoal}
        value={COMMON_TEXT.formatQuestionCount(dailyGoal)}
        onPress={() => openEditor(DailyGoalDialog)}
      />
      <Divider />
      <MenuRow
        icon="ribbon"
        tone="caution"
        title={SETTINGS_TEXT.passes.title}
        value={exemptSubjects.map((id) => COMMON_TEXT.subjects[id]).join('・') || SETTINGS_TEXT.passes.none}
        onPress={() => openEditor(SubjectPassSheet)}
      />
      {editor}
    </Card>
  );
}
