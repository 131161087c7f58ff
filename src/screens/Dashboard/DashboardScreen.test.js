import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { createTestStores } from '../../../test/createTestStores';
import { KHORNE_RED, MEPHISTON_RED, NULN_OIL } from '../../../test/fixtures/paints';
import { pressButton, renderApp } from '../../../test/renderApp';

test('a fresh install offers a new project', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No active projects' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test('the five most recent active projects are listed, newest first', async () => {
  const { stores, services } = await createTestStores();
  const { createProject } = stores.projects.getState();
  range(1, 7).forEach(number => createProject({ name: `Squad ${number}` }));
  createProject({ name: 'Squad 7', status: 'archived' });
  await stores.persistence.flush();

  await renderApp({ services });

  expect(screen.getAllByText(/^Squad/).map(name => name.props.children)).toEqual(
    [6, 5, 4, 3, 2].map(number => `Squad ${number}`),
  );
});

test('the tiles count owned paints and the shopping list', async () => {
  const { stores, services } = await createTestStores();
  stores.inventory.getState().setQuantity(MEPHISTON_RED, 3);
  stores.inventory.getState().setQuantity(KHORNE_RED, 0);
  stores.shopping.getState().addPaints([KHORNE_RED, NULN_OIL]);
  await stores.persistence.flush();

  await renderApp({ services });

  expect(screen.getByRole('button', { name: '1 on your shelf' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2 to buy' })).toBeOnTheScreen();
});

test('Analyse image opens the Picker', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'Analyse image');

  expect(screen.getByRole('tab', { name: 'Picker' })).toBeSelected();
});
