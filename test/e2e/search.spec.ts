import { catalog } from '@/content/catalog';
import { listIds } from '../support/problems';
import { createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

test('typing through an IME loses nothing and records no fragment', async ({ app, page, context }) => {
  await app.open('/search');
  const field = page.getByRole('textbox');
  await field.click();
  const session = await context.newCDPSession(page);
  const reading = 'ゆうどうでんどうき';
  for (let length = 1; length <= reading.length; length++) {
    await session.send('Input.imeSetComposition', {
      text: reading.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
    await expect(field).toHaveValue(reading.slice(0, length));
  }
  await expect(app.getById('match').first()).toHaveText('誘導電動機');
  await session.send('Input.insertText', { text: '誘導電動機' });
  await expect(field).toHaveValue('誘導電動機');
  await field.press('Enter');
  await app.pressButton('入力を消去');
  await expect(app.getById('recent-searches').getByRole('button')).toHaveText(['誘導電動機']);
});

test('no match offers to clear the search', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('<b>存在しない語</b>');
  await expect(app.getText('該当する項目がありません')).toBeVisible();
  await app.pressButton('条件をクリア');
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('a query over 200 characters names the limit', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('あ'.repeat(201));
  await expect(app.getText('キーワードは200文字以内で入力してください')).toBeVisible();
});

test('practising the results leaves out locked questions', async ({ app }) => {
  await app.open('/search');
  await app.pressControl('checkbox', '法規');
  await app.pressButton('20問を解く');
  await expect(app.getById('position')).toHaveText('1 / 20');
});

test('the mastery filter finds an item set to mastered', async ({ app }) => {
  await app.open('/knowledge');
  await app.pressById('entry-row');
  await app.scrollToElement(app.getText('習得状況'));
  await app.pressControl('radio', '習得済み');
  await app.pressControl('button', '戻る');
  await app.pressButton('絞り込み');
  await app.pressControl('checkbox', '習得済み');
  await app.pressButton('1件を表示');
  await expect(app.getById('entry-row')).toContainText(['習得済み']);
});

test('a usable result comes before better matches that are locked', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('変圧器');
  await expect(app.getById('result-count')).toContainText('うち未購入');
  await expect(app.getById('entry-row').first()).not.toContainText('未購入');
});

test('a locked term is answered without its definition', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('デフレクタ');
  await expect(app.getById('answer:term')).toContainText('用語：デフレクタ');
  await expect(app.getById('answer:term')).not.toContainText('噴流');
});

test('bookmarked mistakes can be listed', async ({ app }) => {
  const sessions = [createRecordedSession(catalog.questions.slice(0, 2), Date.now(), () => false)];
  await app.open('/search', {
    ...COMPLETE_PACK,
    sessions,
    bookmarkedIds: listIds(catalog.questions.slice(1, 3)),
  });
  await app.pressButton('絞り込み');
  await app.pressControl('checkbox', '不正解');
  await app.pressControl('checkbox', 'ブックマーク');
  await expect(app.getButton(/^1件を表示/)).toBeVisible();
});
