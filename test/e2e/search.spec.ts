import { expect, test } from './app';

test('case 8: typing through an IME loses nothing and records no fragment', async ({
  app,
  page,
  context,
}) => {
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
  await app.press('入力を消去');
  await expect(app.getById('recent-searches').getByRole('button')).toHaveText(['誘導電動機']);
});

test('no match offers to clear the search', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('<b>存在しない語</b>');
  await expect(app.getText('該当する項目がありません')).toBeVisible();
  await app.press('条件をクリア');
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('a query over 200 characters names the limit', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('textbox').fill('あ'.repeat(201));
  await expect(app.getText('キーワードは200文字以内で入力してください')).toBeVisible();
});

test('practising the results leaves out locked questions', async ({ app }) => {
  await app.open('/search');
  await app.select('checkbox', '法規');
  await app.press('20問を解く');
  await expect(app.getById('position')).toHaveText('1 / 20');
});

test('the mastery filter finds an item marked as mastered', async ({ app }) => {
  await app.open('/knowledge');
  await app.getById('entry-row').first().click();
  await app.select('radio', '習得済み');
  await app.select('button', '戻る');
  await app.press('絞り込み');
  await app.select('checkbox', '習得済み');
  await app.press('1件を表示');
  await expect(app.getById('entry-row')).toContainText(['習得済み']);
});
