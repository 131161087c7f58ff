import sumBy from 'lodash/sumBy';
import { formatDateStamp } from '../../utils/formatDateStamp';
import { getPhotoPath } from '../projects/photoFiles';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import { assertFreeSpace } from './assertFreeSpace';
import {
  assertBackupLimits,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPhotoEntryPath,
  MANIFEST_PATH,
  PHOTO_DIRECTORY_NAME,
} from './backupFormat';
import { countMissingPhotos } from './countRecords';

// The share of the progress bar that copying takes; compression takes the rest.
const COPY_SHARE = 0.3;

async function createManifest(stores, files) {
  const documents = stores.persistence.exportDocuments();
  const photoFiles = [];
  for (const { fileName } of documents.projects.data.photos) {
    const path = getPhotoPath(files, fileName);
    photoFiles.push({
      fileName,
      size: (await files.exists(path)) ? await files.getFileSize(path) : null,
    });
  }
  const createdAt = new Date().toISOString();
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, documents, photoFiles };
}

/** Photos are copied and compressed by the platform, so none is held in JavaScript memory. */
async function writeArchive({ files, archive }, manifest, archivePath, onProgress) {
  const manifestText = JSON.stringify(manifest);
  const photoFiles = manifest.photoFiles.filter(({ size }) => size !== null);
  const entries = [{ path: MANIFEST_PATH, size: manifestText.length }, ...photoFiles];
  assertBackupLimits(entries);
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(files, 2 * sumBy(entries, 'size'));

  await runInTemporaryDirectory(files, async directory => {
    await files.writeText(`${directory}/${MANIFEST_PATH}`, manifestText);
    await files.makeDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`);
    for (const [index, { fileName }] of photoFiles.entries()) {
      const stagedPath = `${directory}/${getPhotoEntryPath(fileName)}`;
      await files.copyFile(getPhotoPath(files, fileName), stagedPath);
      onProgress((COPY_SHARE * (index + 1)) / photoFiles.length);
    }
    await archive.createArchive(directory, archivePath, progress =>
      onProgress(COPY_SHARE + (1 - COPY_SHARE) * progress),
    );
  });
  // The exact sizes decide whether a restore will accept the file.
  assertBackupLimits(await archive.listEntries(archivePath));
}

/**
 * Writes every document and photo to one archive and offers it in the system's save dialog.
 * Resolves to `{fileName, missingPhotoCount}`, or to null if the dialog is cancelled.
 */
export async function saveBackup({ stores, services }, onProgress = () => {}) {
  const { files, documents } = services;
  const manifest = await createManifest(stores, files);
  const fileName = `paintloupe-backup-${formatDateStamp(new Date(manifest.createdAt))}.zip`;

  const isSaved = await runInTemporaryDirectory(files, async directory => {
    const path = `${directory}/${fileName}`;
    await writeArchive(services, manifest, path, onProgress);
    return documents.saveDocument({ path, fileName, mimeType: 'application/zip' });
  });
  if (!isSaved) return null;

  stores.settings.getState().updateSettings({ lastBackupAt: manifest.createdAt });
  return { fileName, missingPhotoCount: countMissingPhotos(manifest.photoFiles) };
}
