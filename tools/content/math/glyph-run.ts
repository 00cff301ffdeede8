import { createHash } from 'node:crypto';
import svgpath from 'svgpath';
import type { GlyphTable } from '@/typesetting/rich-text';
import { memoize } from '../memoize';

export interface PlacedGlyph {
  outline: string;
  x: number;
  y: number;
}

/** Glyphs on one baseline, in 1/1000 em, with y pointing down. */
export interface GlyphRun {
  width: number;
  ascent: number;
  depth: number;
  glyphs: PlacedGlyph[];
}

export const EMPTY_RUN: GlyphRun = { width: 0, ascent: 0, depth: 0, glyphs: [] };

/** Scales a path and rewrites it in relative commands, so that a leading moveto positions it. */
export const createOutline = memoize((d: string, scaleX: number, scaleY: number) =>
  svgpath(d).scale(scaleX, scaleY).abs().round(0).rel().toString().replace(/^M/, 'm'),
);

export function joinRuns(runs: GlyphRun[]): GlyphRun {
  return runs.reduce(
    (left, right) => ({
      width: left.width + right.width,
      ascent: Math.max(left.ascent, right.ascent),
      depth: Math.max(left.depth, right.depth),
      glyphs: [...left.glyphs, ...right.glyphs.map((glyph) => ({ ...glyph, x: glyph.x + left.width }))],
    }),
    EMPTY_RUN,
  );
}

/** Serializes `run` to the `Formula.math` format and adds its outlines to `glyphTable`. */
export function encodeRun(run: GlyphRun, glyphTable: GlyphTable): string {
  const placements = run.glyphs
    .filter(({ outline }) => outline !== '')
    .map(({ outline, x, y }) => {
      const glyphId = createHash('sha1').update(outline).digest('hex').slice(0, 12);
      glyphTable[glyphId] = outline;
      return [glyphId, Math.round(x), Math.round(y)].join(',');
    });
  return [[run.width, run.ascent, run.depth].map(Math.ceil).join(','), ...placements].join(' ');
}
