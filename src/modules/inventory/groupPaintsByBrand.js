import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

/**
 * Returns `[{brandId, brandName, paints}]` in the order of `brands`, keeping the order of `paints`
 * within a group. A brand that has left the catalog comes last.
 */
export function groupPaintsByBrand(paints, brands) {
  const groups = Object.entries(groupBy(paints, 'brandId')).map(([brandId, brandPaints]) => ({
    brandId,
    brandName: brandPaints[0].brandName,
    paints: brandPaints,
  }));
  return sortBy(groups, group => brands.find(brand => brand.id === group.brandId)?.sortOrder);
}
