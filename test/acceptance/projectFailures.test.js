import { addPhoto } from '../../src/modules/projects/addPhoto';
import {
  deleteCategory,
  deletePhoto,
  deleteProject,
} from '../../src/modules/projects/deleteRecords';
import { duplicateProject } from '../../src/modules/projects/duplicateProject';
import { createTestStores } from '../createTestStores';
import { MEPHISTON_RED } from '../fixtures/paints';
import { createProjectContext, listPhotoFiles } from '../fixtures/projects';

const OLD_STATE = { projects: 1, photos: 2, entries: 1, categories: 5, categorizedProjects: 1 };

const OPERATIONS = [
  {
    name: 'adding a photo',
    run: context => addPhoto(context, context.project.id, { image: context.image }),
    changes: { photos: 3 },
  },
  {
    name: 'deleting a photo',
    run: context => deletePhoto(context, context.photos[0]),
    changes: { photos: 1 },
  },
  {
    name: 'deleting a project',
    run: context => deleteProject(context, context.project.id),
    changes: { projects: 0, photos: 0, entries: 0, categorizedProjects: 0 },
  },
  {
    name: 'duplicating a project',
    run: context => duplicateProject(context, context.project.id, ' (copy)'),
    changes: { projects: 2, photos: 4, entries: 2, categorizedProjects: 2 },
  },
  {
    name: 'deleting a category',
    run: async context => deleteCategory(context.stores, context.categoryId),
    changes: { categories: 4, categorizedProjects: 0 },
  },
];

function countRecords(stores) {
  const { projects, photos, entries } = stores.projects.getState();
  return {
    projects: projects.length,
    photos: photos.length,
    entries: entries.length,
    categories: stores.categories.getState().categories.length,
    categorizedProjects: projects.filter(project => project.categoryId !== null).length,
  };
}

async function runThenRestart(run, failureOptions) {
  const context = await createProjectContext({ photoCount: 2, drafts: [{ paint: MEPHISTON_RED }] });
  const { stores, services, project } = context;
  const categoryId = stores.categories.getState().categories[0].id;
  stores.projects.getState().updateProject(project.id, { categoryId });
  await stores.persistence.flush();

  const failure = services.controls.injectFailure(failureOptions);
  await Promise.allSettled([run({ ...context, categoryId })]);
  await stores.persistence.flush();
  services.controls.clearFailure();

  return { hasFailed: failure.hasFailed, ...(await createTestStores(services)) };
}

describe.each([
  ['one call fails', false],
  ['every call from one on fails', true],
])('when %s', (_, isPermanent) => {
  test.each(OPERATIONS)('$name leaves the old or the new state', async ({ run, changes }) => {
    const newState = { ...OLD_STATE, ...changes };
    let callNumber = 0;
    let result;
    do {
      callNumber += 1;
      result = await runThenRestart(run, { callNumber, isPermanent });
      const { stores, services, hasFailed } = result;
      const fileNames = stores.projects.getState().photos.map(photo => photo.fileName);

      expect(hasFailed ? [OLD_STATE, newState] : [newState]).toContainEqual(countRecords(stores));
      expect((await listPhotoFiles(services.files)).sort()).toEqual(fileNames.sort());
    } while (result.hasFailed);

    expect(callNumber).toBeGreaterThan(1);
  });
});
