import { readFileSync } from 'node:fs';
import { create as parseFont } from 'fontkit';
import { buildFormulaPath, measureFormula, UNITS_PER_EM } from '@/typesetting/rich-text';
import { getGlyphs } from './bank-text';
import { bodyLoaders } from './generated/body-loaders';

/** What a card holds on a 390 px phone at the default text size. A wider formula would scroll sideways there. */
const CARD_WIDTH_EM = 18;

const characters = new Set();
const formulas = [];
for (const [sourceId, loadBody] of Object.entries(bodyLoaders)) {
  JSON.stringify(loadBody(), (key, value) => {
    if (key === 'text') for (const character of value) characters.add(character);
    if (value?.math) formulas.push({ sourceId, ...value });
    return value;
  });
}

test.each(['regular', 'bold'])('the %s font has every character of the bank', (weight) => {
  const font = parseFont(readFileSync(`src/content/generated/${weight}.ttf`));
  expect([...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual(
    [],
  );
});

test('every formula and figure label has all its glyphs', () => {
  expect(formulas.filter(({ math }) => /undefined|NaN/.test(buildFormulaPath(math, getGlyphs())))).toEqual(
    [],
  );
});

test('every formula fits a card without scrolling', () => {
  const tooWide = formulas.filter(
    ({ math, spoken }) => spoken && measureFormula(math).width > CARD_WIDTH_EM * UNITS_PER_EM,
  );
  expect(tooWide.map(({ sourceId, spoken }) => `${sourceId}: ${spoken}`)).toEqual([]);
});
