import { catalog, listProblems } from '@/content/catalog';
import { expect, test } from './app';

const paidItem = catalog.knowledge.find((item) =>
  listProblems(item.relatedQuestionIds).every(({ trialFree }) => !trialFree),
);

async function buyCompletePack(app, paymentButton) {
  await app.open('/store');
  await app.pressButton('コンプリートパックを購入する');
  await app.pressControl('button', paymentButton);
  return app.getById('shoatsu.complete');
}

test('the complete pack shows all 11 products as owned', async ({ app }) => {
  await buyCompletePack(app, '承認する');
  await expect(app.getText(/^購入済み$/)).toHaveCount(11);
});

test('a slow purchase cannot be pressed again', async ({ app }) => {
  const card = await buyCompletePack(app, '3秒後に承認');
  await expect(card.getByRole('button')).toBeDisabled();
  await expect(card).toContainText('購入済み');
});

for (const [paymentButton, message] of [
  ['キャンセル', '手続きをキャンセルしました'],
  ['決済を拒否', '決済が承認されませんでした'],
]) {
  test(`${paymentButton} shows a toast and changes nothing`, async ({ app }) => {
    await buyCompletePack(app, paymentButton);
    await expect(app.getText(message)).toBeVisible();
    expect((await app.readStoredData()).purchases.entitlements).toEqual([]);
  });
}

test('a pending payment unlocks when the store confirms it', async ({ app, page }) => {
  const card = await buyCompletePack(app, '支払い待ちにする');
  await expect(card).toContainText('支払い待ち');
  await page.evaluate(() => fakeBilling.confirmPendingPayments());
  await expect(card).toContainText('購入済み');
});

test('an unverified purchase is verified at the next launch', async ({ app, page }) => {
  const card = await buyCompletePack(app, '未確認のまま承認');
  await expect(card).toContainText('ストアで確認中です');
  await page.reload();
  await expect
    .poll(async () => (await app.readStoredData()).purchases.entitlements)
    .toMatchObject([{ verified: true }]);
});

test('a refund is reported, and the product is offered again', async ({ app, page }) => {
  const card = await buyCompletePack(app, '承認する');
  await expect(card).toContainText('購入済み');
  await page.evaluate(() => fakeBilling.refundPurchases());
  await expect(app.getById('banner')).toContainText('コンプリートパックは未購入に戻りました');
  await expect(card.getByRole('button')).toBeEnabled();
});

test('a partly covered pack says so before payment', async ({ app }) => {
  await app.open('/store', { productIds: ['shoatsu.questions.law'] });
  await expect(app.getById('shoatsu.complete')).toContainText('購入済みの内容を一部含みます');
});

test('going offline disables buying', async ({ app, context }) => {
  await app.open('/store');
  await expect(app.getButton('全問題パックを購入する')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.getButton('全問題パックを購入する')).toBeDisabled();
});

test('with only the knowledge, related questions lead to the Store', async ({ app }) => {
  await app.open(`/knowledge/${paidItem.id}`, { productIds: ['shoatsu.knowledge.theory'] });
  await app.pressButton('関連問題をストアで見る');
  await expect(app.getById(/^shoatsu\./).nth(1)).toContainText('理論の問題');
});

test('with only the questions, related knowledge leads to the Store', async ({ app }) => {
  await app.open('/practice', {
    productIds: ['shoatsu.questions.theory'],
    bookmarkedIds: paidItem.relatedQuestionIds.slice(0, 1),
  });
  await app.pressButton('ブックマーク');
  await app.pressButton('開始');
  await app.answerProblem();
  await app.pressButton(`関連する知識：${paidItem.title}`);
  await expect(app.getById(/^shoatsu\./).nth(2)).toContainText('理論の知識');
});

test("the complete pack's saving follows from the store's prices", async ({ app }) => {
  await app.open('/store');
  await expect(app.getById(/^shoatsu\./).first()).toContainText('¥3,200お得');
});

test('a purchase offers the next step', async ({ app }) => {
  await buyCompletePack(app, '承認する');
  await app.pressButton('今日の学習へ進む');
  await expect(app.getButton('今日の学習を始める')).toBeVisible();
});

for (const [name, kind] of [
  ['問題 1問', 'question'],
  ['本番形式 1題', 'passage'],
  ['用語 5語', 'term'],
]) {
  test(`the Store opens a free ${kind}`, async ({ app }) => {
    await app.open('/store');
    await app.pressButton(name);
    expect(await app.getCurrentProblem()).toMatchObject({ kind, trialFree: true });
  });
}
