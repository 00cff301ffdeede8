import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { test } from 'node:test';
import { chromium, expect } from '@playwright/test';
import { getChromiumOptions } from '../../tools/chromium';

const PORT = 8137;
const STARTUP_TIMEOUT_MS = 600_000;

test('npm run dev serves an app that opens a question', async (context) => {
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    env: { ...process.env, BROWSER: 'none', CI: 'true' },
    detached: true,
    stdio: 'ignore',
  });
  context.after(() => process.kill(-server.pid));
  const browser = await chromium.launch(getChromiumOptions());
  context.after(() => browser.close());

  const page = await browser.newPage();
  page.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS);
  await expect(() => page.goto(`http://localhost:${PORT}`)).toPass({ timeout: STARTUP_TIMEOUT_MS });
  await page.getByRole('button', { name: '今日の学習を始める' }).click();
  await page.getByRole('button', { name: 'わからない' }).click();
  assert.equal(await page.getByTestId('verdict').textContent(), '× 不正解');
});
