import type { Billing } from './billing';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type ReminderPermission = 'granted' | 'denied' | 'unsupported';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  /** Prompts if needed. Android shows `channelName` in the system's notification settings. */
  requestPermission(channelName: string): Promise<ReminderPermission>;
  replaceSchedule(reminders: Reminder[]): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
}

/** What an entry point hands to the app. */
export interface Services {
  billing: Billing;
  reminders: Reminders;
  storage: KeyValueStorage;
  /** Resolves once no other instance of the app uses `storage`. It calls `onWait` if one does. */
  acquireStorageLock(onWait: () => void): Promise<void>;
  backupFiles: BackupFiles;
  createUuid(): string;
}
