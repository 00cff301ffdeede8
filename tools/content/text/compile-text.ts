import { type Block, type GlyphTable, type RichText, type Span } from '@/typesetting/rich-text';
import { mapCollectingErrors } from '../content-error';
import { encodeRun } from '../math/glyph-run';
import { flattenTex, speakTex } from '../math/linearize';
import { splitTex } from '../math/split-tex';
import { typesetTex } from '../math/typeset';
import { assertGlyphs } from './font';
import { parseInlineMarkup, type InlineToken } from './inline-markup';

const MAX_TABLE_COLUMNS = 3;
const KANA_BLANK = /\(([アイウ])\)/;
const FIGURE_LINE = /^!\[(.*)\]\(([a-z0-9-]+)\)$/;
const BLANK_ANSWER_SEPARATOR = /\u3000(?=\([イウ]\))/;
const TABLE_RULE = /^[|\s:-]+$/;
const SPACE_BEFORE_UNIT = /(?<=[\d万]) (?=[A-Za-zΩμ%℃°])/g;

/** What the texts and figures of one source file share while they compile. */
export interface CompileContext {
  sourceId: string;
  glyphs: GlyphTable;
}

function compileToken({ kind, source }: InlineToken, glyphs: GlyphTable): Span[] {
  if (kind === 'tex') {
    return splitTex(source).map((tex) => ({
      math: encodeRun(typesetTex(tex), glyphs),
      spoken: speakTex(tex),
    }));
  }
  if (kind === 'blank') return [{ text: `(${source})`, style: 'blank', blankIndex: Number(source) - 1 }];
  assertGlyphs(source);
  const text = source.replace(SPACE_BEFORE_UNIT, '\u00a0');
  if (kind === 'bold') return [{ text, style: 'bold' }];
  return text
    .split(KANA_BLANK)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { text: part, style: 'blank' as const }))
    .filter((span) => span.text !== '');
}

function compileLine(line: string, glyphs: GlyphTable): Span[] {
  return parseInlineMarkup(line).flatMap((token) => compileToken(token, glyphs));
}

function compileTable(lines: string[], glyphs: GlyphTable): Block {
  const rows = lines
    .filter((line) => !TABLE_RULE.test(line))
    .map((line) => (line.match(/(\$[^$]*\$|[^|])+/g) ?? []).map((cell) => compileLine(cell.trim(), glyphs)));
  if (rows.some((row) => row.length !== rows[0].length || row.length > MAX_TABLE_COLUMNS)) {
    throw new Error(`table "${lines[0]}" needs equal rows of at most ${MAX_TABLE_COLUMNS} columns`);
  }
  return { kind: 'table', rows };
}

function unwrapEquation(line: string): string {
  return line.trim().replace(/^\$(\$[^$]+\$)\$$/, '$1');
}

function compileBlock(source: string, { sourceId, glyphs }: CompileContext): Block {
  const figure = FIGURE_LINE.exec(source);
  if (figure)
    return { kind: 'figure', figureId: `${sourceId}.${figure[2]}`, spans: compileLine(figure[1], glyphs) };
  if (source.startsWith('## ')) return { kind: 'heading', spans: compileLine(source.slice(3), glyphs) };
  if (/^#|!\[/.test(source))
    throw new Error(`"${source}" is neither "## heading" nor "![caption](figure-id)"`);
  if (source.startsWith('|')) return compileTable(source.split('\n'), glyphs);
  const compileParts = (parts: string[]) => parts.map((part) => compileLine(part, glyphs));
  if (source.startsWith('$$'))
    return { kind: 'equations', parts: compileParts(source.split('\n').map(unwrapEquation)) };
  if (source.startsWith('(ア) ') && BLANK_ANSWER_SEPARATOR.test(source)) {
    return { kind: 'blankAnswers', parts: compileParts(source.split(BLANK_ANSWER_SEPARATOR)) };
  }
  const item = /^(-|\d\.) (.+)$/.exec(source);
  if (item)
    return { kind: 'item', marker: item[1] === '-' ? '・' : item[1], spans: compileLine(item[2], glyphs) };
  return { kind: 'paragraph', spans: compileLine(source, glyphs) };
}

/** Compiles authored text. Each line is one block, except that adjacent table rows or equations share one. */
export function compileText(source: string, context: CompileContext): RichText {
  const blocks = source.match(/(^\|.*\n?)+|(^\$\$.*\n?)+|\S.*/gm) ?? [];
  return mapCollectingErrors(blocks, (block) => compileBlock(block.trim(), context));
}

/** Lists the local ids of the figures that authored text places, in order. */
export function listPlacedFigures(source: string): string[] {
  return source.split('\n').flatMap((line) => FIGURE_LINE.exec(line.trim())?.[2] ?? []);
}

function flattenToken({ kind, source }: InlineToken): string {
  if (kind === 'blank') return `(${source})`;
  return kind === 'tex' ? flattenTex(source) : source.replaceAll('|', ' ');
}

/** Returns authored text as one line without markup. */
export function flattenText(source: string): string {
  return source
    .split('\n')
    .filter((line) => !TABLE_RULE.test(line) && !FIGURE_LINE.test(line))
    .map((line) =>
      parseInlineMarkup(unwrapEquation(line).replace(/^(-|##) /, ''))
        .map(flattenToken)
        .join(''),
    )
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
