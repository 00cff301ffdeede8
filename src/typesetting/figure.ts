import { buildFormulaPath, UNITS_PER_EM, type GlyphTable } from './rich-text';

export const FIGURE_COLORS = ['ink', 'muted', 'accent', 'blue', 'orange', 'green'] as const;
export type FigureColor = (typeof FIGURE_COLORS)[number];
export type FigurePalette = Record<FigureColor | 'background', string>;

export interface FigureShape {
  d: string;
  color: FigureColor;
  strokeWidth: number;
  dashed?: boolean;
  /** A `pipe` is an open path, drawn as a tinted tube of `strokeWidth` with a wall on each side. */
  fill?: 'tint' | 'shade' | 'solid' | 'background' | 'pipe';
}

/** All the label text of one size and colour, placed from the figure's origin. */
export interface FigureLabel {
  math: string;
  fontSize: number;
  color: FigureColor;
}

export interface Figure {
  alt: string;
  viewBox: [x: number, y: number, width: number, height: number];
  shapes: FigureShape[];
  labels: FigureLabel[];
}

export interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeLinecap?: 'butt';
  strokeDasharray?: string;
  transform?: string;
}

const FILL_OPACITIES = { tint: 0.18, shade: 0.42, solid: undefined, background: undefined };
const PIPE_WALL_WIDTH = 1.2;

function listShapePaths(
  { d, color, strokeWidth, dashed, fill }: FigureShape,
  palette: FigurePalette,
): PathAttributes[] {
  const outline = {
    d,
    fill: 'none',
    stroke: palette[color],
    strokeWidth,
    strokeDasharray: dashed ? '4 4' : undefined,
  };
  if (!fill) return [outline];
  if (fill === 'pipe') {
    const walls = { ...outline, strokeLinecap: 'butt' as const };
    const bore = { ...walls, strokeWidth: strokeWidth - 2 * PIPE_WALL_WIDTH };
    return [walls, { ...bore, stroke: palette.background }, { ...bore, strokeOpacity: FILL_OPACITIES.tint }];
  }
  return [
    { ...outline, fill: palette[fill === 'background' ? fill : color], fillOpacity: FILL_OPACITIES[fill] },
  ];
}

/** Resolves a figure to SVG path attributes, in paint order. */
export function listFigurePaths(
  figure: Figure,
  glyphs: GlyphTable,
  palette: FigurePalette,
): PathAttributes[] {
  const shapes = figure.shapes.flatMap((shape) => listShapePaths(shape, palette));
  const labels = figure.labels.map((label) => ({
    d: buildFormulaPath(label.math, glyphs),
    fill: palette[label.color],
    transform: `scale(${label.fontSize / UNITS_PER_EM})`,
  }));
  return [...shapes, ...labels];
}

const MAX_RASTER_SCALE = 2;
/** 32 MB at four bytes a pixel. Android draws an SVG into one bitmap of its layout size, and throws above 100 MiB. */
const MAX_BITMAP_PIXELS = 8_000_000;

/** Returns how much larger than `width` by `height` points a zoomable figure may be laid out. */
export function getRasterScale(width: number, height: number, pixelRatio: number): number {
  return Math.min(MAX_RASTER_SCALE, Math.sqrt(MAX_BITMAP_PIXELS / (width * height)) / pixelRatio);
}
