import * as fc from 'fast-check';
import { foldText } from './fold';
import { getExcerpt, highlightMatches } from './highlight';
import { splitQuery } from './query';
import { buildSearchIndex } from './search-index';

test('a highlight covers the spelling in the source text', () => {
  const segments = highlightMatches('モーター と ディジタル の一線地絡', [
    [foldText('デジタル')],
    [foldText('1線地絡')],
  ]);
  expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual([
    'ディジタル',
    '一線地絡',
  ]);
});

test('highlighting never changes the text, whatever the query', () => {
  const text = '遅れ力率 0.8 の負荷（ｺﾝﾃﾞﾝｻ付き）で、E²/R を求める…';
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.subarray([...text]).map((characters) => characters.join(' ')),
  );
  const property = fc.property(queries, (query) => {
    const segments = highlightMatches(
      text,
      splitQuery(query).map((word) => [word]),
    );
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
  fc.assert(property, { seed: 4 });
});

describe('an excerpt', () => {
  const index = buildSearchIndex([
    { kind: 'question', id: 'a', names: [], text: '負荷がある。\n力率を求めよ。', keywords: '誤答' },
  ]);

  test('is the sentence with the match', () => {
    expect(getExcerpt(index, 0, ['力率'])).toBe('力率を求めよ。');
  });

  test('never quotes a choice', () => {
    expect(getExcerpt(index, 0, ['誤答'])).toBeUndefined();
  });
});
