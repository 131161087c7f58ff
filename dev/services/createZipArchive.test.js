import { strToU8, zipSync } from 'fflate';
import { createMemoryFiles } from './createMemoryFiles';
import { createZipArchive } from './createZipArchive';

const ARCHIVE_PATH = '/temporary/backup.zip';

async function createArchiveWithNestedFile() {
  const files = createMemoryFiles();
  const archive = createZipArchive(files);
  await files.makeDirectory('/documents/source/photos');
  await files.writeText('/documents/source/photos/a.txt', 'añil');
  await archive.createArchive('/documents/source', ARCHIVE_PATH);
  return { files, archive };
}

test('extractArchive restores the files that createArchive stored', async () => {
  const { files, archive } = await createArchiveWithNestedFile();

  await archive.extractArchive(ARCHIVE_PATH, '/temporary/target');

  expect(await files.readText('/temporary/target/photos/a.txt')).toBe('añil');
});

test('listEntries reports uncompressed sizes', async () => {
  const { archive } = await createArchiveWithNestedFile();

  expect(await archive.listEntries(ARCHIVE_PATH)).toEqual([
    { path: 'photos/', size: 0, isDirectory: true },
    { path: 'photos/a.txt', size: 5, isDirectory: false },
  ]);
});

test('listEntries rejects a file that is not a zip', async () => {
  const files = createMemoryFiles();
  await files.writeText(ARCHIVE_PATH, 'This text is longer than an empty zip file.');

  await expect(createZipArchive(files).listEntries(ARCHIVE_PATH)).rejects.toMatchObject({
    code: 'archiveUnreadable',
  });
});

test('extractArchive rejects an entry outside the target directory', async () => {
  const files = createMemoryFiles();
  await files.writeBytes(ARCHIVE_PATH, zipSync({ '../a.txt': strToU8('a') }));

  await expect(
    createZipArchive(files).extractArchive(ARCHIVE_PATH, '/temporary/target'),
  ).rejects.toMatchObject({ code: 'archiveFailed' });
});
