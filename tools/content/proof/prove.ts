import type { Complex } from 'mathjs';
import { mapCollectingErrors, withLocation } from '../content-error';
import { listChoices } from '../choices';
import type { ChoiceSource, ExampleSource, QuestionSource } from '../source-schema';
import { parseInlineMarkup } from '../text/inline-markup';
import { areClose, formatValues, getRealPart } from './comparison';
import { assertGivenIsStated, listDisplayedNumbers, roundsTo } from './displayed-numbers';
import { assertDependsOnGiven, createEvaluator, type Evaluate } from './evaluator';
import { convertTexToExpression } from './tex-to-expression';

function evaluateDisplayedFormulas(text: string, evaluate: Evaluate): Complex[] {
  return parseInlineMarkup(text)
    .filter((token) => token.kind === 'tex')
    .map((token) => evaluate(convertTexToExpression(token.source)));
}

function assertAscending(question: QuestionSource): void {
  const values = listChoices(question).map((choice) => listDisplayedNumbers(choice.text)[0]?.value);
  if (!values.every((value, index) => index === 0 || value >= values[index - 1])) {
    throw new Error(
      `numeric choices must ascend with the key at position ${question.position}: ${values.join(', ')}`,
    );
  }
}

/** Proves that the displayed key, and no other choice, equals the value computed from `given`. */
export function proveQuestion(question: QuestionSource): void {
  const { answer, wrong, form } = question;
  if (!answer.value) throw new Error(`a ${form} question needs answer.value`);
  if (form === 'symbolic' && !question.steps)
    throw new Error('a symbolic question needs "steps" that derive the key');
  assertDependsOnGiven(question, answer.value);
  const evaluate = createEvaluator(question);
  const keyValues = answer.value.map(evaluate);

  function showsValues({ text }: ChoiceSource, values: Complex[]): boolean {
    if (form === 'numeric') {
      const numbers = listDisplayedNumbers(text);
      return values.every(
        (value, index) => index < numbers.length && roundsTo(getRealPart(value), numbers[index]),
      );
    }
    const formulas = evaluateDisplayedFormulas(text, evaluate);
    return (
      formulas.length === values.length && values.every((value, index) => areClose(formulas[index], value))
    );
  }

  mapCollectingErrors([answer, ...wrong], (choice) =>
    withLocation(`choice "${choice.text}"`, () => {
      const values = choice.value?.map(evaluate);
      if (values && !showsValues(choice, values))
        throw new Error(`disagrees with its value ${formatValues(values)}`);
      if (choice !== answer && showsValues(choice, keyValues))
        throw new Error(`equals the key's value ${formatValues(keyValues)}`);
    }),
  );
  if (form === 'numeric') {
    assertGivenIsStated(question.given, question.stem);
    assertAscending(question);
  }
}

/** Proves that each expression in `results` evaluates to a number shown in the solution. */
export function proveExample(example: ExampleSource): void {
  if (example.results.length === 0) {
    const hasArithmetic = /\d\}?\s*(\\times|\\div|\}\{)\s*\d[^$]*(=|\\approx|\\fallingdotseq)\s*\d/.test(
      example.solution,
    );
    if (hasArithmetic) throw new Error('the solution calculates, so it needs "given" and "results"');
    return;
  }
  assertGivenIsStated(example.given, example.problem);
  assertDependsOnGiven(example, example.results);
  const evaluate = createEvaluator(example);
  const shown = listDisplayedNumbers(example.solution);
  mapCollectingErrors(example.results, (expression) => {
    const value = getRealPart(evaluate(expression));
    if (!shown.some((number) => roundsTo(value, number)))
      throw new Error(`"${expression}" = ${value} is not shown in the solution`);
  });
}
