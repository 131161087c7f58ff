import { createProjectContext, listPhotoFiles } from '../../../test/fixtures/projects';
import { addPhoto } from './addPhoto';
import { getPhotoPath } from './photoFiles';
import { MAX_PHOTO_COUNT } from './projectPhoto';

test('addPhoto stores a copy of the decoded JPEG and its record', async () => {
  const { stores, files, project, image } = await createProjectContext();

  const photo = await addPhoto({ stores, files }, project.id, { image });

  expect(stores.projects.getState().photos).toEqual([photo]);
  expect(await files.readBytes(getPhotoPath(files, photo.fileName))).toEqual(
    await files.readBytes(image.path),
  );
});

test('addPhoto rejects a photo beyond the limit', async () => {
  const context = await createProjectContext({ photoCount: MAX_PHOTO_COUNT });

  await expect(
    addPhoto(context, context.project.id, { image: context.image }),
  ).rejects.toMatchObject({
    code: 'photoLimitReached',
  });
  expect(await listPhotoFiles(context.files)).toHaveLength(MAX_PHOTO_COUNT);
});

test('addPhoto saves nothing when the disk is full', async () => {
  const { stores, services, files, project, image } = await createProjectContext();
  services.controls.setDeviceState({ isDiskFull: true });

  await expect(addPhoto({ stores, files }, project.id, { image })).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(stores.projects.getState().photos).toEqual([]);
  expect(await listPhotoFiles(files)).toEqual([]);
});

test('addPhoto removes its partial file when the move fails', async () => {
  const { stores, services, files, project, image } = await createProjectContext();
  services.controls.injectFailure({ methodPattern: /moveFile/ });

  await expect(addPhoto({ stores, files }, project.id, { image })).rejects.toMatchObject({
    code: 'photoSaveFailed',
  });
  expect(await listPhotoFiles(files)).toEqual([]);
});
