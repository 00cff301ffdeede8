import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speakPieces } from '@/rules/rich-text';
import { speakTex } from '../math/linearize';
import { splitTex } from '../math/split-tex';
import { compileText, flattenText } from './compile-text';

const [paragraph] = compileText('電圧 $V$、電流「$I$」は 6.6 kV のモーターで測った。', {});
const pieceTexts = paragraph.pieces.map((piece) => speakPieces([piece]));

test('no piece starts with a character that cannot start a line', () => {
  assert.deepEqual(
    pieceTexts.filter((text) => /^[、。」ーっ]/.test(text)),
    [],
  );
});

test('no piece ends with an opening bracket', () => {
  assert.deepEqual(
    pieceTexts.filter((text) => text.endsWith('「')),
    [],
  );
});

test('a number stays with its unit', () => {
  assert.ok(pieceTexts.some((text) => text.includes('6.6\u00a0kV')));
});

test('lines become paragraphs, equations, items, tables and blank answers', () => {
  const blocks = compileText('文\n$$a=b$$\n$$b=c$$\n- 項\n| a | $|x|$ |\n| c | d |\n(ア) 甲　(イ) 乙', {});
  assert.deepEqual(
    blocks.map(({ kind }) => kind),
    ['paragraph', 'equations', 'item', 'table', 'blankAnswers'],
  );
});

test('a wide formula splits outside brackets only', () => {
  assert.deepEqual(splitTex('P=(a+b+c)(d+e)=xyz'), ['P', '{}=(a+b+c)(d+e)', '{}=xyz']);
});

test('a fraction is spoken denominator first', () => {
  assert.equal(speakTex('\\frac{E^2}{R}'), 'R 分の E の 2 乗、');
});

test('flattened text has no markup', () => {
  assert.equal(flattenText('**電力**は\n$$\\frac{E^2}{R_1+r}$$'), '電力は (E²)/(R1+r)');
});
