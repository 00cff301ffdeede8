/** A typeset formula. `math` is `width,ascent,depth` then `glyphId,x,y` triples, space-separated, in 1/1000 em. */
export interface Formula {
  math: string;
  spoken: string;
}

export interface TextSpan {
  text: string;
  /** `blank` is the label of a blank, such as ア or (1). */
  style?: 'bold' | 'blank';
}

export type Span = (TextSpan | Formula) & {
  /** Set on the label of a blank, and on whatever fills it. */
  blankIndex?: number;
};

export type Block =
  | { kind: 'paragraph' | 'heading'; spans: Span[] }
  | { kind: 'figure'; figureId: string; /** The caption. */ spans: Span[] }
  | { kind: 'equations' | 'blankAnswers'; parts: Span[][] }
  | { kind: 'item'; marker: string; spans: Span[] }
  | { kind: 'table'; rows: Span[][][] };

export type RichText = Block[];

/** Glyph outlines by id, as relative SVG path commands. */
export type GlyphTable = Record<string, string>;

export const UNITS_PER_EM = 1000;

export function isFormula(span: Span): span is Formula {
  return 'math' in span;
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
  return isFormula(span) ? ` ${span.spoken} ` : span.text;
}

export function speakSpans(spans: Span[]): string {
  return spans.map(speakSpan).join('').trim();
}

function listParagraphs(block: Block): Span[][] {
  if (block.kind === 'table') return block.rows.flat();
  return 'parts' in block ? block.parts : [block.spans];
}

export function speakRichText(text: RichText): string {
  return text.flatMap(listParagraphs).map(speakSpans).join(' ');
}

export function listSpans(text: RichText): Span[] {
  return text.flatMap(listParagraphs).flat();
}

export function listFigureIds(text: RichText): string[] {
  return text.flatMap((block) => (block.kind === 'figure' ? block.figureId : []));
}
