import type { Complex } from 'mathjs';

const RELATIVE_TOLERANCE = 1e-4;
const ZERO_TOLERANCE = 1e-7;

export function areClose(displayed: Complex, computed: Complex): boolean {
  const tolerance = Math.hypot(displayed.re, displayed.im) * RELATIVE_TOLERANCE || ZERO_TOLERANCE;
  return Math.hypot(displayed.re - computed.re, displayed.im - computed.im) <= tolerance;
}

export function formatValues(values: Complex[]): string {
  return values.map((value) => value.format(6)).join(', ');
}

export function getRealPart(value: Complex): number {
  if (Math.abs(value.im) <= Math.abs(value.re) * RELATIVE_TOLERANCE + ZERO_TOLERANCE) return value.re;
  throw new Error(`expected a real value, received ${formatValues([value])}; use abs, re or im`);
}
