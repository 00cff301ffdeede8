import { getChoiceOrder } from '@/rules/choice-order';
import { catalog, findProblem, listSubjectQuestions } from '@/content/catalog';
import { createHistory, createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

test('a wrong answer shows the verdict in view and explains the choice made first', async ({ app }) => {
  await app.resumeSession(catalog.questions.filter(({ form }) => form === 'numeric'));
  await app.answerProblem(1);
  await expect(app.getById('verdict')).toHaveText('× 不正解');
  await expect(app.getById('verdict')).toBeInViewport();
  await expect(app.getById('explanation').getByRole('heading')).toContainText(['選んだ答えについて', '解説']);
  await expect(app.getText('選んだ答えについて')).toBeInViewport();
});

test('わからない records a wrong attempt without a choice', async ({ app }) => {
  await app.startPractice('theory');
  await app.pressButton('わからない');
  await expect.poll(() => app.readAttempts()).toMatchObject([{ responses: [null], correct: false }]);
});

test('a reshuffled question records the stored index', async ({ app }) => {
  const question = catalog.questions.find(({ trialFree, form }) => trialFree && form !== 'numeric');
  await app.open('/practice', { sessions: [createRecordedSession([question], Date.now(), () => false)] });
  await app.pressButton('間違えた問題 1問');
  await app.pressButton('開始');
  await expect(app.getById('position')).toBeVisible();
  const order = getChoiceOrder((await app.readStoredData()).activeSession.plan.permutations[question.id]);
  await app.pressById('choice', order.indexOf(question.keys[0]));
  await expect(app.getById('verdict')).toHaveText('○ 正解');
  expect((await app.readAttempts())[1].responses).toEqual(question.keys);
});

test('a killed mock exam resumes where it stood, without the gap on its timer', async ({ app, page }) => {
  await app.open('/mock', COMPLETE_PACK);
  await app.pressButton('開始');
  let lastAnswered;
  for (let index = 0; index < 12; index++) {
    lastAnswered = await app.answerProblem();
    await app.pressButton('次へ');
  }
  const { plan, drafts } = (await app.readStoredData()).activeSession;
  await page.goto('/metadata.json');
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await app.open('/');
  await app.pressButton('続きから再開 模擬試験・12/20問 解答済み');
  await expect(app.getById('position')).toHaveText('13 / 20');
  await expect(page.getByRole('timer')).toHaveText(/^[01]:\d\d$/);
  await app.pressButton('前へ');
  await expect(app.getById('choice').nth(lastAnswered.keys[0])).toBeChecked();
  expect((await app.readStoredData()).activeSession).toMatchObject({
    plan,
    drafts,
    attempts: [],
  });
});

test('the palette shows flags and jumps to a question', async ({ app }) => {
  await app.open('/mock');
  await app.pressButton('開始');
  await app.pressControl('checkbox', '見直し');
  await app.pressControl('checkbox', '解答一覧');
  await expect(app.getButton('問1 未解答 見直し 表示中')).toBeVisible();
  await app.pressButton('問17');
  await expect(app.getById('position')).toHaveText('17 / 20');
});

test('an earlier mock exam reopens with its explanations', async ({ app }) => {
  await app.open('/mock', { ...COMPLETE_PACK, sessions: createHistory(20) });
  await app.pressButton(/時間 \d+:\d\d/);
  await app.scrollToElement(app.getById('entry-row'));
  await app.pressById('entry-row');
  await expect(app.getById('explanation')).toContainText('選んだ答えについて');
});

test('a weak tag starts a session on that tag', async ({ app }) => {
  const [tag] = catalog.questions[0].tags;
  const missed = catalog.questions.filter(({ tags }) => tags.includes(tag)).slice(0, 5);
  await app.open('/', {
    ...COMPLETE_PACK,
    sessions: [createRecordedSession(missed, Date.now(), () => false)],
  });
  await app.pressButton(`${tag} 正答率 0%`);
  expect(missed).toContain(await app.getCurrentProblem());
});

test('the calculator keeps its memory while closed', async ({ app }) => {
  await app.startPractice('theory');
  await app.pressControl('checkbox', '電卓');
  for (const key of ['8', '1', 'メモリに加算', 'すべて消去']) await app.pressControl('button', key);
  await app.pressControl('checkbox', '電卓');
  await app.pressControl('checkbox', '電卓');
  for (const key of ['メモリ呼出し', 'ルート']) await app.pressControl('button', key);
  await expect(app.getById('calculator-display')).toHaveText('9');
});

test('an empty source cannot be started', async ({ app }) => {
  await app.open('/practice');
  await app.pressButton('今日の復習');
  await expect(app.getText('まだ問題がありません')).toBeVisible();
  await expect(app.getButton('開始')).toBeDisabled();
});

test('starting over a partly done mock exam asks first', async ({ app }) => {
  await app.open('/mock');
  await app.pressButton('開始');
  await app.answerProblem();
  await app.startPractice('law');
  await expect(app.getText('途中の学習を終了しますか')).toBeVisible();
  await app.pressButton('キャンセル');
  expect((await app.readStoredData()).activeSession.mode).toBe('mock');
});

test('the stem is one tap away from the explanation', async ({ app, page }) => {
  await app.resumeSession([findProblem('th-switching-networks.voltage-after-opening')]);
  await app.answerProblem();
  await app.pressButton('問題文を見る');
  await expect(page.getByRole('dialog').getByRole('img', { name: '回路' })).toBeInViewport();
});

test('a question with blanks shows its completed sentence', async ({ app }) => {
  await app.resumeSession(catalog.questions.filter(({ form }) => form === 'blanks'));
  await app.answerProblem(1);
  await expect(app.getById('completed-sentence')).toContainText('×');
});

test('a review shows the choice numbers that the learner saw', async ({ app }) => {
  const freeQuestions = listSubjectQuestions('law').filter(({ trialFree }) => trialFree);
  await app.open('/mock?subjectId=law', {
    sessions: [createRecordedSession(freeQuestions, 0, () => true, 'mock')],
  });
  await app.pressButton('開始');
  const chosenLabels = new Map();
  for (let index = 0; index < 3; index++) {
    chosenLabels.set(
      (await app.getCurrentProblem()).id,
      await app.getById('choice').nth(2).getAttribute('aria-label'),
    );
    await app.pressById('choice', 2);
    await app.pressButton('次へ');
  }
  await app.gradeExam();
  await expect(app.getById('score')).toBeVisible();
  const sessionId = (await app.readStoredData()).sessions[1].id;
  for (const [problemId, label] of chosenLabels) {
    await app.open(`/review?sessionId=${sessionId}&problemId=${problemId}`);
    expect([`${label}○ 正解`, `${label}× 不正解`]).toContain(
      await app.getById('choice').nth(2).getAttribute('aria-label'),
    );
  }
});

test("a mock exam's result returns to its own subject", async ({ app, page }) => {
  await app.resumeSession(listSubjectQuestions('law').slice(0, 20), 'mock');
  await app.gradeExam();
  await app.pressButton('完了');
  await expect(page.getByRole('radio', { name: '法規' })).toBeChecked();
});

test('ending after one correct answer is not a perfect score', async ({ app }) => {
  await app.resumeSession(catalog.questions.slice(0, 50));
  await app.answerProblem();
  await app.endSessionEarly();
  await expect(app.getText('50問中 1問を解いて終了しました')).toBeVisible();
});

test('a setup that only locked problems match says so', async ({ app }) => {
  const { fieldId } = catalog.passages.find(({ trialFree }) => trialFree);
  await app.open('/subject/theory');
  await app.pressButton('演習する');
  await app.pressControl('radio', '本番形式');
  await app.pressControl('checkbox', catalog.fields.find(({ id }) => id !== fieldId).name);
  await expect(app.getText('この条件に合う問題は、すべて未購入です')).toBeVisible();
});

test('the next question clears the calculator', async ({ app }) => {
  await app.resumeSession(catalog.questions.slice(0, 20), 'mock');
  await app.pressControl('checkbox', '電卓');
  for (const name of ['1', '2', '次へ', '3', 'たす', '2', 'イコール']) await app.pressControl('button', name);
  await expect(app.getById('calculator-display')).toHaveText('5');
});

test('on the smallest phone, the calculator and the palette take turns and leave four lines', async ({
  app,
  page,
}) => {
  const LINE_HEIGHT = 40;
  await page.setViewportSize({ width: 320, height: 568 });
  await app.resumeSession(catalog.questions.slice(0, 20), 'mock', { textSize: 'extraLarge' });
  for (const name of ['電卓', '解答一覧']) {
    await app.pressControl('checkbox', name);
    expect((await app.getById(/^problem:/).boundingBox()).height).toBeGreaterThanOrEqual(4.5 * LINE_HEIGHT);
  }
  await expect(app.getById('calculator-display')).toHaveCount(0);
});

test('a choice can be answered from a keyboard', async ({ app }) => {
  await app.resumeSession(catalog.questions.slice(0, 1));
  await app.getById('choice').first().press('Enter');
  await expect(app.getById('verdict')).toBeVisible();
});
