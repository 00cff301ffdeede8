import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { FieldError } from '@/components/ui/text-field';
import { RADII } from '@/constants/layout';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { combineDayAndTime } from '@/rules/reminders';
import { toastShown } from '@/store/device-slice';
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
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { reminders } = useServices();
  const [{ reminderOn, reminderTime }, updateSettings] = useSettings();
  const [isEditingTime, setIsEditingTime] = useState(false);

  const toggleReminder = async () => {
    if (reminderOn) return updateSettings({ reminderOn: false });
    const permission = await reminders.requestPermission(TEXT.channelName).catch(() => 'failed' as const);
    if (permission === 'granted') updateSettings({ reminderOn: true });
    else dispatch(toastShown(TEXT.problems[permission]));
  };

  const switchIndicator = (
    <View style={[styles.track, reminderOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );

  return (
    <Card title={SETTINGS_TEXT.sections.reminder}>
      <MenuRow
        role="switch"
        aria-checked={reminderOn}
        icon="notifications"
        tone="power"
        title={TEXT.toggle}
        hint={TEXT.hint}
        accessory={switchIndicator}
        onPress={toggleReminder}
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

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.onAction },
}));
