import svgpath from 'svgpath';
import type { FigureShape } from '@/typesetting/figure';
import type { ElementSource, Side } from './figure-schema';
import type { Box, Point } from './geometry';

export type ShapeStyle = Pick<ElementSource, 'color' | 'weight' | 'dashed' | 'fill'>;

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

  addPath(path: string, { color = 'ink', weight = 'normal', dashed, fill }: ShapeStyle): void {
    if (path === '') return;
    const d = svgpath(path).abs().round(1).toString();
    const strokeWidth = STROKE_WIDTHS[weight];
    // Strokes of one style merge, because each shape costs one view at run time. A stroke stays above
    // any shape of another colour that was painted before it.
    const coverIndex = this.shapes.findLastIndex(
      (shape) => shape.fill === 'background' || shape.color !== color,
    );
    const sameStyle = this.shapes
      .slice(coverIndex + 1)
      .find(
        (shape) =>
          !shape.fill &&
          shape.color === color &&
          shape.strokeWidth === strokeWidth &&
          shape.dashed === dashed,
      );
    if (sameStyle && !fill) sameStyle.d += d;
    else this.shapes.push({ d, color, strokeWidth, dashed, fill });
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
