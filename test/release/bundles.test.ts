import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../../tools/chromium';
import { serveDirectory } from '../support/static-server';

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle has the real billing and nothing from dev/, test/ or tools/`, () => {
    const directory = `dist/_expo/static/js/${platform}`;
    const sources = readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')).sources);
    assert.ok(sources.includes('/src/services/store-billing.ts'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|tools|content)\//.test(source)),
      [],
    );
  });
}

test('the production app without a store says so and sells nothing', async (context) => {
  const browser = await chromium.launch(getChromiumOptions());
  context.after(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`${await serveDirectory('dist')}/store`);
  await page.getByText('ストアを利用できません').waitFor();
  assert.equal(await page.getByRole('button', { name: 'を購入する', disabled: true }).count(), 11);
});
