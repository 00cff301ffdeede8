import { createTaskQueue } from '@/rules/task-queue';
import type { UserData } from '@/rules/user-data';
import type { Services } from '@/services/services';
import { LOG_START, takeSegments } from './attempt-log';
import { HEAD_KEYS, readStoredData, type DataLoss, type Manifest } from './load-data';
import { createRecord, planSave, splitSections, type SavedState } from './plan-save';
import {
  getRecordKey,
  KEY_PREFIX,
  listReferencedKeys,
  SECTION_NAMES,
  segmentsSchema,
  type Sections,
} from './version-2';

/** Android stores a value of over 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;

function logCleanupFailure(error: unknown): void {
  console.warn('Storage cleanup failed', error);
}

/**
 * Stores user data so that a save interrupted at any point leaves the old state or the new one.
 * Changed records are written first, under new keys. The head commits them, alternating between two keys.
 */
export class Repository {
  private revision = 0;
  private saved: SavedState | null = null;
  /** What the older head refers to. */
  private spareManifest: Manifest | null = null;
  private corruptValues = new Map<string, string | null>();
  private version1Keys: string[] = [];
  /** True while a record may exist that neither head needs after the next save. */
  private hasGarbage = true;
  private readonly enqueueSave = createTaskQueue();

  constructor(private readonly services: Pick<Services, 'storage' | 'createUuid'>) {}

  /** Rejects if storage cannot be read. A value that reads but does not parse is skipped and reported in `loss`. */
  async loadData(): Promise<{ data: UserData | null; loss: DataLoss | null }> {
    const stored = await readStoredData(this.services.storage);
    if (!stored) return { data: null, loss: null };
    const { data, loss, manifest, corruptValues } = stored;
    this.revision = stored.revision;
    this.spareManifest = stored.spareManifest;
    this.corruptValues = corruptValues;
    this.version1Keys = stored.version1Keys;
    if (manifest) {
      const sections: Partial<Sections> = splitSections(data);
      for (const name of SECTION_NAMES)
        if (corruptValues.has(getRecordKey(name, manifest.sections[name]))) delete sections[name];
      const sealedEnd = takeSegments(data, LOG_START, stored.sealedAttemptCount).end;
      const isOpenChunkCorrupt = corruptValues.has(getRecordKey('open', manifest.log.openRevision));
      const openEnd = isOpenChunkCorrupt ? null : takeSegments(data, sealedEnd, stored.openAttemptCount).end;
      this.saved = { manifest, sections, sealedEnd, openEnd };
    }
    return { data, loss };
  }

  /** True if what was loaded still has to be migrated or repaired by a save. */
  needsSave(): boolean {
    return !this.saved || this.corruptValues.size > 0 || this.version1Keys.length > 0;
  }

  /** Saves after every earlier call has settled. */
  saveData(data: UserData): Promise<void> {
    return this.enqueueSave(async () => {
      await this.quarantineCorruptValues().catch(logCleanupFailure);
      const previousLogId = this.saved?.manifest.log.id;
      await this.commitData(data);
      if (this.saved?.manifest.log.id !== previousLogId || this.version1Keys.length > 0)
        await this.discardReplacedData(data).catch(logCleanupFailure);
    });
  }

  /** Keeps a copy of each corrupt value, and clears the original so that its loss is reported only once. */
  private async quarantineCorruptValues(): Promise<void> {
    const { storage, createUuid } = this.services;
    for (const [key, text] of this.corruptValues) {
      this.corruptValues.delete(key);
      if (text !== null) await storage.setItem(`shoatsu/unreadable/${createUuid()}`, text);
      if (key.startsWith(`${KEY_PREFIX}sealed/`))
        await storage.setItem(...createRecord(key, segmentsSchema, []));
      if (key === HEAD_KEYS[this.revision % HEAD_KEYS.length]) await storage.removeItem(key);
    }
  }

  /** Overwrites the older head too, so that neither refers to a replaced or migrated history, and frees that history. */
  private async discardReplacedData(data: UserData): Promise<void> {
    await this.commitData(data);
    for (const key of this.version1Keys) await this.services.storage.removeItem(key);
    this.version1Keys = [];
  }

  private async commitData(data: UserData): Promise<void> {
    const revision = this.revision + 1;
    const { records, headText, saved } = planSave(data, this.saved, revision);
    try {
      for (const [key, text] of records) await this.writeValue(key, text);
      await this.writeHead(HEAD_KEYS[revision % HEAD_KEYS.length], headText);
    } catch (error) {
      await this.removeUnreferencedRecords().catch(logCleanupFailure);
      throw error;
    }
    this.revision = revision;
    this.spareManifest = this.saved?.manifest ?? null;
    this.saved = saved;
    if (this.hasGarbage) await this.removeUnreferencedRecords().catch(logCleanupFailure);
    this.hasGarbage = records.length > 0;
  }

  private async writeValue(key: string, text: string): Promise<void> {
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_VALUE_BYTES)
      throw new Error(`${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
    await this.services.storage.setItem(key, text);
  }

  /** A write that reports a failure may still have stored the head, and then the save has committed. */
  private async writeHead(key: string, text: string): Promise<void> {
    try {
      await this.writeValue(key, text);
    } catch (error) {
      if ((await this.services.storage.getItem(key)) !== text) throw error;
    }
  }

  private async removeUnreferencedRecords(): Promise<void> {
    const manifests = [this.saved?.manifest, this.spareManifest].flatMap((manifest) => manifest ?? []);
    const referencedKeys = new Set(manifests.flatMap(listReferencedKeys));
    for (const key of await this.services.storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX) && !referencedKeys.has(key)) await this.services.storage.removeItem(key);
    }
  }
}
