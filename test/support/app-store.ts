import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createStoreBilling } from '@/services/store-billing';
import { createAppStore } from '@/store/create-store';
import { answerSubmitted } from '@/store/progress-slice';
import { FakeBilling } from '../../dev/fake-billing';
import { FakeReminders } from '../../dev/fake-reminders';
import { FakeNetwork } from './fake-network';
import { MemoryStorage } from './memory-storage';
import { createResponses } from './problems';
import { createStorageEntries, createUserData } from './sample-data';

export function createServices({
  storage = new MemoryStorage(),
  accountStorage = storage,
  paymentOutcome = 'approved',
} = {}) {
  const fakeBilling = new FakeBilling({
    storage: accountStorage,
    choosePaymentOutcome: async () => paymentOutcome,
  });
  const network = new FakeNetwork();
  return {
    storage,
    acquireStorageLock: async () => {},
    createUuid: randomUUID,
    reminders: new FakeReminders(),
    billing: createStoreBilling(fakeBilling, network),
    fakeBilling,
    network,
  };
}

/** Launches a store on storage that holds `createUserData(data)`. */
export async function launchStore(data, options) {
  const storage = new MemoryStorage(await createStorageEntries(createUserData(data)));
  const services = createServices({ storage, ...options });
  return { services, store: await createAppStore(services) };
}

/** Resolves once in-memory storage has finished every queued write. */
export function flushWrites() {
  return setImmediate();
}

export async function relaunchStore(services) {
  await flushWrites();
  return createAppStore(services);
}

export function answerProblem(store, problem, wrongCount = 0) {
  store.dispatch(answerSubmitted({ problemId: problem.id, responses: createResponses(problem, wrongCount) }));
}

export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
