import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import {
  createBackupBytes,
  createFilledContext,
  editBackup,
  listTemporaryEntries,
  openBackupBytes,
} from '../../../test/fixtures/backups';
import { readUserData } from '../../../test/fixtures/userData';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { AppError } from '../../utils/AppError';
import { MANIFEST_PATH, MAX_BACKUP_BYTES, MAX_ENTRY_COUNT } from './backupFormat';
import { countRecords } from './countRecords';
import { discardBackup } from './openBackup';

let context;
let bytes;

beforeEach(async () => {
  context = await createFilledContext();
  bytes = await createBackupBytes(context);
});

function getFirstPhotoPath(manifest) {
  return `photos/${manifest.photoFiles[0].fileName}`;
}

test('an opened backup tells what it holds', async () => {
  const backup = await openBackupBytes(context, bytes);

  expect(countRecords(backup.data)).toEqual({
    inventoryItems: 2,
    shoppingItems: 1,
    projects: 1,
    photos: 2,
    categories: 5,
    customPaints: 1,
    colorOverrides: 1,
    barcodeLinks: 1,
  });
});

test('a discarded backup leaves no temporary file', async () => {
  await discardBackup(context.services.files, await openBackupBytes(context, bytes));

  expect(await listTemporaryEntries(context)).toEqual([]);
});

test.each([
  ['a truncated backup', 'backup.zip', () => bytes.slice(0, -40), 'backupTruncated'],
  ['a CSV file', 'paints.csv', () => 'Brand,Name', 'backupForeign'],
  ['another zip file', 'notes.zip', () => zipSync({ 'a.txt': strToU8('a') }), 'backupForeign'],
  [
    'a manifest that is not JSON',
    'a.zip',
    () => zipSync({ [MANIFEST_PATH]: strToU8('{') }),
    'backupDamaged',
  ],
])('%s is refused with its cause', async (_, fileName, createContent, code) => {
  await expect(openBackupBytes(context, createContent(), fileName)).rejects.toMatchObject({ code });
});

test.each([
  ['a newer format', manifest => (manifest.version += 1)],
  ['a newer document', ({ documents }) => (documents.inventory.version += 1)],
  ['an unknown document', ({ documents }) => (documents.brushes = { version: 1, data: {} })],
])('a backup with %s is too new', async (_, edit) => {
  await expect(openBackupBytes(context, editBackup(bytes, edit))).rejects.toMatchObject({
    code: 'backupTooNew',
  });
});

test.each([
  ['a missing document', ({ documents }) => delete documents.projects],
  ['one invalid record', ({ documents }) => (documents.inventory.data.items[0].quantity = -1)],
  ['an unlisted photo', manifest => manifest.photoFiles.pop()],
  ['a missing photo', (manifest, entries) => delete entries[getFirstPhotoPath(manifest)]],
  [
    'a shortened photo',
    (manifest, entries) => (entries[getFirstPhotoPath(manifest)] = strToU8('a')),
  ],
  ['an entry outside the archive', (_, entries) => (entries['../outside.jpg'] = strToU8('a'))],
])('a backup with %s is damaged and leaves no temporary file', async (_, edit) => {
  await expect(openBackupBytes(context, editBackup(bytes, edit))).rejects.toMatchObject({
    code: 'backupDamaged',
  });
  expect(await listTemporaryEntries(context)).toEqual([]);
});

test.each([
  ['size', [{ path: 'photos/a.jpg', size: MAX_BACKUP_BYTES }]],
  ['entry count', Array(MAX_ENTRY_COUNT).fill({ path: 'photos/a.jpg', size: 1 })],
])('a backup above the %s limit is refused before extraction', async (_, entries) => {
  const { archive } = context.services;
  archive.listEntries = async () => [{ path: MANIFEST_PATH, size: 1 }, ...entries];
  const extractArchive = jest.spyOn(archive, 'extractArchive');

  await expect(openBackupBytes(context, bytes)).rejects.toMatchObject({ code: 'backupTooLarge' });
  expect(extractArchive).not.toHaveBeenCalled();
});

describe('a mutated backup opens or fails with an AppError, and changes no data', () => {
  async function assertHarmless(mutationArbitrary, mutate) {
    const userData = await readUserData(context);
    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async mutation => {
        await openBackupBytes(context, mutate(mutation)).catch(error =>
          expect(error).toBeInstanceOf(AppError),
        );
        expect(await readUserData(context)).toEqual(userData);
      }),
      PROPERTY_OPTIONS,
    );
  }

  function replaceValue(container, [keyIndex, ...otherIndexes], value) {
    const keys = Object.keys(container);
    const key = keys[keyIndex % keys.length];
    const child = container[key];
    if (otherIndexes.length > 0 && typeof child === 'object' && child !== null) {
      replaceValue(child, otherIndexes, value);
    } else {
      container[key] = value;
    }
  }

  test('with a byte changed', () =>
    assertHarmless(fc.tuple(fc.nat(), fc.nat(255)), ([index, byte]) =>
      bytes.map((oldByte, byteIndex) => (byteIndex === index % bytes.length ? byte : oldByte)),
    ));

  test('with a manifest value replaced', () =>
    assertHarmless(
      fc.tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 6 }), fc.jsonValue()),
      ([keyIndexes, value]) =>
        editBackup(bytes, manifest => replaceValue(manifest, keyIndexes, value)),
    ));
});
