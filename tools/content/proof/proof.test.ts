import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDisplayedNumbers, roundsTo } from './displayed-numbers';
import { createEvaluator } from './evaluator';
import { convertTexToExpression } from './tex-to-expression';

const evaluate = createEvaluator({ given: { a: 2, b: 3, R_1: 5, V_BE: 7, omega: 0.5, r_2p: 4, DeltaP: 6 } });

function assertValue(expression, expected) {
  assert.equal(evaluate(expression).re.toFixed(5), expected.toFixed(5));
}

for (const [tex, expected] of [
  ['\\frac{a}{b}R_1', 10 / 3],
  ['\\frac12 a^2b', 6],
  ['1/ab', 1 / 6],
  ['-a^2+b', -1],
  ["x=V_\\mathrm{BE}-r_2'", 3],
  ['a\\sin\\omega b\\cos a', 2 * Math.sin(1.5) * Math.cos(2)],
  ['\\cos^2 30^\\circ', 0.75],
  ['\\tan^{-1}\\frac{a}{b}', Math.atan(2 / 3)],
  ['\\left|b+jr_2^\\prime\\right|', 5],
  ['20\\log_{10}(aR_1)', 20],
  ['\\sqrt[3]{a+\\Delta P}', 2],
]) {
  test(`$${tex}$ evaluates as displayed`, () => assertValue(convertTexToExpression(tex), expected));
}

for (const [expression, expected] of [
  ['integrate(f(x) = 1/x^2, a, Infinity)', 0.5],
  ['differentiate(f(x) = x^3, a)', 12],
  ['findRoot(f(x) = x^2 - a, 0, 5)', Math.SQRT2],
  ['findPeak(f(x) = x/(x + b)^2, 0, 10)', 3],
  ['solveOde(f(t, y) = -y, 1, a)', Math.exp(-2)],
]) {
  test(`${expression} converges`, () => assertValue(expression, expected));
}

for (const [text, computed, expected] of [
  ['2.50 Ω', 2.504, true],
  ['2.50 Ω', 2.51, false],
  ['100 V', 104, false],
  ['12300 kW', 12_340, true],
  ['$1.2\\times10^{-3}$ A', 0.00123, true],
  ['−5 V', 5, false],
]) {
  test(`${computed} ${expected ? 'rounds' : 'does not round'} to ${text}`, () => {
    assert.equal(roundsTo(computed, listDisplayedNumbers(text)[0]), expected);
  });
}

test('a step that ends in two divisions is not joined to the next step', () => {
  assert.equal(createEvaluator({ given: { a: 12 }, steps: 'x = a/2/3\ny = 1' })('x').re, 2);
});
