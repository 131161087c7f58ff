import { convertArrayToLab } from '../../../test/fixtures/colors';
import { getColorDirection } from './getColorDirection';

test.each([
  ['lighter', [50, 40, 30], [56, 41, 30]],
  ['darker', [50, 40, 30], [44, 41, 30]],
  ['moreVivid', [50, 40, 30], [51, 52, 39]],
  ['duller', [50, 40, 30], [51, 28, 21]],
  ['redder', [80, 0, 70], [80, 10, 69]],
  ['greener', [80, 0, 70], [80, -10, 69]],
  ['yellower', [50, -40, 10], [50, -37, 19]],
  ['bluer', [50, -40, 10], [50, -41, 0]],
])('a paint is %s than Lab %j at %j', (direction, sample, paint) => {
  expect(getColorDirection(convertArrayToLab(sample), convertArrayToLab(paint))).toBe(direction);
});

test('a tinted paint is named by its tint against a grey sample', () => {
  expect(getColorDirection({ L: 50, a: 0, b: 0 }, { L: 50, a: 0, b: -6 })).toBe('bluer');
});

test('a grey paint is duller than a tinted sample', () => {
  expect(getColorDirection({ L: 50, a: 0, b: 12 }, { L: 50, a: 0, b: 0 })).toBe('duller');
});

test('a difference below ΔE 1 has no direction', () => {
  expect(getColorDirection({ L: 50, a: 10, b: 10 }, { L: 50.5, a: 10, b: 10 })).toBeNull();
});
