import { screen } from '@testing-library/react-native';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton, renderApp } from '../../../test/renderApp';
import { sortBySortOrder } from '../../modules/projects/sortOrder';

async function renderCategories() {
  const { user, services } = await renderApp({ tab: 'Settings' });
  await pressButton(user, /Project categories/);
  async function readNames() {
    const { categories } = await readStoredState(services, 'categories');
    return sortBySortOrder(categories).map(category => category.name);
  }
  return { user, readNames };
}

test('a new category is added last', async () => {
  const { user, readNames } = await renderCategories();
  await pressButton(user, 'New category');
  await user.paste(screen.getByLabelText('Category name'), 'Busts');

  await pressButton(user, 'Save');

  expect((await readNames()).at(-1)).toBe('Busts');
});

test('a duplicate name is reported beside the field', async () => {
  const { user } = await renderCategories();
  await pressButton(user, 'New category');
  await user.paste(screen.getByLabelText('Category name'), 'army');

  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already have a category/);
});

test('Rename stores the new name', async () => {
  const { user, readNames } = await renderCategories();
  await pressButton(user, /Army/);
  await pressButton(user, 'Rename');
  await user.paste(await screen.findByLabelText('Category name'), 'Armies');

  await pressButton(user, 'Save');

  expect((await readNames())[0]).toBe('Armies');
});

test('Move down reorders a category without a drag', async () => {
  const { user, readNames } = await renderCategories();
  await pressButton(user, /Army/);

  await pressButton(user, 'Move down');

  expect((await readNames()).slice(0, 2)).toEqual(['Character', 'Army']);
});
