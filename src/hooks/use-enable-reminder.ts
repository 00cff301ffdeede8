import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { toastShown } from '@/store/device-slice';
import { settingsChanged } from '@/store/settings-slice';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

/** Returns a function that asks for the notification permission and turns the reminder on, or says why it cannot. */
export function useEnableReminder() {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  return async () => {
    const { channelName, problems } = SETTINGS_TEXT.reminder;
    const permission = await reminders.requestPermission(channelName).catch(() => 'failed' as const);
    dispatch(
      permission === 'granted' ? settingsChanged({ reminderOn: true }) : toastShown(problems[permission]),
    );
  };
}
