import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openFixture, testRefusals } from '../../test/support/content-fixtures';
import { listPassageChoices, listPassageKeys } from './choices';
import { passageSchema } from './source-schema';

const fixture = openFixture('test/fixtures/passage.yaml', 'th-switching-networks-passage-1', passageSchema);
const LAST_BLANK = /kind: formula\s+answer:\s+text: \$R_3<R_2\$\s+value: R_3 < limit/;

function formatBlank(fields, answerFields) {
  return [...fields, 'answer:', ...answerFields.map((field) => `  ${field}`)].join('\n    ');
}

test("each key is the index of its blank's answer among the 15 choices", () => {
  const passage = fixture.parseEdited();
  const choices = listPassageChoices(passage);
  assert.equal(choices.length, 15);
  assert.deepEqual(
    listPassageKeys(passage).map((key) => choices[key].text),
    passage.blanks.map(({ answer }) => answer.text),
  );
});

test('an exempt blank needs no value', () => {
  const blank = formatBlank(['kind: formula', 'exempt: a vector law'], ['text: $\\nabla\\cdot B=0$']);
  assert.equal(fixture.compileEdited(LAST_BLANK, blank).body.choices.length, 15);
});

testRefusals(fixture, [
  ['a wrong formula key', '{R_2E}{R_1+R_2}$', '{R_2E}{R_1-R_2}$', /blank 1: .*disagrees with its value/],
  ['a reversed inequality', 'text: $R_3<R_2$', 'text: $R_2<R_3$', /blank 5: .*disagrees/],
  [
    'a wrong number',
    LAST_BLANK,
    formatBlank(['kind: number'], ['text: 1.8 Ω', 'value: limit']),
    /blank 5: .*disagrees with its value 1.9/,
  ],
  [
    'the key written the other way round',
    'text: $R_3>R_2$',
    'text: $R_2>R_3$',
    /blank 5: .*equals the key's value/,
  ],
  [
    "another blank's distractor that equals the key",
    'text: $\\frac{CV_0^2}{2}$',
    'text: $V_0$',
    /blank 1: choice "\$V_0\$": equals the key's value/,
  ],
  [
    'a formula without a value or an exemption',
    '      value: loadEnergy\n',
    '',
    /blank 4: .*needs answer.value, or "exempt"/,
  ],
  ['formulas without a derivation', /steps: \|[^]*?(?=blanks:)/, '', /needs "steps"/],
  ['blanks out of order', 'V_0=[[1]]', 'V_0=[[3]]', /must first appear in order/],
  ["a question's blank", '必要十分条件', '(ア)', /are the blanks of a question/],
  ['a repeated choice', 'text: $R_3>R_2$', 'text: $\\frac{CV_0^2}{2}$', /appears twice/],
  [
    'a word that the text reveals',
    LAST_BLANK,
    formatBlank(['kind: word'], ['text: 必要十分条件']),
    /shows the key "必要十分条件"/,
  ],
  [
    'a formula labelled as a word',
    LAST_BLANK,
    formatBlank(['kind: word'], ['text: $R_3<R_2$']),
    /only TeX needs kind formula/,
  ],
  ['a value in a word blank', 'kind: formula', 'kind: word', /"value" is not evaluated/],
  [
    'an exempt word',
    LAST_BLANK,
    formatBlank(['kind: word', 'exempt: a name'], ['text: 共振']),
    /needs no "exempt"/,
  ],
  ['a text without its figure', /figures:[^]*/, '', /refers to a missing figure/],
  [
    'a main topic of another subject',
    '[th-switching-networks',
    '[pw-turbine-types',
    /main topic must be in theory/,
  ],
  [
    'a text that is too long',
    '負荷が動作を続けるには、',
    '負荷が動作を続けるには、'.repeat(40),
    /text: \d+ characters, expected at most 720/,
  ],
  ['a choice too wide for a phone', '{R_1+R_2+R_3}', `{${'R_1+R_2+'.repeat(3)}R_3}`, /the limit is 13 em/],
]);
