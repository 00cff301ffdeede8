import type { FigureLabel } from '@/typesetting/figure';
import { UNITS_PER_EM, type GlyphTable } from '@/typesetting/rich-text';
import { mapCollectingErrors } from '../content-error';
import { EMPTY_RUN, encodeRun, joinRuns, type GlyphRun, type PlacedGlyph } from '../math/glyph-run';
import { typesetTex } from '../math/typeset';
import { outlineText } from '../text/font';
import { parseInlineMarkup } from '../text/inline-markup';
import type { LabelRequest } from './canvas';
import { SIDE_DEGREES } from './element-input';
import { containsPoint, createBox, doBoxesOverlap, movePoint, type Box, type Point } from './geometry';

const FONT_SIZES = { normal: 15, small: 13.8 };
/** Japanese text looks larger than TeX of the same size. This gives 13 px and 12 px. */
const TEXT_SCALE = 0.87;
const LINE_GAP = 200;
const MARGIN_PX = 1.75;
const SIDE_DISTANCES_PX = [3, 5, 7, 9, 12, 15, 18];
const NUDGE_DISTANCES_PX = [0, 2, 4, 6];
/** How much farther a label moves out on a side before the next side is preferred. */
const SIDE_PENALTY_PX = 5;

function typesetLabel({ text, align = 'center' }: LabelRequest): GlyphRun {
  const lines = text
    .split('<br>')
    .map((line) =>
      joinRuns(
        parseInlineMarkup(line).map(({ kind, source }) =>
          kind === 'tex' ? typesetTex(source) : outlineText(source, TEXT_SCALE),
        ),
      ),
    );
  const width = Math.max(...lines.map((line) => line.width));
  let depth = -LINE_GAP;
  const glyphs = lines.flatMap((line) => {
    const indent = (width - line.width) * { left: 0, center: 0.5, right: 1 }[align];
    const baseline = depth + LINE_GAP + line.ascent;
    depth = baseline + line.depth;
    return line.glyphs.map((glyph) => ({ ...glyph, x: glyph.x + indent, y: glyph.y + baseline }));
  });
  return { width, ascent: 0, depth, glyphs };
}

/** Lists the possible centres of a label, best first. */
function listCandidates(
  { anchor, sides, clearance = 0, align = 'center' }: LabelRequest,
  width: number,
  height: number,
): Point[] {
  if (!sides) {
    const center = { x: anchor.x + width * { left: 0.5, center: 0, right: -0.5 }[align], y: anchor.y };
    return NUDGE_DISTANCES_PX.flatMap((distance) =>
      Object.values(SIDE_DEGREES).map((degrees) => movePoint(center, distance, degrees)),
    );
  }
  return sides
    .flatMap((side, rank) =>
      SIDE_DISTANCES_PX.map((distance) => {
        const edge = movePoint(anchor, clearance + distance, SIDE_DEGREES[side]);
        const direction = movePoint({ x: 0, y: 0 }, 1, SIDE_DEGREES[side]);
        const center = {
          x: edge.x + (Math.round(direction.x) * width) / 2,
          y: edge.y + (Math.round(direction.y) * height) / 2,
        };
        return { center, cost: distance + rank * SIDE_PENALTY_PX };
      }),
    )
    .sort((first, second) => first.cost - second.cost)
    .map(({ center }) => center);
}

type PlacedLabel = Omit<FigureLabel, 'math'> & { glyphs: PlacedGlyph[] };

/** Merges the labels of one size and colour, because each costs one view at run time. */
function mergeLabels(labels: PlacedLabel[], glyphTable: GlyphTable): FigureLabel[] {
  const groups = new Map<string, PlacedLabel>();
  for (const label of labels) {
    const key = `${label.fontSize} ${label.color}`;
    groups.set(key, { ...label, glyphs: [...(groups.get(key)?.glyphs ?? []), ...label.glyphs] });
  }
  return [...groups.values()].map(({ glyphs, ...style }) => ({
    ...style,
    math: encodeRun({ ...EMPTY_RUN, glyphs }, glyphTable),
  }));
}

/** Positions each label clear of every stroke sample and every other label, or throws. */
export function placeLabels(requests: LabelRequest[], strokeSamples: Point[], glyphs: GlyphTable) {
  const boxes: Box[] = [];
  const fixedFirst = [...requests].sort(
    (first, second) => (first.sides?.length ?? 0) - (second.sides?.length ?? 0),
  );
  const labels = mapCollectingErrors(fixedFirst, (request): PlacedLabel => {
    const run = typesetLabel(request);
    const fontSize = request.small ? FONT_SIZES.small : FONT_SIZES.normal;
    const [width, height] = [run.width, run.depth].map((units) => (units * fontSize) / UNITS_PER_EM);
    const center = listCandidates(request, width, height).find((candidate) => {
      const padded = createBox(candidate, width + 2 * MARGIN_PX, height + 2 * MARGIN_PX);
      return (
        !boxes.some((box) => doBoxesOverlap(box, padded)) &&
        !strokeSamples.some((point) => containsPoint(padded, point))
      );
    });
    if (!center) {
      const [x, y, roundedWidth, roundedHeight] = [request.anchor.x, request.anchor.y, width, height].map(
        Math.round,
      );
      throw new Error(
        `label "${request.text}" (${roundedWidth}x${roundedHeight} px) near (${x}, ${y}) touches a line or another label`,
      );
    }
    const box = createBox(center, width, height);
    boxes.push(box);
    const [x, y] = [box.left, box.top].map((pixels) => (pixels * UNITS_PER_EM) / fontSize);
    const placedGlyphs = run.glyphs.map((glyph) => ({ ...glyph, x: glyph.x + x, y: glyph.y + y }));
    return { fontSize, color: request.color ?? 'ink', glyphs: placedGlyphs };
  });
  return { labels: mergeLabels(labels, glyphs), boxes };
}
