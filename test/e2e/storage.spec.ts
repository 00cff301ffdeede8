import { createBackupText } from '@/store/persistence/backup';
import { createHistory, createUserData } from '../support/sample-data';
import { App, COMPLETE_PACK, expect, test } from './app';

async function importFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('バックアップを読み込む');
  await (await fileChooser).setFiles(file);
}

async function importData(app, data) {
  await app.open('/settings');
  const buffer = Buffer.from(createBackupText(createUserData(data), Date.now()));
  await importFile(app, { name: 'backup.json', mimeType: 'application/json', buffer });
}

function fillStorage(page) {
  return page.evaluate(() => {
    window.workingSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
}

test('a backup carries progress and settings, but no purchase, to a new install', async ({ app, page }) => {
  const sessions = createHistory(1200);
  await app.open('/settings', { ...COMPLETE_PACK, sessions, settings: { dailyGoal: 42 } });
  const download = page.waitForEvent('download');
  await app.pressButton('バックアップを書き出す');
  const file = await (await download).path();

  await app.open('/settings', {});
  await importFile(app, file);
  await expect(app.getText(/解答 0件[^]*解答 1200件/)).toBeVisible();
  await app.pressControl('button', '置き換える');
  await expect(app.getText('バックアップを読み込みました')).toBeVisible();
  expect(await app.readStoredData()).toMatchObject({
    sessions,
    purchases: { entitlements: [] },
    settings: { dailyGoal: 42 },
  });
});

test('a foreign file is refused with its cause', async ({ app }) => {
  await app.open('/settings', { sessions: createHistory(20) });
  await importFile(app, {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"cards":[]}'),
  });
  await expect(app.getText('昇圧ドリルのバックアップではありません')).toBeVisible();
  expect(await app.readAttempts()).toHaveLength(20);
});

test('a failed read is reported, and a retry finds everything', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('shoatsu/2/sealed/')) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('read failed');
    };
  });
  await app.open('/subject/theory', { ...COMPLETE_PACK, sessions: createHistory(30_000) });
  await expect(app.getText('学習記録を読み込めませんでした')).toBeVisible();
  await app.pressButton('再試行');
  await expect(app.getText('全300問を利用できます')).toBeVisible();
  expect(await app.readAttempts()).toHaveLength(30_000);
});

test('a failed save is shown until a retry succeeds', async ({ app, page }) => {
  await app.startPractice('law');
  await fillStorage(page);
  await app.answerProblem();
  await expect(app.getText('学習記録を保存できていません')).toBeVisible();
  await page.evaluate(() => void (Storage.prototype.setItem = window.workingSetItem));
  await app.pressButton('再試行');
  await expect(app.getText('学習記録を保存できていません')).toBeHidden();
  expect(await app.readAttempts()).toHaveLength(1);
});

test('the notice of a failed save covers nothing, even with the calculator open', async ({ app, page }) => {
  await app.startPractice('law');
  await app.pressControl('checkbox', '電卓');
  await fillStorage(page);
  await app.pressControl('checkbox', 'ブックマーク');
  const banner = await app.getById('banner').boundingBox();
  expect((await app.getButton('終了').boundingBox()).y).toBeGreaterThanOrEqual(banner.y + banner.height);
  await expect(app.getButton('わからない')).toBeInViewport({ ratio: 1 });
});

test('with both heads corrupt, the notice says what is left', async ({ app, page }) => {
  await app.open('/metadata.json', { sessions: createHistory(10_000) });
  await page.evaluate(() => {
    for (const key of ['shoatsu/head/0', 'shoatsu/head/1'])
      localStorage[key] = localStorage[key].slice(0, -9);
  });
  await app.open('/');
  await expect(app.getById('banner')).toContainText('解答9999件は残っています');
});

test('a second tab waits for the first, and then has its answers', async ({ app, page, context }) => {
  await app.startPractice('law');
  const secondTab = new App(await context.newPage());
  await secondTab.open('/');
  await expect(secondTab.getText('ほかのタブで開いています')).toBeVisible();
  await app.answerProblem();
  await expect.poll(() => app.readAttempts()).toHaveLength(1);
  await page.close();
  await expect(secondTab.getById('goal-progress')).toHaveText('1 / 20問');
});

test('the import dialog counts mastery', async ({ app }) => {
  await importData(app, { knowledgeStates: { 'th-ohms-law': { mastery: 'mastered', updatedAt: 1 } } });
  await expect(app.getText('習得状況 1件')).toBeVisible();
});

test('a backup with the reminder on turns it on', async ({ app, page }) => {
  await importData(app, { settings: { reminderOn: true } });
  await app.pressControl('button', '置き換える');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a backup with the reminder off turns it off', async ({ app, page }) => {
  await app.open('/settings', { settings: { reminderOn: true } });
  await importData(app, { settings: { reminderOn: false } });
  await app.pressControl('button', '置き換える');
  await expect(app.getText('バックアップを読み込みました')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('the import dialog names instants that seem to be in seconds', async ({ app }) => {
  const knowledgeStates = { 'th-ohms-law': { mastery: 'mastered', updatedAt: 1_799_352_180 } };
  await importData(app, { knowledgeStates });
  await expect(app.getText(/ミリ秒ではなく秒/)).toBeVisible();
});
