import { buildFormulaPath, UNITS_PER_EM, type GlyphTable } from './rich-text';

export const FIGURE_COLORS = ['ink', 'muted', 'accent', 'blue', 'orange', 'green'] as const;
export type FigureColor = (typeof FIGURE_COLORS)[number];
export type FigurePalette = Record<FigureColor | 'background', string>;

export interface FigureShape {
  d: string;
  color: FigureColor;
  strokeWidth: number;
  dashed?: boolean;
  fill?: 'tint' | 'solid' | 'background';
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
  strokeDasharray?: string;
  transform?: string;
}

const TINT_OPACITY = 0.18;

function resolveFill({ fill, color }: FigureShape, palette: FigurePalette): string {
  if (!fill) return 'none';
  return fill === 'background' ? palette.background : palette[color];
}

/** Resolves a figure to SVG path attributes, in paint order. */
export function listFigurePaths(
  figure: Figure,
  glyphs: GlyphTable,
  palette: FigurePalette,
): PathAttributes[] {
  const shapes = figure.shapes.map((shape) => ({
    d: shape.d,
    fill: resolveFill(shape, palette),
    fillOpacity: shape.fill === 'tint' ? TINT_OPACITY : undefined,
    stroke: palette[shape.color],
    strokeWidth: shape.strokeWidth,
    strokeDasharray: shape.dashed ? '4 4' : undefined,
  }));
  const labels = figure.labels.map((label) => ({
    d: buildFormulaPath(label.math, glyphs),
    fill: palette[label.color],
    transform: `scale(${label.fontSize / UNITS_PER_EM})`,
  }));
  return [...shapes, ...labels];
}
