import * as fc from 'fast-check';
import * as bankText from '@/content/bank-text';
import { foldText } from '@/rules/search/fold';
import { listIds } from '../../../test/support/problems';
import { findResults } from './find-results';

const index = bankText.getSearchIndex();

function runSearch(query) {
  return findResults(query, () => true, bankText);
}

function searchIds(query) {
  return listIds(runSearch(query).results.map(({ entry }) => entry)).sort();
}

/** The folded text of the document that each result matched. */
function listMatchedTexts(query) {
  return runSearch(query).results.map(({ documentIndex }) =>
    [index.names, index.bodies]
      .map(({ text, starts }) => text.slice(starts[documentIndex], starts[documentIndex + 1]))
      .join(''),
  );
}

describe.each([
  ['りきりつ', '力率'],
  ['こんでんさ', 'コンデンサ'],
  ['ｺﾝﾃﾞﾝｻ', 'コンデンサ'],
  ['コンデンサー', 'コンデンサ'],
  ['ＲＬＣ', 'RLC'],
  ['すべり', '滑り'],
  ['デジタル', 'ディジタル'],
  ['電技', '電気設備技術基準'],
  ['誘導でんどうき', '誘導電動機'],
  ['ゆうどうでんど', '誘導電動機'],
  ['くうぼうそう', '空乏層'],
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
])('%s', (query, spelling) => {
  test(`leads with ${spelling}`, () => {
    expect(listMatchedTexts(query)[0]).toContain(foldText(spelling));
  });

  test(`finds every entry with ${spelling}, and at most as many again`, () => {
    const texts = listMatchedTexts(spelling);
    const expectedIds = runSearch(spelling)
      .results.filter((_, rank) => texts[rank].includes(foldText(spelling)))
      .map(({ entry }) => entry.id);
    expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
    expect(searchIds(query).length).toBeLessThanOrEqual(2 * expectedIds.length);
  });
});

test.each(['シース', 'ツェナー', 'ブール', 'ファン', '(1-s'])(
  '%s is in the first result and in four of five',
  (query) => {
    const flags = listMatchedTexts(query).map((text) => text.includes(foldText(query)));
    expect(flags[0]).toBe(true);
    expect(flags.filter(Boolean).length / flags.length).toBeGreaterThanOrEqual(0.8);
  },
);

test.each([
  ['一線地絡', '1線地絡'],
  ['単相三線', '単相3線'],
  ['3相', '三相'],
  ['かご型', 'かご形'],
  ['引き込み線', '引込線'],
  ['6,600V', '6.6kV'],
  ['min-1', 'min⁻¹'],
  ['第四十三条', '43条'],
])('%s finds the same as %s', (query, spelling) => {
  expect(searchIds(query)).not.toEqual([]);
  expect(searchIds(query)).toEqual(searchIds(spelling));
});

test.each([
  ['解釈17条', /解釈17条/],
  ['解釈 第17条', /解釈17条/],
  ['電事法第43条', /電気事業法43条/],
  ['省令58条', /(省令|技術基準)58条/],
  ['17条', /\D17条/],
])('%s finds only entries that cite that article', (query, citation) => {
  const texts = listMatchedTexts(query);
  expect(texts).not.toEqual([]);
  expect(texts.filter((text) => !citation.test(text))).toEqual([]);
});

test.each([
  ['%Z', '%Z'],
  ['VCB', '真空遮断器'],
  ['ELB', '漏電遮断器'],
  ['HVDC', '直流送電'],
  ['パーセントインピーダンス', '百分率インピーダンス'],
  ['メガー', '絶縁抵抗計'],
  ['デルタ結線', 'Δ結線'],
  ['オメガ', 'ω'],
  ['シータ', 'θ'],
  ['フレミング左手', '左手'],
  ['短絡電流と%Z', '短絡電流'],
])('%s leads with %s', (query, spelling) => {
  expect(listMatchedTexts(query)[0]).toContain(foldText(spelling));
});

test('a full-width space means AND', () => {
  const texts = listMatchedTexts('変圧器　効率');
  expect(texts).not.toEqual([]);
  expect(texts.filter((text) => !text.includes('変圧器') || !text.includes('効率'))).toEqual([]);
});

test('a full-width space alone is an empty query', () => {
  expect(runSearch('　').words).toEqual([]);
});

test('a near miss is searched as its correction', () => {
  expect(runSearch('過電流遮断機').correction).toBe('過電流遮断器');
});

test.each([
  ['たるみ 公式', 'formula'],
  ['デフレクタ', 'term'],
])('%s is answered with a %s', (query, kind) => {
  expect(runSearch(query).answers[0].kind).toBe(kind);
});

test('no query throws', () => {
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('constructor', '__proto__', 'ー', '・', '第', 'あ'.repeat(200)),
  );
  fc.assert(
    fc.property(queries, (query) => Array.isArray(runSearch(query).results)),
    { seed: 6 },
  );
});
