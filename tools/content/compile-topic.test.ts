import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buildCatalog } from './catalog';
import { compileTopic } from './compile-topic';
import { lintCatalog } from './lint/catalog';
import { topicSchema } from './source-schema';
import { parseSource, topicEntries } from './sources';

const FIXTURE_FILE = 'test/fixtures/topic.yaml';
const entry = { ...topicEntries.find(({ id }) => id === 'th-switching-networks'), file: FIXTURE_FILE };
const fixture = readFileSync(FIXTURE_FILE, 'utf8');

function compileSource(source) {
  return compileTopic({ ...entry, ...parseSource(source, topicSchema) });
}

test('the fixture compiles to qualified question ids', () => {
  assert.ok('th-switching-networks.voltage-after-opening' in compileSource(fixture).body.questions);
});

for (const [fault, original, replacement, expectedMessage] of [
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
]) {
  test(`the build refuses ${fault}, naming the file and the cause`, () => {
    const compileEdited = () => compileSource(fixture.replace(original, () => replacement));
    assert.throws(
      compileEdited,
      ({ message }) => message.startsWith(FIXTURE_FILE) && expectedMessage.test(message),
    );
  });
}

test('the schema names the path of a misspelt field', () => {
  assert.throws(() => compileSource(fixture.replace('needsPaper', 'needPaper')), /questions\.0\.needPaper/);
});

test('the build refuses a bank with a repeated topic id', () => {
  const { topic } = compileSource(fixture);
  assert.ok(lintCatalog(buildCatalog([topic, topic])).includes('th-switching-networks: repeated topic id'));
});

test('the build refuses a bank with too few free questions', () => {
  assert.ok(
    lintCatalog(buildCatalog([])).includes('content/law.yaml: trial matches 0 of questions, expected 20'),
  );
});
