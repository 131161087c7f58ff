import { useMemo, useState } from 'react';
import { useStores, useStoreState } from '../../../modules/app/useStores';
import { getOwnedPaintIds } from '../../../modules/inventory/inventorySelectors';
import {
  createEquivalentScope,
  createFilter,
  createPreselectedScope,
  createSelection,
} from '../../../modules/matching/filterSelection';

/**
 * Holds the state of the filter chips, for a sample or for the equivalents of `sourcePaint`.
 * `isDiscontinuedHidden` is a stored setting; the other fields last as long as the caller.
 *
 * Returns a memoized `{filter, selection, updateSelection, brandScope, forToneRamp}`. `filter` is
 * for the matcher. `forToneRamp` is the same selection in a scope with the brand of `sourcePaint`.
 */
export function useMatchFilter({ sourcePaint } = {}) {
  const { settings } = useStores();
  const [localSelection, setLocalSelection] = useState(() => createSelection(sourcePaint));
  const isDiscontinuedHidden = useStoreState('settings', state => state.isDiscontinuedHidden);
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const matchLimit = useStoreState('settings', state => state.matchLimit);
  const ownedPaintIds = useStoreState('inventory', state =>
    localSelection.isOwnedOnly ? getOwnedPaintIds(state) : null,
  );
  const sourceBrandId = sourcePaint?.brandId;

  return useMemo(() => {
    const selection = { ...localSelection, isDiscontinuedHidden };

    function updateSelection({ isDiscontinuedHidden: isHidden, ...localChanges }) {
      setLocalSelection(current => ({ ...current, ...localChanges }));
      if (isHidden !== undefined)
        settings.getState().updateSettings({ isDiscontinuedHidden: isHidden });
    }

    function applyScope(brandScope, limit) {
      const filter = { ...createFilter(selection, brandScope, ownedPaintIds), limit };
      return { filter, selection, updateSelection, brandScope };
    }

    const preselected = applyScope(
      createPreselectedScope(favouriteBrandIds, sourceBrandId),
      matchLimit,
    );
    const forRanking = sourceBrandId
      ? applyScope(createEquivalentScope(favouriteBrandIds, sourceBrandId))
      : preselected;
    return { ...forRanking, forToneRamp: preselected };
  }, [
    settings,
    localSelection,
    isDiscontinuedHidden,
    favouriteBrandIds,
    matchLimit,
    ownedPaintIds,
    sourceBrandId,
  ]);
}
