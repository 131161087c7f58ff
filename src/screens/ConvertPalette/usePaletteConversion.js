import { useMemo, useState } from 'react';
import { useCatalog } from '../../modules/app/useCatalog';
import { usePaintMatcher } from '../../modules/app/usePaintMatcher';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedPaintIds } from '../../modules/inventory/inventorySelectors';
import {
  findReplacements,
  planPaletteConversion,
} from '../../modules/projects/planPaletteConversion';
import { getProjectEntries } from '../../modules/projects/projectSelectors';

/** Holds the target, which is `brand` or, when that is null, the owned paints, and the choices. */
export function usePaletteConversion(projectId) {
  const catalog = useCatalog();
  const matcher = usePaintMatcher();
  const entries = useStoreState('projects', state => getProjectEntries(state, projectId));
  const ownedPaintIds = useStoreState('inventory', getOwnedPaintIds);
  const [{ brand, lines }, setTarget] = useState({ brand: null, lines: [] });
  // By paint id: the painter's answers, which override the plan's suggestions.
  const [acceptances, setAcceptances] = useState({});
  const [chosenMatches, setChosenMatches] = useState({});

  const planOptions = useMemo(() => {
    const target = brand ? { brandId: brand.id, lines } : { paintIds: ownedPaintIds };
    return { catalog, matcher, target, chosenMatches };
  }, [brand, catalog, chosenMatches, lines, matcher, ownedPaintIds]);
  const plan = useMemo(() => planPaletteConversion(entries, planOptions), [entries, planOptions]);

  function setAcceptance(paint, isAccepted) {
    setAcceptances(current => ({ ...current, [paint.id]: isAccepted }));
  }

  return {
    entries,
    brand,
    lines,
    plan,
    hasCandidates: brand !== null || ownedPaintIds.length > 0,
    acceptedSwaps: plan.swaps.filter(swap => acceptances[swap.paint.id] ?? swap.isRecommended),
    setAcceptance,
    getReplacements: paint => findReplacements(paint, planOptions),
    chooseMatch(paint, match) {
      setChosenMatches(current => ({ ...current, [paint.id]: match }));
      setAcceptance(paint, true);
    },
    selectTarget(target) {
      setTarget(target);
      setAcceptances({});
      setChosenMatches({});
    },
  };
}
