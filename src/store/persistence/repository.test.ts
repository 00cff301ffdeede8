import { randomUUID } from 'node:crypto';
import frozen from '../../../test/fixtures/storage-v1.json';
import { MemoryStorage } from '../../../test/support/memory-storage';
import { createHistory, createUserData } from '../../../test/support/sample-data';
import { NewerVersionError } from './head';
import { Repository } from './repository';

const ANDROID_DEFAULT_LIMIT_BYTES = 6_000_000;

function openRepository(storage) {
  return new Repository({ storage, createUuid: randomUUID });
}

async function saveHistory(attemptCount) {
  const storage = new MemoryStorage();
  const repository = openRepository(storage);
  const data = createUserData({ sessions: createHistory(attemptCount), productIds: ['shoatsu.complete'] });
  await repository.saveData(data);
  return { storage, repository, data };
}

test('the version 1 fixture opens whole', async () => {
  expect(await openRepository(new MemoryStorage(frozen.entries)).loadData()).toEqual({
    data: frozen.expected,
    hasDamage: false,
  });
});

test('the version 1 fixture is unchanged by a save', async () => {
  const storage = new MemoryStorage(frozen.entries);
  const repository = openRepository(storage);
  await repository.saveData((await repository.loadData()).data);
  expect((await openRepository(storage).loadData()).data).toEqual(frozen.expected);
});

test.each([30_000, 100_000])(
  'case 7: %d attempts load whole within the limits of Android',
  async (attemptCount) => {
    const { storage, data } = await saveHistory(attemptCount);
    expect(Buffer.byteLength([...storage.values].join(''))).toBeLessThan(ANDROID_DEFAULT_LIMIT_BYTES / 2);
    expect((await openRepository(storage).loadData()).data).toEqual(data);
  },
);

test('a save writes as little with 100,000 attempts as with 10,000', async () => {
  const measureSave = async (attemptCount) => {
    const { storage, repository, data } = await saveHistory(attemptCount);
    const setItem = jest.spyOn(storage, 'setItem');
    await repository.saveData({ ...data, recentSearches: ['x'] });
    return setItem.mock.calls.join('').length;
  };
  expect((await measureSave(100_000)) / (await measureSave(10_000))).toBeCloseTo(1, 1);
});

test('case 7: a failed read rejects and changes nothing', async () => {
  const { storage, data } = await saveHistory(1000);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  await expect(openRepository(storage).loadData()).rejects.toThrow('read failed');
  expect((await openRepository(storage).loadData()).data).toEqual(data);
});

test('a torn head falls back to the previous save and is kept', async () => {
  const { storage, data } = await saveHistory(1000);
  await storage.setItem('shoatsu/head/0', '{"version":1,"rev');
  const repository = openRepository(storage);
  expect(await repository.loadData()).toEqual({ data, hasDamage: true });
  await repository.saveData(data);
  expect([...storage.values.values()]).toContain('{"version":1,"rev');
});

test('a damaged chunk is reported, skipped and never overwritten', async () => {
  const { storage, data } = await saveHistory(1000);
  const [chunkKey] = await storage.getAllKeys();
  await storage.setItem(chunkKey, 'damaged');
  const repository = openRepository(storage);
  const loaded = await repository.loadData();
  expect(loaded).toEqual({ data: { ...data, sessions: data.sessions.slice(25) }, hasDamage: true });
  await repository.saveData({ ...data, sessions: [...loaded.data.sessions, ...createHistory(1000)] });
  expect(await storage.getItem(chunkKey)).toBe('damaged');
});

test('data of a later version is refused and left as it is', async () => {
  const storage = new MemoryStorage({ 'shoatsu/head/0': '{"version":2}' });
  await expect(openRepository(storage).loadData()).rejects.toBeInstanceOf(NewerVersionError);
  expect([...storage.values]).toEqual([['shoatsu/head/0', '{"version":2}']]);
});

test('a reset frees the chunks', async () => {
  const { storage, repository, data } = await saveHistory(2000);
  await repository.saveData({ ...data, sessions: [] });
  expect((await storage.getAllKeys()).sort()).toEqual(['shoatsu/head/0', 'shoatsu/head/1']);
});

test('a value that Android could not read back is refused, leaving the old data', async () => {
  const { storage, repository, data } = await saveHistory(1000);
  const attempts = createHistory(120_000).flatMap((session) => session.attempts);
  await expect(
    repository.saveData({ ...data, sessions: [{ ...data.sessions[0], attempts }] }),
  ).rejects.toThrow('the limit is');
  expect((await openRepository(storage).loadData()).data).toEqual(data);
});
