import { UNITS_PER_EM } from '@/typesetting/rich-text';
import { typesetTex } from './typeset';

const MAX_SYMBOL_WIDTH_EM = 1.5;
const MAX_UNSPLIT_WIDTH_EM = 8;
const MAX_FRAGMENT_WIDTH_EM = 19;

/** Tokens that a line may break before, in order of preference. */
const BREAK_TOKENS = [
  [
    '=',
    '<',
    '>',
    '\\approx',
    '\\fallingdotseq',
    '\\le',
    '\\leq',
    '\\leqq',
    '\\ge',
    '\\geq',
    '\\geqq',
    '\\to',
    '\\rightarrow',
    '\\Rightarrow',
    '\\rightleftharpoons',
  ],
  ['+', '-'],
  ['\\times', '\\cdot'],
];
const OPENING_TOKENS = ['{', '(', '[', '\\{', '\\left', '\\begin'];
const CLOSING_TOKENS = ['}', ')', ']', '\\}', '\\right', '\\end'];

function splitBefore(tex: string, breakTokens: string[]): string[] {
  const fragments = [''];
  let depth = 0;
  let hasOperand = false;
  for (const token of tex.match(/\{\}|\\[a-zA-Z]+|\\.|./gs) ?? []) {
    // The empty group keeps the operator's spacing at the start of a fragment.
    if (depth === 0 && hasOperand && breakTokens.includes(token)) fragments.push('{}');
    if (OPENING_TOKENS.includes(token)) depth++;
    if (CLOSING_TOKENS.includes(token)) depth--;
    if (token !== ' ' && token !== '{}') hasOperand = ![...BREAK_TOKENS.flat(), '_', '^'].includes(token);
    fragments[fragments.length - 1] += token;
  }
  return fragments;
}

function measureEm(tex: string): number {
  return typesetTex(tex).width / UNITS_PER_EM;
}

function splitAtOperators(tex: string, level: number): string[] {
  const widthEm = measureEm(tex);
  if (widthEm <= MAX_UNSPLIT_WIDTH_EM) return [tex];
  if (level < BREAK_TOKENS.length) {
    return splitBefore(tex, BREAK_TOKENS[level]).flatMap((fragment) => splitAtOperators(fragment, level + 1));
  }
  if (widthEm > MAX_FRAGMENT_WIDTH_EM) {
    throw new Error(
      `$${tex}$ cannot wrap and is ${widthEm.toFixed(1)} em wide; the limit is ${MAX_FRAGMENT_WIDTH_EM} em`,
    );
  }
  return [tex];
}

/** Splits a wide formula at top-level operators, so that its fragments can wrap. */
export function splitTex(tex: string): string[] {
  const fragments = splitAtOperators(tex, 0);
  const [first, second, ...rest] = fragments;
  // A lone symbol would be stranded at the end of a line.
  const shouldJoin =
    second &&
    measureEm(first) < MAX_SYMBOL_WIDTH_EM &&
    measureEm(second) <= MAX_UNSPLIT_WIDTH_EM + MAX_SYMBOL_WIDTH_EM;
  return shouldJoin ? [first + second, ...rest] : fragments;
}
