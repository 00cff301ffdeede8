import { catalog, listQuestions } from '@/content/catalog';
import { expect, test } from './app';

const paidItem = catalog.knowledge.find((item) =>
  listQuestions(item.relatedQuestionIds).every(({ trialFree }) => !trialFree),
);

async function buyCompletePack(app, paymentButton) {
  await app.open('/store');
  await app.press('コンプリートパックを購入する');
  await app.select('button', paymentButton);
  return app.getById('shoatsu.complete');
}

test('the complete pack marks all 11 products as owned', async ({ app }) => {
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
    expect((await app.readStoredData()).entitlements).toEqual([]);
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
    .poll(async () => (await app.readStoredData()).entitlements)
    .toMatchObject([{ verified: true }]);
});

test('a refund offers the product again', async ({ app, page }) => {
  const card = await buyCompletePack(app, '承認する');
  await expect(card).toContainText('購入済み');
  await page.evaluate(() => fakeBilling.refundPurchases());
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
  await app.press('関連問題をストアで見る');
  await expect(app.getById(/^shoatsu\./).first()).toContainText('理論の問題');
});

test('with only the questions, related knowledge leads to the Store', async ({ app }) => {
  await app.open('/practice', {
    productIds: ['shoatsu.questions.theory'],
    bookmarkedIds: paidItem.relatedQuestionIds.slice(0, 1),
  });
  await app.press('ブックマーク');
  await app.press('開始');
  await app.answer(true);
  await app.getById('entry-row').filter({ hasText: paidItem.title }).click();
  await expect(app.getById(/^shoatsu\./).first()).toContainText('理論の知識');
});
