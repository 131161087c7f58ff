import { screen } from '@testing-library/react-native';
import { createTestStores } from '../../../test/createTestStores';
import { pressButton, renderApp } from '../../../test/renderApp';

async function renderProjectList() {
  const { stores, services } = await createTestStores();
  const { createProject } = stores.projects.getState();
  createProject({ name: 'Knight', categoryId: stores.categories.getState().categories[0].id });
  createProject({ name: 'Troll' });
  createProject({ name: 'Tower', status: 'archived' });
  await stores.persistence.flush();
  return renderApp({ services, tab: 'Projects' });
}

function getProjectNames() {
  return screen.getAllByText(/^(Knight|Troll|Tower)$/).map(name => name.props.children);
}

test('the list starts with the active projects', async () => {
  await renderProjectList();

  expect(getProjectNames()).toEqual(['Troll', 'Knight']);
});

test('the status filter shows archived projects', async () => {
  const { user } = await renderProjectList();

  await user.press(screen.getByRole('tab', { name: 'Archived' }));

  expect(getProjectNames()).toEqual(['Tower']);
});

test('the category filter shows the projects of one category', async () => {
  const { user } = await renderProjectList();

  await user.press(screen.getByRole('radio', { name: 'Army' }));

  expect(getProjectNames()).toEqual(['Knight']);
});

test('a filter without results can be cleared', async () => {
  const { user } = await renderProjectList();
  await user.press(screen.getByRole('radio', { name: 'Army' }));
  await user.press(screen.getByRole('tab', { name: 'Archived' }));

  await pressButton(user, 'Show all categories');

  expect(getProjectNames()).toEqual(['Tower']);
});
