import * as fc from 'fast-check';
import { getSearchDocuments, lexicon } from '@/content/bank-text';
import { foldText } from './fold';
import { highlightMatches } from './highlight';
import { searchDocuments, splitQuery } from './search-documents';

const documents = getSearchDocuments();

function runSearch(query) {
  return searchDocuments(documents, splitQuery(query), lexicon);
}

function searchIds(query) {
  return runSearch(query).documents.map(({ id }) => id);
}

function listIdsContaining(...spellings) {
  return documents
    .filter(({ foldedTitle, foldedText }) =>
      spellings.every((spelling) => `${foldedTitle} ${foldedText}`.includes(foldText(spelling))),
    )
    .map(({ id }) => id);
}

test.each([
  ['りきりつ', '力率'],
  ['こんでんさ', 'コンデンサ'],
  ['ｺﾝﾃﾞﾝｻ', 'コンデンサ'],
  ['コンデンサー', 'コンデンサ'],
  ['ＲＬＣ', 'RLC'],
  ['すべり', '滑り'],
  ['デジタル', 'ディジタル'],
  ['電技', '電気設備技術基準'],
  ['誘導でんどうき', '誘導電動機'],
  ['6.6kv', '6.6 kV'],
  ['くうぼうそう', '空乏層'],
  // content/search-terms.yaml lists none of the terms below.
  ['たんらくひ', '短絡比'],
  ['でんきしはんさよう', '電機子反作用'],
  ['ひらいき', '避雷器'],
  ['ふくすいき', '復水器'],
  ['ちゅうせいてん', '中性点'],
  ['こうちょうは', '高調波'],
  ['とうじりつ', '透磁率'],
  ['えいぞうでんか', '影像電荷'],
  ['ちょうそうせつび', '調相設備'],
  ['ひれいすいい', '比例推移'],
  ['ほあんきてい', '保安規程'],
  ['ふとうりつ', '不等率'],
  ['ぜつえんたいりょく', '絶縁耐力'],
  ['ぎゃくちょうりゅう', '逆潮流'],
  ['せったんき', '節炭器'],
  ['すいげき', '水撃'],
  ['れいじとつにゅうでんりゅう', '励磁突入電流'],
  ['じていすう', '時定数'],
  ['さこうじそく', '鎖交磁束'],
  ['だんろき', '断路器'],
])('case 9: %s finds every item with %s', (query, spelling) => {
  const expectedIds = listIdsContaining(spelling);
  expect(expectedIds.length).toBeGreaterThan(0);
  expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
});

test('case 10: a full-width space means AND', () => {
  expect(searchIds('変圧器　効率').sort()).toEqual(listIdsContaining('変圧器', '効率').sort());
});

test('case 10: a full-width space alone is an empty query', () => {
  expect(splitQuery('　')).toEqual([]);
});

test.each(['%Z', '(1-s'])('case 10: %s is plain text', (query) => {
  expect(searchIds(query).length).toBeGreaterThan(0);
  expect(searchIds(query).sort()).toEqual(listIdsContaining(query).sort());
});

test('a reading that stops inside a word still finds it', () => {
  expect(searchIds('ゆうどうでんど')).toEqual(expect.arrayContaining(listIdsContaining('誘導電動機')));
});

test('title matches come first', () => {
  const titleFlags = runSearch('変圧器').documents.map(({ foldedTitle }) => foldedTitle.includes('変圧器'));
  expect(titleFlags.lastIndexOf(true)).toBe(titleFlags.indexOf(false) - 1);
});

test('a highlight covers the spelling in the source text', () => {
  const segments = highlightMatches(
    'モーター と ディジタル の力率を求める',
    runSearch('りきりつ でじたる').matchers,
  );
  expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(['ディジタル', '力率']);
});

test('highlighting never changes the text, whatever the query', () => {
  const text = '遅れ力率 0.8 の負荷（ｺﾝﾃﾞﾝｻ付き）で、E²/R を求める…';
  const property = fc.property(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.subarray([...text]).map((characters) => characters.join(' ')),
    ),
    (query) => {
      const { matchers } = searchDocuments([], splitQuery(query), lexicon);
      expect(
        highlightMatches(text, matchers)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    },
  );
  fc.assert(property, { seed: 4 });
});
