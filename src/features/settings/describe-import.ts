import { compact } from 'es-toolkit/array';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { countAttempts } from '@/rules/history';
import { appendSession } from '@/rules/session';
import type { Progress, UserData } from '@/rules/user-data';
import type { Backup } from '@/store/persistence/backup';

const TEXT = SETTINGS_TEXT.backup;

function summarizeProgress({ sessions, bookmarkedIds, knowledgeStates }: Progress): string {
  const masteryCount = Object.values(knowledgeStates).filter((state) => state?.mastery !== 'new').length;
  return TEXT.formatSummary(countAttempts(sessions), bookmarkedIds.length, masteryCount);
}

/** Compares `data` with the `backup` that would replace it, and names what in the file is doubtful. */
export function describeImport(data: UserData, backup: Backup, now: number): string {
  const skippedNames = backup.skippedSettings.map((name) => TEXT.settingNames[name]);
  return compact([
    TEXT.formatComparison(
      summarizeProgress({ ...data, sessions: appendSession(data.sessions, data.activeSession, now) }),
      summarizeProgress(backup.progress),
      COMMON_TEXT.formatDate(new Date(backup.exportedAt)),
    ),
    skippedNames.length > 0 && TEXT.formatSkippedSettings(skippedNames),
    backup.hasImplausibleInstant && TEXT.implausibleInstant,
  ]).join('\n\n');
}
