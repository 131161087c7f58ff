import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createCatalog } from './createCatalog';
import { findStoredPaint } from './findStoredPaint';
import { createPaintReference } from './paintReference';

const catalog = createCatalog(sampleCatalogData);

test('returns the catalog paint', () => {
  expect(findStoredPaint(catalog, MEPHISTON_RED.id, () => [])).toBe(MEPHISTON_RED);
});

test('rebuilds a paint that left the catalog from a stored reference', () => {
  const reference = createPaintReference({ ...MEPHISTON_RED, id: 'removed' });

  expect(findStoredPaint(catalog, 'removed', () => [reference])).toMatchObject({
    name: 'Mephiston Red',
    isMissing: true,
  });
});

test('returns null for a paint id that nothing describes', () => {
  expect(
    findStoredPaint(catalog, 'removed', () => [createPaintReference(MEPHISTON_RED)]),
  ).toBeNull();
});
