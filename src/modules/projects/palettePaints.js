import uniqBy from 'lodash/uniqBy';
import { createColorFromHex } from '../../utils/color/createColor';
import { resolvePaintReference } from '../catalog/paintReference';
import { getOwnedQuantity } from '../inventory/inventorySelectors';
import { getEntryPaintReferences } from './paletteEntry';

/** Returns the color that an entry paints: its paint, or `{hex, rgb, lab}` for a mixture. */
export function resolveEntryColor(catalog, entry) {
  return entry.mixture
    ? createColorFromHex(entry.mixture.hex)
    : resolvePaintReference(catalog, entry);
}

/** Returns each paint that `entries` use once, in palette order, including those of mixtures. */
export function getPalettePaints(catalog, entries) {
  return uniqBy(entries.flatMap(getEntryPaintReferences), 'paintId').map(reference =>
    resolvePaintReference(catalog, reference),
  );
}

/** Returns the palette's paints that the inventory lacks or holds with quantity 0. */
export function getUnownedPaints(catalog, entries, inventoryState) {
  return getPalettePaints(catalog, entries).filter(
    paint => getOwnedQuantity(inventoryState, paint.id) === 0,
  );
}
