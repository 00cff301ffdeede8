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
import type { CompiledTopic } from '../compile-topic';

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function renderSpan(span: Span, glyphs: GlyphTable): string {
  if (!isFormula(span)) return span.style ? `<b>${escapeHtml(span.text)}</b>` : escapeHtml(span.text);
  const { width, ascent, depth } = measureFormula(span.math);
  const style = `width:${width / UNITS_PER_EM}em;vertical-align:${-depth / UNITS_PER_EM}em;overflow:visible`;
  return `<svg style="${style}" viewBox="0 ${-ascent} ${width} ${ascent + depth}"><path fill="currentColor" d="${buildFormulaPath(span.math, glyphs)}"/></svg>`;
}

function renderText(text: RichText, glyphs: GlyphTable): string {
  const renderSpans = (spans: Span[]) => spans.map((span) => renderSpan(span, glyphs)).join('');
  const renderRow = (row: Span[][]) => `<tr>${row.map((cell) => `<td>${renderSpans(cell)}`).join('')}`;
  const renderBlock = (block: Block) => {
    if (block.kind === 'table') return `<table border="1">${block.rows.map(renderRow).join('')}</table>`;
    const lines = 'parts' in block ? block.parts : [block.spans];
    return `<p class="${block.kind}">${block.kind === 'item' ? block.marker : ''}${lines.map(renderSpans).join('<br>')}</p>`;
  };
  return text.map(renderBlock).join('');
}

export function renderFigure(
  { body, glyphs }: CompiledTopic,
  figureId: string | undefined,
  colors: Colors,
): string {
  if (!figureId) return '';
  const figure = body.figures[figureId];
  const paths = listFigurePaths(figure, glyphs, getFigurePalette(colors)).map((path) => {
    const attributes = Object.entries(path)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
    return `<path ${attributes.join(' ')}/>`;
  });
  return `<small>${figureId}</small><svg class="figure" width="${figure.viewBox[2]}" viewBox="${figure.viewBox.join(' ')}">${paths.join('')}</svg>`;
}

/** Returns the knowledge item and then each question. */
export function renderTopic(compiled: CompiledTopic, colors: Colors): string[] {
  const { topic, body, glyphs } = compiled;
  const renderTexts = (texts: RichText[]) => texts.map((text) => renderText(text, glyphs)).join('<hr>');
  const questions = Object.entries(body.questions).map(([id, { stem, figureId, choices, reasons }]) => {
    const explainedChoices = choices.map((choice, index) => [...choice, ...reasons[index]]);
    return `<h4>${id}</h4>${renderText(stem, glyphs)}${renderFigure(compiled, figureId, colors)}${renderTexts(explainedChoices)}`;
  });
  const sections = [
    body.overview,
    body.pitfalls,
    ...Object.values(body.example),
    ...Object.values(body.mnemonic ?? {}),
  ];
  return [
    `<h3>${escapeHtml(topic.title)}</h3>${renderFigure(compiled, body.figureId, colors)}${renderTexts(sections)}`,
    ...questions,
  ];
}
