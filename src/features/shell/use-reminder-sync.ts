import { useEffect } from 'react';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useServices } from '@/hooks/use-services';
import { listReminderDates } from '@/rules/reminders';
import { toastShown } from '@/store/device-slice';
import { selectIsForeground, selectIsGoalMet, selectSettings, selectToday } from '@/store/selectors';
import { settingsChanged } from '@/store/settings-slice';

/** Rebuilds the reminder queue when its inputs change, and turns reminders off if the permission is gone. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const { reminderOn, reminderTime } = useAppSelector(selectSettings);
  const isGoalMet = useAppSelector(selectIsGoalMet);
  const isForeground = useAppSelector(selectIsForeground);
  const today = useAppSelector(selectToday);

  useEffect(() => {
    if (!isForeground) return;
    const { body, problems } = SETTINGS_TEXT.reminder;
    const checkPermission = async () => {
      const permission = reminderOn ? await reminders.getPermission() : 'granted';
      if (permission !== 'granted') {
        dispatch(settingsChanged({ reminderOn: false }));
        dispatch(toastShown(problems[permission]));
      }
    };
    const dates = reminderOn ? listReminderDates(reminderTime, isGoalMet, Date.now()) : [];
    const schedule = dates.map((date) => ({ date, title: COMMON_TEXT.appName, body }));
    void reminders
      .replaceSchedule(schedule)
      .catch(() => dispatch(toastShown(problems.failed)))
      .then(checkPermission);
  }, [dispatch, reminders, reminderOn, reminderTime, isGoalMet, isForeground, today]);
}
