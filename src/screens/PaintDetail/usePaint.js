import { useMemo } from 'react';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStores } from '../../modules/app/useStores';
import { findStoredPaint } from '../../modules/catalog/findStoredPaint';
import { getEntryPaintReferences } from '../../modules/projects/paletteEntry';

/** Returns the paint, with `isMissing` if only a stored record still describes it, or null. */
export function usePaint(paintId) {
  const catalog = useCatalog();
  const { inventory, shopping, projects } = useStores();
  return useMemo(
    () =>
      findStoredPaint(catalog, paintId, () => [
        ...inventory.getState().items,
        ...shopping.getState().items,
        ...projects.getState().entries.flatMap(getEntryPaintReferences),
      ]),
    [catalog, paintId, inventory, shopping, projects],
  );
}
