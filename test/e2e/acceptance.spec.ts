import { getRowTitle } from '@/content/bank-text';
import { catalog } from '@/content/catalog';
import { tapOnce } from '../support/browser';
import { parseTokyoTime } from '../support/problems';
import { createHistory } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

test.beforeEach(({ page }) => page.clock.setSystemTime(parseTokyoTime('2027-01-08T05:03')));

test('acceptance 1: a fresh install can play exactly 20 theory questions', async ({ app }) => {
  await app.open('/practice');
  await app.pressButton(/^理論/);
  await expect(app.getText('無料 20問・未購入 280問')).toBeVisible();
  await app.pressButton('演習する');
  await app.pressControl('radio', 'すべて');
  await app.pressButton('開始');
  await expect(app.getById('position')).toHaveText('1 / 20');
  await app.pressButton('終了');
  await app.pressButton('問題一覧');
  await app.pressControl('checkbox', '直流回路');
  await tapOnce(app.getById('entry-row').filter({ hasText: '未購入' }).first());
  await expect(app.getById(/^shoatsu\./).nth(1)).toContainText('理論の問題');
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
  await app.pressButton('今日の学習を始める');
  const question = await app.answerProblem(1);
  await expect(app.getText('復習間隔 1日（1月9日以降）')).toBeVisible();
  await app.endSessionEarly();
  await app.pressButton('完了');
  await app.pressControl('tab', '演習');
  await app.pressButton('間違えた問題 1問');
  await app.pressButton('開始');
  expect(await app.getCurrentProblem()).toBe(question);
});

test('acceptance 4: a second correct answer extends the interval to three days', async ({ app }) => {
  const question = catalog.questions.find(({ form }) => form === 'numeric');
  await app.open(`/topic/${question.topicId}`, COMPLETE_PACK);
  for (const expectedStep of ['1日（1月9日以降）', '3日（1月11日以降）']) {
    await app.pressButton(getRowTitle(question));
    await app.answerProblem();
    await expect(app.getText(`復習間隔 ${expectedStep}`)).toBeVisible();
    await app.pressButton('結果を見る');
    await app.pressButton('完了');
  }
});

test('acceptance 5: a mock exam hides explanations until it is graded', async ({ app, page }) => {
  await app.open('/mock');
  await app.pressButton('開始');
  const questions = [];
  for (let index = 0; index < 20; index++) {
    await expect(app.getById('position')).toHaveText(`${index + 1} / 20`);
    questions.push(await app.answerProblem(index < 2 ? 1 : 0));
    await expect(page.getByTestId('explanation')).toHaveCount(0);
    await app.pressButton(index < 19 ? '次へ' : '採点する');
  }
  await app.pressButton('採点する');
  await expect(app.getById('score')).toHaveText('18/ 20問 正解');
  await expect(await app.scrollToElement(app.getButton(getRowTitle(questions[0])))).toContainText('不正解');
  await app.pressButton('間違いを解き直す');
  await expect(app.getById('position')).toHaveText('1 / 2');
  expect(await app.getCurrentProblem()).toBe(questions[0]);
});

test('acceptance 6: an abandoned mock exam records nothing', async ({ app }) => {
  await app.open('/mock', { sessions: createHistory(40) });
  await app.pressButton('開始');
  await app.answerProblem();
  await app.pressButton('終了');
  await app.pressButton('破棄する');
  await expect(app.getText('進め方')).toBeVisible();
  expect(await app.readAttempts()).toHaveLength(40);
  expect((await app.readStoredData()).activeSession).toBeNull();
});

test('acceptance 7: a key point practises its own questions, and each links back', async ({ app }) => {
  const item = catalog.knowledge.find(({ kind }) => kind === 'keypoint');
  await app.open(`/knowledge/${item.id}`, COMPLETE_PACK);
  await app.pressButton('関連問題を解く');
  for (const [index, questionId] of item.relatedQuestionIds.entries()) {
    await expect(app.getById('position')).toHaveText(`${index + 1} / ${item.relatedQuestionIds.length}`);
    expect((await app.answerProblem()).id).toBe(questionId);
    await expect(app.getButton(`関連する知識：${item.title}`)).toBeVisible();
    await app.pressButton(/次へ|結果を見る/);
  }
});

test('acceptance 8: search filters find exactly the two bookmarked power questions', async ({ app }) => {
  await app.startPractice('power', { bookmarkedIds: [catalog.questions[0].id] });
  for (let index = 0; index < 2; index++) {
    await app.pressControl('checkbox', 'ブックマーク');
    await app.answerProblem();
    await app.pressButton('次へ');
  }
  await app.open('/search');
  await app.pressControl('checkbox', '電力');
  await app.pressButton('絞り込み');
  await app.pressControl('checkbox', 'ブックマーク');
  await app.pressButton('2件を表示');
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

  await app.pressButton('今日の学習を始める');
  for (let index = 0; index < 10; index++) {
    await app.answerProblem();
    await expect(app.getById('explanation')).toBeVisible();
    await app.pressButton('次へ');
  }
  await app.endSessionEarly();
  await app.pressButton('完了');
  await app.pressControl('tab', '知識');
  for (let index = 0; index < 5; index++) {
    await app.pressById('entry-row', index);
    await expect(await app.scrollToElement(app.getText('つまずきやすい点'))).toBeVisible();
    await app.pressControl('button', '戻る');
  }
  await app.pressControl('tab', 'ホーム');
  await app.pressButton('ストアを見る');
  await expect(app.getText('購入・復元にはインターネット接続が必要です')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('acceptance 10: buying the machines questions unlocks 300 questions and no knowledge', async ({
  app,
}) => {
  await app.open('/subject/machines');
  await app.pressButton('ストアを見る');
  await app.pressButton('機械の問題を購入する');
  await app.pressButton('承認する');
  await expect(app.getById('shoatsu.questions.machines')).toContainText('購入済み');
  await app.pressControl('button', '戻る');
  await expect(app.getText('全300問を利用できます')).toBeVisible();

  await app.open('/search');
  await app.pressControl('checkbox', '機械');
  await expect(app.getById('result-count')).toHaveText('464件（うち未購入 95件）');
});

test('acceptance 11: entering the restore code on a fresh install restores purchases', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.pressButton('復元コードを入力');
  const account = [
    { productId: 'shoatsu.complete', paymentRef: 'earlier-device', purchasedAt: 1, state: 'purchased' },
  ];
  await page.evaluate((json) => localStorage.setItem('fake-billing/account', json), JSON.stringify(account));
  await page.getByRole('textbox').fill('ａｂ１２ｃｄ３４ｅｆ５６');
  await app.pressButton('購入を復元');
  await expect(app.getText('購入を復元しました')).toBeVisible();
  await expect(app.getText('AB12-CD34-EF56')).toBeVisible();
  expect((await app.readStoredData()).purchases.entitlements).toMatchObject([
    { productId: 'shoatsu.complete', verified: true },
  ]);
});

test('acceptance 12: a reset removes attempts and keeps purchases', async ({ app }) => {
  await app.open('/settings', { ...COMPLETE_PACK, sessions: createHistory(600) });
  await app.pressButton('学習記録をリセット');
  await app.pressControl('button', 'リセット');
  await expect(app.getText('学習記録をリセットしました')).toBeVisible();
  expect(await app.readAttempts()).toEqual([]);
  await app.pressControl('tab', '演習');
  await app.pressButton(/^法規 0 \/ 300問/);
  await expect(app.getText('全300問を利用できます')).toBeVisible();
});
