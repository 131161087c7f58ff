import { screen } from '@testing-library/react-native';
import { createTestStores, readStoredState } from '../../../../test/createTestStores';
import { openGalleryPhoto, tapPhoto } from '../../../../test/pickerSteps';
import { pressButton, renderApp } from '../../../../test/renderApp';

async function renderSampledPhoto(projectNames) {
  const { stores, services } = await createTestStores();
  projectNames.forEach(name => stores.projects.getState().createProject({ name }));
  await stores.persistence.flush();
  const app = await renderApp({ services, tab: 'Picker' });
  await openGalleryPhoto(app, { hex: '#22519A' });
  await tapPhoto();
  return app;
}

async function openForm(user) {
  await user.press((await screen.findAllByRole('button', { name: /^Actions for/ }))[0]);
  await pressButton(user, 'Add to project…');
  await screen.findByRole('heading', { name: 'Add to project' });
}

test('a label and a model part take one tap each', async () => {
  const { user, services } = await renderSampledPhoto(['Knight']);
  await openForm(user);
  await user.press(screen.getByRole('radio', { name: 'base' }));
  await user.press(screen.getByRole('radio', { name: 'Armour' }));

  await pressButton(user, 'Add to Knight');

  expect(await screen.findByText('Added to Knight')).toBeOnTheScreen();
  expect((await readStoredState(services, 'projects')).entries).toMatchObject([
    { label: 'base', modelPart: 'Armour', sample: { hex: '#22519A' } },
  ]);
});

test('the project used last is preselected', async () => {
  const { user } = await renderSampledPhoto(['Knight', 'Troll']);
  await openForm(user);
  await user.press(screen.getByRole('radio', { name: 'Knight' }));
  await pressButton(user, 'Add to Knight');

  await openForm(user);

  expect(screen.getByRole('radio', { name: 'Knight' })).toBeChecked();
});

test('two matches from one photo store that photo once', async () => {
  const { user, services } = await renderSampledPhoto(['Knight']);

  await openForm(user);
  await pressButton(user, 'Add to Knight');
  await openForm(user);
  await pressButton(user, 'Add to Knight');

  const { photos, entries } = await readStoredState(services, 'projects');
  expect(entries.map(entry => entry.photoId)).toEqual([photos[0].id, photos[0].id]);
  expect(photos).toHaveLength(1);
});

test('a project beyond the recent ones can be chosen', async () => {
  const { user } = await renderSampledPhoto(['Oldest', 'B', 'C', 'D', 'E']);
  await openForm(user);

  await pressButton(user, 'More…');
  await user.press(screen.getByRole('radio', { name: 'Oldest' }));

  expect(await screen.findByRole('button', { name: 'Add to Oldest' })).toBeOnTheScreen();
});

test('a new project needs a name', async () => {
  const { user } = await renderSampledPhoto(['Knight']);
  await openForm(user);
  await user.press(screen.getByRole('radio', { name: 'New project' }));

  await pressButton(user, 'Create project and add');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a full disk is reported in the form, which keeps the typed name', async () => {
  const { user, services } = await renderSampledPhoto([]);
  await openForm(user);
  await user.paste(screen.getByLabelText('Project name'), 'Knight');
  services.controls.setDeviceState({ isDiskFull: true });

  await pressButton(user, 'Create project and add');

  expect(await screen.findByText('Not enough space to save photo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Knight');
});
