import simplify from 'simplify-js';
import { ARROWHEAD_LENGTH, type Canvas } from './canvas';
import {
  listSidesAcross,
  listSidesToward,
  readNumbers,
  readPoints,
  requestLabels,
  type DrawElement,
} from './element-input';
import type { ElementSource } from './figure-schema';
import {
  locateAlong,
  measureAngle,
  measureDistance,
  movePoint,
  tracePolyline,
  traceSpline,
  type Point,
} from './geometry';

const SIMPLIFY_TOLERANCE_PX = 0.05;

/** Draws an arrowhead on the last point and returns the polyline shortened to end inside it. */
function attachArrowhead(points: Point[], element: ElementSource, canvas: Canvas): Point[] {
  const tip = points[points.length - 1];
  const baseIndex = Math.max(
    0,
    points.findLastIndex((point) => measureDistance(point, tip) >= ARROWHEAD_LENGTH),
  );
  const degrees = measureAngle(points[baseIndex], tip);
  canvas.addArrowhead(tip, degrees, element);
  return [...points.slice(0, baseIndex + 1), movePoint(tip, 1 - ARROWHEAD_LENGTH, degrees)];
}

export function strokePolyline(points: Point[], element: ElementSource, canvas: Canvas): void {
  const { head, labelAt = 0.5 } = element;
  let shaft = points;
  if (head === 'end' || head === 'both') shaft = attachArrowhead(shaft, element, canvas);
  if (head === 'both') shaft = attachArrowhead([...shaft].reverse(), element, canvas);
  if (head === 'middle') {
    const { point, degrees } = locateAlong(points, 0.5);
    canvas.addArrowhead(movePoint(point, ARROWHEAD_LENGTH / 2, degrees), degrees, element);
  }
  canvas.addPath(
    element.smooth ? traceSpline(shaft) : tracePolyline(simplify(shaft, SIMPLIFY_TOLERANCE_PX, true)),
    element,
  );
  const { point, degrees } = locateAlong(points, labelAt);
  const isAtEnd = labelAt === 0 || labelAt === 1;
  const sides = isAtEnd ? listSidesToward(labelAt === 1 ? degrees : degrees + 180) : listSidesAcross(degrees);
  requestLabels(element, canvas, point, sides);
}

function createLineDrawer(defaults: Partial<ElementSource>): DrawElement {
  return (element, canvas, viewport) =>
    strokePolyline(readPoints(element, viewport), { ...defaults, ...element }, canvas);
}

const drawPhasor: DrawElement = (element, canvas, viewport) => {
  const [x, y, length, degrees] = readNumbers(element, 4);
  const origin = viewport.project({ x, y });
  strokePolyline(
    [origin, movePoint(origin, length, degrees)],
    { head: 'end', labelAt: 1, ...element },
    canvas,
  );
};

const drawArc: DrawElement = (element, canvas, viewport) => {
  const [x, y, radius, startDegrees, endDegrees] = readNumbers(element, 5);
  const center = viewport.project({ x, y });
  const stepCount = 120;
  const points = Array.from({ length: stepCount + 1 }, (_, step) =>
    movePoint(center, radius, startDegrees + ((endDegrees - startDegrees) * step) / stepCount),
  );
  strokePolyline(points, { weight: 'thin', ...element, label: undefined }, canvas);
  requestLabels(element, canvas, points[stepCount / 2], listSidesToward((startDegrees + endDegrees) / 2));
};

/** Returns the facing coordinates of two intervals, or the middle of their overlap twice. */
function findFacingEdges(fromMin: number, fromMax: number, toMin: number, toMax: number): [number, number] {
  if (fromMax < toMin) return [fromMax, toMin];
  if (toMax < fromMin) return [fromMin, toMax];
  const middle = (Math.max(fromMin, toMin) + Math.min(fromMax, toMax)) / 2;
  return [middle, middle];
}

const drawLink: DrawElement = (element, canvas) => {
  const boxes = element.values.map((id) => {
    const box = canvas.boxesById.get(String(id));
    if (!box) throw new Error(`no earlier box has id "${id}"`);
    return box;
  });
  boxes.slice(1).forEach((to, index) => {
    const from = boxes[index];
    const [startX, endX] = findFacingEdges(from.left, from.right, to.left, to.right);
    const [startY, endY] = findFacingEdges(from.top, from.bottom, to.top, to.bottom);
    strokePolyline(
      [
        { x: startX, y: startY },
        { x: endX, y: endY },
      ],
      { head: 'end', ...element },
      canvas,
    );
  });
};

export const LINE_ELEMENTS: Record<string, DrawElement> = {
  line: createLineDrawer({}),
  arrow: createLineDrawer({ head: 'end' }),
  dimension: createLineDrawer({ head: 'both', weight: 'thin' }),
  phasor: drawPhasor,
  arc: drawArc,
  link: drawLink,
};
