import { catalog, PROBLEMS_BY_KIND } from '@/content/catalog';
import { PROBLEM_KINDS } from '@/rules/content';
import { SUBJECT_IDS } from '@/rules/subjects';
import { COMPLETE_PACK, expect, test } from '../e2e/app';
import { findLayoutFaults } from '../e2e/layout-faults';
import { createRecordedSession } from '../support/sample-data';

/** Tall enough that every section of the longest page mounts without scrolling. */
const WINDOW_HEIGHTS = { question: 6000, passage: 700, term: 700, lesson: 40_000 };

async function listFaults(page, id) {
  return (await page.locator('body').evaluate(findLayoutFaults)).map((fault) => `${id}: ${fault}`);
}

async function listProblemFaults(page, { id, kind }) {
  await page.getByTestId(`problem:${id}`).waitFor();
  if (kind === 'question') await page.getByText('ほかの選択肢', { exact: true }).waitFor();
  const faults = await listFaults(page, id);
  for (const blankTab of (await page.locator('[role=tab]').all()).slice(1)) {
    await blankTab.press('Enter');
    faults.push(...(await listFaults(page, id)));
  }
  return faults;
}

for (const [width, textSize] of [
  [320, 'extraLarge'],
  [390, 'medium'],
]) {
  test.describe(`at ${width} px with ${textSize} text`, () => {
    test.use({ viewport: { width, height: WINDOW_HEIGHTS.lesson } });
    test.describe.configure({ timeout: 900_000 });

    for (const subjectId of SUBJECT_IDS) {
      for (const kind of PROBLEM_KINDS) {
        test(`every ${subjectId} ${kind} fits, with its explanation open`, async ({ app, page }) => {
          const problems = PROBLEMS_BY_KIND[kind].filter((problem) => problem.subjectId === subjectId);
          const session = createRecordedSession(problems, Date.now(), () => false);
          await page.setViewportSize({ width, height: WINDOW_HEIGHTS[kind] });
          await app.open(`/review?sessionId=${session.id}&problemId=${problems[0].id}`, {
            ...COMPLETE_PACK,
            sessions: [session],
            settings: { textSize },
          });
          const faults = [];
          for (const problem of problems) {
            faults.push(...(await listProblemFaults(page, problem)));
            await page.locator('button').last().dispatchEvent('click');
          }
          expect(faults).toEqual([]);
        });
      }

      test(`every ${subjectId} lesson fits`, async ({ app, page }) => {
        const items = catalog.knowledge.filter((item) => item.subjectId === subjectId);
        await app.open(`/knowledge/${items[0].id}`, { ...COMPLETE_PACK, settings: { textSize } });
        const faults = [];
        for (const { id } of items) {
          const nextTopic = page.getByTestId(`item:${id}`).getByTestId('next-topic');
          await nextTopic.waitFor();
          // The two clicks are at different points, so neither is a double tap.
          await page.getByText('解き方を見る').dispatchEvent('click', { clientX: 100 });
          faults.push(...(await listFaults(page, id)));
          await nextTopic.dispatchEvent('click');
        }
        expect(faults).toEqual([]);
      });
    }
  });
}
