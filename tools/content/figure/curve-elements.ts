import simplify from 'simplify-js';
import { math } from '../proof/evaluator';
import type { Viewport } from './canvas';
import { readPoints, type DrawElement } from './element-input';
import type { ElementSource } from './figure-schema';
import { containsPoint, tracePolyline, type Box, type Point } from './geometry';
import { strokePolyline } from './line-elements';

const SAMPLE_COUNT = 900;

/** Samples x and y expressions over the element's domain. Both `x` and `t` name the parameter. */
function sampleCurve(expressions: unknown[], element: ElementSource, viewport: Viewport): Point[] {
  const domain = element.domain ?? viewport.domain;
  if (!domain) throw new Error('needs "domain"');
  const [start, end] = domain;
  const spansDecades = start > 0 && end / start >= 100;
  const compiled = expressions.map((expression) => math.compile(String(expression)));
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / SAMPLE_COUNT;
    const t = spansDecades ? start * (end / start) ** fraction : start + (end - start) * fraction;
    const [x, y] = compiled.map((expression) => Number(expression.evaluate({ x: t, t })));
    return viewport.project({ x, y });
  });
}

function splitVisibleRuns(points: Point[], clip?: Box): Point[][] {
  const runs: Point[][] = [[]];
  for (const point of points) {
    const isVisible = clip ? containsPoint(clip, point) : Number.isFinite(point.x + point.y);
    if (isVisible) runs[runs.length - 1].push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1).sort((first, second) => second.length - first.length);
}

const drawCurve: DrawElement = (source, canvas, viewport) => {
  const element: ElementSource = { color: 'accent', ...source };
  const expressions = element.values.length === 1 ? ['x', element.values[0]] : element.values;
  const points = sampleCurve(expressions, element, viewport);
  if (element.fillTo) {
    const boundary = sampleCurve([expressions[0], element.fillTo], element, viewport).reverse();
    canvas.addPath(`${tracePolyline(simplify([...points, ...boundary], 0.2))}z`, {
      color: element.color,
      weight: 'none',
      fill: 'tint',
    });
  }
  const runs = splitVisibleRuns(points, viewport.clip);
  if (runs.length === 0) throw new Error('the curve has no real point inside the plot');
  runs.forEach((run, index) =>
    strokePolyline(run, index === 0 ? element : { ...element, label: undefined }, canvas),
  );
};

/** Draws dashed lines from a point to both axes of its plot. */
const drawGuide: DrawElement = (element, canvas, viewport) => {
  if (!viewport.origin) throw new Error('is only valid inside a plot');
  const [point] = readPoints(element, viewport, 1);
  const corners = [{ x: viewport.origin.x, y: point.y }, point, { x: point.x, y: viewport.origin.y }];
  canvas.addPath(tracePolyline(corners), { color: 'muted', weight: 'thin', dashed: true });
};

export const CURVE_ELEMENTS: Record<string, DrawElement> = { curve: drawCurve, guide: drawGuide };
