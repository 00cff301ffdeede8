import { setTimeout as delay } from 'node:timers/promises';
import { catalog } from '@/content/catalog';
import { countAttempts } from '@/rules/session';
import { answerQuestion, flushWrites, launchStore } from '../../test/support/app-store';
import { listIds } from '../../test/support/questions';
import { createAppStore } from './create-store';
import { mockMarked, sessionClosed, timerToggled } from './progress-slice';
import { saveUserData, startSession } from './progress-thunks';

const questions = catalog.questions.slice(0, 20);

async function launchSession(mode) {
  const { store, services } = await launchStore();
  store.dispatch(startSession({ mode, source: 'subject', questions }));
  await flushWrites();
  return { store, services };
}

test('case 5: three quick taps on slow storage save one attempt', async () => {
  const { store, services } = await launchSession('practice');
  const { storage } = services;
  storage.setItem = (key, value) => delay(500).then(() => storage.values.set(key, value));
  for (const chosenIndex of [1, 1, 2]) answerQuestion(store, questions[0], chosenIndex);
  await store.dispatch(saveUserData());
  expect((await createAppStore(services)).getState().progress.activeSession.attempts).toMatchObject([
    { chosenIndex: 1 },
  ]);
});

test('case 5: starting and marking twice records one session of 20 attempts', async () => {
  const { store } = await launchSession('mock');
  store.dispatch(startSession({ mode: 'mock', source: 'subject', questions }));
  const markAction = mockMarked({ questionIds: listIds(questions), now: Date.now() });
  store.dispatch(markAction);
  store.dispatch(markAction);
  const { sessions } = store.getState().progress;
  expect([sessions.length, countAttempts(sessions)]).toEqual([1, 20]);
});

test('marking uses the last choice and counts a blank as wrong', async () => {
  const { store } = await launchSession('mock');
  answerQuestion(store, questions[0], (questions[0].correctIndex + 1) % 5);
  answerQuestion(store, questions[0]);
  store.dispatch(mockMarked({ questionIds: listIds(questions), now: Date.now() }));
  expect(store.getState().progress.sessions[0].attempts.slice(0, 2)).toMatchObject([
    { correct: true },
    { correct: false, chosenIndex: null },
  ]);
});

test('closing a mock exam records nothing', async () => {
  const { store } = await launchSession('mock');
  answerQuestion(store, questions[0]);
  store.dispatch(sessionClosed({ now: Date.now() }));
  expect(store.getState().progress.sessions).toEqual([]);
  expect(store.getState().progress.statistics.answerCounts).toEqual({});
});

test('the timer leaves out the time while the app was not running', async () => {
  const { store, services } = await launchSession('practice');
  store.dispatch(timerToggled({ isRunning: true, now: 1000 }));
  answerQuestion(store, questions[0], 0, 6000);
  await flushWrites();
  const relaunched = await createAppStore(services);
  relaunched.dispatch(timerToggled({ isRunning: true, now: 900_000 }));
  relaunched.dispatch(sessionClosed({ now: 902_000 }));
  expect(relaunched.getState().progress.sessions[0].elapsedMs).toBe(7000);
});

test('a failed write is reported, and the next save recovers its answer', async () => {
  const { store, services } = await launchSession('practice');
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  answerQuestion(store, questions[0]);
  await flushWrites();
  expect(store.getState().device.storageProblems.saveFailed).toBe(true);
  answerQuestion(store, questions[1]);
  await flushWrites();
  expect(store.getState().device.storageProblems.saveFailed).toBe(false);
  expect((await createAppStore(services)).getState().progress.activeSession.attempts).toHaveLength(2);
});
