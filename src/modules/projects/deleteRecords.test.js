import { MACRAGGE_BLUE } from '../../../test/fixtures/paints';
import { createProjectContext, listPhotoFiles } from '../../../test/fixtures/projects';
import { deletePhoto, deleteProject } from './deleteRecords';
import { duplicateProject } from './duplicateProject';

test('deletePhoto removes the file of that photo only', async () => {
  const context = await createProjectContext({ photoCount: 2 });

  await deletePhoto(context, context.photos[0]);

  expect(await listPhotoFiles(context.files)).toEqual([context.photos[1].fileName]);
});

test('deletePhoto keeps the entries sampled from it, without their pins', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  const { stores, project, photos } = context;
  const samplePoint = { x: 0.5, y: 0.5 };
  stores.projects
    .getState()
    .addEntries(project.id, [
      { paint: MACRAGGE_BLUE, sample: MACRAGGE_BLUE, samplePoint, photoId: photos[0].id },
    ]);

  await deletePhoto(context, photos[0]);

  expect(stores.projects.getState().entries).toMatchObject([
    { sample: { hex: MACRAGGE_BLUE.hex }, photoId: null, samplePoint: null },
  ]);
});

test('deleteProject leaves the records and files of a duplicate', async () => {
  const context = await createProjectContext({ photoCount: 1, drafts: [{ paint: MACRAGGE_BLUE }] });
  const copy = await duplicateProject(context, context.project.id, ' (copy)');

  await deleteProject(context, context.project.id);

  const state = context.stores.projects.getState();
  expect(state).toMatchObject({
    projects: [copy],
    photos: [{ projectId: copy.id }],
    entries: [{ projectId: copy.id }],
  });
  expect(await listPhotoFiles(context.files)).toEqual([state.photos[0].fileName]);
});

test('deleteProject keeps the files while the write is not stored', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  context.services.controls.injectFailure({ methodPattern: /setMany/, isPermanent: true });

  await deleteProject(context, context.project.id);

  expect(await listPhotoFiles(context.files)).toHaveLength(1);
});
