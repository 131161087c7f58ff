import { groupPaintsByBrand } from '../inventory/groupPaintsByBrand';
import { sortPaints } from '../inventory/sortPaints';

/** Returns `[{brandId, brandName, paints}]` with each brand's paints in name order. */
export function groupShoppingPaints(paints, brands) {
  return groupPaintsByBrand(sortPaints(paints, 'name'), brands);
}

function formatPaintLine({ name, line, sku }) {
  const details = [line, sku].filter(Boolean).join(', ');
  return details ? `- ${name} (${details})` : `- ${name}`;
}

/** Returns plain text with one paragraph for each group of groupShoppingPaints. */
export function formatShoppingList(groups) {
  return groups
    .map(({ brandName, paints }) => [brandName, ...paints.map(formatPaintLine)].join('\n'))
    .join('\n\n');
}
