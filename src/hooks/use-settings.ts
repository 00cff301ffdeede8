import { useAppDispatch, useAppSelector } from './use-store';
import type { Settings } from '@/rules/user-data';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/settings-slice';

export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return [settings, (changes: Partial<Settings>) => void dispatch(settingsChanged(changes))] as const;
}
