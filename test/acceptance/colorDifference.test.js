import { computeDeltaE } from '../../src/utils/color/computeDeltaE';

test('Acceptance check 4: ΔE accuracy on the reference pair is 2.0425', () => {
  const deltaE = computeDeltaE({ L: 50, a: 2.6772, b: -79.7751 }, { L: 50, a: 0, b: -82.7485 });

  expect(deltaE.toFixed(4)).toBe('2.0425');
});
