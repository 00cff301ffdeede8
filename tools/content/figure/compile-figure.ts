import type { Figure, FigureShape } from '@/typesetting/figure';
import type { GlyphTable } from '@/typesetting/rich-text';
import { mapCollectingErrors, withLocation } from '../content-error';
import type { CompileContext } from '../text/compile-text';
import { AREA_ELEMENTS } from './area-elements';
import { Canvas, PIXEL_VIEWPORT } from './canvas';
import { drawPart, drawPointSymbol } from './circuit-elements';
import { CURVE_ELEMENTS } from './curve-elements';
import type { DrawElement } from './element-input';
import type { FigureSource } from './figure-schema';
import { movePoint, samplePath, type Point } from './geometry';
import { drawGroup } from './group';
import { LINE_ELEMENTS } from './line-elements';
import { placeLabels } from './place-labels';
import { drawAxes } from './plot';
import { SECTION_ELEMENTS } from './section-elements';
import { PARTS, POINT_SYMBOLS } from './symbols';

/** A larger figure would shrink its labels below a readable size on a phone. */
const MAX_WIDTH_PX = 340;
const MAX_HEIGHT_PX = 320;
const PADDING_PX = 3;

const ELEMENTS = { ...LINE_ELEMENTS, ...AREA_ELEMENTS, ...CURVE_ELEMENTS, ...SECTION_ELEMENTS };

const drawElement: DrawElement = (element, canvas, viewport) =>
  withLocation(`${element.type} [${element.values.join(', ')}]`, () => {
    if (element.type in PARTS) return drawPart(element, canvas, viewport);
    if (element.type in POINT_SYMBOLS) return drawPointSymbol(element, canvas, viewport);
    if (element.type in ELEMENTS) return ELEMENTS[element.type](element, canvas, viewport);
    throw new Error('unknown element type');
  });

function measureExtent(points: Point[], axis: keyof Point): [start: number, size: number] {
  const values = points.map((point) => point[axis]);
  const start = Math.floor(values.reduce((min, value) => Math.min(min, value))) - PADDING_PX;
  const end = Math.ceil(values.reduce((max, value) => Math.max(max, value))) + PADDING_PX;
  return [start, end - start];
}

/** Samples the outline of a shape. The path of a pipe is its centre line, so its walls are sampled too. */
function sampleShape({ d, fill, strokeWidth }: FigureShape): Point[] {
  const samples = samplePath(d);
  if (fill !== 'pipe') return samples;
  return samples.flatMap((point) =>
    [0, 90, 180, 270].map((degrees) => movePoint(point, strokeWidth / 2, degrees)),
  );
}

function compileFigure(source: FigureSource, glyphs: GlyphTable): Figure {
  const canvas = new Canvas();
  mapCollectingErrors(source.draw, (element) => {
    if (element.type === 'group') {
      return drawGroup(element, canvas, (children, localCanvas) =>
        mapCollectingErrors(children, (child) => drawElement(child, localCanvas, PIXEL_VIEWPORT)),
      );
    }
    if (element.type !== 'plot') return drawElement(element, canvas, PIXEL_VIEWPORT);
    const viewport = withLocation('plot', () => drawAxes(element, canvas));
    mapCollectingErrors(element.draw, (child) => drawElement(child, canvas, viewport));
  });
  const sampledShapes = canvas.shapes.map((shape) => ({ shape, samples: sampleShape(shape) }));
  const strokeSamples = sampledShapes
    .filter(({ shape }) => shape.strokeWidth > 0 || shape.fill === 'solid')
    .flatMap(({ samples }) => samples);
  const { labels, boxes } = placeLabels(canvas.labels, strokeSamples, glyphs);
  const points = [
    ...sampledShapes.flatMap(({ samples }) => samples),
    ...boxes.flatMap((box) => [
      { x: box.left, y: box.top },
      { x: box.right, y: box.bottom },
    ]),
  ];
  const [x, width] = measureExtent(points, 'x');
  const [y, height] = measureExtent(points, 'y');
  if (width > MAX_WIDTH_PX || height > MAX_HEIGHT_PX) {
    throw new Error(
      `is ${width}x${height} px from (${x}, ${y}) with its labels; the limit is ${MAX_WIDTH_PX}x${MAX_HEIGHT_PX}`,
    );
  }
  return { alt: source.alt, viewBox: [x, y, width, height], shapes: canvas.shapes, labels };
}

/** Compiles the figures of one source file, keyed by qualified id. */
export function compileFigures(
  sources: Record<string, FigureSource>,
  { sourceId, glyphs }: CompileContext,
): Record<string, Figure> {
  return Object.fromEntries(
    mapCollectingErrors(Object.entries(sources), ([id, source]) => [
      `${sourceId}.${id}`,
      withLocation(`figure ${id}`, () => compileFigure(source, glyphs)),
    ]),
  );
}
