import fs from 'node:fs';
import { FREE_BYTE_COUNT, mkdir } from '../../test/native/doubles/reactNativeFs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/doubles/reactNativeFs'));

const DIRECTORY = `${files.documentDirectory}/photos`;
const PATH = `${files.documentDirectory}/list.csv`;

test('writeText and readText use UTF-8', async () => {
  await files.writeText(PATH, 'Añil');

  expect(await files.getFileSize(PATH)).toBe(5);
  expect(await files.readText(PATH)).toBe('Añil');
});

test('readBytes returns every byte value unchanged', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  fs.writeFileSync(PATH, bytes);

  expect([...(await files.readBytes(PATH))]).toEqual([...bytes]);
});

test('listFiles returns file names and omits directories', async () => {
  await files.makeDirectory(DIRECTORY);
  await files.writeText(PATH, '');

  expect(await files.listFiles(files.documentDirectory)).toEqual(['list.csv']);
});

test('makeDirectory excludes the directory from iCloud backup', async () => {
  await files.makeDirectory(DIRECTORY);

  expect(mkdir).toHaveBeenLastCalledWith(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
});

test('remove deletes a directory with its contents', async () => {
  await files.makeDirectory(`${DIRECTORY}/nested`);

  await files.remove(DIRECTORY);

  expect(await files.exists(DIRECTORY)).toBe(false);
});

test('remove resolves for a missing path', async () => {
  await expect(files.remove(PATH)).resolves.toBeUndefined();
});

test('getFreeSpace returns the free byte count', async () => {
  expect(await files.getFreeSpace()).toBe(FREE_BYTE_COUNT);
});
