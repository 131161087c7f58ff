import range from 'lodash/range';
import { samplePixels } from './samplePixels';

const SIZE = 7;
// Red is x², green is 10y, and blue is 200 at the center only.
const IMAGE = {
  width: SIZE,
  height: SIZE,
  pixels: Uint8Array.from(
    range(SIZE).flatMap(y =>
      range(SIZE).flatMap(x => [x * x, 10 * y, x === 3 && y === 3 ? 200 : 0, 255]),
    ),
  ),
};

test.each([
  [1, { r: 9, g: 30, b: 200 }],
  [3, { r: 10, g: 30, b: 22 }],
  [5, { r: 11, g: 30, b: 8 }],
])('a sampleSize of %d gives the sRGB mean of that square', (sampleSize, rgb) => {
  expect(samplePixels(IMAGE, { x: 3, y: 3 }, sampleSize)).toEqual(rgb);
});

test('a fractional point selects the pixel that contains it', () => {
  expect(samplePixels(IMAGE, { x: 6.99, y: 2.5 }, 1)).toEqual({ r: 36, g: 20, b: 0 });
});

test.each([
  [
    { x: 0, y: 0 },
    { r: 2, g: 10, b: 0 },
  ],
  [
    { x: 6, y: 6 },
    { r: 26, g: 50, b: 0 },
  ],
])('the square at %j is clipped at the border', (point, rgb) => {
  expect(samplePixels(IMAGE, point, 5)).toEqual(rgb);
});

test.each([
  { x: -0.1, y: 3 },
  { x: 7, y: 3 },
  { x: 3, y: -1 },
  { x: 3, y: 7 },
  { x: NaN, y: 3 },
])('the point ($x, $y) is outside the image and gives null', point => {
  expect(samplePixels(IMAGE, point, 5)).toBeNull();
});
