import { screen } from '@testing-library/react-native';
import { createProjectContext } from '../../../test/fixtures/projects';
import { layOutPhoto, tapPhoto } from '../../../test/pickerSteps';
import { renderProject } from '../../../test/projectSteps';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton } from '../../../test/renderApp';
import { addPhoto } from '../../modules/projects/addPhoto';

const LAMP_REFERENCE = { referenceRgb: { r: 237, g: 190, b: 103 }, referenceType: 'paper' };

/** Renders a project whose one photo is paper under a lamp, and opens it. */
async function renderProjectPhotos({ lightingReference } = {}) {
  const context = await createProjectContext();
  const image = await context.services.controls.createImage({ hex: '#EDBE67' });
  await addPhoto(context, context.project.id, { image, lightingReference });
  const user = await renderProject(context);
  return { user, services: context.services };
}

async function openPhotoInPicker(user) {
  await pressButton(user, 'Pick colours from photo 1');
  await layOutPhoto();
}

test('a lighting reference is stored with the project photo', async () => {
  const { user, services } = await renderProjectPhotos();
  await openPhotoInPicker(user);
  await pressButton(user, 'Fix lighting');

  await tapPhoto();

  const { photos } = await readStoredState(services, 'projects');
  expect(photos[0].lightingReference).toEqual(LAMP_REFERENCE);
});

test('a stored lighting reference applies when the photo is opened again', async () => {
  const { user } = await renderProjectPhotos({ lightingReference: LAMP_REFERENCE });
  await openPhotoInPicker(user);

  await tapPhoto();

  expect(await screen.findByText('Before the fix: #EDBE67')).toBeOnTheScreen();
});

test('closing a project photo returns to its project', async () => {
  const { user } = await renderProjectPhotos();
  await openPhotoInPicker(user);

  await pressButton(user, 'Close');

  expect(await screen.findByRole('button', { name: 'Project actions' })).toBeOnTheScreen();
});

test('a project photo that cannot be decoded is explained', async () => {
  const { user, services } = await renderProjectPhotos();
  jest.spyOn(services.imageDecoder, 'decodeImage').mockRejectedValue({ code: 'imageUnreadable' });

  await pressButton(user, 'Pick colours from photo 1');

  expect(await screen.findByText(/damaged or isn't a picture/)).toBeOnTheScreen();
});
