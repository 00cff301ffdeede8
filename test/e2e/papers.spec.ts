import { maxBy } from 'es-toolkit';
import { getPassageBody } from '@/content/bank-text';
import { catalog } from '@/content/catalog';
import { SUBJECT_IDS } from '@/rules/subjects';
import { isFormula, listSpans, measureFormula } from '@/typesetting/rich-text';
import { createRecordedSession, listPaperProblems } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

function measureWidestChoice(passage) {
  const formulas = listSpans(getPassageBody(passage).choices.flat()).filter(isFormula);
  return Math.max(0, ...formulas.map(({ math }) => measureFormula(math).width));
}

async function openProblem(app, number) {
  await app.pressControl('checkbox', '解答一覧');
  await app.pressButton(`問${number} `);
}

for (const subjectId of SUBJECT_IDS) {
  test(`paper 1 of ${subjectId} scores an A problem with one wrong blank and a correct B problem`, async ({
    app,
  }) => {
    await app.startPaper(`${subjectId}-paper-1`);
    await app.answerProblem(1);
    await openProblem(app, 7);
    await app.answerProblem();
    await app.gradeExam();
    await expect(app.getById('score')).toHaveText('22/ 90点');
    await expect(app.getText('目安の54点まで、あと32点')).toBeVisible();
  });
}

test('a killed paper resumes with its answers, its flag and its clock', async ({ app, page }) => {
  await page.clock.install();
  await app.startPaper('law-paper-1');
  await app.pressButton('次へ');
  await page.clock.fastForward('20:00');
  await app.pressControl('checkbox', '見直し');
  await app.answerProblem();
  await page.goto('/metadata.json');
  await page.clock.fastForward('03:00:00');
  await app.open('/practice');
  await app.pressButton('続きから再開');
  await expect(page.getByRole('timer')).toHaveText(/^4[345]:\d\d$/);
  await app.pressControl('checkbox', '解答一覧');
  await expect(app.getButton('問2 空欄 5 / 5 解答済み 見直し 表示中')).toBeVisible();
});

for (const [cover, buttonName] of [
  ['an open dialog', '終了'],
  ['a full-screen figure', '図を見る'],
]) {
  test(`time running out under ${cover} grades the paper once`, async ({ app, page }) => {
    await page.clock.install();
    await app.startPaper('theory-paper-1');
    await app.answerProblem();
    await app.pressButton(buttonName);
    await page.clock.fastForward('01:30:00');
    await expect(app.getById('score')).toHaveText('15/ 90点');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await app.readAttempts()).toHaveLength(7);
  });
}

test('switching from problem 7 to 8 grades only problem 8', async ({ app }) => {
  await app.startPaper('machines-paper-1');
  await openProblem(app, 7);
  const omitted = await app.answerProblem();
  await app.pressButton('次へ');
  await app.pressControl('radio', '問8を選択');
  await app.answerProblem(2);
  await app.gradeExam();
  await expect(app.getById('score')).toHaveText('6/ 90点');
  expect((await app.readAttempts()).map(({ problemId }) => problemId)).not.toContain(omitted.id);
});

for (const isGraded of [false, true]) {
  test(`search ${isGraded ? 'finds' : 'hides'} a passage of a sealed paper that is ${isGraded ? 'graded' : 'not graded'}`, async ({
    app,
    page,
  }) => {
    const passages = listPaperProblems('power-paper-9');
    const sessions = isGraded ? [createRecordedSession(passages, Date.now(), () => true, 'paper')] : [];
    await app.open('/search', { ...COMPLETE_PACK, sessions });
    await page.getByRole('textbox').fill(passages[0].title);
    await expect(app.getById('result-count')).toBeVisible();
    await expect(
      app.getById('entry-row').filter({ hasText: '本番形式' }).filter({ hasText: passages[0].title }),
    ).toHaveCount(Number(isGraded));
  });
}

test('a paper leads a free learner to the Store', async ({ app }) => {
  await app.open('/mock?format=paper');
  await app.pressById('theory-paper-1');
  await expect(app.getButton('理論の問題を購入する')).toBeVisible();
});

test("a free learner can solve the free passage and read a blank's reason", async ({ app, page }) => {
  await app.open('/mock?format=paper');
  await app.pressButton('無料の1題を解いてみる');
  await app.answerProblem(1);
  await app.pressButton('答え合わせ');
  await expect(app.getText('5か所中 4か所正解')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^空欄1 .*不正解/, selected: true })).toBeVisible();
  await expect(app.getById('explanation')).toContainText('選んだ答えについて');
});

test('the scroll hint of a wide choice scrolls it and answers nothing', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.resumeSession([maxBy(catalog.passages, measureWidestChoice)], 'practice', {
    textSize: 'extraLarge',
  });
  const choice = app.getById('choice').filter({ hasText: '横にスクロール' }).first();
  await choice.getByText('横にスクロール').click();
  await expect
    .poll(() => choice.locator('[tabindex="0"]').evaluate(({ scrollLeft }) => scrollLeft))
    .toBeGreaterThan(0);
  await expect(app.getText('空欄 0 / 5 解答済み')).toBeVisible();
});
