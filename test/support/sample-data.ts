import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { catalog } from '@/content/catalog';
import { createAttempt } from '@/rules/session';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { EMPTY_PROGRESS, MS_PER_DAY } from '@/rules/user-data';
import { Repository } from '@/store/persistence/repository';
import { FAKE_ACCOUNT_KEY } from '../../dev/fake-billing';
import { MemoryStorage } from './memory-storage';

const SESSION_SIZE = 20;

export function getWrongIndex(question) {
  return (question.correctIndex + 1) % 5;
}

/** A finished session in which `isCorrect` decides each answer. */
export function createRecordedSession(questions, startedAt, isCorrect, mode = 'practice') {
  const attempts = questions.map((question, index) =>
    createAttempt(
      question,
      isCorrect(question) ? question.correctIndex : getWrongIndex(question),
      startedAt + (index + 1) * 41_357,
    ),
  );
  const endedAt = attempts[attempts.length - 1].answeredAt;
  return {
    id: randomUUID(),
    mode,
    source: 'subject',
    startedAt,
    endedAt,
    elapsedMs: endedAt - startedAt,
    attempts,
  };
}

/** A seeded history of at most two years that ends the day before `now`. Every seventh session is a mock exam. */
export function createHistory(attemptCount, now = Date.now()) {
  const random = seedrandom(String(attemptCount));
  const sessionCount = attemptCount / SESSION_SIZE;
  const intervalMs = Math.floor(Math.min(1, 730 / sessionCount) * MS_PER_DAY);
  const pools = ['theory', 'power', 'machines', 'law'].map((id) =>
    catalog.questions.filter(({ subjectId }) => subjectId === id),
  );
  return Array.from({ length: sessionCount }, (_, index) => {
    const pool = [...pools[index % pools.length]];
    const questions = Array.from(
      { length: SESSION_SIZE },
      () => pool.splice(Math.floor(random() * pool.length), 1)[0],
    );
    const startedAt = now - MS_PER_DAY - (sessionCount - 1 - index) * intervalMs;
    const accuracy = 0.58 + 0.08 * (index % pools.length);
    return createRecordedSession(
      questions,
      startedAt,
      () => random() < accuracy,
      index % 7 === 0 ? 'mock' : 'practice',
    );
  });
}

export function createUserData({ settings = {}, productIds = [], ...data } = {}) {
  return {
    ...EMPTY_PROGRESS,
    activeSession: null,
    recentSearches: [],
    settings: { ...DEFAULT_SETTINGS, restoreCode: '7F3A-91C4-B2D8', ...settings },
    entitlements: productIds.map((productId) => ({
      productId,
      paymentRef: `fake:${productId}`,
      purchasedAt: 0,
      verified: true,
    })),
    ...data,
  };
}

/** Returns the storage entries that hold `data`, with its purchases in the fake store account. */
export async function createStorageEntries(data) {
  const storage = new MemoryStorage();
  await new Repository({ storage, createUuid: randomUUID }).saveData(data);
  await storage.setItem(
    FAKE_ACCOUNT_KEY,
    JSON.stringify(data.entitlements.map((owned) => ({ ...owned, pending: false }))),
  );
  return Object.fromEntries(storage.values);
}
