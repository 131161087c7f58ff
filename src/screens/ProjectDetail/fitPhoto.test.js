import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { fitPhoto } from './fitPhoto';

const FRAME = { width: 390, height: 300 };
const TOLERANCE = 1e-6;

test('a photo without pins covers the frame', () => {
  expect(fitPhoto({ width: 780, height: 1200 }, FRAME, [])).toMatchObject({
    left: 0,
    width: 390,
    height: 600,
  });
});

test('the crop moves to a pin at the bottom of the photo', () => {
  expect(fitPhoto({ width: 780, height: 1200 }, FRAME, [{ x: 0.5, y: 0.95 }]).top).toBe(-300);
});

test('every pin is inside the frame', () => {
  const dimension = fc.integer({ min: 1, max: 2048 });
  const coordinate = fc.integer({ min: 0, max: 100 }).map(percent => percent / 100);
  fc.assert(
    fc.property(
      fc.record({ width: dimension, height: dimension }),
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 }),
      (photo, pins) => {
        const { left, top, width, height } = fitPhoto(photo, FRAME, pins);
        const isInside = (position, length) =>
          position > -TOLERANCE && position < length + TOLERANCE;

        const hiddenPins = pins.filter(
          ({ x, y }) =>
            !isInside(left + x * width, FRAME.width) || !isInside(top + y * height, FRAME.height),
        );
        expect(hiddenPins).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
