import { v4 as createUuid } from 'uuid';
import { getPhotoDirectory, getPhotoPath, removePhotoFiles } from '../projects/photoFiles';
import { getPhotoEntryPath } from './backupFormat';
import { discardBackup } from './openBackup';

async function movePhotoFiles(files, backup, newFileNames, onProgress) {
  const photoFiles = backup.photoFiles.filter(({ size }) => size !== null);
  await files.makeDirectory(getPhotoDirectory(files));
  for (const [index, { fileName }] of photoFiles.entries()) {
    const extractedPath = `${backup.directory}/${getPhotoEntryPath(fileName)}`;
    await files.moveFile(extractedPath, getPhotoPath(files, newFileNames.get(fileName)));
    onProgress((index + 1) / photoFiles.length);
  }
}

function createRestoredState({ data, createdAt }, newFileNames) {
  const photos = data.projects.photos.map(photo => ({
    ...photo,
    fileName: newFileNames.get(photo.fileName),
  }));
  return {
    ...data,
    projects: { ...data.projects, photos },
    settings: { ...data.settings, lastBackupAt: createdAt },
  };
}

/**
 * Replaces all stored data with an `openBackup` result, which is used up either way.
 *
 * Photos get new file names, so no old file is overwritten. One storage write then switches every
 * document, and only after it are the old photos removed. An interruption at any point leaves the
 * old data or the new data whole, plus orphan files that start-up removes.
 */
export async function restoreBackup(
  { stores, services: { files } },
  backup,
  onProgress = () => {},
) {
  const oldFileNames = stores.projects.getState().photos.map(photo => photo.fileName);
  const newFileNames = new Map(
    backup.photoFiles.map(({ fileName }) => [fileName, `${createUuid()}.jpg`]),
  );
  try {
    await movePhotoFiles(files, backup, newFileNames, onProgress);
    await stores.persistence.commitChanges(createRestoredState(backup, newFileNames));
  } catch (error) {
    await removePhotoFiles(files, [...newFileNames.values()]);
    throw error;
  } finally {
    await discardBackup(files, backup);
  }
  await removePhotoFiles(files, oldFileNames);
}
