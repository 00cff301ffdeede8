import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { create as parseFont } from 'fontkit';
import { buildFormulaPath, measureFormula, UNITS_PER_EM } from '@/typesetting/rich-text';
import { getGlyphs } from '@/content/bank-text';
import { bodyLoaders } from '@/content/generated/body-loaders';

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

for (const weight of ['regular', 'bold']) {
  test(`the ${weight} font has every character of the bank`, () => {
    const font = parseFont(readFileSync(`src/content/generated/${weight}.ttf`));
    assert.deepEqual(
      [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
      [],
    );
  });
}

test('every formula and figure label has all its glyphs', () => {
  assert.deepEqual(
    formulas.filter(({ math }) => /undefined|NaN/.test(buildFormulaPath(math, getGlyphs()))),
    [],
  );
});

test('every formula fits a card without scrolling', () => {
  const tooWide = formulas.filter(
    ({ math, spoken }) => spoken && measureFormula(math).width > CARD_WIDTH_EM * UNITS_PER_EM,
  );
  assert.deepEqual(
    tooWide.map(({ sourceId, spoken }) => `${sourceId}: ${spoken}`),
    [],
  );
});
