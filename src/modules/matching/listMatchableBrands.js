import { filterPaints } from './filterPaints';

/** Returns the brands that have a matchable paint, in catalog order, without `excludedBrandId`. */
export function listMatchableBrands(catalog, excludedBrandId) {
  const paints = filterPaints(catalog.getAllPaints(), { paintType: 'all', excludedBrandId });
  const brandIds = new Set(paints.map(paint => paint.brandId));
  return catalog.getBrands().filter(brand => brandIds.has(brand.id));
}
