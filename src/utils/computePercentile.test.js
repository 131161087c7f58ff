import { computeMedian, computePercentile } from './computePercentile';

test('computeMedian orders values numerically', () => {
  expect(computeMedian([10, 9, 100])).toBe(10);
});

test('computePercentile returns the extremes at 0 and 1', () => {
  expect([0, 1].map(fraction => computePercentile([5, 1, 9], fraction))).toEqual([1, 9]);
});
