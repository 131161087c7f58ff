import times from 'lodash/times';
import { filterPaints } from '../../src/modules/matching/filterPaints';
import { createRandom } from '../../test/createRandom';

const ENTRY_COUNT_PER_PROJECT = 15;

/** Fills `stores` with arbitrary catalog paints and projects, and waits until they are stored. */
export async function seedCollection(stores, catalog, { itemCount, projectCount }) {
  const random = createRandom(itemCount);
  const paints = filterPaints(catalog.getAllPaints());
  stores.inventory.getState().addPaints(random.pickItems(paints, itemCount));
  const { createProject, addEntries } = stores.projects.getState();
  times(projectCount, index => {
    const project = createProject({ name: `Compañía ${index} 🎨` });
    const drafts = times(ENTRY_COUNT_PER_PROJECT, () => ({ paint: random.pickItem(paints) }));
    addEntries(project.id, drafts);
  });
  if (!(await stores.persistence.flush())) throw new Error('persistence.flush() returned false.');
}
