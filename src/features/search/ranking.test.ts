import * as bankText from '@/content/bank-text';
import { isKnowledgeItem } from '@/rules/content';
import { listSpans } from '@/typesetting/rich-text';
import { findResults } from './find-results';

/** What a learner types, and the name of what is meant. */
const QUERIES = [
  ['ふぇらんち', /フェランチ/],
  ['テブナン', /テブナン/],
  ['ホイートストーン', /ホイートストン/],
  ['ミルマン', /ミルマン/],
  ['ビオサバール', /ビオ・?サバール/],
  ['ほーる効果', /ホール効果/],
  ['ゼーベック', /ゼーベック/],
  ['二電力計法', /[二2]電力計/],
  ['イマジナリーショート', /仮想短絡|イマジナリ/],
  ['ラプラス', /ラプラス変換/],
  ['きゃびてーしょん', /キャビテーション/],
  ['ウォーターハンマー', /水撃/],
  ['エコノマイザー', /節炭器/],
  ['ランキン', /ランキンサイクル/],
  ['ＰＷＲ', /加圧水/],
  ['NAS電池', /ナトリウム.?硫黄|NAS/],
  ['GIS', /ガス絶縁開閉/],
  ['CVケーブル', /CV|架橋ポリエチレン/],
  ['水トリー', /水トリー/],
  ['ギャロッピング', /ギャロッピング/],
  ['グランドワイヤ', /架空地線/],
  ['ペテルゼンコイル', /消弧リアクトル/],
  ['スポットネットワーク', /スポットネットワーク/],
  ['V曲線', /V\s?曲線/],
  ['スターデルタ', /Y.?Δ|スターデルタ/],
  ['ダンパー巻線', /制動巻線/],
  ['スコット', /スコット結線/],
  ['インラッシュ', /励磁突入電流/],
  ['昇圧チョッパー', /昇圧チョッパ/],
  ['ups', /無停電/],
  ['ナイキスト', /ナイキスト/],
  ['ラウス', /ラウス/],
  ['COP', /成績係数/],
  ['ドモルガン', /ド・?モルガン/],
  ['b種接地', /B\s?種/],
  ['しゅにんぎじゅつしゃ', /主任技術者/],
  ['耐圧試験', /絶縁耐力|耐電圧/],
  ['風圧荷重', /風圧荷重/],
  ['事故報告 速報', /事故報告|速報/],
  ['じゅようりつ', /需要率/],
];

/** A lesson's title and the terms that it defines in bold. */
function listDefinedNames({ id, title }) {
  return [
    title,
    ...listSpans(bankText.getTopicBody(id).overview)
      .filter(({ style }) => style === 'bold')
      .map(({ text }) => text),
  ];
}

test('a lesson that defines the term is among the first three results for at least 95% of the queries', () => {
  const missed = QUERIES.filter(([query, name]) => {
    const entries = findResults(query, () => true, bankText)
      .results.slice(0, 3)
      .map(({ entry }) => entry);
    return !entries
      .filter(isKnowledgeItem)
      .flatMap(listDefinedNames)
      .some((defined) => name.test(defined));
  });
  expect(missed.length / QUERIES.length).toBeLessThanOrEqual(0.05);
});
