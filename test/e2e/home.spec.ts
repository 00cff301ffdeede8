import { catalog, listSubjectQuestions } from '@/content/catalog';
import { createActiveSession, createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

test('the onboarding card walks through the plan and then leaves', async ({ app }) => {
  await app.open('/');
  for (const name of ['日付を選ぶ', '保存', 'ない', 'このまま', '通知をオンにする'])
    await app.pressControl('button', name);
  await expect(app.getById('onboarding')).toHaveCount(0);
  await expect
    .poll(async () => (await app.readStoredData()).settings)
    .toMatchObject({ examDay: expect.any(Number), reminderOn: true });
});

test("today's study is offered beside an unfinished session", async ({ app }) => {
  await app.open('/', { ...COMPLETE_PACK, activeSession: createActiveSession(catalog.questions) });
  await expect(app.getButton('続きから再開')).toBeInViewport();
  await expect(app.getButton('今日の学習を始める')).toBeInViewport();
});

test('紙とペン不要 is remembered, and shared with the setup sheet', async ({ app, page }) => {
  await app.open('/');
  await app.pressControl('switch', '紙とペン不要');
  await app.open('/subject/law');
  await app.pressButton('演習する');
  await expect(page.getByRole('switch', { name: '紙とペン不要' })).toBeChecked();
});

test("the end of a subject's free questions is summarized once", async ({ app, page }) => {
  const freeQuestions = listSubjectQuestions('power').filter(({ trialFree }) => trialFree);
  await app.open('/', { sessions: [createRecordedSession(freeQuestions, Date.now(), () => true)] });
  await expect(app.getById('trial-summary')).toContainText('残りの280問');
  await app.pressControl('button', '閉じる');
  await page.reload();
  await expect(app.getById('streak')).toBeVisible();
  await expect(app.getById('trial-summary')).toHaveCount(0);
});

test('the development entry point loads a sample history in one step', async ({ app, page }) => {
  await app.open('/');
  await page.waitForFunction(() => window.loadSampleHistory);
  await page.evaluate(() => window.loadSampleHistory(60));
  await expect(app.getById('streak')).toHaveText('60日連続');
  await app.pressById('readiness');
  await expect(app.getById('readiness:theory')).toContainText('50問中');
});
