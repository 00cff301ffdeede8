import { z } from 'zod';
import { tryParseJson } from './json';
import { appendSession } from './session';
import { progressSchema, sessionSchema, settingsSchema, type UserData } from './user-data';

export const MAX_BACKUP_BYTES = 50 * 1000 * 1000;
const BACKUP_FORMAT = 'shoatsu-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

/** Notification permission and the restore code belong to one install, so a backup leaves them out. */
const portableSettingsSchema = settingsSchema.omit({ reminderOn: true, restoreCode: true });

const backupSchema = headerSchema.extend({
  version: z.literal(BACKUP_VERSION),
  exportedAt: sessionSchema.shape.endedAt,
  settings: portableSettingsSchema,
  progress: progressSchema,
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupRejection = 'tooLarge' | 'notJson' | 'foreign' | 'newer' | 'damaged';

export function createBackup(data: UserData, now: number): Backup {
  const { sessions, activeSession, bookmarkedIds, knowledgeStates } = data;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    settings: portableSettingsSchema.parse(data.settings),
    progress: { sessions: appendSession(sessions, activeSession, now), bookmarkedIds, knowledgeStates },
  };
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export async function readBackup(
  file: PickedFile,
): Promise<{ backup: Backup } | { rejection: BackupRejection }> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { rejection: 'tooLarge' };
  // `trim` also removes a byte order mark.
  const json = tryParseJson((await file.readText()).trim());
  if (json === undefined) return { rejection: 'notJson' };
  const header = headerSchema.safeParse(json).data;
  if (!header) return { rejection: 'foreign' };
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) return { rejection: 'newer' };
  const backup = backupSchema.safeParse(json).data;
  return backup ? { backup } : { rejection: 'damaged' };
}
