import { getFigurePalette, type Colors } from '@/constants/colors';
import { listFigurePaths } from '@/typesetting/figure';
import {
  buildFormulaPath,
  isFormula,
  measureFormula,
  UNITS_PER_EM,
  type Block,
  type GlyphTable,
  type RichText,
  type Span,
} from '@/typesetting/rich-text';
import type { CompiledSource } from '../compile-source';

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function renderSpan(span: Span, glyphs: GlyphTable): string {
  if (!isFormula(span)) return span.style ? `<b>${escapeHtml(span.text)}</b>` : escapeHtml(span.text);
  const { width, ascent, depth } = measureFormula(span.math);
  const style = `width:${width / UNITS_PER_EM}em;vertical-align:${-depth / UNITS_PER_EM}em;overflow:visible`;
  return `<svg style="${style}" viewBox="0 ${-ascent} ${width} ${ascent + depth}"><path fill="currentColor" d="${buildFormulaPath(span.math, glyphs)}"/></svg>`;
}

function renderText(text: RichText, compiled: CompiledSource, colors: Colors): string {
  const renderSpans = (spans: Span[]) => spans.map((span) => renderSpan(span, compiled.glyphs)).join('');
  const renderRow = (row: Span[][]) => `<tr>${row.map((cell) => `<td>${renderSpans(cell)}`).join('')}`;
  const renderBlock = (block: Block) => {
    if (block.kind === 'table') return `<table border="1">${block.rows.map(renderRow).join('')}</table>`;
    if (block.kind === 'figure')
      return `${renderFigure(compiled, block.figureId, colors)}<p class="equations">${renderSpans(block.spans)}</p>`;
    const lines = 'parts' in block ? block.parts : [block.spans];
    return `<p class="${block.kind}">${block.kind === 'item' ? block.marker : ''}${lines.map(renderSpans).join('<br>')}</p>`;
  };
  return text.map(renderBlock).join('');
}

export function renderFigure({ body, glyphs }: CompiledSource, figureId: string, colors: Colors): string {
  const figure = body.figures[figureId];
  const paths = listFigurePaths(figure, glyphs, getFigurePalette(colors)).map((path) => {
    const attributes = Object.entries(path)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
    return `<path ${attributes.join(' ')}/>`;
  });
  return `<small>${figureId}</small><svg class="figure" width="${figure.viewBox[2]}" viewBox="${figure.viewBox.join(' ')}">${paths.join('')}</svg>`;
}

export function renderTexts(texts: RichText[], compiled: CompiledSource, colors: Colors): string {
  return texts.map((text) => renderText(text, compiled, colors)).join('<hr>');
}
