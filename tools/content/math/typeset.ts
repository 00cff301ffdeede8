import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';
import { withLocation } from '../content-error';
import { memoize } from '../memoize';
import { outlineText } from '../text/font';
import { createOutline, type GlyphRun, type PlacedGlyph } from './glyph-run';
import { adaptor, convertToSvg } from './mathjax';

interface Transform {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

function readNumbers(text: string): number[] {
  return text.split(/[ ,]+/).map(Number);
}

function readAttributes(element: LiteElement, ...names: string[]): number[] {
  return names.map((name) => Number(adaptor.getAttribute(element, name) ?? 0));
}

function translateBy(transform: Transform, x: number, y: number): Transform {
  return { ...transform, x: transform.x + x * transform.scaleX, y: transform.y + y * transform.scaleY };
}

function scaleBy(transform: Transform, x: number, y: number): Transform {
  return { ...transform, scaleX: transform.scaleX * x, scaleY: transform.scaleY * y };
}

function applyTransformAttribute(parent: Transform, element: LiteElement): Transform {
  const attribute: string = adaptor.getAttribute(element, 'transform') ?? '';
  return [...attribute.matchAll(/(\w+)\(([^)]*)\)/g)].reduce((transform, [, name, values]) => {
    const [x, y] = readNumbers(values);
    if (name === 'translate') return translateBy(transform, x, y ?? 0);
    if (name === 'scale') return scaleBy(transform, x, y ?? x);
    throw new Error(`unsupported SVG transform "${name}"`);
  }, parent);
}

function placePath(d: string, { x, y, scaleX, scaleY }: Transform): PlacedGlyph {
  return { outline: createOutline(d, scaleX, scaleY), x, y };
}

function clampBetween(value: number, first: number, second: number): number {
  return Math.min(Math.max(value, Math.min(first, second)), Math.max(first, second));
}

/** Overlines and tall brackets are stretched bars in a clipping `<svg>`; clamping their points clips them. */
function collectClippedGlyphs(element: LiteElement, transform: Transform): PlacedGlyph[] {
  const [x, y, width, height] = readAttributes(element, 'x', 'y', 'width', 'height');
  const [viewX, viewY] = readNumbers(adaptor.getAttribute(element, 'viewBox'));
  const start = translateBy(transform, x, y);
  const end = translateBy(start, width, height);
  return collectChildGlyphs(element, translateBy(start, -viewX, -viewY)).map((glyph) => {
    const clipped = svgpath(glyph.outline)
      .abs()
      .translate(glyph.x, glyph.y)
      .iterate((segment) => {
        for (let index = 1; index < segment.length; index++) {
          const axis = segment[0] === 'V' || index % 2 === 0 ? 'y' : 'x';
          segment[index] = clampBetween(Number(segment[index]), start[axis], end[axis]) - start[axis];
        }
      });
    return placePath(clipped.toString(), { ...start, scaleX: 1, scaleY: 1 });
  });
}

function collectChildGlyphs(element: LiteElement, transform: Transform): PlacedGlyph[] {
  return element.children.flatMap((child) =>
    child instanceof LiteElement ? collectGlyphs(child, transform) : [],
  );
}

function collectGlyphs(element: LiteElement, parent: Transform): PlacedGlyph[] {
  if (adaptor.getAttribute(element, 'data-mml-node') === 'menclose')
    throw new Error('\\boxed is unsupported');
  const transform = applyTransformAttribute(parent, element);
  switch (element.kind) {
    case 'g':
      return collectChildGlyphs(element, transform);
    case 'svg':
      return collectClippedGlyphs(element, transform);
    case 'path':
      return [placePath(adaptor.getAttribute(element, 'd'), transform)];
    case 'rect': {
      const [x, y, width, height] = readAttributes(element, 'x', 'y', 'width', 'height');
      return [placePath(`M0 0h${width}v${height}h${-width}z`, translateBy(transform, x, y))];
    }
    case 'text': {
      const { glyphs } = outlineText(adaptor.textContent(element), transform.scaleX);
      return glyphs.map((glyph) => ({ ...glyph, x: glyph.x + transform.x, y: transform.y }));
    }
    default:
      throw new Error(`unsupported SVG element <${element.kind}>`);
  }
}

function convertToRun(tex: string): GlyphRun {
  const svg = convertToSvg(tex);
  const [, top, width, height] = readNumbers(adaptor.getAttribute(svg, 'viewBox'));
  const glyphs = collectChildGlyphs(svg, { x: 0, y: 0, scaleX: 1, scaleY: 1 });
  return { width, ascent: -top, depth: height + top, glyphs };
}

export const typesetTex = memoize((tex: string) => withLocation(`$${tex}$`, () => convertToRun(tex)));
