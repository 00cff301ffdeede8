import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Card, Divider } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { FieldError } from '@/components/ui/text-field';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useEnableReminder } from '@/hooks/use-enable-reminder';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { combineDayAndTime } from '@/rules/reminders';
import { selectToday } from '@/store/selectors';

const TEXT = SETTINGS_TEXT.reminder;

function ReminderTimeDialog({ onClose }: { onClose: () => void }) {
  const [{ reminderTime }, updateSettings] = useSettings();
  const [time, setTime] = useState(combineDayAndTime(useAppSelector(selectToday), reminderTime));
  const saveTime = () => {
    if (!isValid(time)) return;
    updateSettings({ reminderTime: lightFormat(time, 'HH:mm') });
    onClose();
  };
  return (
    <Dialog icon="time" title={TEXT.time} onConfirm={saveTime} onCancel={onClose}>
      <DateTimeField mode="time" label={TEXT.time} value={time} onChange={setTime} />
      {!isValid(time) && <FieldError message={TEXT.invalidTime} />}
    </Dialog>
  );
}

export function ReminderSection() {
  const enableReminder = useEnableReminder();
  const [{ reminderOn, reminderTime }, updateSettings] = useSettings();
  const [isEditingTime, setIsEditingTime] = useState(false);

  return (
    <Card title={SETTINGS_TEXT.sections.reminder}>
      <MenuRow
        role="switch"
        aria-checked={reminderOn}
        icon="notifications"
        tone="power"
        title={TEXT.toggle}
        hint={TEXT.hint}
        accessory={<SwitchIndicator isOn={reminderOn} />}
        onPress={reminderOn ? () => updateSettings({ reminderOn: false }) : enableReminder}
      />
      <Divider />
      <MenuRow
        icon="time"
        tone="theory"
        title={TEXT.time}
        value={reminderTime}
        onPress={() => setIsEditingTime(true)}
      />
      {isEditingTime && <ReminderTimeDialog onClose={() => setIsEditingTime(false)} />}
    </Card>
  );
}
