import { setTimeout as delay } from 'node:timers/promises';
import { catalog, findProblem } from '@/content/catalog';
import { scoreSession } from '@/rules/session';
import { SUBJECT_IDS } from '@/rules/subjects';
import {
  answerProblem,
  flushWrites,
  launchStore,
  relaunchStore,
  silenceWarnings,
} from '../../test/support/app-store';
import { listIds } from '../../test/support/problems';
import { createActiveSession, listPaperProblems } from '../../test/support/sample-data';
import {
  answerSubmitted,
  electiveChosen,
  problemOpened,
  sessionClosed,
  sessionGraded,
  timerToggled,
  unsureToggled,
} from './progress-slice';
import { saveUserData, startSession } from './progress-thunks';
import { selectActiveSession, selectIsGoalMet, selectReviewStates, selectSessions } from './selectors';
import { selectAvailableProblems } from './study-selectors';

const questions = catalog.questions.slice(0, 20);

async function launchSession(mode, problems = questions) {
  const { store, services } = await launchStore({ productIds: ['shoatsu.complete'] });
  store.dispatch(startSession({ mode, source: 'subject', problems }));
  await flushWrites();
  return { store, services };
}

function gradeSession(store) {
  store.dispatch(sessionGraded());
  return selectSessions(store.getState()).at(-1);
}

function setMonotonicTime(ms) {
  jest.spyOn(performance, 'now').mockReturnValue(ms);
}

afterEach(() => jest.restoreAllMocks());

