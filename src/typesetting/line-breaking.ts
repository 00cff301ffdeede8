import { isFormula, type Span } from './rich-text';

/** Spans that stay together on one line. */
export type Piece = Span[];

const OPENING = '[（「『【〔［[(]';
const CLOSING = '[、。，．,.・：；:;？！）」』】〕］\\])ー〜…々ぁぃぅぇぉっゃゅょァィゥェォッャュョ%％‰′℃° ]';
const LATIN_WORD = '(?:[!-~\\u00a0·°²³⁴−±µμΩ]|万\\u00a0)+';
const WORD = new RegExp(`${OPENING}*(?:${LATIN_WORD}|.)${CLOSING}*`, 'g');
const CANNOT_START_LINE = new RegExp(`^${CLOSING}`);
const CANNOT_END_LINE = new RegExp(`${OPENING}$`);

function splitWords(span: Span): Span[] {
  if (isFormula(span) || span.style === 'blank') return [span];
  return (span.text.match(WORD) ?? []).map((text) => ({ text, style: span.style }));
}

function canBreakBetween(left: Span, right: Span): boolean {
  return (
    (isFormula(left) || !CANNOT_END_LINE.test(left.text)) &&
    (isFormula(right) || !CANNOT_START_LINE.test(right.text))
  );
}

/** Splits spans at every point where kinsoku allows a line break. A number stays with its unit. */
export function splitAtBreaks(spans: Span[]): Piece[] {
  const pieces: Piece[] = [];
  for (const word of spans.flatMap(splitWords)) {
    const piece = pieces[pieces.length - 1];
    if (piece && !canBreakBetween(piece[piece.length - 1], word)) piece.push(word);
    else pieces.push([word]);
  }
  return pieces;
}

function appendSpan(line: Piece, span: Span): void {
  const last = line[line.length - 1];
  if (last && !isFormula(last) && !isFormula(span) && last.style === span.style) {
    line[line.length - 1] = { text: last.text + span.text, style: span.style };
  } else {
    line.push(span);
  }
}

/** Fills lines up to `lineWidth`. A line is wider only if it holds a single unbreakable piece. */
export function breakLines(
  spans: Span[],
  lineWidth: number,
  measurePiece: (piece: Piece) => number,
): Piece[] {
  const lines: Piece[] = [];
  let usedWidth = Infinity;
  for (const piece of splitAtBreaks(spans)) {
    const width = measurePiece(piece);
    if (usedWidth + width > lineWidth) {
      lines.push([]);
      usedWidth = 0;
    }
    for (const span of piece) appendSpan(lines[lines.length - 1], span);
    usedWidth += width;
  }
  return lines;
}
