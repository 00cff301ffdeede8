import type { Settings } from '@/rules/user-data';

/** Makes the browser's scroll bars and form controls follow the app's theme. */
export function setNativeColorScheme(theme: Settings['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
