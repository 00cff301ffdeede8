import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** A browser gives a covered screen no size, and measuring rows of zero height would mount the whole list. */
export function ListFrame({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
