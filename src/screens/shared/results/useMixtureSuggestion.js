import { useEffect, useMemo, useState } from 'react';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useStoreState } from '../../../modules/app/useStores';
import { getOwnedPaintIds } from '../../../modules/inventory/inventorySelectors';
import { suggestMixtures } from '../../../modules/mixing/suggestMixtures';

const INITIAL_STATE = { status: 'searching', progress: 0 };

/**
 * Searches the owned paints for recipes. Returns `{status: 'searching', progress}` and then the
 * result of suggestMixtures. A search is cancelled when the source or the inventory changes.
 */
export function useMixtureSuggestion({ color, paint }) {
  const catalog = useCatalog();
  const ownedPaintIds = useStoreState('inventory', getOwnedPaintIds);
  const request = useMemo(
    () => ({
      source: { color, paint },
      ownedPaints: ownedPaintIds.map(catalog.getPaintById).filter(Boolean),
    }),
    [color, paint, catalog, ownedPaintIds],
  );
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    function publishState(state) {
      if (!isCancelled) setLatest({ request, state });
    }

    suggestMixtures(request.source, request.ownedPaints, {
      onProgress: progress => publishState({ status: 'searching', progress }),
      isCancelled: () => isCancelled,
    }).then(publishState);
    return () => {
      isCancelled = true;
    };
  }, [request]);

  return latest?.request === request ? latest.state : INITIAL_STATE;
}
