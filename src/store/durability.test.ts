import { isDeepStrictEqual } from 'node:util';
import seedrandom from 'seedrandom';
import { catalog, findProblem } from '@/content/catalog';
import { PRODUCTS } from '@/rules/products';
import { EMPTY_PROGRESS } from '@/rules/user-data';
import frozenVersion1 from '../../test/fixtures/storage-v1.json';
import frozenVersion2 from '../../test/fixtures/storage-v2.json';
import { answerProblem, createServices, flushWrites, silenceWarnings } from '../../test/support/app-store';
import { MemoryStorage } from '../../test/support/memory-storage';
import { createMixedHistory, listPaperProblems, openRepository } from '../../test/support/sample-data';
import { createAppStore } from './create-store';
import { HEAD_KEYS } from './persistence/heads';
import { bookmarkToggled, sessionGraded, unsureToggled } from './progress-slice';
import { replaceProgress, startSession } from './progress-thunks';
import { purchaseReceived } from './purchases-slice';
import { selectActiveSession, selectUserData } from './selectors';

const STEP_COUNT = 1500;
const WRITE_FAILURE_RATE = 0.04;
const RELAUNCH_RATE = 0.02;

/** Fails some writes, half of them torn, and keeps a snapshot of what a kill after each write would leave. */
class UnreliableStorage extends MemoryStorage {
  snapshots = [];

  constructor(entries, random, failureRate) {
    super(entries);
    this.random = random;
    this.failureRate = failureRate;
  }

  async setItem(key, value) {
    const roll = this.random();
    const isFailure = roll < this.failureRate;
    if (!isFailure) this.values.set(key, value);
    else if (roll < this.failureRate / 2) this.values.set(key, value.slice(0, value.length / 2));
    this.snapshots.push(Object.fromEntries(this.values));
    if (isFailure) throw new Error('write failed');
  }

  async removeItem(key) {
    this.values.delete(key);
    this.snapshots.push(Object.fromEntries(this.values));
  }
}

/** Rejects, and so fails the test, if the snapshot does not load. */
async function loadSnapshot(entries) {
  return (await openRepository(new MemoryStorage(entries)).loadData()).data;
}

function pickItem(items, random) {
  return items[Math.floor(random() * items.length)];
}

function createRandomRequest(random) {
  const takeRun = (problems, count) =>
    problems.slice(Math.floor(random() * (problems.length - count))).slice(0, count);
  const requests = [
    { mode: 'practice', problems: takeRun(catalog.questions, 20) },
    { mode: 'practice', problems: takeRun(catalog.terms, 20) },
    { mode: 'practice', problems: takeRun(catalog.passages, 3) },
    { mode: 'mock', problems: takeRun(catalog.questions, 20) },
    { mode: 'paper', problems: listPaperProblems(pickItem(catalog.papers, random).id) },
  ];
  return { source: 'subject', ...pickItem(requests, random) };
}

/** Makes one state change: mostly the next answer of a session, sometimes a purchase, reset or import. */
async function runRandomStep(store, random) {
  const roll = random();
  if (roll < 0.008) {
    const progress = {
      ...EMPTY_PROGRESS,
      sessions: createMixedHistory(pickItem([0, 960, 980, 1980], random)),
    };
    const ignoreWriteFailure = () => {};
    return store.dispatch(replaceProgress({ progress })).catch(ignoreWriteFailure);
  }
  if (roll < 0.012)
    return store.dispatch(
      purchaseReceived({
        productId: pickItem(PRODUCTS, random).id,
        paymentRef: String(roll),
        purchasedAt: 1,
        state: pickItem(['purchased', 'pending'], random),
      }),
    );
  if (roll < 0.03) return store.dispatch(bookmarkToggled(pickItem(catalog.questions, random).id));
  if (roll < 0.08) return store.dispatch(unsureToggled());

  const session = selectActiveSession(store.getState());
  const nextId = session?.plan.problemIds[session.attempts.length + Object.keys(session.drafts).length];
  if (nextId) return answerProblem(store, findProblem(nextId), pickItem([0, 0, 1, 3], random));
  if (['mock', 'paper'].includes(session?.mode)) return store.dispatch(sessionGraded());
  return store.dispatch(startSession(createRandomRequest(random)));
}

beforeAll(() => void silenceWarnings());

describe.each([
  [1, frozenVersion1.entries],
  [2, frozenVersion2.entries],
])('from storage version %d', (_version, entries) => {
  const hasOldHead = (storage) => HEAD_KEYS.some((key) => storage.values.get(key) === entries[key]);

  test.each([...'abcdefghijkl'])(
    'a kill at any write of the migration leaves the same data (seed %s)',
    async (seed) => {
      const expectedData = await loadSnapshot(entries);
      const storage = new UnreliableStorage(entries, seedrandom(seed), 0.2);
      while (hasOldHead(storage)) {
        await createAppStore(createServices({ storage }));
        await flushWrites();
      }
      for (const snapshot of storage.snapshots) expect(await loadSnapshot(snapshot)).toEqual(expectedData);
    },
  );

  test.each(['a', 'b'])(
    'a kill at any write leaves the last saved state or the new one (seed %s)',
    async (seed) => {
      const random = seedrandom(seed);
      const storage = new UnreliableStorage(entries, random, WRITE_FAILURE_RATE);
      const services = createServices({ storage });
      let savedData = await loadSnapshot(entries);
      let store = await createAppStore(services);

      async function verifySnapshots() {
        await flushWrites();
        const currentData = selectUserData(store.getState());
        for (const snapshot of storage.snapshots.splice(0)) {
          const loadedData = await loadSnapshot(snapshot);
          if (isDeepStrictEqual(loadedData, currentData)) savedData = currentData;
          else if (!isDeepStrictEqual(loadedData, savedData)) expect(loadedData).toStrictEqual(savedData);
        }
        expect(store.getState().device.hasSaveFailed || isDeepStrictEqual(savedData, currentData)).toBe(true);
      }

      for (let step = 0; step < STEP_COUNT; step++) {
        await runRandomStep(store, random);
        await verifySnapshots();
        if (random() >= RELAUNCH_RATE) continue;

        const { device, progress } = store.getState();
        store = await createAppStore(services);
        if (!device.hasSaveFailed)
          expect(store.getState().progress.statistics).toStrictEqual(progress.statistics);
        // A launch can change the data: it closes a session whose problems are locked.
        await verifySnapshots();
      }
    },
  );
});
