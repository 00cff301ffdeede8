/** A typeset formula. `math` is `width,ascent,depth` then `glyphId,x,y` triples, space-separated, in 1/1000 em. */
export interface Formula {
  math: string;
  spoken: string;
}

/** `blank` marks the name of a blank, such as ア. */
export type Span = string | { text: string; style: 'bold' | 'blank' } | Formula;

/** A run that never breaks across lines. */
export type Piece = Span | Span[];

export type Block =
  | { kind: 'paragraph'; pieces: Piece[] }
  | { kind: 'equations' | 'blankAnswers'; parts: Piece[][] }
  | { kind: 'item'; marker: string; pieces: Piece[] }
  | { kind: 'table'; rows: Piece[][][] };

export type RichText = Block[];

/** Glyph outlines by id, as relative SVG path commands. */
export type GlyphTable = Record<string, string>;

export const UNITS_PER_EM = 1000;

export function isFormula(span: Span): span is Formula {
  return typeof span === 'object' && 'math' in span;
}

export function measureFormula(math: string) {
  const [width, ascent, depth] = math.split(' ', 1)[0].split(',').map(Number);
  return { width, ascent, depth };
}

/** Returns one SVG path with its origin at the left end of the baseline. */
export function buildFormulaPath(math: string, glyphs: GlyphTable): string {
  return math
    .split(' ')
    .slice(1)
    .map((placement) => {
      const [glyphId, x, y] = placement.split(',');
      return `M${x} ${y}${glyphs[glyphId]}`;
    })
    .join('');
}

function speakSpan(span: Span): string {
  if (typeof span === 'string') return span;
  return isFormula(span) ? ` ${span.spoken} ` : span.text;
}

export function speakPieces(pieces: Piece[]): string {
  return pieces.flat().map(speakSpan).join('').trim();
}

function listParagraphs(block: Block): Piece[][] {
  if (block.kind === 'table') return block.rows.flat();
  return 'parts' in block ? block.parts : [block.pieces];
}

export function speakRichText(text: RichText): string {
  return text.flatMap(listParagraphs).map(speakPieces).join(' ');
}
