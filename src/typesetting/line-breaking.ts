/** Stands for a formula in the text that is broken into lines. */
export const FORMULA_PLACEHOLDER = '\ufffc';

const CANNOT_END_LINE = /[（「『【〔［[(\u00a0]/;
const CANNOT_START_LINE =
  /[、。，．,.・：；:;？！）」』】〕］\])ー〜…々ぁぃぅぇぉっゃゅょァィゥェォッャュョ%％‰′℃° \u00a0]/;
const INSIDE_LATIN_WORD = /^[!-~·°²³⁴−±µμΩ]{2}$/;

/** True if kinsoku allows a line break before `index`. A no-break space joins both its neighbours. */
function canBreakBefore(text: string, index: number): boolean {
  return (
    !CANNOT_END_LINE.test(text[index - 1]) &&
    !CANNOT_START_LINE.test(text[index]) &&
    !INSIDE_LATIN_WORD.test(text.slice(index - 1, index + 1))
  );
}

/**
 * Returns the index at which each line ends. `offsets[index]` is the width of the text before `index`.
 * A line is wider than `lineWidth` only if it holds a single unbreakable piece.
 */
export function findLineEnds(text: string, offsets: number[], lineWidth: number): number[] {
  const lineEnds: number[] = [];
  const isBreak = (index: number) => index === text.length || canBreakBefore(text, index);
  for (let start = 0; start < text.length;) {
    let fittingEnd = start + 1;
    while (offsets[fittingEnd + 1] - offsets[start] <= lineWidth) fittingEnd++;
    let end = fittingEnd;
    while (end > start && !isBreak(end)) end--;
    if (end === start) for (end = fittingEnd; !isBreak(end);) end++;
    lineEnds.push(end);
    start = end;
  }
  return lineEnds;
}
