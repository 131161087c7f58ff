import { useStoreState } from '../../../modules/app/useStores';
import { sortBySortOrder } from '../../../modules/projects/sortOrder';

/** Returns the categories in the painter's order. */
export function useCategories() {
  return sortBySortOrder(useStoreState('categories', state => state.categories));
}
