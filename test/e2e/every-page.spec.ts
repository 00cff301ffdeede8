import { readFileSync } from 'node:fs';
import { create as parseFont } from 'fontkit';
import { catalog } from '@/content/catalog';
import { SUBJECT_IDS } from '@/rules/subjects';
import { createRecordedSession } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';
import { findLayoutFaults } from './layout-faults';

const font = parseFont(readFileSync('src/content/generated/regular.ttf'));

async function inspectPage(app, testId) {
  const root = app.page.getByTestId(testId);
  const faults = await root.evaluate(findLayoutFaults);
  // Icons are private-use characters of another font.
  const characters = new Set((await root.innerText()).replace(/[\n\ue000-\uf8ff]/g, ''));
  const missing = [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
  return [...faults, ...missing.map((character) => `missing glyph ${character}`)].map(
    (fault) => `${testId}: ${fault}`,
  );
}

for (const [width, textSize] of [
  [320, 'extraLarge'],
  [390, 'medium'],
]) {
  test.describe(`case 12: at ${width} px with ${textSize} text`, () => {
    test.use({ viewport: { width, height: 700 } });
    test.describe.configure({ timeout: 900_000 });

    for (const subjectId of SUBJECT_IDS) {
      test(`every ${subjectId} question fits, with its explanation open`, async ({ app, page }) => {
        const questions = catalog.questions.filter((question) => question.subjectId === subjectId);
        const session = createRecordedSession(questions, Date.now(), () => false);
        await app.open(`/review?sessionId=${session.id}&questionId=${questions[0].id}`, {
          ...COMPLETE_PACK,
          sessions: [session],
          settings: { textSize },
        });
        await expect(app.getButton('次へ')).toBeInViewport({ ratio: 1 });
        const faults = [];
        for (const { id } of questions) {
          faults.push(...(await inspectPage(app, `question:${id}`)));
          await page.locator('button').last().dispatchEvent('click');
        }
        expect(faults).toEqual([]);
      });

      test(`every ${subjectId} knowledge item fits`, async ({ app, page }) => {
        await app.open('/', { ...COMPLETE_PACK, settings: { textSize } });
        const faults = [];
        for (const { id } of catalog.knowledge.filter((item) => item.subjectId === subjectId)) {
          await app.open(`/knowledge/${id}`);
          await page.getByText('つまずきやすい点').waitFor();
          faults.push(...(await inspectPage(app, `item:${id}`)));
        }
        expect(faults).toEqual([]);
      });
    }
  });
}
