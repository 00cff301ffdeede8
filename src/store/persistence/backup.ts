import { partition, uniq } from 'es-toolkit/array';
import * as v from 'valibot';
import { appendSession } from '@/rules/session';
import type { Progress, Session, Settings, UserData } from '@/rules/user-data';
import type { PickedFile } from '@/services/services';
import { migrateSession } from './migrate-version-1';
import { parseValue } from './parsing';
import { decodeSegment, encodeSegment } from './session-codec';
import * as version1 from './version-1';
import * as version2 from './version-2';

const MAX_BACKUP_BYTES = 50 * 1000 * 1000;
const BACKUP_FORMAT = 'shoatsu-backup';
const BACKUP_VERSION = 2;
/** March 1973. Any present-day time that is written in seconds reads as an earlier instant. */
const EARLIEST_PLAUSIBLE_INSTANT = 1e11;

/** The other settings belong to one install. */
const PORTABLE_SETTINGS = [
  'examDay',
  'reminderOn',
  'reminderTime',
  'dailyGoal',
  'theme',
  'textSize',
  'passYears',
  'paperless',
] as const;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });
const knownBackupSchema = v.variant('version', [version1.backupSchema, version2.backupSchema]);

export interface Backup {
  exportedAt: number;
  progress: Progress;
  settings: Partial<Settings>;
  /** The settings whose value in the file is not valid. They keep their current value. */
  skippedSettings: (typeof PORTABLE_SETTINGS)[number][];
  /** True if an instant seems to be in seconds. It is kept, because a device with a reset clock exports the same. */
  hasImplausibleInstant: boolean;
}

export type BackupRejection = 'tooLarge' | 'notJson' | 'foreign' | 'newer' | 'corrupt';

/** Serializes `data`. Throws instead of returning a file that `readBackup` would reject. */
export function createBackupText(data: UserData, now: number): string {
  const { sessions, activeSession, bookmarkedIds, knowledgeStates } = data;
  const backup = parseValue(version2.backupSchema, {
    version: BACKUP_VERSION,
    exportedAt: now,
    settings: Object.fromEntries(PORTABLE_SETTINGS.map((name) => [name, data.settings[name]])),
    progress: {
      sessions: appendSession(sessions, activeSession, now).map(encodeSegment),
      bookmarkedIds,
      knowledgeStates,
    },
  });
  const text = JSON.stringify({ format: BACKUP_FORMAT, ...backup });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_BACKUP_BYTES)
    throw new Error(`The backup has ${byteCount} bytes; the limit is ${MAX_BACKUP_BYTES}`);
  return text;
}

/** Keeps the fullest copy of each session, at the position of the first. */
function removeRepeatedSessions(sessions: Session[]): Session[] {
  const sessionsById = new Map<string, Session>();
  for (const session of sessions) {
    if (session.attempts.length > (sessionsById.get(session.id)?.attempts.length ?? 0))
      sessionsById.set(session.id, session);
  }
  return [...sessionsById.values()];
}

function listInstants({ sessions, knowledgeStates }: Progress): number[] {
  return [
    ...sessions.flatMap(({ startedAt, endedAt, attempts }) => [startedAt, endedAt, attempts[0].answeredAt]),
    ...Object.values(knowledgeStates).flatMap((state) => state?.updatedAt ?? []),
  ];
}

function parseBackup(json: unknown): Backup {
  const file = parseValue(knownBackupSchema, json);
  const sessions =
    file.version === 1
      ? file.progress.sessions.map(migrateSession)
      : file.progress.sessions.map(decodeSegment);
  const [validSettings, skippedSettings] = partition(
    PORTABLE_SETTINGS.filter((name) => name in file.settings),
    (name) => v.is(version2.SECTION_SCHEMAS.settings.entries[name], file.settings[name]),
  );
  const progress = {
    sessions: removeRepeatedSessions(sessions),
    bookmarkedIds: uniq(file.progress.bookmarkedIds),
    knowledgeStates: file.progress.knowledgeStates,
  };
  return {
    exportedAt: file.exportedAt,
    progress,
    settings: Object.fromEntries(validSettings.map((name) => [name, file.settings[name]])),
    skippedSettings,
    hasImplausibleInstant: listInstants(progress).some((instant) => instant < EARLIEST_PLAUSIBLE_INSTANT),
  };
}

export async function readBackup(
  file: PickedFile,
): Promise<{ backup: Backup } | { rejection: BackupRejection }> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { rejection: 'tooLarge' };
  // `trim` also removes a byte order mark.
  const text = (await file.readText()).trim();
  try {
    const json: unknown = JSON.parse(text);
    if (!v.is(headerSchema, json)) return { rejection: 'foreign' };
    if (typeof json.version === 'number' && json.version > BACKUP_VERSION) return { rejection: 'newer' };
    return { backup: parseBackup(json) };
  } catch (error) {
    console.warn('The backup file was rejected', error);
    return { rejection: error instanceof SyntaxError ? 'notJson' : 'corrupt' };
  }
}
