import { sumBy } from 'es-toolkit';
import { countAttempts } from '@/rules/history';
import { MemoryStorage } from '../../../test/support/memory-storage';
import { createMixedHistory, createUserData, openRepository } from '../../../test/support/sample-data';
import { NewerVersionError } from './heads';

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
  const storage = new MemoryStorage({ 'shoatsu/head/0': '{"version":4}' });
  await expect(openRepository(storage).loadData()).rejects.toBeInstanceOf(NewerVersionError);
  expect([...storage.values]).toEqual([['shoatsu/head/0', '{"version":4}']]);
});

test('a reset frees the chunks', async () => {
  const { storage, repository, data } = await saveHistory(3000);
  await repository.saveData({ ...data, sessions: [] });
  expect(sumBy(listValueSizes(storage), Number)).toBeLessThan(2000);
});
