import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createProjectContext } from '../../../test/fixtures/projects';
import { renderProject } from '../../../test/projectSteps';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton, renderApp } from '../../../test/renderApp';

async function renderNewProjectForm() {
  const app = await renderApp();
  await pressButton(app.user, 'New project');
  return app;
}

test('saving stores the fields and opens the project', async () => {
  const { user, services } = await renderNewProjectForm();
  await user.paste(screen.getByLabelText('Name'), ' Knight ');
  await user.paste(screen.getByLabelText('Notes'), 'Prime black');
  await user.press(screen.getByRole('radio', { name: 'Army' }));

  await pressButton(user, 'Save');

  expect(await screen.findByRole('tab', { name: 'Palette' })).toBeSelected();
  expect((await readStoredState(services, 'projects')).projects).toMatchObject([
    { name: 'Knight', notes: 'Prime black', categoryId: expect.any(String), status: 'active' },
  ]);
});

test('an empty name is reported beside its field', async () => {
  const { user } = await renderNewProjectForm();

  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

test('notes over the limit are reported and kept', async () => {
  const { user } = await renderNewProjectForm();
  await user.paste(screen.getByLabelText('Name'), 'Knight');
  await user.paste(screen.getByLabelText('Notes'), 'x'.repeat(2001));

  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too long/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(2001));
});

test('Cancel with unsaved changes asks first and can keep them', async () => {
  const { user } = await renderNewProjectForm();
  await user.paste(screen.getByLabelText('Name'), 'Knight');

  await pressButton(user, 'Cancel');
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Knight');
});

test('Back with unsaved changes leaves after Discard and stores nothing', async () => {
  const { user, services } = await renderNewProjectForm();
  await user.paste(screen.getByLabelText('Name'), 'Knight');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard');

  expect(await screen.findByRole('heading', { name: 'No active projects' })).toBeOnTheScreen();
  expect((await readStoredState(services, 'projects')).projects).toEqual([]);
});

test('the hardware back button with unsaved changes asks first', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderNewProjectForm();
  await user.paste(screen.getByLabelText('Name'), 'Knight');
  const [, dispatchBackAction] = addEventListener.mock.calls[0];

  await act(async () => dispatchBackAction());
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Knight');
});

test('Cancel without changes leaves without a question', async () => {
  const { user } = await renderNewProjectForm();

  await pressButton(user, 'Cancel');

  expect(await screen.findByRole('heading', { name: 'No active projects' })).toBeOnTheScreen();
});

test('a category created in the form is selected', async () => {
  const { user } = await renderNewProjectForm();
  await pressButton(user, 'New category');
  await user.paste(screen.getByLabelText('Category name'), 'Busts');

  await pressButton(user, 'Save');

  expect(await screen.findByRole('radio', { name: 'Busts' })).toBeChecked();
});

test('edited notes show in the project', async () => {
  const user = await renderProject(await createProjectContext());
  await user.press(screen.getByRole('tab', { name: 'Notes' }));
  await pressButton(user, 'Write notes');
  await user.paste(screen.getByLabelText('Notes'), 'Two thin coats');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Two thin coats')).toBeOnTheScreen();
});
