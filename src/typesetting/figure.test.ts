import { getRasterScale } from './figure';

test.each([
  ['a phone', 358, 340, 3],
  ['a tablet', 1248, 700, 2],
  ['a dense tablet', 1400, 900, 3],
])('a zoomable figure on %s needs a bitmap of at most 32 MB', (_device, width, height, pixelRatio) => {
  const scale = getRasterScale(width, height, pixelRatio) * pixelRatio;
  expect(Math.round(width * height * scale ** 2 * 4)).toBeLessThanOrEqual(32_000_000);
});
