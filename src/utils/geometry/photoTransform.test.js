import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import {
  clampTransform,
  convertPixelToViewPoint,
  convertViewPointToPixel,
  fitImage,
  revealPixel,
  zoomTransform,
} from './photoTransform';

const FRAME = { left: 0, top: 100, right: 400, bottom: 700 };
const IMAGE_SIZE = { width: 2000, height: 1000 };

const scaleArbitrary = fc.double({ min: 0.1, max: 16, noNaN: true });
const offsetArbitrary = fc.double({ min: -5000, max: 5000, noNaN: true });
const transformArbitrary = fc.record({
  scale: scaleArbitrary,
  x: offsetArbitrary,
  y: offsetArbitrary,
});
const pixelArbitrary = fc.record({ x: fc.nat(2047), y: fc.nat(2047) }, { noNullPrototype: true });

test('the pixel under its own view point is the same pixel, at any zoom and pan', () => {
  const property = fc.property(transformArbitrary, pixelArbitrary, (transform, pixel) => {
    const viewPoint = convertPixelToViewPoint(transform, pixel);
    expect(convertViewPointToPixel(transform, viewPoint)).toEqual(pixel);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('zoomTransform keeps the focal pixel under the focal point', () => {
  const property = fc.property(
    transformArbitrary,
    pixelArbitrary,
    scaleArbitrary,
    (transform, pixel, scale) => {
      const focalPoint = convertPixelToViewPoint(transform, pixel);
      const zoomed = zoomTransform(transform, scale, focalPoint);
      expect(convertViewPointToPixel(zoomed, focalPoint)).toEqual(pixel);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('revealPixel brings any pixel inside the frame', () => {
  const property = fc.property(transformArbitrary, pixelArbitrary, (transform, pixel) => {
    const { x, y } = convertPixelToViewPoint(revealPixel(transform, pixel, FRAME, 20), pixel);
    expect(
      Math.min(x - FRAME.left, FRAME.right - x, y - FRAME.top, FRAME.bottom - y),
    ).toBeGreaterThan(19.99);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('fitImage centers the whole image', () => {
  expect(fitImage(IMAGE_SIZE, FRAME)).toEqual({ scale: 0.2, x: 0, y: 300 });
});

test('clampTransform keeps a large image covering the frame', () => {
  const transform = { scale: 1, x: 50, y: -9000 };

  expect(clampTransform(transform, IMAGE_SIZE, FRAME)).toEqual({ scale: 1, x: 0, y: -300 });
});

test('clampTransform keeps a small image inside the frame', () => {
  const transform = { scale: 0.1, x: -50, y: 9000 };

  expect(clampTransform(transform, IMAGE_SIZE, FRAME)).toEqual({ scale: 0.1, x: 0, y: 600 });
});
