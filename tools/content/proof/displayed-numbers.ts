import { throwIfAny } from '../content-error';

export interface DisplayedNumber {
  value: number;
  /** Half a unit in the last displayed digit. */
  tolerance: number;
}

const NUMBER = /([-−]?)(\d+(?:\.\d+)?)(?:e(-?\d+))?/g;
/** Trailing zeros of an integer are rounding only beyond this many digits: 12300 shows three, 100 shows three. */
const MIN_INTEGER_DIGITS = 3;

function getLastDigitUnit(digits: string): number {
  const [integer, fraction] = digits.split('.');
  if (fraction) return 10 ** -fraction.length;
  const significantCount = Math.max(integer.replace(/0+$/, '').length, MIN_INTEGER_DIGITS);
  return 10 ** Math.max(0, integer.length - significantCount);
}

/** Lists the numbers that a reader sees in authored text, leaving out subscripts and exponents. */
export function listDisplayedNumbers(text: string): DisplayedNumber[] {
  const normalized = text
    .replace(/(?<=\d)(\\,|\{,\}|,)(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)\s*\\times\s*10\^(?:\{(-?\d+)\}|(\d))/g, 'e$1$2')
    .replace(/(?<![\d.])10\^(?:\{(-?\d+)\}|(\d))/g, '1e$1$2')
    .replace(/[_^](\{[^{}]*\}|\d)/g, ' ');
  return [...normalized.matchAll(NUMBER)].map(([, sign, digits, exponent = '0']) => ({
    value: Number(`${sign && '-'}${digits}e${exponent}`),
    tolerance: (getLastDigitUnit(digits) * 10 ** Number(exponent)) / 2,
  }));
}

export function roundsTo(computed: number, displayed: DisplayedNumber): boolean {
  return Math.abs(computed - displayed.value) <= displayed.tolerance * (1 + 1e-9);
}

export function assertGivenIsStated(given: Record<string, number>, statement: string): void {
  const stated = listDisplayedNumbers(statement).map(({ value }) => Math.abs(value));
  throwIfAny(
    Object.entries(given)
      .filter(([, value]) => !stated.includes(Math.abs(value)))
      .map(([name, value]) => `given ${name} = ${value} is not a number shown in the problem`),
  );
}
