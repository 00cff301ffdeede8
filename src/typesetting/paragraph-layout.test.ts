import { layOutParagraphs } from './paragraph-layout';

const font = {
  fontSize: 10,
  lineHeight: 20,
  bold: false,
  characterWidths: { regular: {}, bold: {} },
  glyphs: { x: 'h1' },
};
const formula = { math: '1000,500,0 x,0,0', spoken: 'x' };
const tallFormula = { math: '1000,3000,2000 x,0,0', spoken: 'x' };

function layOutSpans(spans, options) {
  return layOutParagraphs([spans], font, { width: 40, ...options });
}

function listRunTexts({ runs }) {
  return runs.map(({ spans }) => spans.map(({ text }) => text).join(''));
}

test('all formulas of a paragraph share one path', () => {
  expect(layOutSpans([formula, { text: 'あいうえお' }, formula]).path.match(/h1/g)).toHaveLength(2);
});

test('consecutive lines of text share one run', () => {
  expect(listRunTexts(layOutSpans([{ text: 'あいうえおか' }, formula]))).toEqual(['あいうえ\nおか']);
});

test('a line grows around a tall formula', () => {
  expect(layOutSpans([{ text: 'あ' }, tallFormula]).height).toBeGreaterThan(55);
});

test('a blank that wraps has a box on each line', () => {
  expect(layOutSpans([{ text: 'あいうえお', blankIndex: 0 }]).blankBoxes.map(({ y }) => y)).toEqual([0, 20]);
});

test('a concealed blank draws neither its text nor its formula', () => {
  const layout = layOutSpans([{ text: 'あ' }, { text: '秘', blankIndex: 0 }, { ...formula, blankIndex: 0 }], {
    isConcealed: () => true,
  });
  expect([listRunTexts(layout), layout.path]).toEqual([['あ'], '']);
});
