import { computeSnapPoints } from './computeSnapPoints';

test.each([
  ['a phone', 755, 1],
  ['a small phone with large text', 513, 2],
  ['a split screen', 311, 1],
])('the heights rise on %s', (_, stageHeight, fontScale) => {
  const [compactHeight, halfHeight, expandedHeight] = computeSnapPoints({
    stageHeight,
    toolbarBottom: 107,
    fontScale,
  });

  expect(compactHeight).toBeGreaterThan(0);
  expect(halfHeight).toBeGreaterThan(compactHeight);
  expect(expandedHeight).toBeGreaterThan(halfHeight);
});
