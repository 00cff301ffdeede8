import { catalog, problemsById } from '@/content/catalog';
import { createQuestion, listIds, listStates } from '../../test/support/problems';
import { createRecordedSession, listPaperProblems } from '../../test/support/sample-data';
import { listCostlyTopics, measureReadiness, wasPaperUnseen } from './readiness';
import { addAttempts, EMPTY_STATISTICS } from './statistics';

function listFirstAttempts(...sessions) {
  return addAttempts(EMPTY_STATISTICS, sessions, problemsById).firstAttempts;
}

test('a correct retry does not raise readiness', () => {
  const questions = catalog.questions.slice(0, 10);
  const firstAttempts = listFirstAttempts(
    createRecordedSession(questions, 0, () => false),
    createRecordedSession(questions, 1e9, () => true),
  );
  expect(measureReadiness(firstAttempts, problemsById).theory).toEqual({
    recent: { earned: 0, total: 10 },
    earlier: null,
  });
});

test('the trend compares the latest 50 first attempts with those before them', () => {
  const questions = catalog.questions.slice(0, 80);
  const firstAttempts = listFirstAttempts(
    createRecordedSession(questions, 0, (question) => questions.indexOf(question) >= 30),
  );
  expect(measureReadiness(firstAttempts, problemsById).theory).toEqual({
    recent: { earned: 50, total: 50 },
    earlier: { earned: 0, total: 30 },
  });
});

test.each([
  ['law-paper-2', true],
  ['law-paper-1', false],
])('after practising a passage of %s, paper 1 is unseen: %p', (practisedId, expected) => {
  const practice = createRecordedSession(listPaperProblems(practisedId).slice(0, 1), 0, () => true);
  const session = createRecordedSession(listPaperProblems('law-paper-1'), 1e9, () => true, 'paper');
  const paper = catalog.papers.find(({ id }) => id === 'law-paper-1');
  expect(wasPaperUnseen(paper, session, listFirstAttempts(practice, session))).toBe(expected);
});

test('a missed frequent topic costs more than a missed rare one, and a correct one nothing', () => {
  const knowledge = [{ id: 'correct' }, { id: 'rare' }, { id: 'frequent', frequent: true }];
  const questions = knowledge.map(({ id }) => createQuestion(id));
  const states = new Map([
    ...listStates(questions, ['wrong', 1]),
    ...listStates([questions[0]], ['correct', 1]),
  ]);
  expect(listIds(listCostlyTopics(questions, knowledge, states))).toEqual(['frequent', 'rare']);
});
