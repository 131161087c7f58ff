import { useMemo, useState } from 'react';
import { useStoreState } from '../../../modules/app/useStores';
import { getOwnedPaintIds } from '../../../modules/inventory/inventorySelectors';
import {
  createEquivalentScope,
  createFilter,
  createPreselectedScope,
  createSelection,
} from '../../../modules/matching/filterSelection';

/**
 * Holds the state of the filter chips, for a sample or for the equivalents of `sourcePaint`.
 *
 * Returns a memoized `{filter, selection, setSelection, brandScope, forToneRamp}`. `filter` is for
 * the matcher. `forToneRamp` is the same selection in a scope that has the brand of `sourcePaint`.
 */
export function useMatchFilter({ sourcePaint } = {}) {
  const [selection, setSelection] = useState(() => createSelection(sourcePaint));
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const matchLimit = useStoreState('settings', state => state.matchLimit);
  const ownedPaintIds = useStoreState('inventory', state =>
    selection.isOwnedOnly ? getOwnedPaintIds(state) : null,
  );
  const sourceBrandId = sourcePaint?.brandId;

  return useMemo(() => {
    function applyScope(brandScope, limit) {
      const filter = { ...createFilter(selection, brandScope, ownedPaintIds), limit };
      return { filter, selection, setSelection, brandScope };
    }

    const preselected = applyScope(
      createPreselectedScope(favouriteBrandIds, sourceBrandId),
      matchLimit,
    );
    const forRanking = sourceBrandId
      ? applyScope(createEquivalentScope(favouriteBrandIds, sourceBrandId))
      : preselected;
    return { ...forRanking, forToneRamp: preselected };
  }, [selection, favouriteBrandIds, matchLimit, ownedPaintIds, sourceBrandId]);
}
