import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { catalog, listProblems } from '@/content/catalog';
import { MS_PER_DAY } from '@/rules/day';
import { createAttempt, createSession, endSession } from '@/rules/session';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { SUBJECT_IDS } from '@/rules/subjects';
import { EMPTY_PROGRESS, NO_PURCHASES } from '@/rules/user-data';
import { Repository } from '@/store/persistence/repository';
import { FAKE_ACCOUNT_KEY } from '../../dev/fake-billing';
import { MemoryStorage } from './memory-storage';
import { createResponses } from './problems';

const SESSION_SIZE = 20;

export function listPaperProblems(paperId) {
  return listProblems(catalog.papers.find(({ id }) => id === paperId).passageIds);
}

/** A session that has just started, with every problem's choices in stored order. */
export function createActiveSession(problems, mode = 'practice', now = Date.now()) {
  return createSession({ mode, source: 'subject', problems }, { id: randomUUID(), now, states: new Map() });
}

/** A finished session in which `isCorrect` decides each answer. */
export function createRecordedSession(problems, startedAt, isCorrect, mode = 'practice') {
  const active = createActiveSession(problems, mode, startedAt);
  const attempts = problems.map((problem, index) => {
    const draft = {
      responses: createResponses(problem, isCorrect(problem) ? 0 : 3),
      flagged: false,
      elapsedMs: 0,
    };
    return createAttempt(
      { ...active, drafts: { [problem.id]: draft } },
      problem,
      startedAt + (index + 1) * 41_357,
    );
  });
  const endedAt = attempts.at(-1).answeredAt;
  return endSession({ ...active, attempts, elapsedMs: endedAt - startedAt }, endedAt);
}

/** A seeded history of at most two years that ends the day before `now`. Every seventh session of questions is a mock exam. */
export function createHistory(attemptCount, { now = Date.now(), banks = [catalog.questions] } = {}) {
  const random = seedrandom(String(attemptCount));
  const sessionCount = attemptCount / SESSION_SIZE;
  const intervalMs = Math.floor(Math.min(1, 730 / sessionCount) * MS_PER_DAY);
  const pools = banks.flatMap((bank) =>
    SUBJECT_IDS.map((id) => bank.filter(({ subjectId }) => subjectId === id)),
  );
  return Array.from({ length: sessionCount }, (_, index) => {
    const pool = [...pools[index % pools.length]];
    const problems = Array.from(
      { length: SESSION_SIZE },
      () => pool.splice(Math.floor(random() * pool.length), 1)[0],
    );
    const startedAt = now - MS_PER_DAY - (sessionCount - 1 - index) * intervalMs;
    const accuracy = 0.58 + 0.08 * (index % SUBJECT_IDS.length);
    const mode = index % 7 === 0 && problems[0].kind === 'question' ? 'mock' : 'practice';
    return createRecordedSession(problems, startedAt, () => random() < accuracy, mode);
  });
}

/** A history in which a third of the attempts are on each kind of problem. */
export function createMixedHistory(attemptCount) {
  return createHistory(attemptCount, { banks: [catalog.questions, catalog.terms, catalog.passages] });
}

export function createUserData({ settings = {}, productIds = [], ...data } = {}) {
  const entitlements = productIds.map((productId) => ({
    productId,
    paymentRef: `fake:${productId}`,
    purchasedAt: 0,
    verified: true,
  }));
  return {
    ...EMPTY_PROGRESS,
    activeSession: null,
    recentSearches: [],
    settings: { ...DEFAULT_SETTINGS, restoreCode: '7F3A-91C4-B2D8', onboardingStep: null, ...settings },
    purchases: { ...NO_PURCHASES, entitlements },
    ...data,
  };
}

export function openRepository(storage) {
  return new Repository({ storage, createUuid: randomUUID });
}

/** Returns the storage entries that hold `data`, with its purchases in the fake store account. */
export async function createStorageEntries(data) {
  const storage = new MemoryStorage();
  await openRepository(storage).saveData(data);
  await storage.setItem(
    FAKE_ACCOUNT_KEY,
    JSON.stringify(data.purchases.entitlements.map((owned) => ({ ...owned, state: 'purchased' }))),
  );
  return Object.fromEntries(storage.values);
}
