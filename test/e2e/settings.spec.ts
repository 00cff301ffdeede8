import { tapOnce } from '../support/browser';
import { parseTokyoTime } from '../support/problems';
import { expect, test } from './app';

async function submitGoal(app, input) {
  await app.open('/settings');
  await app.pressButton('1日の目標');
  await app.page.getByRole('textbox').fill(input);
  await app.pressControl('button', '保存');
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
  await app.pressButton('通知時刻');
  await page.getByRole('textbox', { name: '通知時刻' }).fill('07:15');
  await app.pressControl('button', '保存');
  await expect
    .poll(() => page.evaluate(() => fakeReminders.scheduled[0].date.toTimeString()))
    .toMatch(/^07:15/);
});

test('the theme survives a restart', async ({ app, page }) => {
  await app.open('/settings');
  await app.pressControl('radio', 'ダーク');
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 14, 31)');
});

test("a passed subject is left out of today's study", async ({ app, page }) => {
  await page.clock.setSystemTime(parseTokyoTime('2027-01-08T12:00'));
  await app.open('/settings');
  await app.pressButton('科目合格');
  await tapOnce(page.getByRole('radiogroup', { name: '理論' }).getByRole('radio', { name: '2026年' }));
  await app.pressButton('完了');
  await app.pressControl('tab', 'ホーム');
  await expect(app.getText(`理論 科目合格 2028年まで免除`)).toBeVisible();
  await app.pressButton('今日の学習を始める');
  await expect(app.getById('position')).toHaveText('1 / 20');
  expect(
    (await app.readStoredData()).activeSession.plan.problemIds.filter((id) => id.startsWith('th-')),
  ).toEqual([]);
});

test('a long licence can be closed without scrolling', async ({ app, page }) => {
  await app.open('/about');
  await app.scrollToElement(page.getByRole('button', { name: 'MIT' }));
  await app.pressButton('MIT');
  await expect(app.getButton('閉じる')).toBeInViewport({ ratio: 1 });
});
