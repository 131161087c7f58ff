import sumBy from 'lodash/sumBy';
import { AppError } from '../../utils/AppError';
import { createTemporaryDirectory, removeTemporaryPath } from '../storage/temporaryDirectory';
import { assertFreeSpace } from './assertFreeSpace';
import {
  assertBackupLimits,
  createDamageError,
  getPhotoEntryPath,
  MANIFEST_PATH,
} from './backupFormat';
import { parseBackupManifest } from './parseBackupManifest';

const UNSAFE_ENTRY_PATH = /^\/|\\|(^|\/)\.\.(\/|$)/;
const ZIP_FILE_NAME = /\.zip$/i;

async function listValidEntries(archive, { path, name }) {
  const entries = await archive.listEntries(path).catch(cause => {
    if (cause.code !== 'archiveUnreadable') throw cause;
    // A zip file lists its entries at its end, so a truncated one cannot be listed.
    const code = ZIP_FILE_NAME.test(name) ? 'backupTruncated' : 'backupForeign';
    throw new AppError(code, `"${name}" is not a readable zip file`, { cause });
  });
  if (!entries.some(entry => entry.path === MANIFEST_PATH)) {
    throw new AppError('backupForeign', `"${name}" has no ${MANIFEST_PATH}`);
  }
  assertBackupLimits(entries);
  const unsafeEntry = entries.find(entry => UNSAFE_ENTRY_PATH.test(entry.path));
  if (unsafeEntry) throw createDamageError(`Entry "${unsafeEntry.path}" leaves the archive`);
  return entries;
}

async function assertPhotosExtracted(files, directory, photoFiles) {
  for (const { fileName, size } of photoFiles.filter(file => file.size !== null)) {
    const path = `${directory}/${getPhotoEntryPath(fileName)}`;
    if (!(await files.exists(path)) || (await files.getFileSize(path)) !== size) {
      throw createDamageError(`Photo "${fileName}" is missing or does not have size ${size}`);
    }
  }
}

async function extractBackup({ services, documents, catalog }, file, onProgress) {
  const { files, archive } = services;
  const entries = await listValidEntries(archive, file);
  await assertFreeSpace(files, sumBy(entries, 'size'));

  const directory = await createTemporaryDirectory(files);
  try {
    await archive.extractArchive(file.path, directory, onProgress);
    const manifestText = await files.readText(`${directory}/${MANIFEST_PATH}`);
    const manifest = parseBackupManifest(manifestText, { documents, catalog });
    await assertPhotosExtracted(files, directory, manifest.photoFiles);
    return { ...manifest, directory };
  } catch (error) {
    await removeTemporaryPath(files, directory);
    throw error.code === 'archiveUnreadable' ? createDamageError(error.message, error) : error;
  }
}

/**
 * Extracts and validates a `pickDocument` result, and removes its local copy. No stored data
 * changes. Resolves to a backup `{createdAt, data, photoFiles, directory}`, which the caller passes
 * to `restoreBackup` or `discardBackup`.
 *
 * @param context.documents Every document definition, by store name.
 */
export async function openBackup(context, file, onProgress = () => {}) {
  try {
    return await extractBackup(context, file, onProgress);
  } finally {
    await removeTemporaryPath(context.services.files, file.path);
  }
}

export function discardBackup(files, backup) {
  return removeTemporaryPath(files, backup.directory);
}
