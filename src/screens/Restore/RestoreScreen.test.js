import { screen, waitFor } from '@testing-library/react-native';
import { createTestStores } from '../../../test/createTestStores';
import {
  createBackupBytes,
  createFilledContext,
  editBackup,
  listTemporaryEntries,
} from '../../../test/fixtures/backups';
import { readUserData } from '../../../test/fixtures/userData';
import { renderApp } from '../../../test/renderApp';

let source;
let bytes;

beforeEach(async () => {
  source = await createFilledContext();
  bytes = await createBackupBytes(source);
});

async function chooseBackup({ services }, content = bytes) {
  const { press } = await renderApp({ services, tab: 'Settings' });
  services.controls.queueDocument('backup.zip', content);
  await press('Restore');
  await press('Choose a backup');
  return press;
}

async function readStoredData({ services }) {
  return readUserData(await createTestStores(services));
}

test('the preview compares the backup with the device', async () => {
  await chooseBackup(await createTestStores());

  expect(await screen.findByLabelText('Photos: 0 now, 2 in the backup')).toBeOnTheScreen();
});

test('a new installation is restored without a confirmation', async () => {
  const target = await createTestStores();
  const press = await chooseBackup(target);

  await press('Restore this backup');

  await screen.findByRole('heading', { name: 'Everything is back' });
  expect(await readStoredData(target)).toEqual(await readUserData(source));
});

test('a declined confirmation keeps the data on the device', async () => {
  const target = await createFilledContext();
  const oldData = await readUserData(target);
  const press = await chooseBackup(target);

  await press('Restore this backup');
  await press('Cancel');

  expect(await readStoredData(target)).toEqual(oldData);
});

test('a failed restore says that the data is as it was', async () => {
  const target = await createFilledContext();
  const press = await chooseBackup(target);
  await press('Restore this backup');
  target.services.controls.injectFailure({ methodPattern: /moveFile/, callNumber: 2 });

  await press('Replace');

  expect(await screen.findByText(/Your data is as it was/)).toBeOnTheScreen();
});

test('leaving the preview removes the extracted files', async () => {
  const target = await createTestStores();
  const press = await chooseBackup(target);
  await screen.findByRole('heading', { name: 'Ready to restore' });

  await press('Back');

  await waitFor(async () => expect(await listTemporaryEntries(target)).toEqual([]));
});

test.each([
  ['truncated', () => bytes.slice(0, -40), /That file is incomplete/],
  ['newer', () => editBackup(bytes, manifest => (manifest.version += 1)), /Update the app/],
])('a %s backup is refused with its cause', async (_, createContent, message) => {
  await chooseBackup(await createTestStores(), createContent());

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
