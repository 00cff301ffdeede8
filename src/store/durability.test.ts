import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import seedrandom from 'seedrandom';
import { catalog } from '@/content/catalog';
import { PRODUCTS } from '@/rules/products';
import { EMPTY_PROGRESS, MS_PER_DAY } from '@/rules/user-data';
import { answerQuestion, createServices, flushWrites } from '../../test/support/app-store';
import { MemoryStorage } from '../../test/support/memory-storage';
import { createHistory } from '../../test/support/sample-data';
import { createAppStore } from './create-store';
import { Repository } from './persistence/repository';
import { bookmarkToggled, mockMarked } from './progress-slice';
import { replaceProgress, startSession } from './progress-thunks';
import { purchaseReceived } from './purchases-slice';
import { selectUserData } from './selectors';

const STEP_COUNT = 2500;
const WRITE_FAILURE_RATE = 0.04;

/** Fails some writes, half of them torn, and keeps a snapshot of what a kill after each write would leave. */
class UnreliableStorage extends MemoryStorage {
  snapshots = [];

  constructor(random) {
    super();
    this.random = random;
  }

  async setItem(key, value) {
    const roll = this.random();
    const isFailure = roll < WRITE_FAILURE_RATE;
    if (!isFailure) this.values.set(key, value);
    else if (roll < WRITE_FAILURE_RATE / 2) this.values.set(key, value.slice(0, value.length / 2));
    this.snapshots.push(Object.fromEntries(this.values));
    if (isFailure) throw new Error('write failed');
  }

  async removeItem(key) {
    this.values.delete(key);
    this.snapshots.push(Object.fromEntries(this.values));
  }
}

async function loadSnapshot(entries) {
  return (await new Repository({ storage: new MemoryStorage(entries), createUuid: randomUUID }).loadData())
    .data;
}

/** Makes one state change: mostly the next answer of a session, sometimes a purchase, reset or import. */
async function runRandomStep(store, random, now) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const ignoreWriteFailure = () => {};
  const roll = random();
  if (roll < 0.002)
    return store.dispatch(replaceProgress({ progress: EMPTY_PROGRESS })).catch(ignoreWriteFailure);
  if (roll < 0.008) {
    const progress = { ...EMPTY_PROGRESS, sessions: createHistory(pickItem([480, 980, 1480]), now) };
    return store.dispatch(replaceProgress({ progress })).catch(ignoreWriteFailure);
  }
  if (roll < 0.012)
    return store.dispatch(
      purchaseReceived({ productId: pickItem(PRODUCTS).id, paymentRef: String(roll), purchasedAt: now }),
    );
  if (roll < 0.03) return store.dispatch(bookmarkToggled(pickItem(catalog.questions).id));

  const session = store.getState().progress.activeSession;
  const nextId = session?.questionIds[session.attempts.length + Object.keys(session.draftChoices).length];
  if (nextId) return answerQuestion(store, { id: nextId }, pickItem([0, 1, 2, 3, 4]), now);
  if (session?.mode === 'mock') return store.dispatch(mockMarked({ questionIds: session.questionIds, now }));
  const firstIndex = Math.floor(random() * (catalog.questions.length - 20));
  return store.dispatch(
    startSession({
      mode: pickItem(['practice', 'practice', 'mock']),
      source: 'subject',
      questions: catalog.questions.slice(firstIndex, firstIndex + 20),
    }),
  );
}

test.each(['a', 'b'])(
  'a kill at any write boundary leaves the last saved state or the new one (seed %s)',
  async (seed) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const random = seedrandom(seed);
    const storage = new UnreliableStorage(random);
    const services = createServices({ storage });
    let store = await createAppStore(services);
    await flushWrites();
    let savedData = await loadSnapshot(storage.snapshots.pop());
    let now = Date.UTC(2027, 0, 8);

    for (let step = 0; step < STEP_COUNT; step++) {
      now += random() < 0.01 ? Math.round((random() - 0.5) * 10 * MS_PER_DAY) : 30_000;
      await runRandomStep(store, random, now);
      await flushWrites();
      const currentData = selectUserData(store.getState());

      for (const snapshot of storage.snapshots.splice(0)) {
        const loadedData = await loadSnapshot(snapshot);
        if (isDeepStrictEqual(loadedData, currentData)) savedData = currentData;
        else expect(loadedData).toEqual(savedData);
      }
      const isFailureReported = store.getState().device.storageProblems.saveFailed;
      expect(isFailureReported || isDeepStrictEqual(savedData, currentData)).toBe(true);

      if (random() < 0.02) {
        const { statistics } = store.getState().progress;
        store = await createAppStore(services).catch(() => store);
        if (!isFailureReported) expect(store.getState().progress.statistics).toEqual(statistics);
      }
    }
  },
);
