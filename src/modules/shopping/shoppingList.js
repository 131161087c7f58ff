import { resolvePaintReference } from '../catalog/paintReference';
import { groupPaintsByBrand } from '../inventory/groupPaintsByBrand';
import { sortPaints } from '../inventory/sortPaints';

/** Returns `[{brandId, brandName, paints}]` with each brand's paints in name order. */
export function groupShoppingItems(items, catalog) {
  const paints = items.map(item => resolvePaintReference(catalog, item));
  return groupPaintsByBrand(sortPaints(paints, 'name'), catalog.getBrands());
}

function formatPaintLine({ name, line, sku }) {
  const details = [line, sku].filter(Boolean).join(', ');
  return details ? `- ${name} (${details})` : `- ${name}`;
}

/** Returns plain text with one paragraph for each group of groupShoppingItems. */
export function formatShoppingList(groups) {
  return groups
    .map(({ brandName, paints }) => [brandName, ...paints.map(formatPaintLine)].join('\n'))
    .join('\n\n');
}
