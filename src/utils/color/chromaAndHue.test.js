import { computeChroma, computeHue, computeHueDistance } from './chromaAndHue';

test('computeChroma is the distance from the neutral axis', () => {
  expect(computeChroma({ a: -3, b: 4 })).toBe(5);
});

test('computeHue is not negative for a negative b', () => {
  expect(computeHue({ a: 0, b: -10 })).toBe(270);
});

test('computeHueDistance takes the shorter arc', () => {
  expect(computeHueDistance(350, 10)).toBe(20);
});
