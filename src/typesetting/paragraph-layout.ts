import { findLineEnds, FORMULA_PLACEHOLDER } from './line-breaking';
import {
  buildFormulaPath,
  isFormula,
  measureFormula,
  UNITS_PER_EM,
  type GlyphTable,
  type Span,
  type TextSpan,
} from './rich-text';

/** TeX letters look smaller than kanji of the same size. */
const MATH_SCALE = 1.1;
/** The distance from the middle of a line of Noto Sans JP down to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.436;
const FORMULA_MARGIN_PX = 1;
const BLANK_PADDING_EM = 0.4;
const WRAPPED_BLANK_PADDING_PX = 4;
const FIRST_FULL_WIDTH_CODE = 0x3000;

/** The width in em of each character that is not full width, by character code. */
export type CharacterWidths = Record<'regular' | 'bold', Partial<Record<number, number>>>;

export interface FontMetrics {
  fontSize: number;
  lineHeight: number;
  bold: boolean;
  characterWidths: CharacterWidths;
  glyphs: GlyphTable;
}

/** Text that one native text view draws. It runs over several lines where they hold nothing else. */
export interface TextRun {
  x: number;
  y: number;
  width: number;
  spans: TextSpan[];
}

/** The part of a blank that lies on one line. */
export interface BlankBox {
  blankIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ParagraphLayout {
  width: number;
  height: number;
  runs: TextRun[];
  blankBoxes: BlankBox[];
  /** Every formula as one SVG path, in units of `pixelsPerUnit`. */
  path: string;
  pixelsPerUnit: number;
}

/** The part of a span that lies on one line. */
interface Fragment {
  span: Span;
  x: number;
  width: number;
  /** The padding before the content, where a blank starts. */
  inset: number;
}

function getPixelsPerUnit({ fontSize }: FontMetrics): number {
  return (fontSize * MATH_SCALE) / UNITS_PER_EM;
}

/** Joins the spans into one string, and measures the offset of each of its characters in pixels. */
function measureCharacters(spans: Span[], font: FontMetrics) {
  const padding = BLANK_PADDING_EM * font.fontSize;
  const offsets = [0];
  let text = '';
  let x = 0;
  const ranges = spans.map((span, index) => {
    const start = text.length;
    const inset =
      span.blankIndex !== undefined && span.blankIndex !== spans[index - 1]?.blankIndex ? padding : 0;
    x += inset;
    if (isFormula(span)) {
      text += FORMULA_PLACEHOLDER;
      offsets.push((x += measureFormula(span.math).width * getPixelsPerUnit(font) + 2 * FORMULA_MARGIN_PX));
    } else {
      const widths = font.characterWidths[font.bold || span.style ? 'bold' : 'regular'];
      text += span.text;
      for (let position = 0; position < span.text.length; position++) {
        const code = span.text.charCodeAt(position);
        offsets.push(
          (x += code >= FIRST_FULL_WIDTH_CODE ? font.fontSize : (widths[code] ?? 1) * font.fontSize),
        );
      }
    }
    if (span.blankIndex !== undefined && span.blankIndex !== spans[index + 1]?.blankIndex)
      offsets[text.length] = x += padding;
    return { span, start, end: text.length, inset };
  });
  return { text, offsets, ranges };
}

function breakIntoLines(
  spans: Span[],
  font: FontMetrics,
  lineWidth: number,
): { fragments: Fragment[]; width: number }[] {
  const { text, offsets, ranges } = measureCharacters(spans, font);
  return findLineEnds(text, offsets, lineWidth).map((lineEnd, lineIndex, lineEnds) => {
    const lineStart = lineEnds[lineIndex - 1] ?? 0;
    const fragments: Fragment[] = [];
    for (const { span, start, end, inset } of ranges) {
      if (end <= lineStart || start >= lineEnd) continue;
      const from = Math.max(start, lineStart);
      const to = Math.min(end, lineEnd);
      fragments.push({
        span: to - from === end - start ? span : { ...span, text: text.slice(from, to) },
        x: offsets[from] - offsets[lineStart],
        width: offsets[to] - offsets[from],
        inset: from === start ? inset : 0,
      });
    }
    return { fragments, width: offsets[lineEnd] - offsets[lineStart] };
  });
}

/** Returns the width of the widest line when `spans` wrap at `lineWidth`. Zero gives the widest unbreakable piece. */
export function measureWidth(spans: Span[], font: FontMetrics, lineWidth = Infinity): number {
  return Math.ceil(Math.max(0, ...breakIntoLines(spans, font, lineWidth).map(({ width }) => width)));
}

/** Returns how far a line's formulas reach above and below a plain line of text. */
function measureOverhang(fragments: Fragment[], font: FontMetrics) {
  const baseline = font.lineHeight / 2 + font.fontSize * BASELINE_OFFSET_EM;
  let above = 0;
  let below = 0;
  for (const { span } of fragments) {
    if (!isFormula(span)) continue;
    const { ascent, depth } = measureFormula(span.math);
    const clearance = span.blankIndex === undefined ? 2 : 5;
    above = Math.max(above, Math.ceil(ascent * getPixelsPerUnit(font) + clearance - baseline));
    below = Math.max(
      below,
      Math.ceil(depth * getPixelsPerUnit(font) + clearance + baseline - font.lineHeight),
    );
  }
  return { above, below, baseline: above + baseline };
}

function addBlankBox(boxes: BlankBox[], box: BlankBox): void {
  const last = boxes.at(-1);
  if (last?.blankIndex === box.blankIndex && last.y === box.y && box.x - last.x - last.width < 1)
    last.width += box.width;
  else boxes.push(box);
}

/** Pads a blank where it wraps, into the margins, so that its frame does not touch its text. */
function padWrappedEdges(boxes: BlankBox[]): void {
  boxes.forEach((box, index) => {
    const previous = boxes[index - 1];
    if (box.x > 0 || previous?.blankIndex !== box.blankIndex || previous.y + previous.height !== box.y)
      return;
    previous.width += WRAPPED_BLANK_PADDING_PX;
    box.width += WRAPPED_BLANK_PADDING_PX;
    box.x -= WRAPPED_BLANK_PADDING_PX;
  });
}

export interface LayoutOptions {
  width: number;
  centered?: boolean;
  /** The space between the lines. */
  gap?: number;
  /** Blanks whose content is left out, though it keeps its space. */
  isConcealed?: (blankIndex: number) => boolean;
}

/** Positions the text, formulas and blanks of `paragraphs`, one below the other. */
export function layOutParagraphs(
  paragraphs: Span[][],
  font: FontMetrics,
  { width, centered, gap = 0, isConcealed }: LayoutOptions,
): ParagraphLayout {
  const pixelsPerUnit = getPixelsPerUnit(font);
  const layout: ParagraphLayout = {
    width: centered ? width : 0,
    height: -gap,
    runs: [],
    blankBoxes: [],
    path: '',
    pixelsPerUnit,
  };
  // The run that the next text joins if it follows without a gap.
  let openRun: TextRun | undefined;

  for (const line of paragraphs.flatMap((spans) => breakIntoLines(spans, font, width))) {
    const { above, below, baseline } = measureOverhang(line.fragments, font);
    const top = layout.height + gap;
    const height = above + font.lineHeight + below;
    const indent = centered ? Math.max(0, width - line.width) / 2 : 0;
    if (openRun?.x !== 0 || above + gap + indent > 0) openRun = undefined;
    let separator = '\n';

    for (const { span, inset, ...box } of line.fragments) {
      const { blankIndex } = span;
      const x = indent + box.x + inset;
      if (blankIndex !== undefined)
        addBlankBox(layout.blankBoxes, { blankIndex, x: x - inset, y: top, width: box.width, height });
      if (blankIndex !== undefined && isConcealed?.(blankIndex)) {
        openRun = undefined;
      } else if (isFormula(span)) {
        layout.path += buildFormulaPath(
          span.math,
          font.glyphs,
          (x + FORMULA_MARGIN_PX) / pixelsPerUnit,
          (top + baseline) / pixelsPerUnit,
        );
        openRun = undefined;
      } else if (openRun && blankIndex === undefined) {
        openRun.spans.push({ text: separator + span.text, style: span.style });
        openRun.width = Math.max(openRun.width, x + box.width - openRun.x);
      } else {
        layout.runs.push({ x, y: top + above, width: box.width, spans: [span] });
        openRun = blankIndex === undefined ? layout.runs.at(-1) : undefined;
      }
      separator = '';
    }
    if (below > 0) openRun = undefined;
    layout.width = Math.max(layout.width, Math.ceil(line.width));
    layout.height = top + height;
  }
  padWrappedEdges(layout.blankBoxes);
  return { ...layout, runs: layout.runs.filter(({ spans }) => spans.some(({ text }) => text.trim() !== '')) };
}
