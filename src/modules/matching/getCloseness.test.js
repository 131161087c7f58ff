import { getCloseness } from './getCloseness';

test.each([
  [0, 'veryClose'],
  [2, 'veryClose'],
  [2.004, 'veryClose'],
  [2.01, 'close'],
  [5, 'close'],
  [5.01, 'approximate'],
])('ΔE %d is %s', (deltaE, closeness) => {
  expect(getCloseness(deltaE)).toBe(closeness);
});
