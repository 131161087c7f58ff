import { unzipSync } from 'fflate';
import {
  createBackupBytes,
  createFilledContext,
  listTemporaryEntries,
} from '../../../test/fixtures/backups';
import { getPhotoPath } from '../projects/photoFiles';
import { saveBackup } from './saveBackup';

function getPhotoFileNames({ stores }) {
  return stores.projects.getState().photos.map(photo => photo.fileName);
}

function getLastBackupTime({ stores }) {
  return stores.settings.getState().lastBackupAt;
}

test('the archive holds the manifest and every photo', async () => {
  const context = await createFilledContext();

  const entryPaths = Object.keys(unzipSync(await createBackupBytes(context)));

  expect(entryPaths).toEqual([
    'paintloupe.json',
    'photos/',
    ...getPhotoFileNames(context).map(fileName => `photos/${fileName}`),
  ]);
});

test('no photo is read into JavaScript memory', async () => {
  const context = await createFilledContext();
  const readBytes = jest.spyOn(context.services.files, 'readBytes');

  await saveBackup(context);

  expect(readBytes).not.toHaveBeenCalled();
});

test('progress rises to 1', async () => {
  const progressValues = [];

  await saveBackup(await createFilledContext(), progress => progressValues.push(progress));

  expect(progressValues).toEqual([0.15, 0.3, 1]);
});

test('a saved backup records its time', async () => {
  const context = await createFilledContext();

  await saveBackup(context);

  expect(getLastBackupTime(context)).toEqual(expect.stringMatching(/^\d{4}-/));
});

test('a cancelled save dialog records no time', async () => {
  const context = await createFilledContext();
  context.services.documents.saveDocument = async () => false;

  expect(await saveBackup(context)).toBeNull();
  expect(getLastBackupTime(context)).toBeNull();
});

test('a photo whose file is missing is counted and does not prevent the backup', async () => {
  const context = await createFilledContext();
  const { files } = context.services;
  await files.remove(getPhotoPath(files, getPhotoFileNames(context)[0]));

  expect(await saveBackup(context)).toMatchObject({ missingPhotoCount: 1 });
});

test('a full disk is reported with the space to free', async () => {
  const context = await createFilledContext();
  context.services.controls.setDeviceState({ isDiskFull: true });

  await expect(saveBackup(context)).rejects.toMatchObject({
    code: 'notEnoughSpace',
    details: { megabytes: 11 },
  });
});

test('a backup that a restore would refuse as too large is not written', async () => {
  const context = await createFilledContext();
  context.services.files.getFileSize = async () => 3 * 1024 ** 3;

  await expect(saveBackup(context)).rejects.toMatchObject({ code: 'backupTooLarge' });
});

test.each(['writeText', 'copyFile', 'createArchive', 'listEntries'])(
  'a failure of %s saves nothing and leaves no temporary file',
  async methodName => {
    const context = await createFilledContext();
    const { controls } = context.services;
    controls.injectFailure({ methodPattern: new RegExp(methodName) });

    await expect(saveBackup(context)).rejects.toThrow('Injected failure');

    expect(controls.savedDocuments).toEqual([]);
    expect(await listTemporaryEntries(context)).toEqual([]);
  },
);
