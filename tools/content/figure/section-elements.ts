import { readPoints, requestLabels, type DrawElement } from './element-input';
import { samplePath, tracePolyline, traceRoundedPolyline, traceSpline } from './geometry';
import { traceEllipse } from './symbols';

const CALLOUT_DOT_RADIUS = 1.8;
const DEFAULT_PIPE_WIDTH = 8;

const drawPath: DrawElement = (element, canvas) => {
  const d = element.values.join(' ');
  if (samplePath(d).length === 0) throw new Error('expected SVG path data');
  canvas.addPath(d, element);
};

/** Draws a leader line from a dot on the part to its label, which continues the last segment. */
const drawCallout: DrawElement = (element, canvas, viewport) => {
  const points = readPoints(element, viewport);
  const [bend, end] = points.slice(-2);
  const isSteep = Math.abs(end.y - bend.y) > 2 * Math.abs(end.x - bend.x);
  const verticalSide = end.y < bend.y ? 'top' : 'bottom';
  const horizontalSide = end.x < bend.x ? 'left' : 'right';
  canvas.addPath(tracePolyline(points), { color: 'muted', weight: 'thin' });
  canvas.addSolid(traceEllipse(points[0].x, points[0].y, CALLOUT_DOT_RADIUS, CALLOUT_DOT_RADIUS), {
    color: 'muted',
  });
  requestLabels({ small: true, ...element }, canvas, end, [isSteep ? verticalSide : horizontalSide]);
};

const drawPipe: DrawElement = (element, canvas, viewport) => {
  const points = readPoints(element, viewport);
  const { width = DEFAULT_PIPE_WIDTH, radius = width } = element;
  canvas.addPipe(element.smooth ? traceSpline(points) : traceRoundedPolyline(points, radius), width, element);
};

/** Elements for equipment drawn in section. */
export const SECTION_ELEMENTS: Record<string, DrawElement> = {
  path: drawPath,
  callout: drawCallout,
  pipe: drawPipe,
};
