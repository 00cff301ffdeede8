import { createHistory } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

async function importFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('バックアップを読み込む');
  await (await fileChooser).setFiles(file);
}

async function submitGoal(app, input) {
  await app.open('/settings');
  await app.press('1日の目標');
  await app.page.getByRole('textbox').fill(input);
  await app.select('button', '保存');
}

test('the goal accepts full-width digits', async ({ app }) => {
  await submitGoal(app, '３５');
  await expect(app.getButton('1日の目標 35問')).toBeVisible();
});

test('a goal out of range is explained', async ({ app }) => {
  await submitGoal(app, '201');
  await expect(app.getText('5から200までの整数で入力してください')).toBeVisible();
});

test('a denied permission leaves reminders off', async ({ app, page }) => {
  await app.open('/settings');
  await page.evaluate(() => (fakeReminders.permission = 'denied'));
  await page.getByRole('switch').click();
  await expect(app.getText('端末の設定で通知を許可してください')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a new reminder time reschedules the queue', async ({ app, page }) => {
  await app.open('/settings', { settings: { reminderOn: true } });
  await app.press('通知時刻');
  await page.getByRole('textbox', { name: '通知時刻' }).fill('07:15');
  await app.select('button', '保存');
  await expect
    .poll(() => page.evaluate(() => fakeReminders.scheduled[0].date.toTimeString()))
    .toMatch(/^07:15/);
});

test('the theme survives a restart', async ({ app, page }) => {
  await app.open('/settings');
  await app.select('radio', 'ダーク');
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 14, 31)');
});

test("a passed subject is left out of today's study", async ({ app }) => {
  await app.open('/settings');
  await app.press('科目合格');
  await app.page.getByRole('radiogroup', { name: '理論' }).getByRole('radio').nth(2).click();
  await app.press('完了');
  await app.select('tab', 'ホーム');
  await expect(app.getText(`理論 科目合格 ${new Date().getFullYear() + 1}年まで免除`)).toBeVisible();
  await app.press('今日の学習を始める');
  await expect(app.getById('position')).toHaveText('1 / 20');
  expect((await app.readStoredData()).activeSession.questionIds.filter((id) => id.startsWith('th-'))).toEqual(
    [],
  );
});

test('a backup carries progress and settings, but no purchase, to a new install', async ({ app, page }) => {
  const sessions = createHistory(1200);
  await app.open('/settings', { ...COMPLETE_PACK, sessions, settings: { dailyGoal: 42 } });
  const download = page.waitForEvent('download');
  await app.press('バックアップを書き出す');
  const file = await (await download).path();

  await app.open('/settings', {});
  await importFile(app, file);
  await expect(app.getText(/解答 0件[^]*解答 1200件/)).toBeVisible();
  await app.select('button', '置き換える');
  await expect(app.getText('バックアップを読み込みました')).toBeVisible();
  expect(await app.readStoredData()).toMatchObject({
    sessions,
    entitlements: [],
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

test('case 7: a failed read is reported, and a retry finds everything', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('shoatsu/chunk/')) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('read failed');
    };
  });
  await app.open('/subject/theory', { ...COMPLETE_PACK, sessions: createHistory(30_000) });
  await expect(app.getText('学習記録を読み込めませんでした')).toBeVisible();
  await app.press('再試行');
  await expect(app.getText('解ける問題 300問')).toBeVisible();
  expect(await app.readAttempts()).toHaveLength(30_000);
});

test('a failed save is shown until a retry succeeds', async ({ app, page }) => {
  await app.startPractice('law');
  await page.evaluate(() => {
    window.workingSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
  await app.answer(true);
  await expect(app.getText('学習記録を保存できていません')).toBeVisible();
  await page.evaluate(() => void (Storage.prototype.setItem = window.workingSetItem));
  await app.press('再試行');
  await expect(app.getText('学習記録を保存できていません')).toBeHidden();
  expect(await app.readAttempts()).toHaveLength(1);
});
