import { isWithinEditDistance } from './isWithinEditDistance';

test.each([
  ['khorne', 'khorne', 1, true],
  ['khorne', 'kh0rne', 1, true],
  ['khorne', 'horne', 1, true],
  ['khorne', 'khornes', 1, true],
  ['khorne', 'kh0rn3', 1, false],
  ['khorne', 'hkorne', 1, false],
  ['khorne', 'khor', 1, false],
  ['abaddon', 'abbadon', 2, true],
  ['mephiston', 'mefiston', 2, true],
  ['mephiston', 'mefistan', 2, false],
])('%s and %s are within distance %d in both orders: %s', (first, second, distance, expected) => {
  expect(isWithinEditDistance(first, second, distance)).toBe(expected);
  expect(isWithinEditDistance(second, first, distance)).toBe(expected);
});
