import { DailyGoalDialog } from '@/components/plan/daily-goal-dialog';
import { ExamDateDialog } from '@/components/plan/exam-date-dialog';
import { SubjectPassSheet } from '@/components/plan/subject-pass-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { HOME_TEXT } from '@/constants/strings/home';
import { useEnableReminder } from '@/hooks/use-enable-reminder';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useSettings } from '@/hooks/use-settings';

const TEXT = HOME_TEXT.onboarding;
/** The editor of each step but the last, which turns the reminder on. */
const EDITORS = [ExamDateDialog, SubjectPassSheet, DailyGoalDialog];

export function OnboardingCard({ stepIndex }: { stepIndex: number }) {
  const [, updateSettings] = useSettings();
  const enableReminder = useEnableReminder();
  const finishStep = () =>
    updateSettings({ onboardingStep: stepIndex + 1 < TEXT.steps.length ? stepIndex + 1 : null });
  const { editor, openEditor } = usePlanEditor(finishStep);
  const step = TEXT.steps[stepIndex];
  if (!step) return null;
  return (
    <Card testID="onboarding">
      <Row>
        <Column fill>
          <AppText variant="caption" color="accent" bold>
            {TEXT.formatTitle(stepIndex + 1, TEXT.steps.length)}
          </AppText>
          <AppText role="heading" bold>
            {step.question}
          </AppText>
        </Column>
        <IconButton
          icon="close"
          label={TEXT.dismiss}
          onPress={() => updateSettings({ onboardingStep: null })}
        />
      </Row>
      <AppText variant="detail" color="inkSoft">
        {step.reason}
      </AppText>
      <Row>
        <Button label={step.skip} variant="neutral" compact onPress={finishStep} />
        <Button
          label={step.action}
          compact
          fill
          onPress={() =>
            stepIndex < EDITORS.length ? openEditor(EDITORS[stepIndex]) : enableReminder().then(finishStep)
          }
        />
      </Row>
      {editor}
    </Card>
  );
}
