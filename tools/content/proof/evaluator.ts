import { all, create, type Complex } from 'mathjs';
import { withLocation } from '../content-error';
import { NUMERICAL_METHODS } from './numerical-methods';

export const math = create(all, { matrix: 'Array' });
math.import({ ...NUMERICAL_METHODS, j: math.complex(0, 1), ln: math.log });

interface ProofSource {
  given: Record<string, number>;
  steps?: string;
}

export type Evaluate = (expression: string) => Complex;

/** Runs `steps` on `given` and returns a function that evaluates expressions in the resulting scope. */
export function createEvaluator({ given, steps }: ProofSource): Evaluate {
  const scope = new Map<string, unknown>(Object.entries(given));
  // In one block, mathjs reads `a/2/3` before a line that starts with a name as `a/(2/3)`.
  for (const step of steps?.split('\n') ?? [])
    withLocation(`step "${step}"`, () => math.evaluate(step, scope));
  return (expression) =>
    withLocation(`"${expression}"`, () => {
      const result: unknown = math.evaluate(expression, new Map(scope));
      const value = typeof result === 'number' ? math.complex(result, 0) : result;
      if (math.isComplex(value) && Number.isFinite(value.re + value.im)) return value;
      throw new Error(
        `expected a finite number, received ${math.typeOf(result)} ${String(result)}; is a symbol undefined?`,
      );
    });
}

/** Rejects an expression that restates a constant instead of computing from `given`. */
export function assertDependsOnGiven(source: ProofSource, expressions: string[]): void {
  const reachable = new Set(expressions.join(' ').match(/[A-Za-z]\w*/g));
  for (const statement of (source.steps ?? '').split(/\n|;(?![^[]*\])/).reverse()) {
    const [assigned, ...operands] = statement.match(/[A-Za-z]\w*/g) ?? [];
    if (assigned && reachable.has(assigned)) operands.forEach((name) => reachable.add(name));
  }
  if (!Object.keys(source.given).some((name) => reachable.has(name))) {
    throw new Error(`"${expressions.join(', ')}" does not depend on any value in "given"`);
  }
}
