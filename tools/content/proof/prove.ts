import type { Complex } from 'mathjs';
import { mapCollectingErrors, throwIfAny, withLocation } from '../content-error';
import { listChoices, type ChoiceSource, type ExampleSource, type QuestionSource } from '../source-schema';
import { parseInlineMarkup } from '../text/inline-markup';
import { listDisplayedNumbers, roundsTo } from './displayed-numbers';
import { assertDependsOnGiven, createEvaluator, type Evaluate, type ProofSource } from './evaluator';
import { convertTexToExpression } from './tex-to-expression';

const RELATIVE_TOLERANCE = 1e-4;
const ZERO_TOLERANCE = 1e-7;

function areClose(displayed: Complex, computed: Complex): boolean {
  const tolerance = Math.hypot(displayed.re, displayed.im) * RELATIVE_TOLERANCE || ZERO_TOLERANCE;
  return Math.hypot(displayed.re - computed.re, displayed.im - computed.im) <= tolerance;
}

function formatValues(values: Complex[]): string {
  return values.map((value) => value.format(6)).join(', ');
}

function getRealPart(value: Complex): number {
  if (Math.abs(value.im) <= Math.abs(value.re) * RELATIVE_TOLERANCE + ZERO_TOLERANCE) return value.re;
  throw new Error(`expected a real value, received ${formatValues([value])}; use abs, re or im`);
}

function evaluateDisplayedFormulas(text: string, evaluate: Evaluate): Complex[] {
  return parseInlineMarkup(text)
    .filter((token) => token.kind === 'tex')
    .map((token) => evaluate(convertTexToExpression(token.source)));
}

function assertGivenIsStated({ given }: ProofSource, statement: string): void {
  const stated = listDisplayedNumbers(statement).map(({ value }) => Math.abs(value));
  throwIfAny(
    Object.entries(given)
      .filter(([, value]) => !stated.includes(Math.abs(value)))
      .map(([name, value]) => `given ${name} = ${value} is not a number shown in the problem`),
  );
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
    assertGivenIsStated(question, question.stem);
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
  assertGivenIsStated(example, example.problem);
  assertDependsOnGiven(example, example.results);
  const evaluate = createEvaluator(example);
  const shown = listDisplayedNumbers(example.solution);
  mapCollectingErrors(example.results, (expression) => {
    const value = getRealPart(evaluate(expression));
    if (!shown.some((number) => roundsTo(value, number)))
      throw new Error(`"${expression}" = ${value} is not shown in the solution`);
  });
}
