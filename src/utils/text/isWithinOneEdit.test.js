import { isWithinOneEdit } from './isWithinOneEdit';

test.each([
  ['khorne', 'khorne', true],
  ['khorne', 'kh0rne', true],
  ['khorne', 'horne', true],
  ['khorne', 'khornes', true],
  ['khorne', 'kh0rn3', false],
  ['khorne', 'hkorne', false],
  ['khorne', 'khor', false],
])('isWithinOneEdit of %s and %s is %s in both orders', (firstWord, secondWord, expected) => {
  expect(isWithinOneEdit(firstWord, secondWord)).toBe(expected);
  expect(isWithinOneEdit(secondWord, firstWord)).toBe(expected);
});
