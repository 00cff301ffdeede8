import svgpath from 'svgpath';
import type { FigureShape } from '@/typesetting/figure';
import type { ElementSource, Side } from './figure-schema';
import type { Box, Point } from './geometry';
import { traceHatching } from './hatching';

export type ShapeStyle = Pick<ElementSource, 'color' | 'weight' | 'dashed' | 'fill' | 'opaque' | 'mirror'>;

export interface LabelRequest extends Partial<Pick<ElementSource, 'color' | 'small' | 'align'>> {
  text: string;
  anchor: Point;
  /** Sides of `anchor` to try, best first. Without any, the label sits on `anchor`. */
  sides?: readonly Side[];
  clearance?: number;
}

/** Maps an element's coordinates to pixels: the identity, or the axes of a plot. */
export interface Viewport {
  project: (point: Point) => Point;
  domain?: [number, number];
  clip?: Box;
  /** Where the axes cross, in pixels. */
  origin?: Point;
}

export const PIXEL_VIEWPORT: Viewport = { project: (point) => point };
export const ARROWHEAD_LENGTH = 8;

const STROKE_WIDTHS = { none: 0, thin: 1, normal: 1.5, thick: 3 };
const HATCH_STROKE_WIDTH = 0.6;

export function transformPath(d: string, origin: Point, degrees = 0, mirror = false): string {
  return svgpath(d)
    .scale(mirror ? -1 : 1, 1)
    .rotate(-degrees)
    .translate(origin.x, origin.y)
    .toString();
}

/** Collects the shapes and label requests of one figure. */
export class Canvas {
  readonly shapes: FigureShape[] = [];
  readonly labels: LabelRequest[] = [];
  readonly boxesById = new Map<string, Box>();

  /** Strokes of one style merge, because each shape costs one view at run time. */
  addShape(shape: FigureShape): void {
    const { color, strokeWidth, dashed, fill } = shape;
    const d = svgpath(shape.d).abs().round(1).toString();
    // A stroke stays above any opaque shape, and any shape of another colour, that was painted before it.
    const coverIndex = this.shapes.findLastIndex(
      (other) => other.fill === 'background' || other.fill === 'pipe' || other.color !== color,
    );
    const sameStyle = this.shapes
      .slice(coverIndex + 1)
      .find((other) => !other.fill && other.strokeWidth === strokeWidth && other.dashed === dashed);
    if (sameStyle && !fill) sameStyle.d += d;
    else this.shapes.push({ ...shape, d });
  }

  addPath(d: string, { color = 'ink', weight = 'normal', dashed, fill, opaque, mirror }: ShapeStyle): void {
    if (d === '') return;
    if (opaque) this.addShape({ d, color, strokeWidth: 0, fill: 'background' });
    if (fill === 'hatch')
      this.addShape({ d: traceHatching(d, mirror), color, strokeWidth: HATCH_STROKE_WIDTH });
    this.addShape({
      d,
      color,
      strokeWidth: STROKE_WIDTHS[weight],
      dashed,
      fill: fill === 'hatch' ? undefined : fill,
    });
  }

  addPipe(d: string, width: number, { color = 'ink' }: ShapeStyle): void {
    this.addShape({ d, color, strokeWidth: width, fill: 'pipe' });
  }

  addSolid(path: string, { color }: ShapeStyle): void {
    this.addPath(path, { color, weight: 'none', fill: 'solid' });
  }

  addArrowhead(tip: Point, degrees: number, style: ShapeStyle): void {
    const halfWidth = style.weight === 'thick' ? 5 : 3.3;
    this.addSolid(
      transformPath(`M0 0l${-ARROWHEAD_LENGTH} ${-halfWidth}v${2 * halfWidth}z`, tip, degrees),
      style,
    );
  }
}
