import {
  answerProblem,
  createServices,
  flushWrites,
  launchStore,
  relaunchStore,
  silenceWarnings,
} from '../../../test/support/app-store';
import { catalog } from '@/content/catalog';
import { countAttempts } from '@/rules/history';
import { MemoryStorage } from '../../../test/support/memory-storage';
import {
  createMixedHistory,
  createStorageEntries,
  createUserData,
  openRepository,
} from '../../../test/support/sample-data';
import { startSession } from '../progress-thunks';
import { selectUserData } from '../selectors';
import { decodeSegment } from './session-codec';

const data = createUserData({
  sessions: createMixedHistory(10_000),
  bookmarkedIds: [catalog.questions[0].id],
  productIds: ['shoatsu.complete'],
});
const warn = silenceWarnings();

/** Returns storage that holds `data`, with the end cut off each value whose key matches `keyPattern`. */
async function truncateValues(keyPattern) {
  const storage = new MemoryStorage(await createStorageEntries(data));
  for (const [key, value] of storage.values)
    if (keyPattern.test(key)) storage.values.set(key, value.slice(0, -5));
  return storage;
}

test('without either head, everything but the latest attempt is recovered', async () => {
  const loaded = await openRepository(await truncateValues(/head/)).loadData();
  expect(loaded.loss).toEqual({
    corruptHeadCount: 2,
    lostAttemptCount: null,
    keptAttemptCount: 9999,
    lostSections: [],
  });
  expect(loaded.data).toMatchObject({
    settings: data.settings,
    purchases: data.purchases,
    bookmarkedIds: data.bookmarkedIds,
  });
});

describe('after 300 answers, which fill several open chunks', () => {
  async function createAnsweredStorage() {
    const { store, services } = await launchStore(data);
    const problems = catalog.questions.slice(0, 300);
    store.dispatch(startSession({ mode: 'practice', source: 'subject', problems }));
    for (const problem of problems) {
      answerProblem(store, problem);
      await flushWrites();
    }
    return services.storage;
  }

  function countChunkAttempts(text) {
    return countAttempts(JSON.parse(text).value.map(decodeSegment));
  }

  test('without either head, only the tail is lost', async () => {
    const storage = await createAnsweredStorage();
    const tailCount = countAttempts(JSON.parse(storage.values.get('shoatsu/head/1')).tail.map(decodeSegment));
    storage.values.set('shoatsu/head/0', '{').set('shoatsu/head/1', '{');
    const { loss } = await openRepository(storage).loadData();
    expect(loss.keptAttemptCount).toBe(10_300 - tailCount);
  });

  test('a corrupt open chunk loses only its own attempts', async () => {
    const storage = await createAnsweredStorage();
    const key = 'shoatsu/3/open/1/10/1';
    const lostAttemptCount = countChunkAttempts(storage.values.get(key));
    storage.values.set(key, '{');
    const { loss } = await openRepository(storage).loadData();
    expect(loss).toMatchObject({ lostAttemptCount, keptAttemptCount: 10_300 - lostAttemptCount });
  });
});

test.each([0, 1])('with head %d torn and storage full, the app opens from the other', async (slot) => {
  const storage = await truncateValues(new RegExp(`head/${slot}`));
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  expect(selectUserData((await relaunchStore(createServices({ storage }))).getState())).toEqual(data);
});

test('a corrupt chunk loses only its own attempts', async () => {
  const { loss } = await openRepository(await truncateValues(/sealed\/1\/3$/)).loadData();
  expect(loss).toMatchObject({ lostAttemptCount: 1000, keptAttemptCount: 9000 });
});

test('a corrupt section loses only itself', async () => {
  const loaded = await openRepository(await truncateValues(/bookmarkedIds/)).loadData();
  expect(loaded).toMatchObject({
    data: { bookmarkedIds: [], settings: data.settings },
    loss: { lostSections: ['bookmarkedIds'], keptAttemptCount: 10_000 },
  });
});

test('the log names a corrupt value and its cause', async () => {
  await openRepository(await truncateValues(/settings/)).loadData();
  expect(warn).toHaveBeenLastCalledWith(
    'Stored value shoatsu/2/settings/1 is corrupt',
    expect.objectContaining({ name: 'SyntaxError' }),
  );
});

test('a copy of a corrupt value is kept', async () => {
  const storage = await truncateValues(/sealed\/1\/3$/);
  const corruptText = storage.values.get('shoatsu/2/sealed/1/3');
  const repository = openRepository(storage);
  await repository.saveData((await repository.loadData()).data);
  expect([...storage.values.values()]).toContain(corruptText);
});

describe.each([/head/, /head\/0/, /head\/1/, /sealed\/1\/3$/, /open/, /settings/, /purchases/])(
  'after %p is corrupted',
  (keyPattern) => {
    test('the loss is reported at one launch only', async () => {
      const services = createServices({ storage: await truncateValues(keyPattern) });
      const launches = [await relaunchStore(services), await relaunchStore(services)];
      expect(launches.map((store) => store.getState().device.dataLoss !== null)).toEqual([true, false]);
    });

    test('new answers are stored with what was recovered', async () => {
      const services = createServices({ storage: await truncateValues(keyPattern) });
      const store = await relaunchStore(services);
      const problems = catalog.questions.filter(({ trialFree }) => trialFree);
      store.dispatch(startSession({ mode: 'practice', source: 'subject', problems }));
      for (const problem of problems) answerProblem(store, problem);
      expect(selectUserData((await relaunchStore(services)).getState())).toEqual(
        selectUserData(store.getState()),
      );
    });
  },
);
