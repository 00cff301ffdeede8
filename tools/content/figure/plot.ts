import type { Canvas, Viewport } from './canvas';
import { readNumbers, SIDE_DEGREES } from './element-input';
import type { ContainerSource, Side } from './figure-schema';
import { createBox, movePoint, tracePolyline, type Point } from './geometry';

const AXIS_OVERSHOOT = 14;
const TICK_HALF_LENGTH = 2.5;
const AXIS_STYLE = { weight: 'thin' } as const;

function normalizeValue(value: number, [start, end]: [number, number], isLogarithmic = false): number {
  return isLogarithmic ? Math.log(value / start) / Math.log(end / start) : (value - start) / (end - start);
}

/** Axes cross at zero where the range includes it, and at the start of the range otherwise. */
function findAxisCrossing([start, end]: [number, number]): number {
  return start < 0 && end >= 0 ? 0 : start;
}

/** Draws the axes of a plot and returns the viewport for the elements inside it. */
export function drawAxes(plot: ContainerSource, canvas: Canvas): Viewport {
  const [left, top, width, height] = readNumbers(plot, 4);
  const { x: xRange, y: yRange } = plot;
  if (!xRange || !yRange) throw new Error('needs the ranges "x" and "y"');
  const project = ({ x, y }: Point) => ({
    x: left + width * normalizeValue(x, xRange, plot.logX),
    y: top + height * (1 - normalizeValue(y, yRange, plot.logY)),
  });
  const crossing = { x: findAxisCrossing(xRange), y: findAxisCrossing(yRange) };
  const origin = project(crossing);

  function drawAxis(start: Point, length: number, degrees: number): Point {
    const tip = movePoint(start, length + AXIS_OVERSHOOT, degrees);
    canvas.addPath(tracePolyline([start, movePoint(tip, -2, degrees)]), AXIS_STYLE);
    canvas.addArrowhead(tip, degrees, AXIS_STYLE);
    return tip;
  }

  function drawTick(value: Point, text: string, sides: Side[]): void {
    const anchor = project(value);
    const ends = [TICK_HALF_LENGTH, -TICK_HALF_LENGTH].map((distance) =>
      movePoint(anchor, distance, SIDE_DEGREES[sides[0]]),
    );
    canvas.addPath(tracePolyline(ends), AXIS_STYLE);
    if (text) canvas.labels.push({ text, anchor, sides, small: true, clearance: 2 });
  }

  const xTip = drawAxis({ x: left, y: origin.y }, width, 0);
  const yTip = drawAxis({ x: origin.x, y: top + height }, height, 90);
  for (const [x, text] of plot.xTicks)
    drawTick({ ...crossing, x }, text, ['bottom', 'bottom-right', 'bottom-left', 'top']);
  for (const [y, text] of plot.yTicks)
    drawTick({ ...crossing, y }, text, ['left', 'top-left', 'bottom-left', 'right']);
  if (plot.xLabel) {
    const isSymbol = /^\$[^$]*\$$/.test(plot.xLabel);
    const belowAxis = { x: xTip.x, y: top + height + (plot.xTicks.length > 0 ? 18 : 4) };
    canvas.labels.push(
      isSymbol
        ? { text: plot.xLabel, anchor: xTip, sides: ['right', 'bottom', 'top'] }
        : { text: plot.xLabel, anchor: belowAxis, sides: ['bottom-left'], small: true },
    );
  }
  if (plot.yLabel)
    canvas.labels.push({
      text: plot.yLabel,
      anchor: { x: yTip.x - 14, y: yTip.y },
      sides: ['top-right'],
      small: true,
    });

  const clip = createBox({ x: left + width / 2, y: top + height / 2 }, width + 1, height + 1);
  return { project, origin, clip, domain: xRange };
}
