import { getChoiceOrder } from '@/rules/choice-order';
import frozenVersion1 from '../../../test/fixtures/storage-v1.json';
import frozenVersion2 from '../../../test/fixtures/storage-v2.json';
import frozenVersion3 from '../../../test/fixtures/storage-v3.json';
import { silenceWarnings } from '../../../test/support/app-store';
import { MemoryStorage } from '../../../test/support/memory-storage';
import { openRepository } from '../../../test/support/sample-data';
import { listVersion1Fields } from '../../../test/support/version-1';
import { HEAD_KEYS } from './heads';

async function loadEntries(entries) {
  return openRepository(new MemoryStorage(entries)).loadData();
}

async function saveEntries(entries) {
  const storage = new MemoryStorage(entries);
  const repository = openRepository(storage);
  await repository.saveData((await repository.loadData()).data);
  return Object.fromEntries(storage.values);
}

describe('storage version 1', () => {
  const { sessions, activeSession, entitlements, ...sections } = frozenVersion1.expected;

  test('opens with its history, sections and purchases', async () => {
    expect(await loadEntries(frozenVersion1.entries)).toMatchObject({
      data: { ...sections, purchases: { entitlements }, sessions: listVersion1Fields(sessions) },
      loss: null,
    });
  });

  test('opens with its mock exam in progress', async () => {
    const { id, mode, elapsedMs, currentIndex, questionIds } = activeSession;
    expect((await loadEntries(frozenVersion1.entries)).data.activeSession).toMatchObject({
      id,
      mode,
      elapsedMs,
      currentIndex,
      plan: { problemIds: questionIds },
      drafts: { [questionIds[0]]: { responses: [4], flagged: true } },
    });
  });

  test('keeps the order of reshuffled choices', async () => {
    const [[id, order]] = Object.entries(activeSession.choiceOrders);
    expect(
      getChoiceOrder((await loadEntries(frozenVersion1.entries)).data.activeSession.plan.permutations[id]),
    ).toEqual(order);
  });

  test('leaves only version 3 heads and version 2 records after a save', async () => {
    expect(
      Object.entries(await saveEntries(frozenVersion1.entries)).filter(
        ([key, text]) => JSON.parse(text).version !== (HEAD_KEYS.includes(key) ? 3 : 2),
      ),
    ).toEqual([]);
  });
});

test.each([
  [2, frozenVersion2],
  [3, frozenVersion3],
])('storage version %d opens whole', async (_version, { entries, expected }) => {
  expect(await loadEntries(entries)).toEqual({ data: expected, loss: null });
});

test.each([
  [2, frozenVersion2, 12],
  [3, frozenVersion3, 12],
])('storage version %d keeps its chunks without a head', async (_version, { entries }, keptAttemptCount) => {
  silenceWarnings();
  const { loss } = await loadEntries({ ...entries, 'shoatsu/head/0': '{', 'shoatsu/head/1': '{' });
  expect(loss).toMatchObject({ keptAttemptCount, lostSections: [] });
});

test.each([
  [1, frozenVersion1],
  [2, frozenVersion2],
  [3, frozenVersion3],
])('storage version %d is unchanged by a save', async (_version, { entries }) => {
  expect(await loadEntries(await saveEntries(entries))).toEqual(await loadEntries(entries));
});
