import { add, complex, divide, evaluate, multiply, subtract, type MathType } from 'mathjs';

type RealFunction = (x: number) => number;
type AnyFunction = (x: number) => MathType;

const ITERATION_COUNT = 80;

function sumValues(values: MathType[]): MathType {
  return values.reduce((total, value) => add(total, value));
}

/** Tanh-sinh quadrature, which tolerates singular end points. `upper` may be Infinity. */
function integrate(integrand: AnyFunction, lower: number, upper: number): MathType {
  if (upper === Infinity) {
    return integrate((u) => divide(integrand(lower + u / (1 - u)), (1 - u) ** 2), 0, 1);
  }
  const step = 1 / 20;
  const halfWidth = (upper - lower) / 2;
  const terms = Array.from({ length: 117 }, (_, index) => {
    const t = (index - 58) * step;
    const angle = (Math.PI / 2) * Math.sinh(t);
    const weight = ((Math.PI / 2) * Math.cosh(t)) / Math.cosh(angle) ** 2;
    return multiply(integrand(lower + halfWidth * (1 + Math.tanh(angle))), weight * halfWidth * step);
  });
  return sumValues(terms);
}

function differentiate(curve: AnyFunction, x: number): MathType {
  const step = Math.abs(x) * 1e-4 || 1e-6;
  return divide(subtract(curve(x + step), curve(x - step)), 2 * step);
}

function findRoot(curve: RealFunction, lower: number, upper: number): number {
  const lowerSign = Math.sign(curve(lower));
  if (lowerSign === Math.sign(curve(upper)))
    throw new Error(`findRoot: no sign change in [${lower}, ${upper}]`);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const middle = (lower + upper) / 2;
    if (Math.sign(curve(middle)) === lowerSign) lower = middle;
    else upper = middle;
  }
  return lower;
}

/** Returns the argument at which a unimodal `curve` is largest. */
function findPeak(curve: RealFunction, lower: number, upper: number): number {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const third = (upper - lower) / 3;
    if (curve(lower + third) < curve(upper - third)) lower += third;
    else upper -= third;
  }
  return lower;
}

/** Returns y(endTime) for dy/dt = slope(t, y) and y(0) = initial, where y is a number or a list. */
function solveOde<State extends number | number[]>(
  slope: (t: number, y: State) => State,
  initial: State,
  endTime: number,
): State {
  const toState = (values: number[]) => (Array.isArray(initial) ? values : values[0]) as State;
  const toList = (state: State) => [state].flat() as number[];
  const states: number[][] = evaluate('solveODE(f, span, y0, { tol: 1e-8 }).y', {
    f: (t: number, y: number[]) => toList(slope(t, toState(y))),
    y0: toList(initial),
    span: [0, endTime],
  });
  return toState(states[states.length - 1]);
}

/** Functions that proof expressions can call, beside those of mathjs. */
export const NUMERICAL_METHODS = {
  integrate,
  differentiate,
  findRoot,
  findPeak,
  solveOde,
  parallel: (...impedances: MathType[]) => divide(1, sumValues(impedances.map((value) => divide(1, value)))),
  polar: (magnitude: number, degrees: number) =>
    multiply(magnitude, complex({ r: 1, phi: (degrees * Math.PI) / 180 })),
};
