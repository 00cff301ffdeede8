import { useEffect } from 'react';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useServices } from '@/hooks/use-services';
import { listReminderDates } from '@/rules/reminders';
import { toastShown } from '@/store/device-slice';
import { selectIsForeground, selectIsGoalMet, selectSettings, selectToday } from '@/store/selectors';
import { settingsChanged } from '@/store/settings-slice';

/** Rebuilds the reminder queue when its inputs change, and turns reminders off if that fails or the permission is gone. */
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
    const turnOff = (problem: keyof typeof problems) => {
      if (!reminderOn) return;
      dispatch(settingsChanged({ reminderOn: false }));
      dispatch(toastShown(problems[problem]));
    };
    const updateSchedule = async () => {
      const permission = reminderOn ? await reminders.getPermission() : 'granted';
      if (permission !== 'granted') return turnOff(permission);
      const dates = reminderOn ? listReminderDates(reminderTime, isGoalMet, Date.now()) : [];
      await reminders.replaceSchedule(dates.map((date) => ({ date, title: COMMON_TEXT.appName, body })));
    };
    updateSchedule().catch((error: unknown) => {
      console.warn('Could not schedule reminders', error);
      turnOff('failed');
    });
  }, [dispatch, reminders, reminderOn, reminderTime, isGoalMet, isForeground, today]);
}
