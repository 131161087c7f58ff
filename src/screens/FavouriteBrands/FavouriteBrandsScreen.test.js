import { screen } from '@testing-library/react-native';
import { createTestStores } from '../../../test/createTestStores';
import { PRO_ACRYL_COAL_BLACK } from '../../../test/fixtures/paints';
import { renderApp } from '../../../test/renderApp';

async function openFavouriteBrands() {
  const app = await renderApp({ tab: 'Settings' });
  await app.user.press(screen.getByRole('button', { name: /Favourite brands/ }));
  return app;
}

test('toggled brands are stored', async () => {
  const { user, services } = await openFavouriteBrands();

  await user.press(screen.getByRole('checkbox', { name: /Citadel/ }));
  await user.press(screen.getByRole('checkbox', { name: /Pro Acryl/ }));

  const { stores } = await createTestStores(services);
  expect(stores.settings.getState().favouriteBrandIds).toEqual([
    'vallejo',
    'army-painter',
    'ak-interactive',
    PRO_ACRYL_COAL_BLACK.brandId,
  ]);
});

test('a toggled row keeps its position', async () => {
  const { user } = await openFavouriteBrands();

  await user.press(screen.getByRole('checkbox', { name: /Citadel/ }));

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Citadel/);
});

test('search finds a brand by its alias', async () => {
  const { user } = await openFavouriteBrands();

  await user.type(screen.getByRole('searchbox'), 'warhammer');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Citadel/);
});

test('a search with no result shows the empty state', async () => {
  const { user } = await openFavouriteBrands();

  await user.type(screen.getByRole('searchbox'), 'zzz');

  expect(screen.getByText('No brand with that name')).toBeOnTheScreen();
});
