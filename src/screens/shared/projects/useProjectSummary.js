import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useStoreState } from '../../../modules/app/useStores';
import { getPalettePaints, getUnownedPaints } from '../../../modules/projects/palettePaints';
import { getProjectEntries, getProjectPhotos } from '../../../modules/projects/projectSelectors';

/** Returns what a project's card and header show, derived from the stores. */
export function useProjectSummary(project) {
  const catalog = useCatalog();
  // Compared by item, so that an edit of another project does not render this one again.
  const entries = useStoreState(
    'projects',
    useShallow(state => getProjectEntries(state, project.id)),
  );
  const photos = useStoreState('projects', state => getProjectPhotos(state, project.id));
  const inventory = useStoreState('inventory', state => state);
  const category = useStoreState('categories', state =>
    state.categories.find(({ id }) => id === project.categoryId),
  );

  const palette = useMemo(
    () => ({
      paintCount: getPalettePaints(catalog, entries).length,
      unownedPaints: getUnownedPaints(catalog, entries, inventory),
    }),
    [catalog, entries, inventory],
  );
  return { entries, photos, categoryName: category?.name ?? null, ...palette };
}
