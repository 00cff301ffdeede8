import { catalog } from '@/content/catalog';
import frozenVersion2 from '../../../test/fixtures/storage-v2.json';
import {
  answerProblem,
  createServices,
  flushWrites,
  launchStore,
  relaunchStore,
} from '../../../test/support/app-store';
import { MemoryStorage } from '../../../test/support/memory-storage';
import { createMixedHistory, listPaperProblems } from '../../../test/support/sample-data';
import { sessionGraded } from '../progress-slice';
import { startSession } from '../progress-thunks';
import { isChunkKey } from './heads';

const MAX_ANSWER_BYTES = 4000;

const isSealedChunk = ([key]) => key.includes('/sealed/');

async function launchWithHistory() {
  return launchStore({
    sessions: createMixedHistory(10_000),
    bookmarkedIds: catalog.questions.map(({ id }) => id),
    productIds: ['shoatsu.complete'],
  });
}

/** Runs each of `sessions`, a list of problems, in `mode`. Returns the keys and values that each answer wrote. */
async function recordAnswerWrites({ store, services }, mode, sessions) {
  const setItem = jest.spyOn(services.storage, 'setItem');
  const answerWrites = [];
  for (const problems of sessions) {
    store.dispatch(startSession({ mode, source: 'subject', problems }));
    await flushWrites();
    for (const problem of problems) {
      setItem.mockClear();
      answerProblem(store, problem);
      await flushWrites();
      answerWrites.push([...setItem.mock.calls]);
    }
    store.dispatch(sessionGraded());
  }
  return answerWrites;
}

function findLargestByteCount(answerWrites) {
  const byteCounts = answerWrites.map((writes) =>
    Buffer.byteLength(writes.filter((write) => !isSealedChunk(write)).join('')),
  );
  return Math.max(...byteCounts);
}

test.each([
  ['a session of 1,200 questions', 'practice', [catalog.questions]],
  ['a drill of every term', 'practice', [catalog.terms]],
  ['a session of every passage', 'practice', [catalog.passages]],
  ['1,200 sessions of one question', 'practice', catalog.questions.map((question) => [question])],
  ['60 mock exams', 'mock', Array(60).fill(catalog.questions.slice(0, 20))],
  ['every paper', 'paper', catalog.papers.map(({ id }) => listPaperProblems(id))],
])('an answer in %s writes at most 4 KB apart from a sealed chunk', async (_title, mode, sessions) => {
  const answerWrites = await recordAnswerWrites(await launchWithHistory(), mode, sessions);
  expect(findLargestByteCount(answerWrites)).toBeLessThanOrEqual(MAX_ANSWER_BYTES);
});

test.each([
  ['questions', catalog.questions],
  ['terms', catalog.terms],
  ['passages', catalog.passages],
])('at most one in 30 answers to %s writes a chunk', async (_title, problems) => {
  const answerWrites = await recordAnswerWrites(await launchWithHistory(), 'practice', [
    problems.slice(0, 300),
  ]);
  const chunkWrites = answerWrites.filter((writes) => writes.some(([key]) => isChunkKey(key)));
  expect(chunkWrites.length).toBeLessThanOrEqual(10);
});

test('1,000 answers seal one chunk', async () => {
  const problems = catalog.questions.slice(0, 1000);
  const answerWrites = await recordAnswerWrites(await launchWithHistory(), 'practice', [problems]);
  expect(answerWrites.flat().filter(isSealedChunk)).toHaveLength(1);
});

test('a launch migrates the open chunk of version 2, so that no answer has to rewrite it', async () => {
  const services = createServices({ storage: new MemoryStorage(frozenVersion2.entries) });
  await relaunchStore(services);
  await flushWrites();
  expect(await services.storage.getAllKeys()).not.toContain('shoatsu/2/open/1');
});
