import { listPassageChoices } from '../choices';
import { mapCollectingErrors, withLocation } from '../content-error';
import type { BlankSource, ChoiceSource } from '../source-schema';
import type { PassageFile } from '../sources';
import { areClose, getRealPart } from './comparison';
import { assertGivenIsStated, listDisplayedNumbers, roundsTo } from './displayed-numbers';
import { assertDependsOnGiven, createEvaluator, math, type Evaluate } from './evaluator';
import {
  areSameRelation,
  evaluateDisplayedRelations,
  evaluateRelation,
  formatRelation,
  isEquation,
  isTrueEquation,
  type Relation,
} from './relations';

/** TeX that makes a number exact, so that it is evaluated instead of being compared to the digits shown. */
const EXACT_NUMBER = /\$[^$]*(frac|sqrt|\\pi|j|\/)[^$]*\$/;

export function isComputed({ kind, exempt }: BlankSource): boolean {
  return kind !== 'word' && !exempt;
}

function isDecimal({ kind }: BlankSource, { text }: ChoiceSource): boolean {
  return kind === 'number' && !EXACT_NUMBER.test(text);
}

function evaluateChoice(blank: BlankSource, choice: ChoiceSource, evaluate: Evaluate): Relation[] {
  if (!isDecimal(blank, choice)) return evaluateDisplayedRelations(choice.text, evaluate);
  return listDisplayedNumbers(choice.text).map(({ value }) => ({
    sides: [math.complex(value, 0)],
    operators: [],
  }));
}

/** An equation shows a value if all its sides equal it. */
function showsValue(displayed: Relation, value: Relation): boolean {
  return isEquation(displayed)
    ? displayed.sides.every((side) => areClose(side, value.sides[0]))
    : areSameRelation(displayed, value);
}

function showsValues(
  blank: BlankSource,
  choice: ChoiceSource,
  values: Relation[],
  evaluate: Evaluate,
): boolean {
  if (isDecimal(blank, choice)) {
    const numbers = listDisplayedNumbers(choice.text);
    return values.every(
      ({ sides }, index) => index < numbers.length && roundsTo(getRealPart(sides[0]), numbers[index]),
    );
  }
  const displayed = evaluateChoice(blank, choice, evaluate);
  return (
    displayed.length === values.length && values.every((value, index) => showsValue(displayed[index], value))
  );
}

function assertOwnValue(blank: BlankSource, choice: ChoiceSource, evaluate: Evaluate): void {
  const values = choice.value?.map((expression) => evaluateRelation(expression, evaluate));
  if (values && !showsValues(blank, choice, values, evaluate))
    throw new Error(`disagrees with its value ${values.map(formatRelation).join(', ')}`);
}

function proveBlank(passage: PassageFile, blank: BlankSource): void {
  const { given, samples, steps } = passage;
  if (!blank.answer.value)
    throw new Error(`a ${blank.kind} blank needs answer.value, or "exempt" with the reason`);
  if (blank.kind === 'formula' && !steps)
    throw new Error('a formula blank needs "steps" that derive the key');
  // A symbol in both lists takes its sample in a formula blank and its stated number in a number blank.
  const scope = blank.kind === 'formula' ? { ...given, ...samples } : { ...samples, ...given };
  assertDependsOnGiven({ given: scope, steps }, blank.answer.value);
  const evaluate = createEvaluator({ given: scope, steps });
  const key = withLocation(`choice "${blank.answer.text}"`, () =>
    evaluateChoice(blank, blank.answer, evaluate),
  );

  mapCollectingErrors(listPassageChoices(passage), (choice) =>
    withLocation(`choice "${choice.text}"`, () => {
      const owner = passage.blanks[choice.blankIndex];
      if (owner === blank) assertOwnValue(blank, choice, evaluate);
      if (!isComputed(owner) || (owner === blank && choice.isKey)) return;
      const displayed = evaluateChoice(owner, choice, evaluate);
      if (
        displayed.length === key.length &&
        key.every((relation, index) => areSameRelation(displayed[index], relation))
      )
        throw new Error(`equals the key's value ${key.map(formatRelation).join(', ')}`);
      if (owner === blank && displayed.length > 0 && displayed.every(isTrueEquation))
        throw new Error('is an equation that holds too');
    }),
  );
}

/** Proves that each computed blank's displayed key, and none of the other 14 choices, equals its value. */
export function provePassage(passage: PassageFile): void {
  assertGivenIsStated(passage.given, passage.text.replace(/\[\[\d\]\]/g, ''));
  mapCollectingErrors(passage.blanks, (blank, index) => {
    if (isComputed(blank)) withLocation(`blank ${index + 1}`, () => proveBlank(passage, blank));
  });
}
