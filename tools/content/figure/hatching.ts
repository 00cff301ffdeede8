import { chunk } from 'es-toolkit';
import svgpath from 'svgpath';
import { samplePath, tracePolyline } from './geometry';

const HATCH_SPACING_PX = 5;
const HATCH_DEGREES = 45;

/** Returns diagonal lines clipped to the closed path `d` by the even-odd rule. `mirror` slants them the other way. */
export function traceHatching(d: string, mirror = false): string {
  const degrees = mirror ? -HATCH_DEGREES : HATCH_DEGREES;
  // The outline is rotated so that the hatch lines are horizontal.
  const outlines = svgpath(d).rotate(degrees).abs().toString().split(/(?=M)/).map(samplePath);
  const edges = outlines.flatMap((points) =>
    points.map((start, index) => [start, points[(index + 1) % points.length]]),
  );
  const heights = edges.map(([start]) => start.y);
  const bottom = Math.max(...heights);
  let lines = '';
  for (
    let y = Math.ceil(Math.min(...heights) / HATCH_SPACING_PX) * HATCH_SPACING_PX;
    y < bottom;
    y += HATCH_SPACING_PX
  ) {
    const crossings = edges
      .filter(([start, end]) => start.y <= y !== end.y <= y)
      .map(([start, end]) => ({ x: start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y), y }))
      .sort((first, second) => first.x - second.x);
    lines += chunk(crossings, 2).map(tracePolyline).join('');
  }
  return svgpath(lines).rotate(-degrees).toString();
}
