import { getChoiceOrder } from '@/rules/choice-order';
import frozenVersion1 from '../../../test/fixtures/storage-v1.json';
import frozenVersion2 from '../../../test/fixtures/storage-v2.json';
import { MemoryStorage } from '../../../test/support/memory-storage';
import { openRepository } from '../../../test/support/sample-data';
import { listVersion1Fields } from '../../../test/support/version-1';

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

  test('leaves no value of version 1 after a save', async () => {
    expect(
      Object.values(await saveEntries(frozenVersion1.entries)).filter(
        (text) => JSON.parse(text).version !== 2,
      ),
    ).toEqual([]);
  });
});

test('storage version 2 opens whole', async () => {
  expect(await loadEntries(frozenVersion2.entries)).toEqual({ data: frozenVersion2.expected, loss: null });
});

test.each([
  [1, frozenVersion1],
  [2, frozenVersion2],
])('storage version %d is unchanged by a save', async (_version, { entries }) => {
  expect(await loadEntries(await saveEntries(entries))).toEqual(await loadEntries(entries));
});
