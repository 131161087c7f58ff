import { isSpecialtyPaint } from './isSpecialtyPaint';

test.each([
  [{ brandId: 'vallejo', line: 'Model Color' }, false],
  [{ brandId: 'vallejo', line: 'Model Air' }, true],
  [{ brandId: 'vallejo', line: '', isCustom: true }, false],
  [{ brandId: 'unlisted-brand', line: 'Core Colors' }, false],
  [{ brandId: 'unlisted-brand', line: 'Airbrush Paints' }, true],
])('isSpecialtyPaint(%j) is %s', (paint, expected) => {
  expect(isSpecialtyPaint(paint)).toBe(expected);
});
