import { useDeferredValue, useMemo, useState } from 'react';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useStoreState } from '../../../modules/app/useStores';

const RESULT_LIMIT = 100;

/** Searches the catalog as the painter types. `paints` belongs to `searchedQuery`, which lags. */
export function usePaintSearch(initialQuery = '') {
  const catalog = useCatalog();
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const [query, setQuery] = useState(initialQuery);
  const searchedQuery = useDeferredValue(query.trim());
  const paints = useMemo(
    () => catalog.searchPaints(searchedQuery, { limit: RESULT_LIMIT, favouriteBrandIds }),
    [catalog, searchedQuery, favouriteBrandIds],
  );
  return { query, setQuery, searchedQuery, paints };
}
