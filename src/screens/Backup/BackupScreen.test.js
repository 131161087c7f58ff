import { screen } from '@testing-library/react-native';
import { createFilledContext } from '../../../test/fixtures/backups';
import { listPhotoFiles } from '../../../test/fixtures/projects';
import { renderApp } from '../../../test/renderApp';
import { getPhotoPath } from '../../modules/projects/photoFiles';

/** `prepareServices` runs once the screen is open. */
async function startBackup(prepareServices = () => {}) {
  const { services } = await createFilledContext();
  const { user } = await renderApp({ services, tab: 'Settings' });
  await user.press(screen.getByRole('button', { name: /Back up/ }));
  await prepareServices(services);
  await user.press(await screen.findByRole('button', { name: 'Back up now' }));
  return { services, user };
}

test('a saved backup shows its file name', async () => {
  const { services } = await startBackup();

  await screen.findByRole('heading', { name: 'Backup saved' });

  expect(screen.getByText(services.controls.savedDocuments[0].fileName)).toBeOnTheScreen();
});

test('Settings shows that a backup was made today', async () => {
  const { user } = await startBackup();

  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await screen.findByRole('button', { name: 'Back up' })).toHaveTextContent(/Today/);
});

test('a running backup shows its progress', async () => {
  await startBackup(({ archive }) => {
    archive.createArchive = () => new Promise(() => {});
  });

  expect(await screen.findByRole('progressbar', { value: { now: 30 } })).toBeOnTheScreen();
});

test('a missing photo is reported', async () => {
  await startBackup(async ({ files }) => {
    const [fileName] = await listPhotoFiles(files);
    await files.remove(getPhotoPath(files, fileName));
  });

  expect(
    await screen.findByRole('alert', { name: /1 photo was already missing/ }),
  ).toBeOnTheScreen();
});

test('a full disk says how much space to free', async () => {
  await startBackup(({ controls }) => controls.setDeviceState({ isDiskFull: true }));

  expect(await screen.findByRole('alert', { name: /Free up 11 MB/ })).toBeOnTheScreen();
});
