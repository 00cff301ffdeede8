import type { Complex } from 'mathjs';
import { parseInlineMarkup } from '../text/inline-markup';
import { areClose, formatValues } from './comparison';
import type { Evaluate } from './evaluator';
import { convertTexToExpression, splitTexRelation } from './tex-to-expression';

/** An evaluated formula. A plain expression has one side and no operator. */
export interface Relation {
  sides: Complex[];
  operators: string[];
}

const OPERATOR = /<=|>=|==|<|>/g;
const MIRRORED_OPERATORS: Record<string, string> = { '<': '>', '>': '<', '<=': '>=', '>=': '<=', '==': '==' };

/** Evaluates each `$…$` of a choice as displayed. */
export function evaluateDisplayedRelations(text: string, evaluate: Evaluate): Relation[] {
  return parseInlineMarkup(text)
    .filter((token) => token.kind === 'tex')
    .map((token) => splitTexRelation(token.source))
    .map(({ sides, operators }) => ({ sides: sides.map(convertTexToExpression).map(evaluate), operators }));
}

/** Evaluates a mathjs expression such as `R > criticalResistance` side by side. */
export function evaluateRelation(expression: string, evaluate: Evaluate): Relation {
  return { sides: expression.split(OPERATOR).map(evaluate), operators: expression.match(OPERATOR) ?? [] };
}

export function isEquation({ operators }: Relation): boolean {
  return operators.length > 0 && operators.every((operator) => operator === '==');
}

export function isTrueEquation(relation: Relation): boolean {
  return isEquation(relation) && relation.sides.every((side) => areClose(side, relation.sides[0]));
}

function mirrorRelation({ sides, operators }: Relation): Relation {
  return {
    sides: [...sides].reverse(),
    operators: operators.map((operator) => MIRRORED_OPERATORS[operator]).reverse(),
  };
}

/** Compares operators and every side, in either reading direction. */
export function areSameRelation(first: Relation, second: Relation): boolean {
  return [second, mirrorRelation(second)].some(
    ({ sides, operators }) =>
      operators.join() === first.operators.join() &&
      sides.every((side, index) => areClose(first.sides[index], side)),
  );
}

export function formatRelation({ sides, operators }: Relation): string {
  return sides
    .map((side, index) => `${formatValues([side])} ${operators[index] ?? ''}`)
    .join(' ')
    .trim();
}
