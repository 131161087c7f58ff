import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useCatalog } from '../../modules/app/useCatalog';
import { usePaintMatcher } from '../../modules/app/usePaintMatcher';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedPaintIds } from '../../modules/inventory/inventorySelectors';
import { planPaletteConversion } from '../../modules/projects/planPaletteConversion';
import { getProjectEntries } from '../../modules/projects/projectSelectors';

/** Holds the target, which is `brand` or, when that is null, the owned paints, and the choices. */
export function usePaletteConversion(projectId) {
  const catalog = useCatalog();
  const matcher = usePaintMatcher();
  const entries = useStoreState('projects', state => getProjectEntries(state, projectId));
  const ownedPaintIds = useStoreState('inventory', getOwnedPaintIds);
  const [{ brand, lines }, setTarget] = useState({ brand: null, lines: [] });
  // Paints whose swap the painter set against its recommendation.
  const [toggledPaintIds, setToggledPaintIds] = useState([]);

  const plan = useMemo(() => {
    const target = brand ? { brandId: brand.id, lines } : { paintIds: ownedPaintIds };
    return planPaletteConversion(entries, { catalog, matcher, target });
  }, [brand, catalog, entries, lines, matcher, ownedPaintIds]);

  return {
    entries,
    brand,
    lines,
    plan,
    hasCandidates: brand !== null || ownedPaintIds.length > 0,
    acceptedSwaps: plan.swaps.filter(
      swap => swap.isRecommended !== toggledPaintIds.includes(swap.paint.id),
    ),
    toggleSwap: swap => setToggledPaintIds(paintIds => xor(paintIds, [swap.paint.id])),
    selectTarget(target) {
      setTarget(target);
      setToggledPaintIds([]);
    },
  };
}
