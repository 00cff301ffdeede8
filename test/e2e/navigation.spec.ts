import { getQuestionBody } from '@/content/bank-text';
import { catalog } from '@/content/catalog';
import { createRecordedSession } from '../support/sample-data';
import { App, COMPLETE_PACK, expect, test } from './app';

const freeTopicIds = catalog.questions.filter(({ trialFree }) => trialFree).map(({ topicId }) => topicId);
const lockedQuestion = catalog.questions.find(
  (question) => !freeTopicIds.includes(question.topicId) && getQuestionBody(question).figureId,
);

test('following a knowledge link and coming back keeps the session and the scroll position', async ({
  app,
  page,
}) => {
  await app.startPractice('theory', COMPLETE_PACK);
  const question = await app.answer(true);
  await expect(app.getById('explanation')).toBeInViewport();
  await app.getById('entry-row').first().click();
  await expect(app.getText('つまずきやすい点')).toBeVisible();
  await page.goBack();
  expect(await app.getCurrentQuestion()).toBe(question);
  await expect(app.getById('entry-row').first()).toBeInViewport();
});

test('practising from a knowledge link replaces the session beneath it', async ({ app }) => {
  await app.startPractice('theory', COMPLETE_PACK);
  await app.answer(true);
  await app.getById('entry-row').first().click();
  await app.press('関連問題を解く');
  await app.press('新しく始める');
  await app.press('わからない');
  await app.press('終了');
  await app.press('完了');
  await app.select('button', '戻る');
  await expect(app.getText('解ける問題 300問')).toBeVisible();
});

test('a link between knowledge items can be followed back', async ({ app }) => {
  await app.open('/knowledge/th-switching-networks', COMPLETE_PACK);
  await app.getById('entry-row').first().click();
  await expect(app.getById('item:th-time-constant')).toBeVisible();
  await app.select('button', '戻る');
  await expect(app.getById('item:th-switching-networks')).toBeVisible();
});

test('system Back from a mock exam loses no answer', async ({ app, page }) => {
  await app.open('/mock');
  await app.press('開始');
  const question = await app.answer(true);
  await page.goBack();
  expect((await app.readStoredData()).activeSession.draftChoices).toEqual({
    [question.id]: question.correctIndex,
  });
});

test('system Back from a result skips the finished quiz', async ({ app, page }) => {
  await app.startPractice('power');
  await app.answer(true);
  await app.press('終了');
  await expect(app.getById('score')).toBeVisible();
  await page.goBack();
  await expect(app.getText('解ける問題 20問')).toBeVisible();
});

for (const path of [
  '/missing',
  '/_sitemap',
  '/knowledge/missing',
  '/subject/missing',
  '/result?sessionId=stale',
  '/review',
  '/diagram?figureId=th-ohms-law.missing',
]) {
  test(`${path} shows the not-found page with a way home`, async ({ app }) => {
    await app.open(path);
    await expect(app.getText('ページが見つかりません')).toBeVisible();
    await app.press('ホームへ戻る');
    await expect(app.getById('streak')).toBeVisible();
  });
}

test('a link to the quiz without a session opens Home', async ({ app }) => {
  await app.open('/quiz');
  await expect(app.getById('streak')).toBeVisible();
});

for (const path of [
  `/knowledge/${lockedQuestion.topicId}`,
  `/review?sessionId=imported&questionId=${lockedQuestion.id}`,
  `/diagram?figureId=${getQuestionBody(lockedQuestion).figureId}`,
]) {
  test(`${path} shows nothing that is locked`, async ({ app }) => {
    await app.open(path, {
      sessions: [{ ...createRecordedSession([lockedQuestion], Date.now(), () => false), id: 'imported' }],
    });
    await expect(app.getText('この内容は未購入です')).toBeVisible();
    await expect(app.page.getByTestId(/^(question:|item:|diagram)/)).toHaveCount(0);
  });
}

test('a crash on a screen offers a way home', async ({ page }) => {
  const app = new App(page);
  await app.open('/knowledge');
  await expect(app.getById('entry-row').first()).toBeVisible();
  await page.locator('svg').first().waitFor({ state: 'attached' });
  await page.evaluate(() => (document.createElementNS = null));
  await app.getById('entry-row').first().click();
  await expect(app.getText('画面を表示できませんでした')).toBeVisible();
  await page.evaluate(() => delete document.createElementNS);
  await app.press('ホームへ戻る');
  await expect(app.getById('streak')).toBeVisible();
});

test.describe('the full-screen diagram', () => {
  const measureDiagram = (app) => app.getById('diagram').boundingBox();

  test.beforeEach(async ({ app }) => {
    await app.open('/knowledge/th-switching-networks', COMPLETE_PACK);
    await app.press('図を拡大');
    await expect.poll(async () => (await measureDiagram(app)).width).toBeCloseTo(358, 0);
  });

  test('doubles on a double tap', async ({ app }) => {
    await app.getById('diagram').dblclick({ delay: 20 });
    await expect.poll(async () => (await measureDiagram(app)).width).toBeCloseTo(716, 0);
  });

  test('is laid out larger after a pinch', async ({ app, page, context }) => {
    const session = await context.newCDPSession(page);
    for (let spread = 30; spread <= 120; spread += 10) {
      const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 }));
      await session.send('Input.dispatchTouchEvent', {
        type: spread === 30 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect
      .poll(() => app.getById('diagram').evaluate((element) => element.offsetWidth))
      .toBeGreaterThan(600);
  });

  test('pans when zoomed', async ({ app, page }) => {
    await app.select('button', '拡大');
    await page.mouse.move(250, 420);
    await page.mouse.down();
    await page.mouse.move(100, 420, { steps: 10 });
    await page.mouse.up();
    await expect.poll(async () => (await measureDiagram(app)).x).toBeLessThan(-140);
  });
});
