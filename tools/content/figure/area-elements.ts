import { transformPath } from './canvas';
import { readNumbers, readPoints, requestLabels, type DrawElement } from './element-input';
import { SIDES, type ElementSource } from './figure-schema';
import { createBox, interpolatePoints, tracePolyline, traceSpline } from './geometry';
import { traceEllipse } from './symbols';

/** Returns the distance from the centre to the edge on the label's side. */
function getClearance({ side }: ElementSource, width: number, height: number): number {
  return (side === 'left' || side === 'right' ? width : height) / 2;
}

/** Traces a rectangle centred on the origin. */
function traceRectangle(width: number, height: number, radius = 0): string {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const traceCorner = (x: number, y: number) =>
    radius ? `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}` : '';
  return [
    `M${-innerWidth / 2} ${-height / 2}`,
    `h${innerWidth}${traceCorner(1, 1)}v${innerHeight}${traceCorner(-1, 1)}`,
    `h${-innerWidth}${traceCorner(-1, -1)}v${-innerHeight}${traceCorner(1, -1)}z`,
  ].join('');
}

const drawBox: DrawElement = (element, canvas, viewport) => {
  const [x, y, sourceWidth, sourceHeight] = readNumbers(element, 4);
  const [start, end] = [
    { x, y },
    { x: x + sourceWidth, y: y + sourceHeight },
  ].map(viewport.project);
  const [width, height] = [Math.abs(end.x - start.x), Math.abs(end.y - start.y)];
  const center = interpolatePoints(start, end, 0.5);
  canvas.addPath(
    transformPath(traceRectangle(width, height, element.radius), center, element.rotate),
    element,
  );
  if (element.id) canvas.boxesById.set(element.id, createBox(center, width, height));
  requestLabels(element, canvas, center, ['top', 'bottom'], getClearance(element, width, height));
};

const drawEllipse: DrawElement = (element, canvas, viewport) => {
  const [x, y, radiusX, radiusY = radiusX] = readNumbers(element, element.type === 'circle' ? 3 : 4);
  const center = viewport.project({ x, y });
  canvas.addPath(transformPath(traceEllipse(0, 0, radiusX, radiusY), center, element.rotate), element);
  requestLabels(element, canvas, center, SIDES, getClearance(element, 2 * radiusX, 2 * radiusY));
};

const drawPolygon: DrawElement = (element, canvas, viewport) => {
  const points = readPoints(element, viewport);
  canvas.addPath(`${element.smooth ? traceSpline([...points, points[0]]) : tracePolyline(points)}z`, element);
  const centroid = points.reduce((mean, point, index) => interpolatePoints(mean, point, 1 / (index + 1)));
  requestLabels(element, canvas, centroid);
};

const drawNote: DrawElement = (element, canvas, viewport) => {
  requestLabels(element, canvas, readPoints(element, viewport, 1)[0]);
};

export const AREA_ELEMENTS: Record<string, DrawElement> = {
  box: drawBox,
  circle: drawEllipse,
  ellipse: drawEllipse,
  polygon: drawPolygon,
  note: drawNote,
};
