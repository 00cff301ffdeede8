import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDevServer } from '../support/dev-server';

test('npm run dev serves an app that opens a question', async (context) => {
  const { page, closeServer } = await openDevServer('.');
  context.after(closeServer);
  await page.getByRole('button', { name: '今日の学習を始める' }).click();
  await page.getByRole('button', { name: 'わからない' }).click();
  assert.equal(await page.getByTestId('verdict').textContent(), '× 不正解');
});
