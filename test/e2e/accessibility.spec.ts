import { AxeBuilder } from '@axe-core/playwright';
import { DARK_COLORS, getFigurePalette } from '@/constants/colors';
import { toDay } from '@/rules/day';
import { createHistory } from '../support/sample-data';
import { COMPLETE_PACK, expect, test } from './app';
import { findLayoutFaults } from './layout-faults';

const sessions = createHistory(1200).map((session, index) => ({ ...session, id: `session-${index}` }));

/** Each screen is a path and the controls to press there, as [role, name]. */
const SCREENS = {
  home: ['/'],
  'exam date dialog': ['/settings', ['button', '試験日']],
  practice: ['/practice'],
  subject: ['/subject/law'],
  setup: ['/subject/machines', ['button', '演習する']],
  quiz: ['/', ['button', '今日の学習を始める'], ['checkbox', '電卓']],
  explanation: ['/', ['button', '今日の学習を始める'], ['button', 'わからない']],
  'mock overview': ['/mock'],
  'mock exam': ['/mock', ['button', '開始'], ['checkbox', '解答一覧']],
  result: ['/result?sessionId=session-0'],
  review: [`/review?sessionId=session-0&questionId=${sessions[0].attempts[0].questionId}`],
  knowledge: ['/knowledge'],
  'knowledge filters': ['/knowledge', ['button', '絞り込み']],
  'knowledge detail': ['/knowledge/th-switching-networks'],
  diagram: ['/diagram?figureId=th-switching-networks.divider'],
  search: ['/search'],
  'search results': ['/search', ['button', 'りきりつ']],
  store: ['/store'],
  settings: ['/settings'],
  'subject passes': ['/settings', ['button', '科目合格']],
  about: ['/about'],
  'not found': ['/missing'],
};

function findSmallTargets(root) {
  return [...root.querySelectorAll('button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]')]
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [colorScheme, width, textSize] of [
  ['light', 390, 'medium'],
  ['dark', 320, 'extraLarge'],
]) {
  test.describe(`${colorScheme} at ${width} px with ${textSize} text`, () => {
    test.use({ colorScheme, viewport: { width, height: 700 } });

    for (const [name, [path, ...controls]] of Object.entries(SCREENS)) {
      test(`${name} is accessible and fits`, async ({ app, page }) => {
        const settings = {
          textSize,
          examDay: toDay(Date.now()) + 45,
          passYears: { law: new Date().getFullYear() - 1 },
        };
        await app.open(path, {
          productIds: ['shoatsu.questions.theory', 'shoatsu.knowledge.theory'],
          sessions,
          settings,
        });
        for (const [role, controlName] of controls) await page.getByRole(role, { name: controlName }).click();
        await page.waitForLoadState('networkidle');
        await page.waitForFunction(() => document.getAnimations().length === 0);

        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
        expect.soft(await page.locator('body').evaluate(findSmallTargets)).toEqual([]);
        expect.soft(await page.locator('body').evaluate(findLayoutFaults)).toEqual([]);
      });
    }
  });
}

for (const path of [SCREENS['knowledge detail'][0], SCREENS.diagram[0]]) {
  test(`case 13: ${path} draws every line and label in the dark palette`, async ({ app, page }) => {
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
