import fs from 'node:fs';
import { dialog } from '../../test/native/doubles/documentPicker';
import { DocumentDirectoryPath, listCacheEntries } from '../../test/native/doubles/reactNativeFs';
import { documents } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/doubles/reactNativeFs'));
jest.mock('@react-native-documents/picker', () =>
  require('../../test/native/doubles/documentPicker'),
);

const FILE_NAME = 'Mis botes ñ.csv';

function createExport(sourceName) {
  const path = `${DocumentDirectoryPath}/${sourceName}`;
  fs.writeFileSync(path, 'Nuln Oil');
  return { path, fileName: FILE_NAME, mimeType: 'text/csv' };
}

describe('pickDocument', () => {
  beforeEach(() => {
    dialog.document = { name: FILE_NAME, content: 'Nuln Oil' };
  });

  test('returns a local copy with its name and measured size', async () => {
    const { path, name, size } = await documents.pickDocument();

    expect([fs.readFileSync(path, 'utf8'), name, size]).toEqual(['Nuln Oil', FILE_NAME, 8]);
  });

  test('leaves only the returned file', async () => {
    const { path } = await documents.pickDocument();

    expect(listCacheEntries()).toEqual([path]);
  });

  test('resolves with null when the user cancels', async () => {
    dialog.isCancelled = true;

    expect(await documents.pickDocument()).toBeNull();
  });

  test('rejects and leaves no partial copy when copying fails', async () => {
    dialog.error = 'No space left on device';

    await expect(documents.pickDocument()).rejects.toMatchObject({ code: 'documentFailed' });
    expect(listCacheEntries()).toEqual([]);
  });
});

describe.each([FILE_NAME, 'export.tmp'])('saveDocument from a file named %s', sourceName => {
  test('saves the content under fileName on both platforms', async () => {
    expect(await documents.saveDocument(createExport(sourceName))).toBe(true);

    expect(dialog.savedDocuments).toEqual([
      { androidName: FILE_NAME, iosName: FILE_NAME, mimeType: 'text/csv', content: 'Nuln Oil' },
    ]);
  });

  test('keeps the source file and leaves no copy', async () => {
    await documents.saveDocument(createExport(sourceName));

    expect(fs.readdirSync(DocumentDirectoryPath)).toEqual([sourceName]);
    expect(listCacheEntries()).toEqual([]);
  });

  test('resolves with false when the user cancels', async () => {
    dialog.isCancelled = true;

    expect(await documents.saveDocument(createExport(sourceName))).toBe(false);
  });

  test('rejects when the result has an error', async () => {
    dialog.error = 'No output stream';

    await expect(documents.saveDocument(createExport(sourceName))).rejects.toMatchObject({
      code: 'documentFailed',
    });
  });
});
