import fs from 'node:fs';
import { CachesDirectoryPath } from '../../test/native/doubles/reactNativeFs';
import { progressListeners } from '../../test/native/doubles/zipArchive';
import { archive } from './archive';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/doubles/reactNativeFs'));
jest.mock('react-native-zip-archive', () => require('../../test/native/doubles/zipArchive'));

const SOURCE_DIRECTORY = `${CachesDirectoryPath}/source`;
const TARGET_DIRECTORY = `${CachesDirectoryPath}/target`;
const ARCHIVE_PATH = `${CachesDirectoryPath}/backup.zip`;

beforeEach(async () => {
  fs.mkdirSync(`${SOURCE_DIRECTORY}/photos`, { recursive: true });
  fs.writeFileSync(`${SOURCE_DIRECTORY}/photos/1.jpg`, 'photo');
  await archive.createArchive(SOURCE_DIRECTORY, ARCHIVE_PATH);
});

test('extractArchive restores the files of createArchive', async () => {
  await archive.extractArchive(ARCHIVE_PATH, TARGET_DIRECTORY);

  expect(fs.readFileSync(`${TARGET_DIRECTORY}/photos/1.jpg`, 'utf8')).toBe('photo');
});

test('listEntries returns relative paths and uncompressed sizes', async () => {
  expect(await archive.listEntries(ARCHIVE_PATH)).toEqual([
    { path: 'photos/', size: 0, isDirectory: true },
    { path: 'photos/1.jpg', size: 5, isDirectory: false },
  ]);
});

test('createArchive replaces an existing archive', async () => {
  fs.rmSync(`${SOURCE_DIRECTORY}/photos`, { recursive: true });

  await archive.createArchive(SOURCE_DIRECTORY, ARCHIVE_PATH);

  expect(await archive.listEntries(ARCHIVE_PATH)).toEqual([]);
});

test('onProgress receives numbers from 0 to 1', async () => {
  const onProgress = jest.fn();

  await archive.extractArchive(ARCHIVE_PATH, TARGET_DIRECTORY, onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

test('a failed createArchive rejects with archiveFailed and removes its listener', async () => {
  const promise = archive.createArchive(TARGET_DIRECTORY, ARCHIVE_PATH, jest.fn());

  await expect(promise).rejects.toMatchObject({ code: 'archiveFailed' });
  expect(progressListeners.size).toBe(0);
});

test.each([
  ['listEntries', () => archive.listEntries(ARCHIVE_PATH)],
  ['extractArchive', () => archive.extractArchive(ARCHIVE_PATH, TARGET_DIRECTORY)],
])('%s rejects a corrupt file with archiveUnreadable', async (_, readArchive) => {
  fs.writeFileSync(ARCHIVE_PATH, 'not an archive');

  await expect(readArchive()).rejects.toMatchObject({ code: 'archiveUnreadable' });
});

test('extractArchive rejects a write failure with archiveFailed', async () => {
  fs.writeFileSync(TARGET_DIRECTORY, 'not a directory');

  await expect(archive.extractArchive(ARCHIVE_PATH, TARGET_DIRECTORY)).rejects.toMatchObject({
    code: 'archiveFailed',
  });
});
