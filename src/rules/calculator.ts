const DIGIT_COUNT = 12;
/** Digits computed beyond the display, so that binary rounding errors do not lower a truncated result. */
const GUARD_DIGIT_COUNT = 3;

const OPERATIONS = {
  '+': (left: number, right: number) => left + right,
  '−': (left: number, right: number) => left - right,
  '×': (left: number, right: number) => left * right,
  '÷': (left: number, right: number) => left / right,
};

type Operator = keyof typeof OPERATIONS;
type EntryKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
export type CalculatorKey =
  EntryKey | Operator | '=' | '√' | '±' | 'backspace' | 'C' | 'AC' | 'MC' | 'MR' | 'M+' | 'M−';

/** A 12-digit desk calculator: each operator runs at once, without precedence, and results are truncated. */
export interface CalculatorState {
  display: string;
  /** `typing` appends digits; `result` and `operator` start a new number, and `operator` has no operand yet. */
  phase: 'typing' | 'result' | 'operator' | 'error';
  pending: { left: number; operator: Operator } | null;
  /** The last operation, which `=` repeats: the left operand of ×, and the right operand of the others. */
  constant: { operand: number; operator: Operator } | null;
  memory: number;
}

export const INITIAL_CALCULATOR: CalculatorState = {
  display: '0',
  phase: 'result',
  pending: null,
  constant: null,
  memory: 0,
};

function showResult(state: CalculatorState, value: number): CalculatorState {
  if (!(Math.abs(value) < 10 ** DIGIT_COUNT))
    return { ...state, display: 'E', phase: 'error', pending: null, constant: null };
  const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
  const digits = value
    .toFixed(DIGIT_COUNT - integerDigitCount + GUARD_DIGIT_COUNT)
    .slice(0, -GUARD_DIGIT_COUNT);
  const trimmed = digits.replace(/\.?0*$/, '');
  return { ...state, display: trimmed === '-0' ? '0' : trimmed, phase: 'result' };
}

function enterKey(state: CalculatorState, key: EntryKey): CalculatorState {
  const entry = state.phase === 'typing' ? state.display : '0';
  if (entry.replace(/\D/g, '').length >= DIGIT_COUNT || (key === '.' && entry.includes('.'))) return state;
  return { ...state, display: (entry + key).replace(/^(-?)0(?=\d)/, '$1'), phase: 'typing' };
}

/** Without a second operand, `× =` squares and `÷ =` takes the reciprocal. */
function completeOperation(state: CalculatorState): CalculatorState {
  if (!state.pending) return showResult(state, Number(state.display));
  const { left, operator } = state.pending;
  const isReciprocal = operator === '÷' && state.phase === 'operator';
  const constant = { operator, operand: operator === '×' ? left : Number(state.display) };
  return showResult(
    { ...state, pending: null, constant },
    OPERATIONS[operator](isReciprocal ? 1 : left, Number(state.display)),
  );
}

function pressEquals(state: CalculatorState): CalculatorState {
  if (state.pending || !state.constant) return completeOperation(state);
  const { operator, operand } = state.constant;
  return showResult(state, OPERATIONS[operator](Number(state.display), operand));
}

function deleteDigit(state: CalculatorState): CalculatorState {
  if (state.phase !== 'typing') return state;
  return { ...state, display: state.display.slice(0, -1).replace(/^-?$/, '0') };
}

function chooseOperator(state: CalculatorState, operator: Operator): CalculatorState {
  const next = state.phase === 'operator' ? state : completeOperation(state);
  return next.phase === 'error'
    ? next
    : { ...next, phase: 'operator', pending: { left: Number(next.display), operator } };
}

function addToMemory(state: CalculatorState, sign: 1 | -1): CalculatorState {
  const next = completeOperation(state);
  const total = showResult(next, next.memory + sign * Number(next.display));
  return total.phase === 'error' ? total : { ...next, memory: Number(total.display) };
}

function toggleSign(state: CalculatorState): CalculatorState {
  if (state.phase !== 'typing') return showResult(state, -Number(state.display));
  return { ...state, display: state.display.startsWith('-') ? state.display.slice(1) : `-${state.display}` };
}

export function pressKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  if (state.phase === 'error' && key !== 'AC' && key !== 'C') return state;
  switch (key) {
    case 'AC':
      return { ...INITIAL_CALCULATOR, memory: state.memory };
    case 'C':
      return showResult(state, 0);
    case 'MC':
      return { ...state, memory: 0 };
    case 'MR':
      return showResult(state, state.memory);
    case 'M+':
      return addToMemory(state, 1);
    case 'M−':
      return addToMemory(state, -1);
    case '√':
      return showResult(state, Math.sqrt(Number(state.display)));
    case '±':
      return toggleSign(state);
    case 'backspace':
      return deleteDigit(state);
    case '=':
      return pressEquals(state);
    case '+':
    case '−':
    case '×':
    case '÷':
      return chooseOperator(state, key);
    default:
      return enterKey(state, key);
  }
}
