import sumBy from 'lodash/sumBy';
import { AppError } from '../../utils/AppError';

// docs/data-formats.md describes this format.
export const BACKUP_FORMAT = 'paintloupe-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'paintloupe.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

const MAX_BACKUP_GIGABYTES = 4;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1024 ** 3;
export const MAX_ENTRY_COUNT = 20_000;
const MAX_MANIFEST_BYTES = 50 * 1024 ** 2;

export function getPhotoEntryPath(fileName) {
  return `${PHOTO_DIRECTORY_NAME}/${fileName}`;
}

export function createDamageError(message, cause) {
  return new AppError('backupDamaged', message, { cause });
}

/** `entries` is `[{path, size}]` with uncompressed sizes. Applies to writing and to reading. */
export function assertBackupLimits(entries) {
  const byteCount = sumBy(entries, 'size');
  const manifestSize = entries.find(entry => entry.path === MANIFEST_PATH)?.size ?? 0;
  if (
    entries.length > MAX_ENTRY_COUNT ||
    byteCount > MAX_BACKUP_BYTES ||
    manifestSize > MAX_MANIFEST_BYTES
  ) {
    throw new AppError(
      'backupTooLarge',
      `entryCount ${entries.length}, byteCount ${byteCount} or manifestSize ${manifestSize} exceeds its limit`,
      { details: { sizeLimit: MAX_BACKUP_GIGABYTES, fileLimit: MAX_ENTRY_COUNT } },
    );
  }
}
