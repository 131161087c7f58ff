import { convertRgbToLab } from './convertRgbToLab';
import { convertHexToRgb } from './hex';

test.each([
  ['#000000', 0, 0, 0],
  ['#FFFFFF', 100, 0, 0],
  ['#808080', 53.585, 0, 0],
  ['#0A0A0A', 2.742, 0, 0],
  ['#FF0000', 53.241, 80.092, 67.203],
  ['#00FF00', 87.735, -86.183, 83.179],
  ['#0000FF', 32.297, 79.188, -107.86],
])('%s is Lab(%d, %d, %d)', (hex, L, a, b) => {
  expect(convertRgbToLab(convertHexToRgb(hex))).toEqual({
    L: expect.closeTo(L, 2),
    a: expect.closeTo(a, 2),
    b: expect.closeTo(b, 2),
  });
});
