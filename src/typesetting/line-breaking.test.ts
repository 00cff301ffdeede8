import { range } from 'es-toolkit';
import { findLineEnds, FORMULA_PLACEHOLDER } from './line-breaking';

const TEXT = `電圧 ${FORMULA_PLACEHOLDER}、電流「${FORMULA_PLACEHOLDER}」は 6.6\u00a0kV のモーターで［kV］を測った。`;
const layouts = range(1, 41).map((width) => {
  const ends = findLineEnds(TEXT, range(TEXT.length + 1), width);
  return { width, lines: ends.map((end, index) => TEXT.slice(ends[index - 1], end)) };
});

test('no text is lost', () => {
  for (const { lines } of layouts) expect(lines.join('')).toBe(TEXT);
});

test('no line starts with closing punctuation or ends with an opening bracket', () => {
  expect(
    layouts.flatMap(({ lines }) => lines).filter((line) => /^[、。」］ーっ]|[「［]$/.test(line)),
  ).toEqual([]);
});

test('a number stays with its unit', () => {
  for (const { lines } of layouts) expect(lines.join('\n')).toContain('6.6\u00a0kV');
});

test('only an unbreakable piece exceeds the width', () => {
  for (const { lines, width } of layouts)
    expect(Math.max(...lines.map(({ length }) => length))).toBeLessThanOrEqual(
      Math.max(width, '6.6 kV '.length),
    );
});
