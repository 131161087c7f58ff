import { LAHMIAN_MEDIUM, NULN_OIL, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { listMatchableBrands } from './listMatchableBrands';

function createCatalogOf(paints) {
  return { getAllPaints: () => paints, getBrands: () => [{ id: 'citadel' }, { id: 'vallejo' }] };
}

test('omits a brand that has no matchable paint', () => {
  const catalog = createCatalogOf([LAHMIAN_MEDIUM, VALLEJO_BLACK]);

  expect(listMatchableBrands(catalog)).toEqual([{ id: 'vallejo' }]);
});

test('omits the excluded brand', () => {
  const catalog = createCatalogOf([NULN_OIL, VALLEJO_BLACK]);

  expect(listMatchableBrands(catalog, 'vallejo')).toEqual([{ id: 'citadel' }]);
});
