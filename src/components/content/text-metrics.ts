import { getBankText } from '@/content/bank-loader';
import { isFormula, type Span } from '@/typesetting/rich-text';
import { getFormulaWidth } from './formula-view';

/** Android rounds a font size up to whole device pixels, which widens text slightly. */
const ROUNDING_ALLOWANCE = 1.02;

/** Returns an upper bound on the width of `spans` on one line, in pixels. */
export function measureSpans(spans: Span[], fontSize: number): number {
  const { characterWidths } = getBankText();
  let width = 0;
  for (const span of spans) {
    if (isFormula(span)) width += getFormulaWidth(span.math, fontSize);
    else
      for (const character of span.text)
        width += (characterWidths[character] ?? 1) * fontSize * ROUNDING_ALLOWANCE;
  }
  return width;
}