describe('practice', () => {
  test('three quick taps on slow storage save one attempt', async () => {
    const { store, services } = await launchSession('practice');
    const { storage } = services;
    storage.setItem = (key, value) => delay(500).then(() => storage.values.set(key, value));
    for (const index of [1, 1, 2])
      store.dispatch(answerSubmitted({ problemId: questions[0].id, responses: [index] }));
    await store.dispatch(saveUserData());
    expect(selectActiveSession((await relaunchStore(services)).getState()).attempts).toMatchObject([
      { responses: [1] },
    ]);
  });

  test('a choice index out of range is not recorded', async () => {
    const { store } = await launchSession('practice');
    store.dispatch(answerSubmitted({ problemId: questions[0].id, responses: [7] }));
    expect(selectActiveSession(store.getState()).attempts).toEqual([]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('a term with %d wrong responses leaves the drill at index %d', async (wrongCount, expectedIndex) => {
    const { store } = await launchSession('practice', catalog.terms.slice(0, 2));
    answerProblem(store, catalog.terms[0], wrongCount);
    expect(selectActiveSession(store.getState()).currentIndex).toBe(expectedIndex);
  });

  test.each([
    [1, 1],
    [2, 45],
  ])('%d taps on 自信なし give a correct term an interval of %d days', async (tapCount, expectedDays) => {
    const { store } = await launchSession('practice', catalog.terms.slice(0, 2));
    answerProblem(store, catalog.terms[0]);
    for (let tap = 0; tap < tapCount; tap++) store.dispatch(unsureToggled());
    expect(selectReviewStates(store.getState()).get(catalog.terms[0].id)).toMatchObject({
      intervalDays: expectedDays,
      attemptCount: 1,
    });
  });

  test('a failed write is reported, and the next save recovers its answer', async () => {
    silenceWarnings();
    const { store, services } = await launchSession('practice');
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    answerProblem(store, questions[0]);
    await flushWrites();
    expect(store.getState().device.hasSaveFailed).toBe(true);
    answerProblem(store, questions[1]);
    expect(selectActiveSession((await relaunchStore(services)).getState()).attempts).toHaveLength(2);
    expect(store.getState().device.hasSaveFailed).toBe(false);
  });
});

describe('a mock exam', () => {
  test('started and graded twice records one session of 20 attempts', async () => {
    const { store } = await launchSession('mock');
    store.dispatch(startSession({ mode: 'mock', source: 'subject', problems: questions }));
    gradeSession(store);
    gradeSession(store);
    expect(selectSessions(store.getState()).map(({ attempts }) => attempts.length)).toEqual([20]);
  });

  test('is graded on the last choice, and an unanswered question is wrong', async () => {
    const { store } = await launchSession('mock');
    answerProblem(store, questions[0], 1);
    answerProblem(store, questions[0]);
    expect(gradeSession(store).attempts.slice(0, 2)).toMatchObject([
      { correct: true },
      { correct: false, responses: [null] },
    ]);
  });

  test('records nothing when it is closed', async () => {
    const { store } = await launchSession('mock');
    answerProblem(store, questions[0]);
    store.dispatch(sessionClosed());
    expect([selectSessions(store.getState()), selectReviewStates(store.getState()).size]).toEqual([[], 0]);
  });

  test('keeps 20 questions when an update retires one of them', async () => {
    const [retiredId] = Object.values(catalog.retiredIds);
    const activeSession = createActiveSession([{ id: retiredId }, ...questions.slice(1)], 'mock');
    const { store } = await launchStore({ activeSession, productIds: ['shoatsu.complete'] });
    expect(gradeSession(store).attempts).toHaveLength(20);
  });
});

describe('a paper', () => {
  const passages = listPaperProblems('theory-paper-9');

  test.each(SUBJECT_IDS)(
    'in %s loses 3 points for an A blank and 2 for a B blank, out of 90',
    async (subjectId) => {
      const problems = listPaperProblems(`${subjectId}-paper-1`);
      const { store } = await launchSession('paper', problems);
      problems.forEach((problem, index) => answerProblem(store, problem, { 3: 1, 4: 2 }[index]));
      expect(scoreSession(gradeSession(store), findProblem)).toEqual({ earned: 83, total: 90 });
    },
  );

  test('records nothing for the elective that was not chosen', async () => {
    const { store } = await launchSession('paper', passages);
    answerProblem(store, passages[6]);
    store.dispatch(electiveChosen(passages[7].id));
    expect(gradeSession(store).attempts.map(({ problemId }) => problemId)).toEqual(
      listIds([...passages.slice(0, 6), passages[7]]),
    );
  });

  test('grades problem 8 if only that elective was answered', async () => {
    const { store } = await launchSession('paper', passages);
    answerProblem(store, passages[7]);
    expect(scoreSession(gradeSession(store), findProblem).earned).toBe(10);
  });

  test('records the time spent on each problem', async () => {
    const { store } = await launchSession('paper', passages);
    setMonotonicTime(1000);
    store.dispatch(timerToggled(true));
    setMonotonicTime(5000);
    store.dispatch(problemOpened(2));
    setMonotonicTime(7000);
    expect(
      gradeSession(store)
        .attempts.slice(0, 3)
        .map(({ elapsedMs }) => elapsedMs),
    ).toEqual([4000, 0, 2000]);
  });

  test('meets the daily goal', async () => {
    const { store } = await launchSession('paper', passages);
    gradeSession(store);
    expect(selectIsGoalMet(store.getState())).toBe(true);
  });

  test.each([
    [sessionClosed, 0],
    [sessionGraded, 8],
  ])(
    'that is sealed offers its passages for practice only once graded (%s)',
    async (createAction, expectedCount) => {
      const { store } = await launchSession('paper', passages);
      store.dispatch(createAction());
      expect(
        selectAvailableProblems(store.getState(), 'passage').filter((passage) => passages.includes(passage)),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('the timer', () => {
  test('leaves out the time while the app was not running', async () => {
    const { store, services } = await launchSession('mock');
    setMonotonicTime(1000);
    store.dispatch(timerToggled(true));
    setMonotonicTime(6000);
    answerProblem(store, questions[0]);
    const relaunched = await relaunchStore(services);
    setMonotonicTime(900_000);
    relaunched.dispatch(timerToggled(true));
    setMonotonicTime(902_000);
    expect(gradeSession(relaunched).elapsedMs).toBe(7000);
  });

  test('ignores a date that is moved three years on', async () => {
    const { store } = await launchSession('mock');
    setMonotonicTime(0);
    store.dispatch(timerToggled(true));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 365 * 86_400_000);
    setMonotonicTime(60_000);
    expect(gradeSession(store).elapsedMs).toBe(60_000);
  });
});
