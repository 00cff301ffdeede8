import { getPassageBody, getQuestionBody } from '@/content/bank-text';
import { catalog } from '@/content/catalog';
import { createRecordedSession, listPaperProblems } from '../support/sample-data';
import { App, COMPLETE_PACK, expect, test } from './app';

const freeTopicIds = catalog.questions.filter(({ trialFree }) => trialFree).map(({ topicId }) => topicId);
const lockedQuestion = catalog.questions.find(
  (question) => !freeTopicIds.includes(question.topicId) && getQuestionBody(question).figureId,
);
const [sealedFigureId] = listPaperProblems('theory-paper-9').flatMap((passage) =>
  Object.keys(getPassageBody(passage).figures),
);

test('following a knowledge link and coming back keeps the session and the scroll position', async ({
  app,
  page,
}) => {
  await app.startPractice('theory', COMPLETE_PACK);
  const question = await app.answerProblem();
  await expect(app.getById('explanation')).toBeInViewport();
  await app.pressButton('関連する知識');
  await expect(app.getById(/^item:/)).toBeVisible();
  await page.goBack();
  expect(await app.getCurrentProblem()).toBe(question);
  await expect(app.getButton('関連する知識')).toBeInViewport();
});

test('practising from a knowledge link replaces the session beneath it', async ({ app }) => {
  await app.startPractice('theory', COMPLETE_PACK);
  await app.answerProblem();
  for (const name of ['関連する知識', '関連問題を解く', '新しく始める', 'わからない'])
    await app.pressButton(name);
  await app.endSessionEarly();
  await app.pressButton('完了');
  await app.pressControl('button', '戻る');
  await expect(app.getText('全300問を利用できます')).toBeVisible();
});

test('a link between knowledge items can be followed back', async ({ app }) => {
  await app.open('/knowledge/th-switching-networks', COMPLETE_PACK);
  await app.getById('prerequisites').getByRole('button').first().click();
  await expect(app.getById('item:th-time-constant')).toBeVisible();
  await app.pressControl('button', '戻る');
  await expect(app.getById('item:th-switching-networks')).toBeVisible();
});

test('system Back from a mock exam loses no answer', async ({ app, page }) => {
  await app.open('/mock');
  await app.pressButton('開始');
  const question = await app.answerProblem();
  await page.goBack();
  expect((await app.readStoredData()).activeSession.drafts).toMatchObject({
    [question.id]: { responses: question.keys },
  });
});

test('system Back from a result skips the finished quiz', async ({ app, page }) => {
  await app.startPractice('power');
  await app.answerProblem();
  await app.endSessionEarly();
  await expect(app.getById('score')).toBeVisible();
  await page.goBack();
  await expect(app.getText('無料 20問')).toBeVisible();
});

for (const path of [
  '/missing',
  '/_sitemap',
  '/knowledge/missing',
  '/subject/missing',
  '/topic/missing',
  `/diagram?figureId=${sealedFigureId}`,
  '/result?sessionId=stale',
  '/review',
  '/diagram?figureId=th-ohms-law.missing',
]) {
  test(`${path} shows the not-found page with a way home`, async ({ app }) => {
    await app.open(path);
    await expect(app.getText('ページが見つかりません')).toBeVisible();
    await app.pressButton('ホームへ戻る');
    await expect(app.getById('streak')).toBeVisible();
  });
}

test('a link to the quiz without a session opens Home', async ({ app }) => {
  await app.open('/quiz');
  await expect(app.getById('streak')).toBeVisible();
});

for (const path of [
  `/knowledge/${lockedQuestion.topicId}`,
  `/review?sessionId=imported&problemId=${lockedQuestion.id}`,
  `/diagram?figureId=${getQuestionBody(lockedQuestion).figureId}`,
]) {
  test(`${path} shows nothing that is locked`, async ({ app }) => {
    await app.open(path, {
      sessions: [{ ...createRecordedSession([lockedQuestion], Date.now(), () => false), id: 'imported' }],
    });
    await expect(app.getText('この内容は未購入です')).toBeVisible();
    await expect(app.page.getByTestId(/^(problem:|item:|diagram)/)).toHaveCount(0);
  });
}

test("after a failed load of the bank's text, the way home leads to a working app", async ({ page }) => {
  const app = new App(page);
  await page.route('**/bank-text*', (route) => route.abort());
  await app.open('/search');
  await expect(app.getText('画面を表示できませんでした')).toBeVisible();
  await page.unrouteAll();
  await app.pressButton('ホームへ戻る');
  await app.pressButton('今日の学習を始める');
  await expect(app.getById('choice')).toHaveCount(5);
});

test.describe('the full-screen diagram', () => {
  const measureDiagram = (app) => app.getById('diagram').boundingBox();

  test.beforeEach(async ({ app }) => {
    await app.open('/diagram?figureId=th-switching-networks.divider', COMPLETE_PACK);
    await expect.poll(async () => (await measureDiagram(app)).width).toBeCloseTo(358, 0);
  });

  test('doubles on a double tap', async ({ app }) => {
    await app.getById('diagram').dblclick({ delay: 20 });
    await expect.poll(async () => (await measureDiagram(app)).width).toBeCloseTo(716, 0);
  });

  test('grows with a pinch', async ({ app, page, context }) => {
    const session = await context.newCDPSession(page);
    for (let spread = 30; spread <= 120; spread += 10) {
      const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 }));
      await session.send('Input.dispatchTouchEvent', {
        type: spread === 30 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(async () => (await measureDiagram(app)).width).toBeGreaterThan(600);
  });

  test('pans when zoomed', async ({ app, page }) => {
    await app.pressControl('button', '拡大');
    await page.mouse.move(250, 420);
    await page.mouse.down();
    await page.mouse.move(100, 420, { steps: 10 });
    await page.mouse.up();
    await expect.poll(async () => (await measureDiagram(app)).x).toBeLessThan(-140);
  });
});
