import { catalog } from '@/content/catalog';
import { toDay } from '@/rules/day';
import { PHONE_CONTEXT } from '../support/browser';
import { parseTokyoTime } from '../support/problems';
import { createRecordedSession } from '../support/sample-data';
import { App, expect, test } from './app';

const freeQuestions = catalog.questions.filter(({ trialFree }) => trialFree);

test('at 05:03 an answer counts for the local day, and yesterday is refused as the exam date', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(parseTokyoTime('2027-01-08T05:03'));
  await app.startPractice('law');
  await app.answerProblem(1);
  await expect(app.getText('1月9日以降')).toBeVisible();
  await app.open('/');
  await expect(app.getById('goal-progress')).toHaveText('1 / 20問');
  await app.pressButton('試験日を設定');
  await page.getByLabel('試験日', { exact: true }).fill('2027-01-07');
  await app.pressButton('保存');
  await expect(app.getText('試験日には今日以降の日付を選んでください')).toBeVisible();
  await page.getByLabel('試験日', { exact: true }).fill('2027-01-18');
  await app.pressButton('保存');
  await expect(app.getById('countdown')).toHaveText('10日');
});

test('Home rolls over at midnight without a restart', async ({ app, page }) => {
  const evening = parseTokyoTime('2027-01-08T23:50');
  const session = createRecordedSession(
    freeQuestions.slice(0, 5),
    evening - 3_600_000,
    (question) => question !== freeQuestions[0],
  );
  await page.clock.install({ time: evening });
  await app.open('/', { sessions: [session], settings: { dailyGoal: 5, examDay: toDay(evening) + 100 } });
  await expect(app.getText('今日の目標を達成')).toBeVisible();
  await page.clock.fastForward('07:10:00');
  await expect(app.getById('goal-progress')).toHaveText('0 / 5問');
  await expect(app.getById('countdown')).toHaveText('99日');
  await app.pressButton('今日の学習を始める');
  expect(await app.getCurrentProblem()).toBe(freeQuestions[0]);
});

test('a past exam date asks for the next one', async ({ app }) => {
  await app.open('/', { settings: { examDay: toDay(Date.now()) - 2 } });
  await expect(app.getButton('試験日を過ぎました。次の試験日を設定')).toBeVisible();
});

test('travel moves no stored day', async ({ app, page, browser, baseURL }) => {
  const times = ['08', '09', '10'].map((day) => parseTokyoTime(`2027-01-${day}T08:00`));
  const now = times[2] + 3_600_000;
  const abroad = new App(
    await browser.newPage({ ...PHONE_CONTEXT, baseURL, timezoneId: 'America/Los_Angeles' }),
  );
  await abroad.page.clock.setSystemTime(now);
  await abroad.startPractice('law', {
    sessions: times.map((time) => createRecordedSession([freeQuestions[0]], time, () => true)),
  });
  await abroad.answerProblem();
  const days = times.map(toDay);
  await expect
    .poll(async () => (await abroad.readAttempts()).map(({ day }) => day))
    .toEqual([...days, days[1]]);

  await page.clock.setSystemTime(now);
  await app.open('/', await abroad.readStoredData());
  await abroad.page.close();
  await expect(app.getById('streak')).toHaveText('3日連続');
});

test.describe('across the start of daylight saving', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a review is due on the next calendar day', async ({ app, page }) => {
    await page.clock.setSystemTime(Date.parse('2027-03-13T23:30-08:00'));
    await app.startPractice('law');
    await app.answerProblem();
    await expect(app.getText('3月14日以降')).toBeVisible();
  });
});

test("meeting the goal drops only today's reminder", async ({ app, page }) => {
  const now = parseTokyoTime('2027-01-08T19:00');
  const readSchedule = () =>
    page.evaluate(() =>
      fakeReminders.scheduled.slice(0, 3).map(({ date }) => `${date.getDate()} ${date.getHours()}h`),
    );
  await page.clock.setSystemTime(now);
  await app.open('/settings', {
    sessions: [createRecordedSession(freeQuestions.slice(0, 4), now - 3_600_000, () => true)],
    settings: { dailyGoal: 5 },
  });
  await page.getByRole('switch').click();
  await expect.poll(readSchedule).toEqual(['8 20h', '9 20h', '10 20h']);
  await app.pressControl('tab', 'ホーム');
  await app.pressButton('今日の学習を始める');
  await app.answerProblem();
  await expect.poll(readSchedule).toEqual(['9 20h', '10 20h', '11 20h']);
});
