import { useState } from 'react';
import { COMMON_TEXT } from '@/constants/strings/common';
import { toDate, toDay, type Day } from '@/rules/day';
import { isUpcoming, suggestExamDay } from '@/rules/settings';
import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { FieldError } from '@/components/ui/text-field';
import type { EditorProps } from './editor-props';

const TEXT = COMMON_TEXT.examDate;

export function ExamDateDialog({ settings: { examDay }, today, onChange, onClose }: EditorProps) {
  const [date, setDate] = useState(toDate(suggestExamDay(examDay, today)));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isUpcoming(toDay(date), today);

  const saveDay = (day: Day | null) => {
    onChange({ examDay: day });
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
