import { AxeBuilder } from '@axe-core/playwright';
import { DARK_COLORS, getFigurePalette } from '@/constants/colors';
import { toDay } from '@/rules/day';
import { tapOnce } from '../support/browser';
import { createHistory, createRecordedSession, listPaperProblems } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';
import { findLayoutFaults } from './layout-faults';

const history = createHistory(1200).map((session, index) => ({ ...session, id: `session-${index}` }));
const paper = {
  ...createRecordedSession(listPaperProblems('theory-paper-2').slice(0, 7), Date.now(), () => false, 'paper'),
  id: 'paper',
};
const sessions = [...history, paper];

/** Each tour is a path and the controls to press from there, as [role, name]. Every screen on the way is checked. */
const TOURS = {
  'home and a question': [
    '/',
    ['button', 'もう少し解く 復習'],
    ['checkbox', '電卓'],
    ['button', 'わからない'],
    ['button', '問題文を見る'],
  ],
  'the term drill': ['/practice', ['button', '用語ドリル'], ['button', '開始'], ['button', 'わからない']],
  progress: ['/progress'],
  'the map and a topic': ['/subject/theory', ['button', '直流回路'], ['button', 'キルヒホッフの法則']],
  'the question list': ['/questions/law'],
  mistakes: ['/mistakes'],
  'a mock exam': ['/mock', ['button', '開始'], ['checkbox', '解答一覧']],
  'a paper': [
    '/guide',
    ['button', '本番形式の模試を選ぶ'],
    ['button', '第1回'],
    ['button', '開始'],
    ['checkbox', '解答一覧'],
    ['button', '採点する'],
  ],
  "a mock exam's result": ['/result?sessionId=session-0'],
  "a paper's review": [`/review?sessionId=paper&problemId=${paper.attempts[0].problemId}`],
  knowledge: ['/knowledge', ['button', '絞り込み']],
  'a lesson': ['/knowledge/th-switching-networks', ['checkbox', '赤シート']],
  formulas: ['/formulas'],
  mnemonics: ['/mnemonics'],
  diagram: ['/diagram?figureId=th-switching-networks.divider'],
  search: ['/search', ['button', 'りきりつ']],
  store: ['/store'],
  settings: ['/settings', ['button', '試験日'], ['button', 'キャンセル'], ['button', '科目合格']],
  about: ['/about'],
  privacy: ['/privacy'],
  'not found': ['/missing'],
};

function findSmallTargets(root) {
  return [...root.querySelectorAll('button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]')]
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function listScreenFaults(page) {
  await page.getByRole('button').first().waitFor();
  // A modal gets its role only once it has finished opening.
  await page.waitForFunction(
    () => document.getAnimations().length === 0 && !document.querySelector('[aria-modal]:not([role])'),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.locator('body').evaluate(findSmallTargets)),
    ...(await page.locator('body').evaluate(findLayoutFaults)),
  ];
}

for (const [colorScheme, width, textSize] of [
  ['light', 390, 'medium'],
  ['dark', 320, 'extraLarge'],
]) {
  test.describe(`${colorScheme} at ${width} px with ${textSize} text`, () => {
    test.use({ colorScheme, viewport: { width, height: 700 } });

    for (const [name, [path, ...controls]] of Object.entries(TOURS)) {
      test(`${name}: accessible, and everything fits`, async ({ app, page }) => {
        const settings = {
          textSize,
          examDay: toDay(Date.now()) + 45,
          passYears: { law: new Date().getFullYear() - 1 },
          onboardingStep: 1,
        };
        await app.open(path, {
          productIds: ['shoatsu.questions.theory', 'shoatsu.knowledge.theory'],
          sessions,
          settings,
        });
        expect.soft(await listScreenFaults(page)).toEqual([]);
        for (const [role, controlName] of controls) {
          await tapOnce(page.getByRole(role, { name: controlName }).last());
          expect.soft(await listScreenFaults(page), `after ${controlName}`).toEqual([]);
        }
      });
    }
  });
}

for (const path of [TOURS['a lesson'][0], TOURS.diagram[0]]) {
  test(`${path} draws every line and label in the dark palette`, async ({ app, page }) => {
    await app.open(path, { ...COMPLETE_PACK, settings: { theme: 'dark' } });
    await page.locator('path').first().waitFor({ state: 'attached' });
    const paints = await page
      .locator('path')
      .evaluateAll((paths) =>
        paths.flatMap((element) => ['fill', 'stroke'].map((name) => element.getAttribute(name) ?? 'none')),
      );
    expect(paints).toContain(DARK_COLORS.ink);
    expect([...Object.values(getFigurePalette(DARK_COLORS)), 'none']).toEqual(expect.arrayContaining(paints));
  });
}
