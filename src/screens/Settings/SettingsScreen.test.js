import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createTestStores } from '../../../test/createTestStores';
import { renderApp } from '../../../test/renderApp';

const VERSION_TEXT = `Paintloupe ${version}, catalog sample`;

async function readStoredSettings(services) {
  return (await createTestStores(services)).stores.settings.getState();
}

test('a chosen match limit is stored', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('button', { name: /Matches shown/ }));
  await user.press(await screen.findByRole('radio', { name: '50' }));

  expect((await readStoredSettings(services)).matchLimit).toBe(50);
});

test('a low stock threshold of 0 is stored', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('button', { name: /Low stock/ }));
  await user.press(await screen.findByRole('radio', { name: 'No pots left' }));

  expect((await readStoredSettings(services)).lowStockThreshold).toBe(0);
});

test('turning projects off hides the categories row', async () => {
  const { user } = await renderApp({ tab: 'Settings' });
  expect(screen.getByRole('button', { name: /Project categories/ })).toBeOnTheScreen();

  await user.press(screen.getByRole('switch', { name: 'Use projects' }));

  expect(screen.queryByRole('button', { name: /Project categories/ })).toBeNull();
});

test('the backup row shows the time of the last backup', async () => {
  const { stores, services } = await createTestStores();
  const lastBackupDate = new Date();
  lastBackupDate.setDate(lastBackupDate.getDate() - 3);
  stores.settings.getState().updateSettings({ lastBackupAt: lastBackupDate.toISOString() });
  await stores.persistence.flush();

  await renderApp({ services, tab: 'Settings' });

  expect(screen.getByRole('button', { name: /Back up/ })).toHaveTextContent(/3 days ago/);
});

test('the catalog row shows the version and the product count', async () => {
  const { services, catalog } = await createTestStores();

  await renderApp({ services, tab: 'Settings' });

  expect(screen.getByText(`${catalog.getAllPaints().length} products · sample`)).toBeOnTheScreen();
});

test('Send feedback opens a mail draft that holds the version', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('button', { name: 'Send feedback' }));

  const [url] = services.links.openUrl.mock.lastCall;
  expect(url).toMatch(/^mailto:/);
  expect(decodeURIComponent(url)).toContain(VERSION_TEXT);
});

test('Send feedback copies the version when no mail app opens', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });
  services.links.openUrl.mockRejectedValue(new Error('No activity handles mailto:'));

  await user.press(screen.getByRole('button', { name: 'Send feedback' }));

  expect(await screen.findByText(/No mail app is set up/)).toBeOnTheScreen();
  expect(services.clipboard.copyText).toHaveBeenCalledWith(VERSION_TEXT);
});

test('Copy version copies the app and catalog versions', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('button', { name: /Copy version/ }));

  expect(services.clipboard.copyText).toHaveBeenCalledWith(VERSION_TEXT);
});
