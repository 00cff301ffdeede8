import svgpath from 'svgpath';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction in degrees, counterclockwise on screen from the positive x axis. */
export function measureAngle(start: Point, end: Point): number {
  return (Math.atan2(start.y - end.y, end.x - start.x) * 180) / Math.PI;
}

export function movePoint({ x, y }: Point, distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: x + distance * Math.cos(radians), y: y - distance * Math.sin(radians) };
}

/** Returns the point and direction at `fraction` of a polyline's length. */
export function locateAlong(points: Point[], fraction: number): { point: Point; degrees: number } {
  const lengths = points.slice(1).map((point, index) => measureDistance(points[index], point));
  let remaining = lengths.reduce((sum, length) => sum + length, 0) * fraction;
  let index = 0;
  while (index < lengths.length - 1 && remaining > lengths[index]) remaining -= lengths[index++];
  const [start, end] = [points[index], points[index + 1]];
  return {
    point: interpolatePoints(start, end, remaining / lengths[index] || 0),
    degrees: measureAngle(start, end),
  };
}

export function createBox(center: Point, width: number, height: number): Box {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Traces a polyline whose corners are rounded over `radius`, or over half a segment where that is shorter. */
export function traceRoundedPolyline(points: Point[], radius: number): string {
  const moveToward = (corner: Point, neighbour: Point) =>
    interpolatePoints(corner, neighbour, Math.min(0.5, radius / measureDistance(corner, neighbour)));
  const corners = points.slice(1, -1).map((corner, index) => {
    const [start, end] = [points[index], points[index + 2]].map((neighbour) => moveToward(corner, neighbour));
    return `L${start.x} ${start.y}Q${corner.x} ${corner.y} ${end.x} ${end.y}`;
  });
  const last = points[points.length - 1];
  return `${tracePolyline([points[0]])}${corners.join('')}L${last.x} ${last.y}`;
}

/** Traces a Catmull-Rom spline through `points`. */
export function traceSpline(points: Point[]): string {
  const getControl = (index: number, direction: number) => {
    const [before, after] = [points[index - 1] ?? points[index], points[index + 1] ?? points[index]];
    const reach = measureDistance(points[index], points[index + direction]) / 3;
    const { x, y } = movePoint(points[index], reach * direction, measureAngle(before, after));
    return `${x} ${y}`;
  };
  const curves = points
    .slice(1)
    .map(({ x, y }, index) => `C${getControl(index, 1)} ${getControl(index + 1, -1)} ${x} ${y}`);
  return tracePolyline([points[0]]) + curves.join('');
}

export function pairCoordinates(values: number[]): Point[] {
  return values.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: values[index + 1] }] : []));
}

function evaluateBezier(controls: Point[], fraction: number): Point {
  if (controls.length === 1) return controls[0];
  return evaluateBezier(
    controls.slice(1).map((point, index) => interpolatePoints(controls[index], point, fraction)),
    fraction,
  );
}

/** Samples a path at intervals of about 2 px, for collision tests and bounds. */
export function samplePath(d: string): Point[] {
  const samples: Point[] = [];
  let subpathStart = { x: 0, y: 0 };
  svgpath(d)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...values], _index, x, y) => {
      if (command === 'M') {
        [subpathStart] = pairCoordinates(values);
        return;
      }
      const [value = 0] = values;
      const endPoints: Record<string, Point[]> = {
        H: [{ x: value, y }],
        V: [{ x, y: value }],
        Z: [subpathStart],
      };
      const controls = [{ x, y }, ...(endPoints[command] ?? pairCoordinates(values))];
      const count = Math.ceil(measureDistance(controls[0], controls[controls.length - 1]) / 2) + 1;
      for (let step = 0; step <= count; step++) samples.push(evaluateBezier(controls, step / count));
    });
  return samples;
}
