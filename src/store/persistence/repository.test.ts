import { sumBy } from 'es-toolkit';
import { catalog } from '@/content/catalog';
import { countAttempts } from '@/rules/history';
import { answerProblem, flushWrites, launchStore } from '../../../test/support/app-store';
import { MemoryStorage } from '../../../test/support/memory-storage';
import {
  createActiveSession,
  createMixedHistory,
  createUserData,
  listPaperProblems,
  openRepository,
} from '../../../test/support/sample-data';
import { NewerVersionError } from './load-data';

async function saveHistory(attemptCount) {
  const storage = new MemoryStorage();
  const repository = openRepository(storage);
  const data = createUserData({
    sessions: createMixedHistory(attemptCount),
    productIds: ['shoatsu.complete'],
  });
  await repository.saveData(data);
  return { storage, repository, data };
}

function listValueSizes(storage) {
  return [...storage.values].map((entry) => Buffer.byteLength(entry.join('')));
}

test('a history of all three kinds loads whole', async () => {
  const { storage, data } = await saveHistory(3000);
  expect(await openRepository(storage).loadData()).toEqual({ data, loss: null });
});

test('100,000 attempts take under 4 MB', async () => {
  expect(sumBy(listValueSizes((await saveHistory(100_000)).storage), Number)).toBeLessThan(4_000_000);
});

test('300,000 attempts load, with no value over 1 MB', async () => {
  const { storage } = await saveHistory(300_000);
  expect(Math.max(...listValueSizes(storage))).toBeLessThan(1_000_000);
  expect(countAttempts((await openRepository(storage).loadData()).data.sessions)).toBe(300_000);
});

test.each([
  ['a session of 1,200 questions', 'practice', catalog.questions],
  ['a drill of every term', 'practice', catalog.terms],
  ['a session of every passage', 'practice', catalog.passages],
  ['a mock exam', 'mock', catalog.questions.slice(0, 20)],
  ['a paper', 'paper', listPaperProblems('theory-paper-1')],
])(
  'an answer in %s writes at most 4 KB apart from chunks, which at most one in 30 writes',
  async (_title, mode, problems) => {
    const { store, services } = await launchStore({
      sessions: createMixedHistory(10_000),
      activeSession: createActiveSession(problems, mode),
      bookmarkedIds: catalog.questions.map(({ id }) => id),
      productIds: ['shoatsu.complete'],
    });
    const setItem = jest.spyOn(services.storage, 'setItem');
    const isChunk = ([key]) => /sealed|open/.test(key);
    let chunkWriteCount = 0;
    for (const problem of problems.slice(0, 300)) {
      setItem.mockClear();
      answerProblem(store, problem);
      await flushWrites();
      chunkWriteCount += Number(setItem.mock.calls.some(isChunk));
      expect(
        Buffer.byteLength(setItem.mock.calls.filter((call) => !isChunk(call)).join('')),
      ).toBeLessThanOrEqual(4000);
    }
    expect(chunkWriteCount).toBeLessThanOrEqual(10);
  },
);

test('a failed read rejects and changes nothing', async () => {
  const { storage, data } = await saveHistory(1000);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  await expect(openRepository(storage).loadData()).rejects.toThrow('read failed');
  expect((await openRepository(storage).loadData()).data).toEqual(data);
});

test('an invalid value is refused before anything is written', async () => {
  const { storage, repository, data } = await saveHistory(20);
  const entries = [...storage.values];
  const [session] = data.sessions;
  const invalidSession = {
    ...session,
    id: 'invalid',
    attempts: [{ ...session.attempts[0], responses: [7] }],
  };
  await expect(repository.saveData({ ...data, sessions: [session, invalidSession] })).rejects.toThrow(
    'Invalid attempt',
  );
  expect([...storage.values]).toEqual(entries);
});

test('a value is limited in bytes, not in characters', async () => {
  const { repository, data } = await saveHistory(20);
  await expect(repository.saveData({ ...data, recentSearches: ['あ'.repeat(400_000)] })).rejects.toThrow(
    'the limit is 1000000',
  );
});

test('a failed save keeps both heads', async () => {
  const { storage, repository, data } = await saveHistory(20);
  const entries = [...storage.values];
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(repository.saveData(data)).rejects.toThrow('disk full');
  expect([...storage.values]).toEqual(entries);
});

test('data of a later version is refused and left as it is', async () => {
  const storage = new MemoryStorage({ 'shoatsu/head/0': '{"version":3}' });
  await expect(openRepository(storage).loadData()).rejects.toBeInstanceOf(NewerVersionError);
  expect([...storage.values]).toEqual([['shoatsu/head/0', '{"version":3}']]);
});

test('a reset frees the chunks', async () => {
  const { storage, repository, data } = await saveHistory(3000);
  await repository.saveData({ ...data, sessions: [] });
  expect(sumBy(listValueSizes(storage), Number)).toBeLessThan(2000);
});
