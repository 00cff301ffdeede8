import { catalog } from '@/content/catalog';
import { createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

const questions = catalog.questions.slice(0, 20);

/** Clicks the middle of `locator`, and 150 ms later whatever is there by then. */
async function tapTwice(locator) {
  await locator.click({ trial: true });
  await locator.evaluate(async (element) => {
    const waitMs = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    await waitMs(400);
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const clickPoint = () =>
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    const secondTap = waitMs(150).then(clickPoint);
    clickPoint();
    await secondTap;
  });
}

test('on a number in the palette it answers nothing', async ({ app, page }) => {
  await app.resumeSession(questions, 'mock');
  await app.pressControl('checkbox', '解答一覧');
  await tapTwice(app.getButton('問1 '));
  await expect(app.getButton('次へ')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('on a row of the question list it answers nothing', async ({ app }) => {
  await app.open('/questions/theory', COMPLETE_PACK);
  await tapTwice(app.getById('entry-row').nth(4));
  await expect(app.getButton('わからない')).toBeVisible();
});

test('on 次へ it neither skips nor answers the next question', async ({ app }) => {
  await app.resumeSession(questions);
  await app.answerProblem();
  await tapTwice(app.getButton('次へ'));
  await expect(app.getById('position')).toHaveText('2 / 20');
  expect(await app.readAttempts()).toHaveLength(1);
});

test('on a correct term it does not answer the next term', async ({ app }) => {
  await app.resumeSession(catalog.terms.slice(0, 5));
  await tapTwice(app.getById('choice').nth(catalog.terms[0].keys[0]));
  expect(await app.readAttempts()).toHaveLength(1);
});

test('on 結果を見る it stays on the result', async ({ app }) => {
  await app.resumeSession(questions.slice(0, 1));
  await app.answerProblem(1);
  await tapTwice(app.getButton('結果を見る'));
  await expect(app.getById('score')).toBeVisible();
});

test("on 完了 of a mock exam's result it starts no mock exam", async ({ app }) => {
  const session = createRecordedSession(questions, 0, () => true, 'mock');
  await app.open(`/result?sessionId=${session.id}`, { sessions: [session] });
  await tapTwice(app.getButton('完了'));
  await expect(app.getText('進め方')).toBeVisible();
});

test('on 開始 it stays on the first question', async ({ app, page }) => {
  await app.open('/mock');
  await page.waitForLoadState('networkidle');
  await tapTwice(app.getButton('開始'));
  await expect(app.getById('position')).toHaveText('1 / 20');
});
