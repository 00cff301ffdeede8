import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speakTex } from '../math/linearize';
import { splitTex } from '../math/split-tex';
import { compileText, flattenText } from './compile-text';

test('a number is joined to its unit by a no-break space', () => {
  assert.deepEqual(compileText('6.6 kV の線路', { glyphs: {} })[0].spans, [{ text: '6.6\u00a0kV の線路' }]);
});

test('lines become paragraphs, equations, items, tables and blank answers', () => {
  const blocks = compileText('文\n$$a=b$$\n$$b=c$$\n- 項\n| a | $|x|$ |\n| c | d |\n(ア) 甲　(イ) 乙', {
    glyphs: {},
  });
  assert.deepEqual(
    blocks.map(({ kind }) => kind),
    ['paragraph', 'equations', 'item', 'table', 'blankAnswers'],
  );
});

test('a wide formula splits outside brackets only', () => {
  assert.deepEqual(splitTex('P=(a+b+c)(d+e)=xyz'), ['P{}=(a+b+c)(d+e)', '{}=xyz']);
});

test('a fraction is spoken denominator first', () => {
  assert.equal(speakTex('\\frac{E^2}{R}'), 'R 分の E の 2 乗、');
});

test('flattened text has no markup', () => {
  assert.equal(flattenText('**電力**は\n$$\\frac{E^2}{R_1+r}$$'), '電力は (E²)/(R1+r)');
});

test('a sign in a subscript is not a place to split', () => {
  assert.deepEqual(splitTex('v_+v_-v_+v_-v_+v_-v_+v_-v_+v_-v_+'), ['v_+v_-v_+v_-v_+v_-v_+v_-v_+v_-v_+']);
});

test('a blank inside a formula becomes a span of its own', () => {
  const [{ spans }] = compileText('$V=[[2]]+v$', { glyphs: {} });
  assert.deepEqual(
    spans.map(({ blankIndex }) => blankIndex),
    [undefined, 1, undefined],
  );
});

test('a flattened negative exponent is a superscript', () => {
  assert.equal(flattenText('$\\mathrm{min^{-1}}$'), 'min⁻¹');
});
