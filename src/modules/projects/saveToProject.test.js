import { MACRAGGE_BLUE } from '../../../test/fixtures/paints';
import { createProjectContext } from '../../../test/fixtures/projects';
import { deletePhoto } from './deleteRecords';
import { createProjectRecord } from './project';
import { MAX_PHOTO_COUNT } from './projectPhoto';
import { saveToProject } from './saveToProject';

const DRAFTS = [
  { paint: MACRAGGE_BLUE, sample: MACRAGGE_BLUE, samplePoint: { x: 0.5, y: 0.25 }, deltaE: 0 },
];
const LIGHTING_REFERENCE = { referenceRgb: { r: 237, g: 190, b: 103 }, referenceType: 'paper' };

test('the sampled photo is stored with its lighting reference and linked to the entry', async () => {
  const context = await createProjectContext();
  const source = { image: context.image, lightingReference: LIGHTING_REFERENCE };

  await saveToProject(context, context.project, DRAFTS, source);

  const { photos, entries } = context.stores.projects.getState();
  expect(photos).toMatchObject([{ lightingReference: LIGHTING_REFERENCE }]);
  expect(entries).toMatchObject([{ photoId: photos[0].id, samplePoint: { x: 0.5, y: 0.25 } }]);
});

test('saving twice from one image stores the photo once', async () => {
  const context = await createProjectContext();

  await saveToProject(context, context.project, DRAFTS, { image: context.image });
  await saveToProject(context, context.project, DRAFTS, { image: context.image });

  expect(context.stores.projects.getState().photos).toHaveLength(1);
});

test('a photo that came from the project is not stored again', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  const { project, image, photos } = context;

  await saveToProject(context, project, DRAFTS, {
    image,
    projectId: project.id,
    photoId: photos[0].id,
  });

  expect(context.stores.projects.getState()).toMatchObject({
    photos,
    entries: [{ photoId: photos[0].id }],
  });
});

test('a project photo that was deleted while open is stored again only once', async () => {
  const context = await createProjectContext({ photoCount: 1 });
  const { project, image, photos } = context;
  const source = { image, projectId: project.id, photoId: photos[0].id };
  await deletePhoto(context, photos[0]);

  await saveToProject(context, project, DRAFTS, source);
  await saveToProject(context, project, DRAFTS, source);

  expect(context.stores.projects.getState().photos).toHaveLength(1);
});

test('at the photo limit the entries are saved without the photo', async () => {
  const context = await createProjectContext({ photoCount: MAX_PHOTO_COUNT });

  const result = await saveToProject(context, context.project, DRAFTS, { image: context.image });

  expect(result).toEqual({ isPhotoSkipped: true });
  expect(context.stores.projects.getState().entries).toMatchObject([
    { photoId: null, samplePoint: null, deltaE: 0 },
  ]);
});

test('a new project is stored together with its entries', async () => {
  const context = await createProjectContext();
  const project = createProjectRecord({ name: 'Troll' });

  await saveToProject(context, project, DRAFTS, null);

  expect(context.stores.projects.getState()).toMatchObject({
    projects: [{ name: 'Knight' }, { name: 'Troll' }],
    entries: [{ projectId: project.id }],
  });
});

test('a full disk saves neither the new project nor its entries', async () => {
  const context = await createProjectContext();
  const stateBefore = context.stores.projects.getState();
  context.services.controls.setDeviceState({ isDiskFull: true });

  await expect(
    saveToProject(context, createProjectRecord({ name: 'Troll' }), DRAFTS, {
      image: context.image,
    }),
  ).rejects.toMatchObject({ code: 'storageFull' });
  expect(context.stores.projects.getState()).toBe(stateBefore);
});
