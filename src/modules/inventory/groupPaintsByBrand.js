import groupBy from 'lodash/groupBy';

/** Returns `[{brandId, brandName, paints}]`, keeping the order of `paints`. */
export function groupPaintsByBrand(paints) {
  const paintsByBrandId = groupBy(paints, 'brandId');
  return [...new Set(paints.map(paint => paint.brandId))].map(brandId => ({
    brandId,
    brandName: paintsByBrandId[brandId][0].brandName,
    paints: paintsByBrandId[brandId],
  }));
}
