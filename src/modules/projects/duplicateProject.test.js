import { MACRAGGE_BLUE } from '../../../test/fixtures/paints';
import { createProjectContext, listPhotoFiles } from '../../../test/fixtures/projects';
import { duplicateProject } from './duplicateProject';
import { getPhotoPath } from './photoFiles';
import { getProjectEntries, getProjectPhotos } from './projectSelectors';

test('the entries of a copy point to the photos of the copy', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  const { stores, project, photos } = context;
  const samplePoint = { x: 0.5, y: 0.5 };
  stores.projects
    .getState()
    .addEntries(project.id, [{ paint: MACRAGGE_BLUE, samplePoint, photoId: photos[0].id }]);

  const copy = await duplicateProject(context, project.id, ' (copy)');

  const [photoCopy] = getProjectPhotos(stores.projects.getState(), copy.id);
  expect(photoCopy.fileName).not.toBe(photos[0].fileName);
  expect(getProjectEntries(stores.projects.getState(), copy.id)).toMatchObject([
    { photoId: photoCopy.id, samplePoint },
  ]);
});

test('a name of the maximum length is shortened to fit the suffix', async () => {
  const context = await createProjectContext();
  context.stores.projects.getState().updateProject(context.project.id, { name: 'x'.repeat(60) });

  const copy = await duplicateProject(context, context.project.id, ' (copy)');

  expect(copy.name).toBe(`${'x'.repeat(53)} (copy)`);
});

test('a photo whose file is missing is left out of the copy', async () => {
  const context = await createProjectContext({ photoCount: 2 });
  await context.files.remove(getPhotoPath(context.files, context.photos[0].fileName));

  const copy = await duplicateProject(context, context.project.id, ' (copy)');

  expect(getProjectPhotos(context.stores.projects.getState(), copy.id)).toHaveLength(1);
});

test('a failed file copy leaves no record and no file', async () => {
  const context = await createProjectContext({ photoCount: 2 });
  context.services.controls.injectFailure({ methodPattern: /copyFile/, callNumber: 2 });

  await expect(duplicateProject(context, context.project.id, ' (copy)')).rejects.toMatchObject({
    code: 'photoSaveFailed',
  });
  expect(context.stores.projects.getState().projects).toHaveLength(1);
  expect(await listPhotoFiles(context.files)).toHaveLength(2);
});
