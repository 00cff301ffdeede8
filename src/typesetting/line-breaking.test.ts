import * as fc from 'fast-check';
import { breakLines } from './line-breaking';

const formula = { math: '', spoken: 'F' };
const spans = [
  { text: '電圧 ' },
  formula,
  { text: '、電流「' },
  formula,
  { text: '」は 6.6\u00a0kV の' },
  { text: 'モーター', style: 'bold' },
  { text: 'で［kV］を測った。' },
];

const toText = (piece) => piece.map((span) => span.text ?? span.spoken).join('');

function assertAtEveryWidth(assertLines) {
  const property = fc.property(fc.integer({ min: 1, max: 40 }), (width) => {
    assertLines(breakLines(spans, width, (piece) => toText(piece).length).map(toText), width);
  });
  fc.assert(property, { seed: 5 });
}

test('no text is lost', () => {
  assertAtEveryWidth((lines) => expect(lines.join('')).toBe(toText(spans)));
});

test('no line starts with closing punctuation or ends with an opening bracket', () => {
  assertAtEveryWidth((lines) =>
    expect(lines.filter((line) => /^[、。」］ーっ]|[「［]$/.test(line))).toEqual([]),
  );
});

test('a number stays with its unit', () => {
  assertAtEveryWidth((lines) => expect(lines.join('\n')).toContain('6.6\u00a0kV'));
});

test('only an unbreakable piece exceeds the width', () => {
  assertAtEveryWidth((lines, width) =>
    expect(Math.max(...lines.map(({ length }) => length))).toBeLessThanOrEqual(
      Math.max(width, '6.6 kV '.length),
    ),
  );
});
