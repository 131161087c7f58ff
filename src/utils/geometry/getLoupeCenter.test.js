import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { getLoupeCenter } from './getLoupeCenter';

const RADIUS = 68;
const FRAME = { left: 0, top: 40, right: 320, bottom: 560 };
const touchArbitrary = fc.record({ x: fc.nat(320), y: fc.integer({ min: 40, max: 560 }) });

test('the loupe is directly above a finger in the middle of the frame', () => {
  expect(getLoupeCenter({ x: 160, y: 300 }, RADIUS, FRAME)).toEqual({ x: 160, y: 196 });
});

test('the loupe stays inside the frame', () => {
  const property = fc.property(touchArbitrary, touchPoint => {
    const { x, y } = getLoupeCenter(touchPoint, RADIUS, FRAME);
    const edgeDistances = [x - FRAME.left, FRAME.right - x, y - FRAME.top, FRAME.bottom - y];
    expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(RADIUS);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the loupe never covers the finger', () => {
  const property = fc.property(touchArbitrary, touchPoint => {
    const { x, y } = getLoupeCenter(touchPoint, RADIUS, FRAME);
    expect(Math.hypot(x - touchPoint.x, y - touchPoint.y)).toBeGreaterThan(RADIUS + 20);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
