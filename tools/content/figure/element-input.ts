import type { Canvas, Viewport } from './canvas';
import { SIDES, type ElementSource, type Side } from './figure-schema';
import { pairCoordinates, type Point } from './geometry';

export type DrawElement = (element: ElementSource, canvas: Canvas, viewport: Viewport) => void;

export const SIDE_DEGREES: Record<Side, number> = {
  right: 0,
  'top-right': 45,
  top: 90,
  'top-left': 135,
  left: 180,
  'bottom-left': 225,
  bottom: 270,
  'bottom-right': 315,
};

export function readNumbers({ values }: ElementSource, count = values.length): number[] {
  const numbers = values.filter((value) => typeof value === 'number');
  if (numbers.length !== count || values.length !== count) {
    throw new Error(`expected ${count} numbers, received [${values.join(', ')}]`);
  }
  return numbers;
}

export function readPoints(element: ElementSource, viewport: Viewport, pointCount?: number): Point[] {
  const count = pointCount ?? Math.max(2, Math.ceil(element.values.length / 2));
  return pairCoordinates(readNumbers(element, 2 * count)).map(viewport.project);
}

function measureAlignment(side: Side, degrees: number): number {
  return Number(Math.cos(((SIDE_DEGREES[side] - degrees) * Math.PI) / 180).toFixed(3));
}

export function listSidesToward(degrees: number): Side[] {
  return [...SIDES].sort(
    (first, second) => measureAlignment(second, degrees) - measureAlignment(first, degrees),
  );
}

export function listSidesAcross(degrees: number): Side[] {
  return [...SIDES].sort(
    (first, second) =>
      Math.abs(measureAlignment(first, degrees)) - Math.abs(measureAlignment(second, degrees)),
  );
}

/** Requests the element's `label` beside `anchor` and its `text` on it. */
export function requestLabels(
  element: ElementSource,
  canvas: Canvas,
  anchor: Point,
  sides: readonly Side[] = SIDES,
  clearance = 0,
): void {
  const { label, text, side, color, small, align } = element;
  if (label)
    canvas.labels.push({ text: label, anchor, sides: side ? [side] : sides, clearance, color, small });
  if (text) canvas.labels.push({ text, anchor, small, align, color: element.fill ? 'ink' : color });
}
