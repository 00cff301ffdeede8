import { randomUUID } from 'node:crypto';
import { createAppStore } from '@/store/create-store';
import { choiceSelected } from '@/store/progress-slice';
import { FakeBilling } from '../../dev/fake-billing';
import { FakeReminders } from '../../dev/fake-reminders';
import { MemoryStorage } from './memory-storage';

export function createServices({
  storage = new MemoryStorage(),
  accountStorage = storage,
  paymentOutcome = 'approved',
} = {}) {
  return {
    storage,
    createUuid: randomUUID,
    reminders: new FakeReminders(),
    billing: new FakeBilling({
      storage: accountStorage,
      choosePaymentOutcome: async () => paymentOutcome,
      isOnline: async () => true,
    }),
  };
}

export async function launchStore(options) {
  const services = createServices(options);
  return { services, store: await createAppStore(services) };
}

export function answerQuestion(store, question, chosenIndex = question.correctIndex, now = Date.now()) {
  store.dispatch(choiceSelected({ questionId: question.id, chosenIndex, now }));
}

/** Resolves once in-memory storage has finished every queued write. */
export function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}
