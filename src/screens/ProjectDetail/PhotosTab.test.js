import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createProjectContext, listPhotoFiles } from '../../../test/fixtures/projects';
import { renderProject } from '../../../test/projectSteps';
import { pressButton } from '../../../test/renderApp';
import { getPhotoDirectory } from '../../modules/projects/photoFiles';
import { MAX_PHOTO_COUNT } from '../../modules/projects/projectPhoto';

async function renderPhotos(photoCount) {
  const context = await createProjectContext({ photoCount });
  const user = await renderProject(context);
  await user.press(screen.getByRole('tab', { name: 'Photos' }));
  return { ...context, user };
}

test('a gallery photo is stored and leaves no temporary file', async () => {
  const { user, services, files } = await renderPhotos(0);
  services.controls.queueGalleryImage({ hex: '#FF0000' });

  await pressButton(user, 'Gallery');

  expect(await screen.findByRole('button', { name: 'Delete photo 1' })).toBeOnTheScreen();
  expect(await listPhotoFiles(files)).toHaveLength(1);
  expect(await files.listFiles(files.temporaryDirectory)).toEqual([]);
});

test('a full disk shows its message and saves nothing', async () => {
  const { user, services, files } = await renderPhotos(0);
  services.controls.queueGalleryImage({ hex: '#FF0000' });
  services.controls.setDeviceState({ isDiskFull: true });

  await pressButton(user, 'Gallery');

  expect(await screen.findByText('Not enough space to save photo.')).toBeOnTheScreen();
  expect(await listPhotoFiles(files)).toEqual([]);
});

test('a denied camera is explained', async () => {
  const { user, services } = await renderPhotos(0);
  services.controls.setDeviceState({ isCameraDenied: true });

  await pressButton(user, 'Camera');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the photo limit replaces the add buttons', async () => {
  await renderPhotos(MAX_PHOTO_COUNT);

  expect(screen.getByText(/holds 20 photos at most/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

test('a photo that fails to load is marked as missing', async () => {
  await renderPhotos(1);

  screen.UNSAFE_getAllByType(Image).forEach(image => fireEvent(image, 'error'));

  expect(screen.getByText('Photo file missing')).toBeOnTheScreen();
});

test('a confirmed deletion removes the photo file', async () => {
  const { user, files } = await renderPhotos(1);
  await pressButton(user, 'Delete photo 1');

  await pressButton(user, 'Delete');

  await waitFor(async () => expect(await listPhotoFiles(files)).toEqual([]));
});

test('tapping a photo whose file is missing explains it and stays in the project', async () => {
  const { user, files } = await renderPhotos(1);
  await files.remove(getPhotoDirectory(files));

  await user.press(screen.getAllByRole('button', { name: 'Pick colours from photo 1' })[0]);

  expect(await screen.findByText(/file is missing/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Photos' })).toBeSelected();
});
