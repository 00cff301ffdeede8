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
  const sizes = math.split(',', 3);
  return { width: Number(sizes[0]), ascent: Number(sizes[1]), depth: parseInt(sizes[2], 10) };
}

/** Returns one SVG path, with the left end of the baseline at `originX`, `originY`. */
export function buildFormulaPath(math: string, glyphs: GlyphTable, originX = 0, originY = 0): string {
  const values = math.split(/[ ,]/);
  let path = '';
  for (let index = 3; index < values.length; index += 3) {
    const x = Math.round(originX) + Number(values[index + 1]);
    const y = Math.round(originY) + Number(values[index + 2]);
    path += `M${x} ${y}${glyphs[values[index]]}`;
  }
  return path;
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

/** Splits a lesson into sections, each of which but the first starts with its heading. */
export function splitAtHeadings(text: RichText): RichText[] {
  const starts = [...text.keys()].filter((index) => index === 0 || text[index].kind === 'heading');
  return starts.map((start, index) => text.slice(start, starts[index + 1]));
}
