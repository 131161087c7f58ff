/** Converts a group of groupPaintsByBrand to a group of GroupedList. */
export function createBrandListGroup({ brandId, brandName, paints }, t) {
  return {
    key: brandId,
    title: brandName,
    summary: t('inventory.paintCount', { count: paints.length }),
    items: paints,
  };
}
