import * as v from 'valibot';
import { tryParse, tryParseJson } from './parsing';
import { appendSession } from './session';
import { progressSchema, sessionSchema, settingsSchema, type UserData } from './user-data';

const MAX_BACKUP_BYTES = 50 * 1000 * 1000;
const BACKUP_FORMAT = 'shoatsu-backup';
const BACKUP_VERSION = 1;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

/** Notification permission and the restore code belong to one install, so a backup leaves them out. */
const portableSettingsSchema = v.omit(settingsSchema, ['reminderOn', 'restoreCode']);

const backupSchema = v.object({
  ...headerSchema.entries,
  version: v.literal(BACKUP_VERSION),
  exportedAt: sessionSchema.entries.endedAt,
  settings: portableSettingsSchema,
  progress: progressSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupRejection = 'tooLarge' | 'notJson' | 'foreign' | 'newer' | 'damaged';

export function createBackup(data: UserData, now: number): Backup {
  const { sessions, activeSession, bookmarkedIds, knowledgeStates } = data;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    settings: v.parse(portableSettingsSchema, data.settings),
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
  const header = tryParse(headerSchema, json);
  if (!header) return { rejection: 'foreign' };
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) return { rejection: 'newer' };
  const backup = tryParse(backupSchema, json);
  return backup ? { backup } : { rejection: 'damaged' };
}
