import { openings } from '@/content/bank-text';
import { catalog } from '@/content/catalog';
import { parseTokyoTime } from '../support/problems';
import { createHistory } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

test.beforeEach(({ page }) => page.clock.setSystemTime(parseTokyoTime('2027-01-08T05:03')));

test('acceptance 1: a fresh install can play exactly 20 theory questions', async ({ app }) => {
  await app.open('/practice');
  await app.press(/^理論/);
  await expect(app.getText('解ける問題 20問・未購入 280問')).toBeVisible();
  await app.press('演習する');
  await app.select('radio', 'すべて');
  await app.press('開始');
  await expect(app.getById('position')).toHaveText('1 / 20');
  await app.press('終了');
  await app.select('checkbox', '直流回路');
  await app.getById('entry-row').filter({ hasText: '未購入' }).first().click();
  await expect(app.getById(/^shoatsu\./).first()).toContainText('理論の問題');
});

test('acceptance 2: an empty Home has a greyed radar, no streak and the exam date prompt', async ({
  app,
}) => {
  await app.open('/');
  await expect(app.getById('radar-label')).toHaveText(['理論 0%', '法規 0%', '電力 0%', '機械 0%']);
  for (const label of await app.getById('radar-label').all())
    await expect(label).toHaveCSS('color', 'rgb(95, 102, 117)');
  await expect(app.getById('streak')).toHaveText('0日連続');
  await expect(app.getButton('試験日を設定')).toBeVisible();
});

test('acceptance 3: a wrong answer is listed under wrong answers and is due tomorrow', async ({ app }) => {
  await app.open('/');
  await app.press('今日の学習を始める');
  const question = await app.answer(false);
  await expect(app.getText('次の復習 1月9日')).toBeVisible();
  await app.press('終了');
  await app.press('完了');
  await app.select('tab', '演習');
  await app.press('間違えた問題 1問');
  await app.press('開始');
  expect(await app.getCurrentQuestion()).toBe(question);
});

test('acceptance 4: a second correct answer extends the interval to three days', async ({ app }) => {
  const question = catalog.questions.find(({ form }) => form === 'numeric');
  await app.open(`/knowledge/${question.topicId}`, COMPLETE_PACK);
  for (const expectedDate of ['1月9日', '1月11日']) {
    await app.press(openings[question.id]);
    await app.answer(true);
    await expect(app.getText(`次の復習 ${expectedDate}`)).toBeVisible();
    await app.press('結果を見る');
    await app.press('完了');
  }
});

test('acceptance 5: a mock exam hides explanations until it is marked', async ({ app, page }) => {
  await app.open('/mock');
  await app.press('開始');
  const questions = [];
  for (let index = 0; index < 20; index++) {
    await expect(app.getById('position')).toHaveText(`${index + 1} / 20`);
    questions.push(await app.answer(index >= 2));
    await expect(page.getByTestId('explanation')).toHaveCount(0);
    await app.press(index < 19 ? '次へ' : '採点する');
  }
  await app.press('採点する');
  await expect(app.getById('score')).toHaveText('18/ 20問 正解');
  await expect(app.getButton(openings[questions[0].id])).toContainText('不正解');
  await app.press('間違いを解き直す');
  await expect(app.getById('position')).toHaveText('1 / 2');
  expect(await app.getCurrentQuestion()).toBe(questions[0]);
});

test('acceptance 6: an abandoned mock exam records nothing', async ({ app }) => {
  await app.open('/mock', { sessions: createHistory(40) });
  await app.press('開始');
  await app.answer(true);
  await app.press('終了');
  await app.press('破棄する');
  await expect(app.getText('進め方')).toBeVisible();
  expect(await app.readAttempts()).toHaveLength(40);
  expect((await app.readStoredData()).activeSession).toBeNull();
});

