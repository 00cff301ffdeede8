import { createTaskQueue } from '@/rules/task-queue';
import type { UserData } from '@/rules/user-data';
import type { Services } from '@/services/services';
import { getHeadKey, isChunkKey, listReferencedKeys, STORAGE_VERSION, type KnownHead } from './heads';
import { readStoredData, type DataLoss } from './load-data';
import { createChunk, createSavedState, planSave, type SavedState } from './plan-save';
import { KEY_PREFIX } from './version-2';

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
  private head: KnownHead | null = null;
  /** The older head, which is read if `head` is corrupt. */
  private spareHead: KnownHead | null = null;
  private saved: SavedState | null = null;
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
    const { data, loss, records, corruptValues } = stored;
    this.head = stored.head;
    this.spareHead = stored.spareHead;
    this.saved = records && createSavedState(data, records, [...corruptValues.keys()]);
    this.corruptValues = corruptValues;
    this.version1Keys = stored.version1Keys;
    return { data, loss };
  }

  /** True if what was loaded still has to be migrated or repaired by a save. */
  needsSave(): boolean {
    return this.corruptValues.size > 0 || !this.doHeadsShareLog();
  }

  /** Saves after every earlier call has settled. */
  saveData(data: UserData): Promise<void> {
    return this.enqueueSave(async () => {
      await this.quarantineCorruptValues().catch(logCleanupFailure);
      await this.commitData(data);
      if (!this.doHeadsShareLog()) await this.replaceSpareHead(data).catch(logCleanupFailure);
    });
  }

  /** False while a head is missing, has an older version, or refers to a history that was reset or replaced. */
  private doHeadsShareLog(): boolean {
    const { head, spareHead } = this;
    return (
      head?.version === STORAGE_VERSION &&
      spareHead?.version === STORAGE_VERSION &&
      head.log.id === spareHead.log.id
    );
  }

  /** Keeps a copy of each corrupt value, and clears the original so that its loss is reported only once. */
  private async quarantineCorruptValues(): Promise<void> {
    const { storage, createUuid } = this.services;
    for (const [key, text] of this.corruptValues) {
      this.corruptValues.delete(key);
      if (text !== null) await storage.setItem(`shoatsu/unreadable/${createUuid()}`, text);
      if (isChunkKey(key)) await storage.setItem(...createChunk(key, []));
      // With both heads corrupt, the save overwrites only one of them.
      if (this.head && key === getHeadKey(this.head.revision)) await storage.removeItem(key);
    }
  }

  /** Commits `data` once more, which frees the records that only the older head refers to. */
  private async replaceSpareHead(data: UserData): Promise<void> {
    this.hasGarbage = true;
    await this.commitData(data);
  }

  private async commitData(data: UserData): Promise<void> {
    const { records, head, saved } = planSave(data, this.saved, (this.head?.revision ?? 0) + 1);
    try {
      for (const [key, text] of records) await this.writeValue(key, text);
      await this.writeHead(getHeadKey(head.revision), JSON.stringify(head));
    } catch (error) {
      await this.removeUnreferencedRecords().catch(logCleanupFailure);
      throw error;
    }
    this.spareHead = this.head;
    this.head = head;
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
    const { storage } = this.services;
    const heads = [this.head, this.spareHead].flatMap((head) => head ?? []);
    const referencedKeys = new Set(heads.flatMap(listReferencedKeys));
    for (const key of await storage.getAllKeys()) {
      const isRecord = key.startsWith(KEY_PREFIX) || isChunkKey(key) || this.version1Keys.includes(key);
      if (isRecord && !referencedKeys.has(key)) await storage.removeItem(key);
    }
  }
}
