import { sortBy } from '@/rules/collections';
import { tryParse, tryParseJson } from '@/rules/parsing';
import { createTaskQueue } from '@/rules/task-queue';
import type { Session, UserData } from '@/rules/user-data';
import type { Services } from '@/services/services';
import { parseHead, STORAGE_VERSION, type Head } from './head';
import { decodeSession, encodedSessionsSchema, encodeSession, type EncodedSession } from './session-codec';

const HEAD_KEYS = ['shoatsu/head/0', 'shoatsu/head/1'];
const ATTEMPTS_PER_CHUNK = 500;
/** Android stores a value of over 2 MB but cannot read it back. */
const MAX_VALUE_LENGTH = 1_500_000;

/** The sealed part of the history. A reset or an import starts a new one under a new `historyId`. */
interface Archive {
  historyId: string;
  chunkCount: number;
  sessionCount: number;
  lastSession?: Session;
}

export interface LoadResult {
  data: UserData | null;
  hasDamage: boolean;
}

function logCleanupFailure(error: unknown): void {
  console.warn('Could not remove unreferenced chunks', error);
}

/**
 * Stores user data so that a save interrupted at any point leaves the old state or the new one.
 * Chunks are immutable and written first; the head commits them, alternating between two keys.
 */
export class Repository {
  private revision = 0;
  private installId: string;
  private archive: Archive;
  private questionIndexes = new Map<string, number>();
  private readonly enqueueSave = createTaskQueue();

  constructor(private readonly services: Pick<Services, 'storage' | 'createUuid'>) {
    this.installId = services.createUuid();
    this.archive = this.createArchive();
  }

  /** Rejects if storage cannot be read. A value that reads but does not parse is kept and skipped. */
  async loadData(): Promise<LoadResult> {
    const slots = await Promise.all(HEAD_KEYS.map((key) => this.readHead(key)));
    const [head] = sortBy(
      slots.flatMap((slot) => slot.head ?? []),
      ({ revision }) => -revision,
    );
    const hasDamagedHead = slots.some(({ isDamaged }) => isDamaged);
    if (!head) return { data: null, hasDamage: hasDamagedHead };

    const { historyId, chunkCount, questionIds } = head;
    this.revision = head.revision;
    this.installId = head.installId;
    this.questionIndexes = new Map(questionIds.map((id, index) => [id, index]));
    const decodeSessions = (sessions: EncodedSession[]) =>
      sessions.map((session) => decodeSession(session, questionIds));
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => this.readChunk(historyId, index)),
    );
    const sealed = chunks.flatMap((chunk) => decodeSessions(chunk ?? []));
    this.archive = {
      historyId,
      chunkCount,
      sessionCount: sealed.length,
      lastSession: sealed[sealed.length - 1],
    };
    return {
      data: { ...head.data, sessions: [...sealed, ...decodeSessions(head.recentSessions)] },
      hasDamage: hasDamagedHead || chunks.includes(undefined),
    };
  }

  /** Saves after every earlier call has settled. */
  saveData(data: UserData): Promise<void> {
    return this.enqueueSave(() => this.writeData(data));
  }

  private createArchive(): Archive {
    return { historyId: this.services.createUuid(), chunkCount: 0, sessionCount: 0 };
  }

  private getChunkPrefix(): string {
    return `shoatsu/chunk/${this.installId}/`;
  }

  private getChunkKey(historyId: string, index: number): string {
    return `${this.getChunkPrefix()}${historyId}/${index}`;
  }

  private async readHead(key: string): Promise<{ head: Head | null; isDamaged: boolean }> {
    const { storage, createUuid } = this.services;
    const text = await storage.getItem(key);
    if (text === null) return { head: null, isDamaged: false };
    const head = parseHead(text);
    if (!head) {
      await storage.setItem(`shoatsu/unreadable/${createUuid()}`, text);
      await storage.removeItem(key);
    }
    return { head, isDamaged: !head };
  }

  private async readChunk(historyId: string, index: number): Promise<EncodedSession[] | undefined> {
    const text = await this.services.storage.getItem(this.getChunkKey(historyId, index));
    return tryParse(encodedSessionsSchema, tryParseJson(text ?? ''));
  }

  private async writeData(data: UserData): Promise<void> {
    const extendsArchive = data.sessions[this.archive.sessionCount - 1] === this.archive.lastSession;
    try {
      await this.commitData(data, extendsArchive ? this.archive : this.createArchive());
    } catch (error) {
      await this.rollBackSave().catch(logCleanupFailure);
      throw error;
    }
    if (!extendsArchive) await this.discardOldHistory(data).catch(logCleanupFailure);
  }

  private getNextHeadKey(): string {
    return HEAD_KEYS[(this.revision + 1) % HEAD_KEYS.length];
  }

  /** The head goes first, because a write that reported failure may still have stored it. */
  private async rollBackSave(): Promise<void> {
    await this.services.storage.removeItem(this.getNextHeadKey());
    await this.removeUnreferencedChunks();
  }

  private async writeValue(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    if (text.length > MAX_VALUE_LENGTH)
      throw new Error(`${key} has ${text.length} characters; the limit is ${MAX_VALUE_LENGTH}`);
    await this.services.storage.setItem(key, text);
  }

  /** Overwrites the older head too, so that neither refers to the chunks that are then removed. */
  private async discardOldHistory(data: UserData): Promise<void> {
    await this.commitData(data, this.archive);
    await this.removeUnreferencedChunks();
  }

  /** Frees the chunks of a replaced history and those of a save that never committed. */
  private async removeUnreferencedChunks(): Promise<void> {
    const { historyId, chunkCount } = this.archive;
    const referenced = new Set(
      Array.from({ length: chunkCount }, (_, index) => this.getChunkKey(historyId, index)),
    );
    for (const key of await this.services.storage.getAllKeys()) {
      if (key.startsWith(this.getChunkPrefix()) && !referenced.has(key))
        await this.services.storage.removeItem(key);
    }
  }

  private async commitData({ sessions, ...data }: UserData, baseArchive: Archive): Promise<void> {
    const { archive, recentSessions } = await this.sealChunks(sessions, baseArchive);
    const revision = this.revision + 1;
    const head: Head = {
      version: STORAGE_VERSION,
      revision,
      installId: this.installId,
      historyId: archive.historyId,
      chunkCount: archive.chunkCount,
      questionIds: [...this.questionIndexes.keys()],
      recentSessions,
      data,
    };
    await this.writeValue(this.getNextHeadKey(), head);
    this.revision = revision;
    this.archive = archive;
  }

  private async sealChunks(sessions: Session[], baseArchive: Archive) {
    const archive = { ...baseArchive };
    let recentSessions: EncodedSession[] = [];
    let attemptCount = 0;
    for (const session of sessions.slice(baseArchive.sessionCount)) {
      recentSessions.push(encodeSession(session, this.questionIndexes));
      attemptCount += session.attempts.length;
      if (attemptCount < ATTEMPTS_PER_CHUNK) continue;
      await this.writeValue(this.getChunkKey(archive.historyId, archive.chunkCount), recentSessions);
      archive.chunkCount++;
      archive.sessionCount += recentSessions.length;
      archive.lastSession = session;
      recentSessions = [];
      attemptCount = 0;
    }
    return { archive, recentSessions };
  }
}
