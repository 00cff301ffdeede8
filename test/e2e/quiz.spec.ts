import { catalog } from '@/content/catalog';
import { createHistory, createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

/** Clicks within one task, before the screen can react. */
function clickRapidly(locator, indexes) {
  return locator.evaluateAll((elements, order) => order.forEach((index) => elements[index].click()), indexes);
}

test('a wrong answer shows the verdict in view and explains the choice made first', async ({ app }) => {
  await app.startPractice('theory');
  await app.answer(false);
  await expect(app.getById('verdict')).toHaveText('× 不正解');
  await expect(app.getById('verdict')).toBeInViewport();
  await expect(app.getById('explanation').getByRole('heading')).toContainText([
    '選んだ答えについて',
    '解説',
    'ほかの選択肢',
    '関連する知識',
  ]);
  await expect(app.getText('選んだ答えについて')).toBeInViewport();
});

test('わからない records a wrong attempt without a choice', async ({ app }) => {
  await app.startPractice('theory');
  await app.press('わからない');
  await expect.poll(() => app.readAttempts()).toMatchObject([{ chosenIndex: null, correct: false }]);
});

test('a reshuffled question records the stored index', async ({ app }) => {
  const question = catalog.questions.find(({ trialFree, form }) => trialFree && form !== 'numeric');
  await app.open('/practice', { sessions: [createRecordedSession([question], Date.now(), () => false)] });
  await app.press('間違えた問題');
  await app.press('開始');
  await expect(app.getById('position')).toBeVisible();
  const order = (await app.readStoredData()).activeSession.choiceOrders[question.id];
  await app.getById('choice').nth(order.indexOf(question.correctIndex)).click();
  await expect(app.getById('verdict')).toHaveText('○ 正解');
  expect((await app.readAttempts())[1].chosenIndex).toBe(question.correctIndex);
});

test('case 5: rapid taps on choices record one attempt', async ({ app }) => {
  await app.startPractice('theory');
  await expect(app.getById('choice')).toHaveCount(5);
  await clickRapidly(app.getById('choice'), [1, 1, 2]);
  await expect.poll(() => app.readAttempts()).toMatchObject([{ chosenIndex: 1 }]);
});

test('case 5: double taps on 開始 and 採点する record one session of 20 attempts', async ({ app }) => {
  await app.open('/mock');
  await expect(app.getButton('開始')).toBeVisible();
  await clickRapidly(app.getButton('開始'), [0, 0]);
  await app.select('checkbox', '解答一覧');
  await app.press('採点する');
  await expect(app.getText('未解答が20問あります')).toBeVisible();
  await clickRapidly(app.getButton('採点する'), [0, 0]);
  await app.press('完了');
  await expect(app.getText('進め方')).toBeVisible();
  expect((await app.readStoredData()).sessions.map(({ attempts }) => attempts.length)).toEqual([20]);
});

test('case 6: a killed mock exam resumes where it stood, without the gap on its timer', async ({
  app,
  page,
}) => {
  await app.open('/mock', COMPLETE_PACK);
  await app.press('開始');
  let lastAnswered;
  for (let index = 0; index < 12; index++) {
    lastAnswered = await app.answer(true);
    await app.press('次へ');
  }
  const { questionIds, draftChoices } = (await app.readStoredData()).activeSession;
  await page.goto('/metadata.json');
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await app.open('/');
  await app.press('続きから再開 模擬試験・12/20問 解答済み');
  await expect(app.getById('position')).toHaveText('13 / 20');
  await expect(page.getByRole('timer')).toHaveText(/^[01]:\d\d$/);
  await app.press('前へ');
  await expect(app.getById('choice').nth(lastAnswered.correctIndex)).toBeChecked();
  expect((await app.readStoredData()).activeSession).toMatchObject({
    questionIds,
    draftChoices,
    attempts: [],
  });
});

test('the palette shows flags and jumps to a question', async ({ app }) => {
  await app.open('/mock');
  await app.press('開始');
  await app.select('checkbox', '見直し');
  await app.select('checkbox', '解答一覧');
  await expect(app.getButton('第1問 未解答 見直し 表示中')).toBeVisible();
  await app.press('第17問');
  await expect(app.getById('position')).toHaveText('17 / 20');
});

test('an earlier mock exam reopens with its explanations', async ({ app }) => {
  await app.open('/mock', { ...COMPLETE_PACK, sessions: createHistory(20) });
  await app.press(/時間 \d+:\d\d/);
  await app.getById('entry-row').first().click();
  await expect(app.getById('explanation')).toContainText('選んだ答えについて');
});

test('a weak tag starts a session on that tag', async ({ app }) => {
  const [tag] = catalog.questions[0].tags;
  const missed = catalog.questions.filter(({ tags }) => tags.includes(tag)).slice(0, 5);
  await app.open('/', {
    ...COMPLETE_PACK,
    sessions: [createRecordedSession(missed, Date.now(), () => false)],
  });
  await app.press(`${tag} 正答率 0%`);
  expect(missed).toContain(await app.getCurrentQuestion());
});

test('the calculator keeps its memory while closed', async ({ app }) => {
  await app.startPractice('theory');
  await app.select('checkbox', '電卓');
  for (const key of ['8', '1', 'メモリに加算', 'すべて消去']) await app.select('button', key);
  await app.select('checkbox', '電卓');
  await app.select('checkbox', '電卓');
  for (const key of ['メモリ呼出し', 'ルート']) await app.select('button', key);
  await expect(app.getById('calculator-display')).toHaveText('9');
});

test('an empty source cannot be started', async ({ app }) => {
  await app.open('/practice');
  await app.press('今日の復習');
  await expect(app.getText('まだ問題がありません')).toBeVisible();
  await expect(app.getButton('開始')).toBeDisabled();
});

test('starting over a partly done mock exam asks first', async ({ app }) => {
  await app.open('/mock');
  await app.press('開始');
  await app.answer(true);
  await app.startPractice('law');
  await expect(app.getText('途中の学習を終了しますか')).toBeVisible();
  await app.press('キャンセル');
  expect((await app.readStoredData()).activeSession.mode).toBe('mock');
});
