import { Appearance } from 'react-native';
import type { Settings } from '@/rules/user-data';

/** Makes the navigation bar, the pickers and other system views follow the app's theme. */
export function setNativeColorScheme(theme: Settings['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
