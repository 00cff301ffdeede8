import { COMMON_TEXT } from '@/constants/strings/common';
import type { Session } from '@/rules/user-data';

export function getSessionTitle({ mode, source }: Pick<Session, 'mode' | 'source'>): string {
  return mode === 'practice' ? COMMON_TEXT.sources[source] : COMMON_TEXT.modes[mode];
}
