import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ExamDateDialog } from '@/components/plan/exam-date-dialog';
import { Quantity } from '@/components/ui/quantity';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { isUpcoming } from '@/rules/settings';
import { selectSettings, selectToday } from '@/store/selectors';

function Headline({ remainingDays }: { remainingDays: number | null }) {
  if (remainingDays === 0)
    return (
      <AppText variant="title" color="onAction">
        {HOME_TEXT.examToday}
      </AppText>
    );
  return remainingDays === null ? (
    <Column gap={2}>
      <AppText variant="title" color="onAction">
        {HOME_TEXT.welcomeTitle}
      </AppText>
      <AppText variant="detail" color="onAction">
        {HOME_TEXT.welcomeMessage}
      </AppText>
    </Column>
  ) : (
    <Column>
      <AppText variant="label" color="onAction">
        {HOME_TEXT.untilExam}
      </AppText>
      <Quantity testID="countdown" value={remainingDays} unit={HOME_TEXT.dayUnit} color="onAction" />
    </Column>
  );
}

export function Countdown() {
  const { examDay } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const { editor, openEditor } = usePlanEditor();
  const isSet = isUpcoming(examDay, today);
  const prompt = examDay === null ? COMMON_TEXT.examDate.set : HOME_TEXT.examPassed;
  return (
    <Row gap={0} wrap spread>
      <Headline remainingDays={isSet ? examDay - today : null} />
      <Touchable onPress={() => openEditor(ExamDateDialog)}>
        <Badge icon="calendar" label={isSet ? COMMON_TEXT.formatDate(toDate(examDay)) : prompt} large />
      </Touchable>
      {editor}
    </Row>
  );
}
