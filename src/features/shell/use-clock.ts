import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/rules/day';
import { clockTicked, foregroundChanged } from '@/store/device-slice';

/** Keeps the current day right: on each minute boundary, midnight included, and on return to the foreground. */
export function useClock(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const readClock = () => {
      clearTimeout(timeout);
      dispatch(clockTicked(Date.now()));
      timeout = setTimeout(readClock, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    };
    readClock();
    const subscription = AppState.addEventListener('change', (status) => {
      readClock();
      dispatch(foregroundChanged(status === 'active'));
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [dispatch]);
}
