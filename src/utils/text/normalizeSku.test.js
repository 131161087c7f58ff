import { normalizeSku } from './normalizeSku';

test.each([
  ['70.950', '70950'],
  ['XF-1', 'xf1'],
  [' A.MIG-0022 ', 'amig0022'],
])('normalizeSku converts %j to %j', (sku, expected) => {
  expect(normalizeSku(sku)).toBe(expected);
});
