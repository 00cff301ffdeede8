import { useState } from 'react';
import { COMMON_TEXT } from '@/constants/strings/common';
import { toDate, toDay, type Day } from '@/rules/day';
import { isUpcoming } from '@/rules/settings';
import { Button } from './button';
import { DateTimeField } from './date-time-field';
import { Dialog } from './dialog';
import { FieldError } from './text-field';

const TEXT = COMMON_TEXT.examDate;

interface ExamDateDialogProps {
  examDay: Day | null;
  today: Day;
  onSave: (examDay: Day | null) => void;
  onClose: () => void;
}

export function ExamDateDialog({ examDay, today, onSave, onClose }: ExamDateDialogProps) {
  const [date, setDate] = useState(toDate(isUpcoming(examDay, today) ? examDay : today));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isUpcoming(toDay(date), today);

  const saveDay = (day: Day | null) => {
    onSave(day);
    onClose();
  };

  return (
    <Dialog
      icon="calendar"
      title={TEXT.set}
      message={TEXT.hint}
      onConfirm={() => (isValid ? saveDay(toDay(date)) : setWasSubmitted(true))}
      onCancel={onClose}
    >
      <DateTimeField mode="date" label={TEXT.label} value={date} onChange={setDate} />
      {wasSubmitted && !isValid && <FieldError message={TEXT.inPast} />}
      {examDay !== null && (
        <Button label={TEXT.clear} variant="plain" compact onPress={() => saveDay(null)} />
      )}
    </Dialog>
  );
}
