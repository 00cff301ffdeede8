import { isFormula, type Piece, type Span } from '@/rules/rich-text';

const CANNOT_START_LINE =
  /^[、。，．,.・：；:;？！）」』】〕\])ー〜…々ぁぃぅぇぉっゃゅょァィゥェォッャュョ%％℃° ]|^\u00a0$/;
const CANNOT_END_LINE = /([（「『【〔[(]|[\d万]\u00a0)$/;
const LATIN_PAIR = /^[!-~·°²³µμΩ]{2}$/;
/** Shorter words merge, because each piece costs one view at run time. */
const MAX_MERGED_LENGTH = 4;

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function getSpanText(span: Span): string {
  if (typeof span === 'string') return span;
  return isFormula(span) ? '' : span.text;
}

function splitWords(span: Span): Span[] {
  if (isFormula(span) || (typeof span !== 'string' && span.style === 'blank')) return [span];
  const words = [...wordSegmenter.segment(getSpanText(span))].map(({ segment }) => segment);
  return typeof span === 'string' ? words : words.map((text) => ({ ...span, text }));
}

function canBreakBetween(left: Span, right: Span): boolean {
  const [leftText, rightText] = [getSpanText(left), getSpanText(right)];
  if (CANNOT_END_LINE.test(leftText) || CANNOT_START_LINE.test(rightText)) return false;
  return !LATIN_PAIR.test(leftText.slice(-1) + rightText.slice(0, 1));
}

function appendSpan(piece: Span[], span: Span): void {
  const last = piece[piece.length - 1];
  if (typeof last === 'string' && typeof span === 'string') piece[piece.length - 1] = last + span;
  else piece.push(span);
}

function mergeShortPieces(pieces: Piece[]): Piece[] {
  const merged: Piece[] = [];
  for (const piece of pieces) {
    const last = merged.at(-1);
    if (typeof last === 'string' && typeof piece === 'string' && (last + piece).length <= MAX_MERGED_LENGTH) {
      merged[merged.length - 1] = last + piece;
    } else {
      merged.push(piece);
    }
  }
  return merged;
}

/** Groups spans into unbreakable pieces that obey kinsoku and keep numbers with their units. */
export function splitIntoPieces(spans: Span[]): Piece[] {
  const groups: Span[][] = [];
  for (const word of spans.flatMap(splitWords)) {
    const group = groups.at(-1);
    if (group && !canBreakBetween(group[group.length - 1], word)) appendSpan(group, word);
    else groups.push([word]);
  }
  return mergeShortPieces(groups.map((group) => (group.length === 1 ? group[0] : group)));
}
