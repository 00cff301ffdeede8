import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ExamDateDialog } from '@/components/ui/exam-date-dialog';
import { Quantity } from '@/components/ui/quantity';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { isUpcoming } from '@/rules/settings';
import { selectToday } from '@/store/selectors';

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
  const [{ examDay }, updateSettings] = useSettings();
  const today = useAppSelector(selectToday);
  const [isEditing, setIsEditing] = useState(false);
  const isSet = isUpcoming(examDay, today);
  const prompt = examDay === null ? COMMON_TEXT.examDate.set : HOME_TEXT.examPassed;
  return (
    <Row gap={0} wrap spread>
      <Headline remainingDays={isSet ? examDay - today : null} />
      <Touchable onPress={() => setIsEditing(true)}>
        <Badge icon="calendar" label={isSet ? COMMON_TEXT.formatDate(toDate(examDay)) : prompt} large />
      </Touchable>
      {isEditing && (
        <ExamDateDialog
          examDay={examDay}
          today={today}
          onSave={(day) => updateSettings({ examDay: day })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Row>
  );
}
