import { catalog, listTopicProblems } from '@/content/catalog';
import { createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';

const TOPIC_ID = 'pw-turbine-types';

test.describe('a lesson', () => {
  test.beforeEach(({ app }) => app.open(`/knowledge/${TOPIC_ID}`, COMPLETE_PACK));

  test('hides a term under the 赤シート until it is tapped', async ({ app, page }) => {
    await app.pressControl('checkbox', '赤シート');
    const paragraph = page.getByRole('math').first();
    await expect(paragraph).toContainText('回転部であるに');
    await app.pressById('blank');
    await expect(paragraph).toContainText('回転部であるランナに');
  });

  test('starts a drill of its own terms', async ({ app }) => {
    await app.scrollToElement(app.getText('重要用語'));
    await app.pressButton('この用語をドリルで覚える');
    expect(await app.getCurrentProblem()).toMatchObject({ kind: 'term', topicId: TOPIC_ID });
  });

  test("shows its example's solution on a tap", async ({ app }) => {
    await app.scrollToElement(app.getText('解き方を見る'));
    await app.pressButton('解き方を見る');
    await expect(app.getText(/^解き方$/)).toBeVisible();
  });

  test('ends with the next topic', async ({ app }) => {
    await app.scrollToElement(app.getById('next-topic'));
    await app.pressById('next-topic');
    const next = catalog.knowledge[catalog.knowledge.findIndex(({ id }) => id === TOPIC_ID) + 1];
    await expect(app.getById(`item:${next.id}`)).toBeVisible();
  });

  test('is being learnt once it has been opened', async ({ app }) => {
    await expect
      .poll(async () => (await app.readStoredData()).knowledgeStates[TOPIC_ID]?.mastery)
      .toBe('learning');
  });
});

test("getting all of a topic's questions right offers 習得済み", async ({ app }) => {
  const session = createRecordedSession(
    listTopicProblems(TOPIC_ID).filter(({ kind }) => kind === 'question'),
    Date.now(),
    () => true,
  );
  await app.open(`/result?sessionId=${session.id}`, { ...COMPLETE_PACK, sessions: [session] });
  await app.pressButton('習得済みにする');
  await expect
    .poll(async () => (await app.readStoredData()).knowledgeStates[TOPIC_ID]?.mastery)
    .toBe('mastered');
});

test('the formula sheet shows only the title of a locked lesson', async ({ app }) => {
  await app.open('/formulas');
  const { title } = catalog.knowledge.findLast(
    (item) => item.subjectId === 'theory' && item.formulaCount > 0 && !item.trialFree,
  );
  const card = await app.scrollToElement(app.getById('reference-card').filter({ hasText: title }));
  await expect(card.getByRole('math')).toHaveCount(0);
});
