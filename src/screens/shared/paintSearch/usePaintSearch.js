import { useMemo, useState } from 'react';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useStoreState } from '../../../modules/app/useStores';

const RESULT_LIMIT = 100;

/** Searches the catalog as the painter types. `searchedQuery` is `query`, trimmed. */
export function usePaintSearch(initialQuery = '') {
  const catalog = useCatalog();
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const [query, setQuery] = useState(initialQuery);
  // Not deferred: FlashList mutates its state while rendering, so a render that the next keystroke
  // interrupts leaves it with indexes beyond `paints`.
  const searchedQuery = query.trim();
  const paints = useMemo(
    () => catalog.searchPaints(searchedQuery, { limit: RESULT_LIMIT, favouriteBrandIds }),
    [catalog, searchedQuery, favouriteBrandIds],
  );
  return { query, setQuery, searchedQuery, paints };
}
