import { screen } from '@testing-library/react-native';
import { createTestStores } from '../test/createTestStores';
import { renderApp } from '../test/renderApp';
import { createMemoryServices } from '../test/services/createMemoryServices';

test('shows the five tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel)).toEqual([
    'Dashboard',
    'Picker',
    'Projects',
    'Inventory',
    'Settings',
  ]);
});

test('passes the stored theme to the system', async () => {
  const services = createMemoryServices();
  const { stores } = await createTestStores(services);
  stores.settings.getState().updateSettings({ theme: 'dark' });
  await stores.persistence.flush();

  await renderApp({ services });

  expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('a corrupt catalog blocks the app until Retry succeeds', async () => {
  const services = createMemoryServices();
  jest
    .spyOn(services.catalogLoader, 'loadCatalogData')
    .mockResolvedValueOnce({ paints: 'corrupt' });
  const { user } = await renderApp({ services });
  expect(screen.getByText("The paint catalog didn't load")).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Picker' })).toBeVisible();
});

test('a failed storage read shows an error instead of empty collections', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.keyValueStorage, 'getMany').mockRejectedValue(new Error('I/O error'));

  await renderApp({ services });

  expect(screen.getByText("Your data didn't load")).toBeVisible();
});

test('data from a newer version asks for an update', async () => {
  const services = createMemoryServices();
  await services.keyValueStorage.setMany({ inventory: '{"version":99,"data":{}}' });

  await renderApp({ services });

  expect(screen.getByText('Update Paintloupe')).toBeVisible();
});

test('damaged data is reported', async () => {
  const services = createMemoryServices();
  await services.keyValueStorage.setMany({ inventory: '{"version":1,"da' });

  await renderApp({ services });

  expect(screen.getByText(/Some saved data couldn't be read/)).toBeVisible();
});
