import { screen, within } from '@testing-library/react-native';
import { createTestStores, readStoredState } from '../createTestStores';
import { MEPHISTON_RED } from '../fixtures/paints';
import { createProjectContext, listPhotoFiles } from '../fixtures/projects';
import { openGalleryPhoto, tapPhoto } from '../pickerSteps';
import { chooseProjectAction, renderProject } from '../projectSteps';
import { pressButton, renderApp } from '../renderApp';

test('Acceptance check 7: Add to project shows the same ΔE in the Palette tab', async () => {
  const { user, services } = await renderApp({ tab: 'Picker' });
  await openGalleryPhoto({ user, services }, { hex: '#22519A' });
  await tapPhoto();
  const [firstMatch] = await screen.findAllByRole('button', { name: /ΔE/ });
  const deltaE = within(firstMatch).getByText(/^\d+\.\d\d$/).props.children;

  await user.press(screen.getAllByRole('button', { name: /^Actions for/ })[0]);
  await pressButton(user, 'Add to project…');
  await user.paste(await screen.findByLabelText('Project name'), 'Knight');
  await pressButton(user, 'Create project and add');
  await pressButton(user, 'Open');

  expect(await screen.findByRole('tab', { name: 'Palette' })).toBeSelected();
  expect(screen.getByRole('button', { name: /ΔE/ })).toHaveTextContent(`ΔE ${deltaE}`, {
    exact: false,
  });
});

test('Acceptance check 8: Category delete names the project count and clears the category', async () => {
  const { stores, services } = await createTestStores();
  const category = stores.categories.getState().addCategory('Kill Team');
  stores.projects.getState().createProject({ name: 'Knight', categoryId: category.id });
  stores.projects.getState().createProject({ name: 'Troll', categoryId: category.id });
  await stores.persistence.flush();
  const { user } = await renderApp({ services, tab: 'Settings' });
  await pressButton(user, /Project categories/);
  await pressButton(user, /Kill Team/);

  await pressButton(user, 'Delete');
  expect(await screen.findByText('2 projects use it and will have no category.')).toBeOnTheScreen();
  await pressButton(user, 'Delete');

  await pressButton(user, 'Back');
  await user.press(await screen.findByRole('tab', { name: 'Projects' }));
  for (const name of [/^Knight, /, /^Troll, /]) {
    await pressButton(user, name);
    expect(await screen.findByText('No category')).toBeOnTheScreen();
    await pressButton(user, 'Back');
  }
});

test('Acceptance check 12: Project delete removes its three photo files', async () => {
  const context = await createProjectContext({ photoCount: 3 });
  const user = await renderProject(context);
  expect(await listPhotoFiles(context.files)).toHaveLength(3);

  await chooseProjectAction(user, 'Delete project');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('Project deleted')).toBeOnTheScreen();
  expect(await listPhotoFiles(context.files)).toEqual([]);
});

test('turning projects off shows Coming soon on both tabs', async () => {
  const { user } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('switch', { name: 'Use projects' }));

  for (const name of ['Dashboard', 'Projects']) {
    await user.press(screen.getByRole('tab', { name }));
    expect(screen.getByRole('heading', { name: 'Coming soon' })).toBeOnTheScreen();
  }
});

test('turning projects off, relaunching and turning them on loses nothing', async () => {
  const context = await createProjectContext({ photoCount: 1, drafts: [{ paint: MEPHISTON_RED }] });
  const { services, files } = context;
  const { projects, photos, entries } = context.stores.projects.getState();
  const firstLaunch = await renderApp({ services, tab: 'Settings' });
  await firstLaunch.user.press(screen.getByRole('switch', { name: 'Use projects' }));
  firstLaunch.unmount();

  const { user } = await renderApp({ services });
  await pressButton(user, 'Turn on projects');

  expect(screen.getByRole('button', { name: /^Knight, / })).toBeOnTheScreen();
  expect(await readStoredState(services, 'projects')).toMatchObject({ projects, photos, entries });
  expect(await listPhotoFiles(files)).toEqual([photos[0].fileName]);
});
