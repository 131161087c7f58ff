import fc from 'fast-check';
import { createTestStores } from '../../../test/createTestStores';
import {
  createBackupBytes,
  createFilledContext,
  listTemporaryEntries,
  restoreBackupBytes,
} from '../../../test/fixtures/backups';
import { listPhotoFiles } from '../../../test/fixtures/projects';
import { readUserData, userDataArbitrary } from '../../../test/fixtures/userData';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { getPhotoPath } from '../projects/photoFiles';

function getPhotoFileNames({ stores }) {
  return stores.projects.getState().photos.map(photo => photo.fileName);
}

test('a backup restored on another device gives the same data after a restart', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async userData => {
      const source = await createFilledContext(userData);
      const target = await createFilledContext();

      await restoreBackupBytes(target, await createBackupBytes(source));

      const restarted = await createTestStores(target.services);
      expect(await readUserData(restarted)).toEqual(await readUserData(source));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a restore on the same device keeps only the restored photo files', async () => {
  const context = await createFilledContext();
  const oldFileNames = getPhotoFileNames(context);

  await restoreBackupBytes(context, await createBackupBytes(context));

  expect(await listPhotoFiles(context.services.files)).toEqual(getPhotoFileNames(context));
  expect(getPhotoFileNames(context)).not.toContain(oldFileNames[0]);
  expect(await listTemporaryEntries(context)).toEqual([]);
});

test('a restore records when its backup was made', async () => {
  const source = await createFilledContext();
  const target = await createTestStores();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(target.stores.settings.getState().lastBackupAt).toBe(
    source.stores.settings.getState().lastBackupAt,
  );
});

test('a photo whose file was missing keeps its record', async () => {
  const source = await createFilledContext();
  const target = await createTestStores();
  const { files } = source.services;
  await files.remove(getPhotoPath(files, getPhotoFileNames(source)[0]));

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test.each([
  ['one failure', false],
  ['the end of the process', true],
])('%s at any step leaves the old data whole or the new data whole', async (_, isPermanent) => {
  const source = await createFilledContext();
  const bytes = await createBackupBytes(source);
  const newData = await readUserData(source);
  const outcomes = new Set();

  for (let callNumber = 1, hasFailed = true; hasFailed; callNumber += 1) {
    const target = await createFilledContext();
    const { controls, files } = target.services;
    const oldData = await readUserData(target);
    const failure = controls.injectFailure({ callNumber, isPermanent });

    const [{ status }] = await Promise.allSettled([restoreBackupBytes(target, bytes)]);

    controls.clearFailure();
    const expectedData = status === 'fulfilled' ? newData : oldData;
    expect(await readUserData(target)).toEqual(expectedData);
    const restarted = await createTestStores(target.services);
    expect(await readUserData(restarted)).toEqual(expectedData);
    expect(await listPhotoFiles(files)).toEqual(getPhotoFileNames(restarted));
    outcomes.add(status);
    hasFailed = failure.hasFailed;
  }

  expect([...outcomes].sort()).toEqual(['fulfilled', 'rejected']);
});
