import { transformPath, type Canvas } from './canvas';
import { listSidesAcross, readPoints, requestLabels, type DrawElement } from './element-input';
import { SIDES, type ElementSource } from './figure-schema';
import { locateAlong, measureDistance, movePoint, tracePolyline, type Point } from './geometry';
import { PARTS, POINT_SYMBOLS, type SymbolShape } from './symbols';

function drawSymbol(
  symbol: SymbolShape,
  element: ElementSource,
  canvas: Canvas,
  center: Point,
  degrees: number,
): void {
  const { color, mirror } = element;
  canvas.addPath(transformPath(symbol.stroke, center, degrees, mirror), {
    color,
    fill: symbol.opaque ? 'background' : undefined,
  });
  if (symbol.upright) canvas.addPath(transformPath(symbol.upright, center), { color });
  if (symbol.solid) canvas.addSolid(transformPath(symbol.solid, center, degrees, mirror), { color });
}

export const drawPart: DrawElement = (element, canvas, viewport) => {
  const part = PARTS[element.type];
  const [start, end] = readPoints(element, viewport, 2);
  if (measureDistance(start, end) < 2 * part.halfLength)
    throw new Error(`needs a length of at least ${2 * part.halfLength} px`);
  const { point: center, degrees } = locateAlong([start, end], 0.5);
  canvas.addPath(tracePolyline([start, movePoint(center, -part.halfLength, degrees)]), element);
  canvas.addPath(tracePolyline([movePoint(center, part.halfLength, degrees), end]), element);
  // Half a turn makes `mirror` flip the part across its wire instead of reversing it.
  drawSymbol(part, element, canvas, center, element.mirror ? degrees + 180 : degrees);
  if (element.variable) {
    canvas.addPath(tracePolyline([movePoint(center, -18, 45), movePoint(center, 16, 45)]), {
      ...element,
      weight: 'thin',
    });
    canvas.addArrowhead(movePoint(center, 22, 45), 45, element);
  }
  requestLabels(element, canvas, center, listSidesAcross(degrees), part.clearance);
};

export const drawPointSymbol: DrawElement = (element, canvas, viewport) => {
  const symbol = POINT_SYMBOLS[element.type];
  const [center] = readPoints(element, viewport, 1);
  drawSymbol(symbol, element, canvas, center, element.rotate);
  requestLabels(element, canvas, center, SIDES, symbol.clearance);
};
