import { range } from 'es-toolkit';
import { Canvas, transformPath } from './canvas';
import { readNumbers } from './element-input';
import type { ContainerSource, ElementSource } from './figure-schema';
import { measureAngle, measureDistance, movePoint } from './geometry';

const ORIGIN = { x: 0, y: 0 };

/** Draws the group's elements in its local coordinates, once per copy. Labels appear on the first copy only. */
export function drawGroup(
  group: ContainerSource,
  canvas: Canvas,
  drawChildren: (children: ElementSource[], canvas: Canvas) => void,
): void {
  const [x, y] = readNumbers(group, 2);
  const { repeat = 1, step: [stepX, stepY] = [0, 0], turn = 0, rotate, symmetric } = group;
  const localCanvas = new Canvas();
  drawChildren(group.draw, localCanvas);

  for (const shape of localCanvas.shapes) {
    for (const mirror of symmetric ? [false, true] : [false]) {
      const copies = range(repeat).map((index) =>
        transformPath(shape.d, { x: x + index * stepX, y: y + index * stepY }, rotate + index * turn, mirror),
      );
      canvas.addShape({ ...shape, d: copies.join('') });
    }
  }
  for (const label of localCanvas.labels) {
    const degrees = measureAngle(ORIGIN, label.anchor) + rotate;
    canvas.labels.push({
      ...label,
      anchor: movePoint({ x, y }, measureDistance(ORIGIN, label.anchor), degrees),
    });
  }
}
