import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openFixture, testRefusals } from '../../test/support/content-fixtures';
import { topicSchema } from './source-schema';

const fixture = openFixture('test/fixtures/topic.yaml', 'th-switching-networks', topicSchema);

test('questions and terms get qualified ids', () => {
  const { questions, terms } = fixture.compileEdited().body;
  assert.ok('th-switching-networks.voltage-after-opening' in questions);
  assert.deepEqual(Object.keys(terms), ['th-switching-networks.term.transient-solution']);
});

test('a lesson keeps its figure and subheading where they were written', () => {
  assert.match(
    fixture
      .compileEdited()
      .body.overview.map(({ kind }) => kind)
      .join(),
    /equations,figure,heading,paragraph/,
  );
});

test('the schema names the path of a misspelt field', () => {
  assert.throws(() => fixture.compileEdited('needsPaper', 'needPaper'), /questions\.0\.needPaper/);
});

testRefusals(fixture, [
  [
    'a wrong numeric key',
    'text: 77.9 V',
    'text: 77.8 V',
    /voltage-after-opening: choice "77.8 V": disagrees with its value 77.9/,
  ],
  [
    'a wrong symbolic key',
    '1-e^{-4Rt/L}\\bigr)$',
    '1-e^{-2Rt/L}\\bigr)$',
    /current-source-time-constant: .*disagrees/,
  ],
  [
    'a second correct formula',
    '$4CR\\ln 2$',
    '$0.75CR\\ln 3$',
    /time-to-reach-voltage: .*equals the key's value/,
  ],
  [
    'a wrong choice that its slip does not give',
    'text: 63.2 V',
    'text: 64.2 V',
    /choice "64.2 V": disagrees/,
  ],
  [
    'a key that restates a constant',
    'value: E + (v0 - E)*decay(R_1)',
    'value: 77.9',
    /does not depend on any value in "given"/,
  ],
  [
    'a given that the stem does not state',
    '$C$ は 10 μF',
    '$C$ は 11 μF',
    /given C = 10 is not a number shown/,
  ],
  ['numeric choices out of order', 'position: 3', 'position: 1', /numeric choices must ascend/],
  ['a wrong worked example', '=8\\ \\mathrm{V}', '=9\\ \\mathrm{V}', /example: .* = 8 is not shown/],
  ['bad TeX', '\\tau\\frac{dx}', '\\tau\\fract{dx}', /invalid TeX: Undefined control sequence/],
  ['an unescaped percent sign', '$K=-J/4$', '$5%Z$', /unescaped %/],
  ['a missing glyph', '抵抗が何個', '抵抗₁が何個', /no glyph for "₁"/],
  ['a broken link', 'th-calculus', 'th-missing', /broken link, "th-missing"/],
  [
    'a repeated id',
    'id: current-after-closing',
    'id: voltage-after-opening',
    /voltage-after-opening: repeated question id/,
  ],
  ['two identical choices', '(ア) 零　(イ) 増加する', '(ア) 零　(イ) 減少する', /two choices are identical/],
  [
    'a reason that names a choice number',
    '初期値を零としている',
    '選択肢2は初期値を零としている',
    /names a choice number/,
  ],
  [
    'a thin reason',
    '二つの抵抗を直列とみなし、さらに最終値を零として半減時間を求めている。',
    '誤りである。',
    /expected at least 18/,
  ],
  ['a label on a line', 'note: [2.9, 0.7]', 'note: [0, 0.6]', /figure response: label .* touches a line/],
  ['an oversized figure', 'line: [260, 120, 30, 120]', 'line: [460, 120, 30, 120]', /the limit is 340x320/],

  [
    'two identical reasons',
    '時定数は正しいが、最終値を零としている。電圧は $E/4$ までしか下がらない。',
    '二つの抵抗を直列とみなし、さらに最終値を零として半減時間を求めている。',
    /two reasons are identical/,
  ],
  ['a stem without its figure', '    figure: current-source\n', '', /the stem refers to a missing figure/],
  ['a negative stem that is not bold', '空欄に当てはまる組合せ', '誤っているもの', /誤っている must be bold/],
  ['a blanks stem without a blank', '電流は (ア)', '電流は（ア）', /needs \(ア\) in ASCII/],
  [
    'a value that is never evaluated',
    'text: (ア) 零　(イ) 減少する',
    'text: (ア) 零　(イ) 減少する\n      value: 0',
    /not evaluated in a blanks question/,
  ],
  [
    'a key point without a basic',
    'basics: [th-time-constant, th-calculus]',
    '',
    /a key point needs at least one/,
  ],
  ['a missing prerequisite', 'th-rc-transient', 'th-missing', /prerequisites: broken link/],
  [
    'a missing related topic',
    'position: 4',
    'position: 4\n    related: [th-missing]',
    /current-source-time-constant: broken link/,
  ],
  ['an unknown tag', '回路の定理]', '未知]', /tag "未知" is not in the syllabus/],
  [
    'an unknown law',
    'position: 4',
    'position: 4\n    basis: [{ law: missing, article: 第1条, terms: [電路] }]',
    /law "missing" is not in/,
  ],
  ['a link to a missing figure', '](response)', '](missing)', /broken link to figure "missing"/],
  ['an unused figure', '  ![初期値から最終値への変化](response)\n', '', /figure response: unused/],
  [
    'a short overview',
    /overview: \|[^]*?(?=  !\[)/,
    'overview: |\n',
    /overview: \d+ characters, expected at least 320/,
  ],
  ['short pitfalls', /pitfalls:[^]*?(?=example:)/, 'pitfalls: [注意, 確認]\n', /pitfalls: 4 characters/],
  [
    'a short example',
    /example:[^]*?(?=mnemonic:)/,
    'example: { problem: 問, solution: 答 }\n',
    /example: 2 characters/,
  ],
  ['a short working', /閉じる前、[^]*?(?=\n    wrong:)/, '明らかである。', /answer.why: 7 characters/],
  [
    'a repeated term id',
    'terms:\n',
    'terms:\n  - { id: transient-solution, sentence: 文, answer: 解, distractors: [甲, 乙, 丙, 丁] }\n',
    /repeated term id/,
  ],
  ['a term without a blank', '[[1]] という', 'こう呼ぶことがある', /one line with the blank/],
  ['a term whose sentence shows its answer', '解のうち', '過渡解のうち', /the sentence shows the answer/],
  [
    'a term with two identical choices',
    '数値解',
    '定常解',
    /term transient-solution: two choices are identical/,
  ],
  ['an alias among the distractors', '数値解', '過渡項', /an alias is a distractor/],
  ['a term that the lesson does not teach', 'answer: 過渡解', 'answer: 余関数', /does not contain "余関数"/],
  ['a term too long for one screen', '減衰して零に', '減衰して零に'.repeat(20), /expected at most 120/],
]);