test('acceptance 7: a key point practises its own questions, and each links back', async ({ app }) => {
  const item = catalog.knowledge.find(({ kind }) => kind === 'keypoint');
  await app.open(`/knowledge/${item.id}`, COMPLETE_PACK);
  await app.press('関連問題を解く');
  for (const [index, questionId] of item.relatedQuestionIds.entries()) {
    await expect(app.getById('position')).toHaveText(`${index + 1} / ${item.relatedQuestionIds.length}`);
    expect((await app.answer(true)).id).toBe(questionId);
    await expect(app.getById('entry-row').filter({ hasText: item.title })).toBeVisible();
    await app.press(/次へ|結果を見る/);
  }
});

test('acceptance 8: search filters find exactly the two bookmarked power questions', async ({ app }) => {
  await app.startPractice('power', { bookmarkedIds: [catalog.questions[0].id] });
  for (let index = 0; index < 2; index++) {
    await app.select('checkbox', 'ブックマーク');
    await app.answer(true);
    await app.press('次へ');
  }
  await app.open('/search');
  await app.select('checkbox', '電力');
  await app.press('絞り込み');
  await app.select('checkbox', 'ブックマーク');
  await app.press('2件を表示');
  await expect(app.getById('result-count')).toHaveText('2件');
  await expect(app.getById('entry-row')).toHaveCount(2);
});

test('acceptance 9: studying works offline without a request, and the Store asks for a connection', async ({
  app,
  page,
  context,
}) => {
  const startupResponses = [/bank-text/, /logo/].map((url) => page.waitForResponse(url));
  await app.open('/', COMPLETE_PACK);
  for (const response of await Promise.all(startupResponses)) await response.finished();
  await page.evaluate(async () => void (await (await fetch('/favicon.ico')).blob()));
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.press('今日の学習を始める');
  for (let index = 0; index < 10; index++) {
    await app.answer(true);
    await expect(app.getById('explanation')).toBeVisible();
    await app.press('次へ');
  }
  await app.press('終了');
  await app.press('完了');
  await app.select('tab', '知識');
  for (let index = 0; index < 5; index++) {
    await app.getById('entry-row').nth(index).click();
    await expect(app.getText('つまずきやすい点')).toBeVisible();
    await app.select('button', '戻る');
  }
  await app.select('tab', 'ホーム');
  await app.press('ストアを見る');
  await expect(app.getText('購入・復元にはインターネット接続が必要です')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('acceptance 10: buying the machines questions unlocks 300 questions and no knowledge', async ({
  app,
}) => {
  await app.open('/subject/machines');
  await app.press('ストアを見る');
  await app.press('機械の問題を購入する');
  await app.press('承認する');
  await expect(app.getById('shoatsu.questions.machines')).toContainText('購入済み');
  await app.select('button', '戻る');
  await expect(app.getText('解ける問題 300問')).toBeVisible();

  await app.open('/search');
  await app.select('checkbox', '機械');
  await expect(app.getById('result-count')).toHaveText('400件（うち未購入 95件）');
});

test('acceptance 11: entering the restore code on a fresh install restores purchases', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.press('復元コードを入力');
  const account = [
    { productId: 'shoatsu.complete', paymentRef: 'earlier-device', purchasedAt: 1, pending: false },
  ];
  await page.evaluate(
    (json) => localStorage.setItem('fake-billing/purchases', json),
    JSON.stringify(account),
  );
  await page.getByRole('textbox').fill('ａｂ１２ｃｄ３４ｅｆ５６');
  await app.press('購入を復元');
  await expect(app.getText('購入を復元しました')).toBeVisible();
  await expect(app.getText('AB12-CD34-EF56')).toBeVisible();
  expect((await app.readStoredData()).entitlements).toMatchObject([
    { productId: 'shoatsu.complete', verified: true },
  ]);
});

test('acceptance 12: a reset removes attempts and keeps purchases', async ({ app }) => {
  await app.open('/settings', { ...COMPLETE_PACK, sessions: createHistory(600) });
  await app.press('学習記録をリセット');
  await app.select('button', 'リセット');
  await expect(app.getText('学習記録をリセットしました')).toBeVisible();
  expect(await app.readAttempts()).toEqual([]);
  await app.select('tab', '演習');
  await app.press(/^法規 0 \/ 300問/);
  await expect(app.getText('解ける問題 300問')).toBeVisible();
});
